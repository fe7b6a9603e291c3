/**
 * @typedef {object} Write One value to send to a device. A setting takes one or more, in order.
 * @property {string} channel The channel's name.
 * @property {string|number|boolean} value
 * @property {number} [tolerance] A number that differs by less than this confirms the write.
 * @property {string|number} [replacedValue] Set when the device has the last word on the value:
 *   any report other than this one confirms the write.
 */

function isWriteReported({ value, tolerance, replacedValue }, reportedValue) {
  if (reportedValue === undefined) return false;
  if (reportedValue === value) return true;
  if (replacedValue !== undefined && reportedValue !== replacedValue) return true;
  return typeof reportedValue === 'number' && Math.abs(reportedValue - value) < tolerance;
}

/**
 * @param {Write[]} writes
 * @param {Record<string, unknown>} values The device's reports, by channel name.
 */
export function areWritesReported(writes, values) {
  return writes.every((write) => isWriteReported(write, values[write.channel]));
}

/** @returns {Write[]} The write, or none unless the switch is known to be in the other position. */
export function listSwitchWrites(values, channel, isOn) {
  return values[channel] === !isOn ? [{ channel, value: isOn }] : [];
}

/** @returns {Write[]} A write for each named channel that has a command topic and a value. */
export function listChannelWrites({ channels }, values, channelNames) {
  return channelNames
    .map((channel) => ({ channel, value: values[channel] ?? null }))
    .filter(({ channel, value }) => channels[channel]?.commandTopic && value !== null);
}
