import {
  createChoiceChannel,
  createCommandMessage,
  createNumberChannel,
  createSelectChannel,
  createSwitchChannel,
  getPrefixedTopics,
} from '../channels.js';
import { classifyPresets, FAN_MODE_RULES } from './fanPrograms.js';
import { createNamedSpeeds, selectLevels } from './fanSpeeds.js';

const EMS_LEVEL_COUNT = 4;

function createVentilation(appliance) {
  const modes = appliance.autoPresets.length > 0 ? ['auto'] : [];
  return { ...appliance, kind: 'ventilation', modes, modeRules: FAN_MODE_RULES };
}

/** A command template may turn several levels into one payload, such as `medium`. */
function selectDistinctLevels(channel, levels, offValue) {
  try {
    const payloads = levels.map((level) => createCommandMessage(channel, offValue + level).payload);
    return levels.filter((_level, index) => payloads.indexOf(payloads[index]) === index);
  } catch {
    // The command that uses the failing template reports its error.
    return levels;
  }
}

/** The "percentage" on the wire is a level between `speed_range_min` and `speed_range_max`. */
function findPercentageControl(config) {
  const offValue = (config.speed_range_min ?? 1) - 1;
  const levelCount = Math.floor((config.speed_range_max ?? 100) - offValue);
  if (!config.percentage_command_topic || levelCount < 1) return null;
  const channel = createNumberChannel(getPrefixedTopics(config, 'percentage'));
  const levels = selectDistinctLevels(channel, selectLevels(levelCount), offValue);
  return { channel, fanSpeeds: { levels, offValue, canStop: true } };
}

function findPresetControl(channel) {
  const fanSpeeds = createNamedSpeeds(channel.options);
  return fanSpeeds ? { channel, fanSpeeds } : null;
}

/** A fan coil announces a `climate` and a `fan`, neither with a name of its own. */
function isFanCoilBlower(entity, groupEntities) {
  if (entity.config.name) return false;
  return groupEntities.some(({ component, config }) => component === 'climate' && !config.name);
}

/** @returns {import('./appliances.js').Appliance|null} For a `fan` entity. */
export function createFan(entity, groupEntities) {
  const { component, config } = entity;
  if (component !== 'fan') return null;
  const preset = createChoiceChannel(getPrefixedTopics(config, 'preset_mode'), config.preset_modes);
  const speedControl = findPercentageControl(config) ?? findPresetControl(preset);
  if (!speedControl && !config.command_topic) return null;

  const { channel, fanSpeeds } = speedControl ?? { fanSpeeds: { levels: [1], canStop: false } };
  // The off payload of a unit that must keep running selects another program.
  const isAlwaysRunning = /auto|low/i.test(config.payload_off ?? '');
  // Where one topic takes both power and speed, the speed alone starts and stops the fan.
  const isPoweredBySpeed = fanSpeeds.canStop && channel.commandTopic === config.command_topic;
  const hasPowerSwitch = Boolean(config.command_topic) && !isAlwaysRunning && !isPoweredBySpeed;

  const channels = { mode: preset };
  if (channel) channels.fanSpeed = channel;
  if (hasPowerSwitch) channels.fanPower = createSwitchChannel(config);
  const hasOffCommand = hasPowerSwitch || (fanSpeeds.canStop && !isAlwaysRunning);
  // An absence stops ventilation, and without its blower a fan coil does not protect against frost.
  const canStop = hasOffCommand && !isFanCoilBlower(entity, groupEntities);
  return createVentilation({
    entity,
    channels,
    fanSpeeds: { ...fanSpeeds, canStop },
    ...classifyPresets(preset.options),
  });
}

/**
 * @returns {import('./appliances.js').Appliance|null} For EMS-ESP's ventilation `select`. Its options
 *   are translated, but their order is fixed: automatic, off, four levels, on demand, then
 *   programs that report no speed.
 */
export function createEmsVentilation(entity) {
  if (entity.component !== 'select' || !entity.objectId.endsWith('_ventmode')) return null;
  const channel = createSelectChannel(entity.config);
  const [autoOption, offValue, ...laterOptions] = channel.options;
  const names = laterOptions.slice(0, EMS_LEVEL_COUNT);
  if (names.length === 0) return null;

  const demandOption = laterOptions[EMS_LEVEL_COUNT];
  const autoPresets = [autoOption, demandOption].filter(Boolean);
  const channels = { fanSpeed: channel, mode: channel };
  const fanSpeeds = { levels: selectLevels(names.length), names, offValue, canStop: true };
  return createVentilation({
    entity,
    channels,
    fanSpeeds,
    autoPresets,
    programPresets: autoPresets,
  });
}
