function createAvailabilityChannel(source, config) {
  const valuesByText = new Map([
    [source.payload_available ?? config.payload_available ?? 'online', true],
    [source.payload_not_available ?? config.payload_not_available ?? 'offline', false],
  ]);
  return {
    stateTopic: source.topic,
    stateTemplate: source.value_template,
    parseValue: (text) => valuesByText.get(text),
    isAvailability: true,
  };
}

/** @returns {Record<string, import('./channels.js').Channel>} One for each availability topic. */
export function createAvailabilityChannels(config) {
  const sources = [
    { topic: config.availability_topic, value_template: config.availability_template },
    ...(config.availability ?? []),
  ];
  return Object.fromEntries(
    sources
      .filter(({ topic }) => topic)
      .map((source, index) => [`availability${index}`, createAvailabilityChannel(source, config)]),
  );
}

/**
 * @param {object} availability
 * @param {string} [availability.mode] `all`, `any` or, by default, `latest`.
 * @param {(boolean|undefined)[]} availability.reports Of each topic; undefined before its first.
 * @param {boolean} [availability.latestReport] Of any of the topics.
 * @param {boolean} availability.hasLiveState Whether the device has sent an unretained state. That
 *   stands in for a topic that has not reported, as after a broker lost its retained messages.
 * @returns {boolean}
 */
export function isAvailable({ mode, reports, latestReport, hasLiveState }) {
  if (reports.length === 0) return true;
  if (mode === 'all') return reports.every((report) => report ?? hasLiveState);
  if (mode === 'any') return reports.some((report) => report ?? hasLiveState);
  return latestReport ?? hasLiveState;
}
