import { renderTemplate } from './templates.js';

/**
 * @typedef {object} Channel One value of a device, with the topics that report and set it.
 * @property {string} [stateTopic]
 * @property {string} [stateTemplate]
 * @property {string} [commandTopic]
 * @property {string} [commandTemplate]
 * @property {(text: string) => unknown} parseValue
 * @property {(value: unknown) => string} [formatValue]
 * @property {string[]} [options] The values that can be sent, in the device's own spelling.
 * @property {string} [defaultValue] The value of a message that does not hold one.
 * @property {number} [expiryMs] How long a report stays valid.
 * @property {boolean} [isScheduleControl] A `select` or `switch` that serves as a preset.
 */

/** Options match without case and separators: `Frost protection` is `frost_protection`. */
function normalizeOption(option) {
  return option.toLowerCase().replaceAll(/[\s_-]/g, '');
}

/** @returns {string|undefined} The option that matches the earliest of `names`. */
export function findOption(options, names) {
  return names
    .map((name) => options.find((option) => normalizeOption(option) === normalizeOption(name)))
    .find(Boolean);
}

/**
 * @param {Record<string, string[]>} namesByMode
 * @param {string|null} [option]
 * @returns {string|null} The mode that `option` stands for.
 */
export function findOptionMode(namesByMode, option) {
  if (!option) return null;
  return Object.keys(namesByMode).find((mode) => findOption([option], namesByMode[mode])) ?? null;
}

/** @returns {object} The topics and templates of the config keys that start with `prefix`. */
export function getPrefixedTopics(config, prefix) {
  return {
    stateTopic: config[`${prefix}_state_topic`] ?? config[`${prefix}_topic`],
    stateTemplate:
      config[`${prefix}_state_template`] ??
      config[`${prefix}_value_template`] ??
      config[`${prefix}_template`] ??
      config.value_template,
    commandTopic: config[`${prefix}_command_topic`],
    commandTemplate: config[`${prefix}_command_template`],
  };
}

/** @returns {object} The topics and templates of an entity's main value. */
export function getMainTopics(config) {
  return {
    stateTopic: config.state_topic,
    stateTemplate: config.state_value_template ?? config.value_template,
    commandTopic: config.command_topic,
    commandTemplate: config.command_template,
  };
}

/** @returns {Channel} Its value is a number, passed through `convertUnit`. */
export function createNumberChannel(topics, convertUnit = (number) => number) {
  const parseValue = (text) => (Number.isFinite(Number(text)) ? convertUnit(Number(text)) : null);
  return { ...topics, parseValue };
}

/** @returns {Channel} Its value is a string. Without a command topic it has no options. */
export function createChoiceChannel(topics, listedOptions) {
  const options = (topics.commandTopic && listedOptions) || [];
  return { ...topics, options, parseValue: (text) => findOption(options, [text]) ?? text };
}

/** @returns {Channel} The value of a `select` entity. */
export function createSelectChannel(config) {
  return createChoiceChannel(getMainTopics(config), config.options);
}

/** @returns {Channel} Its value is true for on and false for off. */
export function createSwitchChannel(config) {
  const onPayload = config.payload_on ?? 'ON';
  const offPayload = config.payload_off ?? 'OFF';
  const valuesByText = new Map([
    [config.state_on ?? onPayload, true],
    [config.state_off ?? offPayload, false],
  ]);
  return {
    ...getMainTopics(config),
    parseValue: (text) => valuesByText.get(text),
    formatValue: (isOn) => (isOn ? onPayload : offPayload),
  };
}

/** @returns {Channel} A power command has no state topic, so the reported mode confirms it. */
export function createPowerChannel(config) {
  const { stateTopic, stateTemplate } = getPrefixedTopics(config, 'mode');
  return {
    ...createSwitchChannel(config),
    ...getPrefixedTopics(config, 'power'),
    stateTopic,
    stateTemplate,
    parseValue: (text) => text.toLowerCase() !== 'off',
  };
}

/**
 * @param {Channel} channel
 * @param {object} variables From `createStateVariables`.
 * @returns {unknown} Null when the device does not know the value, undefined for no news.
 */
export function readChannel(channel, variables) {
  const text = renderTemplate(channel.stateTemplate, variables);
  if (text === '') return channel.defaultValue;
  return text === 'None' ? null : channel.parseValue(text);
}

/** @returns {{ topic: string, payload: string }} The message that sets the channel to `value`. */
export function createCommandMessage(channel, value) {
  const variables = { value: channel.formatValue?.(value) ?? value };
  const payload = renderTemplate(channel.commandTemplate, variables);
  if (payload === '') throw new Error(`the command template rendered nothing for value ${value}`);
  return { topic: channel.commandTopic, payload };
}
