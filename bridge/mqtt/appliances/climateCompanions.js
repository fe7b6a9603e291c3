import { createSelectChannel, createSwitchChannel, findOption } from '../channels.js';
import { findControl } from '../discovery/entities.js';
import { findManualPreset, findPreset, getPresetMode, isManualPreset } from './climatePresets.js';

/**
 * @typedef {object} Companion Another entity of the device that serves as a channel of a `climate`.
 * @property {string} channelName
 * @property {import('../discovery/entities.js').Entity} entity
 * @property {import('../channels.js').Channel} channel
 */

const POWER_SWITCH_PATTERN = /^switch(_state|_air_switch)?$/;
const BOOST_SWITCH_PATTERN = /(^|_)boost_(heating|switch)$/;
const SCHEDULE_SWITCH_PATTERN = /(^|_)(schedule|manual)_mode$/;
const SCHEDULE_SELECT_PATTERN =
  /^(preset|mode(_state)?|(programming_operation|work|zone|schedule|manual)_mode)$/;

function createCompanion(channelName, entity, createChannel) {
  return entity ? { channelName, entity, channel: createChannel(entity.config) } : null;
}

function isScheduleSelect({ config }) {
  const presets = config.options ?? [];
  return Boolean(findManualPreset(presets) && findPreset(presets, 'auto'));
}

/** Its other options are not offered: an `eco` here need not lower the temperature. */
function createScheduleSelectChannel(config) {
  const channel = createSelectChannel(config);
  const options = channel.options.filter(
    (option) => isManualPreset(option) || getPresetMode(option) === 'auto',
  );
  return { ...channel, options, isScheduleControl: true };
}

/** @returns {import('../channels.js').Channel} A switch as a choice between two presets. */
function createPresetSwitchChannel(config, [onPreset, offPreset]) {
  const { parseValue, formatValue, ...topics } = createSwitchChannel(config);
  const presetsByPosition = new Map([
    [true, onPreset],
    [false, offPreset],
  ]);
  return {
    ...topics,
    options: [onPreset, offPreset],
    isScheduleControl: true,
    parseValue: (text) => presetsByPosition.get(parseValue(text)),
    formatValue: (preset) => formatValue(preset === onPreset),
  };
}

/**
 * A thermostat that is left on its own schedule replaces the frost setpoint at the next slot. The
 * control that chooses between that schedule and a manual setpoint therefore serves as its preset.
 */
function findScheduleCompanion(entities) {
  const select = findControl(entities.filter(isScheduleSelect), 'select', SCHEDULE_SELECT_PATTERN);
  if (select) return createCompanion('preset', select, createScheduleSelectChannel);

  const scheduleSwitch = findControl(entities, 'switch', SCHEDULE_SWITCH_PATTERN);
  const isManualWhenOn = scheduleSwitch?.objectId.endsWith('manual_mode');
  const presets = isManualWhenOn ? ['manual', 'schedule'] : ['schedule', 'manual'];
  return createCompanion('preset', scheduleSwitch, (config) =>
    createPresetSwitchChannel(config, presets),
  );
}

function findSwitchCompanion(channelName, entities, objectIdPattern) {
  const entity = findControl(entities, 'switch', objectIdPattern);
  return createCompanion(channelName, entity, createSwitchChannel);
}

/** On a device that cannot cool, the hvac mode `auto` is its schedule. */
function hasOwnScheduleControl({ mode, preset }) {
  const hasHvacSchedule = findOption(mode.options, ['auto']) && !findOption(mode.options, ['cool']);
  return preset.options.length > 0 || Boolean(hasHvacSchedule);
}

/**
 * @param {import('../discovery/entities.js').Entity} entity A `climate`.
 * @param {import('../discovery/entities.js').Entity[]} groupEntities Of its physical device.
 * @param {object} modeChannels The `mode` and `preset` channels of `entity` itself.
 * @returns {Companion[]}
 */
export function findClimateCompanions(entity, groupEntities, modeChannels) {
  const zoneEntities = groupEntities.filter(({ objectId }) => objectId.startsWith(entity.objectId));
  const heatPumpSelect = findControl(zoneEntities, 'select', /_hpmode$/);

  // A control of a device with several zones cannot be attributed to one of them.
  const isOnlyZone = groupEntities.filter(({ component }) => component === 'climate').length === 1;
  const controls = isOnlyZone ? groupEntities : [];
  const readableControls = controls.filter(({ config }) => config.state_topic);
  const hasOffMode = Boolean(findOption(modeChannels.mode.options, ['off']));
  return [
    createCompanion('heatPumpMode', heatPumpSelect, createSelectChannel),
    findSwitchCompanion('boost', controls, BOOST_SWITCH_PATTERN),
    hasOffMode ? null : findSwitchCompanion('power', controls, POWER_SWITCH_PATTERN),
    hasOwnScheduleControl(modeChannels) ? null : findScheduleCompanion(readableControls),
  ].filter(Boolean);
}
