import { MODES } from '@inglenook/domain/devices';
import {
  createChoiceChannel,
  createNumberChannel,
  createPowerChannel,
  createSwitchChannel,
  findOption,
  getPrefixedTopics,
} from '../channels.js';
import { findClimateCompanions } from './climateCompanions.js';
import { canSetMode, isEmulatedMode, readMode } from './climateModes.js';
import { listRestoreWrites } from './climateRestore.js';
import { listModeWrites } from './climateWrites.js';
import { createNamedSpeeds } from './fanSpeeds.js';
import { guessKind } from './kinds.js';
import { getHvacNames } from './modelExceptions.js';
import { createTemperatureChannels } from './temperatures.js';

/** @type {import('./appliances.js').ModeRules} */
const CLIMATE_MODE_RULES = { readMode, listModeWrites, listRestoreWrites, isEmulatedMode };

const UNUSED_CHANNEL = createChoiceChannel({});

/** With a low and a high setpoint, the low one heats and the high one cools. */
function createSetpointPairChannels(config) {
  if (config.temperature_command_topic || !config.temperature_low_command_topic) return {};
  return {
    setpoint: createNumberChannel(getPrefixedTopics(config, 'temperature_low')),
    coolingSetpoint: createNumberChannel(getPrefixedTopics(config, 'temperature_high')),
  };
}

function createHvacChannel(topics, hvacModes) {
  const channel = createChoiceChannel(topics, hvacModes);
  const { options } = channel;
  const manualMode = findOption(options, ['manual', 'heat']) ?? 'manual';
  return {
    ...channel,
    // Some devices list `heat` and report it as `manual`.
    parseValue: (text) => channel.parseValue(text === 'manual' ? manualMode : text),
    // Some list a single hvac mode and never report it.
    defaultValue: options.length === 1 ? options[0] : undefined,
  };
}

/** @returns {object} The channels `mode` and `preset`, and `power` where the entity has one. */
function createModeChannels(config) {
  const mode = createHvacChannel(getPrefixedTopics(config, 'mode'), config.modes);
  const presetTopics = getPrefixedTopics(config, 'preset_mode');
  const preset = createChoiceChannel(presetTopics, config.preset_modes);
  const [onPreset, offPreset] = ['on', 'off'].map((name) => findOption(preset.options, [name]));
  if (!onPreset || !offPreset) return { mode, preset };

  // A valve with `on` and `off` among its presets has one setting behind both its preset and its
  // hvac mode, and `heat` can select `on`, which opens it fully.
  if (preset.options.length > 2) return { mode: UNUSED_CHANNEL, preset };

  // As the only presets, they are a power switch.
  const powerSwitch = createSwitchChannel({ payload_on: onPreset, payload_off: offPreset });
  return { mode, preset: UNUSED_CHANNEL, power: { ...powerSwitch, ...presetTopics } };
}

/** @returns {import('./appliances.js').Appliance|null} For a `climate` entity. */
export function createClimate(entity, groupEntities) {
  const { component, config } = entity;
  if (component !== 'climate') return null;

  const modeChannels = createModeChannels(config);
  const companions = findClimateCompanions(entity, groupEntities, modeChannels);
  const channels = {
    ...createTemperatureChannels(config),
    ...createSetpointPairChannels(config),
    ...modeChannels,
    ...Object.fromEntries(companions.map(({ channelName, channel }) => [channelName, channel])),
    fanSpeed: createChoiceChannel(getPrefixedTopics(config, 'fan_mode'), config.fan_modes),
  };
  if (config.power_command_topic && !findOption(channels.mode.options, ['off'])) {
    channels.power = createPowerChannel(config);
  }

  const appliance = {
    entity,
    companions: companions.map((companion) => companion.entity),
    kind: channels.heatPumpMode ? 'heatPump' : guessKind(entity),
    channels,
    presets: channels.preset.options,
    hvacNames: getHvacNames(config),
    modeRules: CLIMATE_MODE_RULES,
    fanSpeeds: createNamedSpeeds(channels.fanSpeed.options),
  };
  return { ...appliance, modes: MODES.filter((mode) => canSetMode(appliance, mode)) };
}
