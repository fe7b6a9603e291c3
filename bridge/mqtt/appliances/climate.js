import { MODES } from '@inglenook/domain/devices';
import {
  createChoiceChannel,
  createNumberChannel,
  createPowerChannel,
  createSelectChannel,
  createSwitchChannel,
  findOption,
  getPrefixedTopics,
} from '../channels.js';
import { findControl } from '../discovery/entities.js';
import { canSetMode, isEmulatedMode, readMode } from './climateModes.js';
import { listRestoreWrites } from './climateRestore.js';
import { listModeWrites } from './climateWrites.js';
import { createNamedSpeeds } from './fanSpeeds.js';
import { guessKind } from './kinds.js';
import { getHvacNames } from './modelExceptions.js';
import { createTemperatureChannels } from './temperatures.js';

const POWER_SWITCH_PATTERN = /^switch(_state|_air_switch)?$/;

/** @type {import('./appliances.js').ModeRules} */
const CLIMATE_MODE_RULES = { readMode, listModeWrites, listRestoreWrites, isEmulatedMode };

/** With a low and a high setpoint, the low one heats and the high one cools. */
function createSetpointPairChannels(config) {
  if (config.temperature_command_topic || !config.temperature_low_command_topic) return {};
  return {
    setpoint: createNumberChannel(getPrefixedTopics(config, 'temperature_low')),
    coolingSetpoint: createNumberChannel(getPrefixedTopics(config, 'temperature_high')),
  };
}

/**
 * A valve with the presets `on` and `off` has one setting behind both its preset and its hvac mode,
 * and `heat` can select `on`, which opens it fully. Only its preset is used.
 */
function createModeChannels(config) {
  const preset = createChoiceChannel(getPrefixedTopics(config, 'preset_mode'), config.preset_modes);
  const isPresetOnly = ['on', 'off'].every((name) => findOption(preset.options, [name]));
  const modeTopics = isPresetOnly ? {} : getPrefixedTopics(config, 'mode');
  const mode = createChoiceChannel(modeTopics, config.modes);
  // Some devices list a single hvac mode and never report it.
  if (mode.options.length === 1) mode.defaultValue = mode.options[0];
  return { mode, preset };
}

/** A switch of a device with several zones cannot be attributed to one of them. */
function findCompanions(entity, groupEntities, hasOffMode) {
  const isOnlyZone = groupEntities.filter(({ component }) => component === 'climate').length === 1;
  const switches = isOnlyZone ? groupEntities : [];
  const zoneEntities = groupEntities.filter(({ objectId }) => objectId.startsWith(entity.objectId));
  return {
    powerSwitch: hasOffMode ? undefined : findControl(switches, 'switch', POWER_SWITCH_PATTERN),
    boostSwitch: findControl(switches, 'switch', /(^|_)boost_heating$/),
    heatPumpSelect: findControl(zoneEntities, 'select', /_hpmode$/),
  };
}

/** @returns {import('./appliances.js').Appliance|null} For a `climate` entity. */
export function createClimate(entity, groupEntities) {
  const { component, config } = entity;
  if (component !== 'climate') return null;

  const { mode, preset } = createModeChannels(config);
  const hasOffMode = Boolean(findOption(mode.options, ['off']));
  const companions = findCompanions(entity, groupEntities, hasOffMode);
  const { powerSwitch, boostSwitch, heatPumpSelect } = companions;
  const channels = {
    ...createTemperatureChannels(config),
    ...createSetpointPairChannels(config),
    mode,
    preset,
    fanSpeed: createChoiceChannel(getPrefixedTopics(config, 'fan_mode'), config.fan_modes),
  };
  if (powerSwitch) channels.power = createSwitchChannel(powerSwitch.config);
  if (config.power_command_topic && !hasOffMode) channels.power = createPowerChannel(config);
  if (boostSwitch) channels.boost = createSwitchChannel(boostSwitch.config);
  if (heatPumpSelect) channels.heatPumpMode = createSelectChannel(heatPumpSelect.config);

  const appliance = {
    entity,
    companions: Object.values(companions).filter(Boolean),
    kind: heatPumpSelect ? 'heatPump' : guessKind(entity),
    channels,
    hvacNames: getHvacNames(config),
    modeRules: CLIMATE_MODE_RULES,
    fanSpeeds: createNamedSpeeds(channels.fanSpeed.options),
  };
  return { ...appliance, modes: MODES.filter((candidate) => canSetMode(appliance, candidate)) };
}
