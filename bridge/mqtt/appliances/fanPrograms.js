import { isDeepStrictEqual } from 'node:util';
import { findOption } from '../channels.js';
import { isSpeedName, LOW_FAN_SPEED, readFanSpeed } from './fanSpeeds.js';
import { listSwitchWrites } from './writes.js';

/**
 * @typedef {object} FanProgram A preset that is not a speed, such as Holiday, as it was running.
 * @property {string} preset
 * @property {number|null} speed
 */

/** The presets in which a unit chooses its own speed, the preferred first. */
const AUTO_NAMES = ['auto', 'smart', 'demand', 'auto_night'];

/** @returns {{ autoPresets: string[], programPresets: string[] }} The second holds the first. */
export function classifyPresets(presets) {
  return {
    autoPresets: AUTO_NAMES.map((name) => findOption(presets, [name])).filter(Boolean),
    programPresets: presets.filter((preset) => !isSpeedName(preset)),
  };
}

/** A fan that is switched off keeps reporting its last preset. */
function readRunningProgram(appliance, values) {
  if (values.fanPower === false || !appliance.programPresets?.includes(values.mode)) return null;
  return { preset: values.mode, speed: readFanSpeed(appliance, values) };
}

/**
 * An absence turns a fan down, which ends its program, and afterwards asks for the earlier speed or
 * for `auto`. The program is kept until then, and while that request is repeated.
 *
 * @returns {FanProgram|undefined} The `fanProgram` to keep before `speed` is sent.
 */
export function selectFanProgram(appliance, { values, memory }, speed) {
  const runningProgram = readRunningProgram(appliance, values);
  if (runningProgram && speed <= LOW_FAN_SPEED) return runningProgram;

  const isResumed = isDeepStrictEqual(runningProgram, memory.fanProgram);
  const currentSpeed = readFanSpeed(appliance, values) ?? 0;
  const isTurnedDown = !runningProgram && currentSpeed <= LOW_FAN_SPEED;
  const isOtherSpeedChosen = speed > LOW_FAN_SPEED && speed !== memory.fanProgram?.speed;
  return (isResumed || isTurnedDown) && !isOtherSpeedChosen ? memory.fanProgram : undefined;
}

/**
 * @returns {import('./writes.js').Write[]} The write that resumes the program that ran at `speed`.
 *   An automatic program is resumed only by the mode `auto`, because it does not hold a speed.
 *   A boost is meant to end, and is not resumed.
 */
export function listProgramWrites({ autoPresets }, { fanProgram }, speed) {
  if (speed === 0 || fanProgram?.speed !== speed) return [];
  const { preset } = fanProgram;
  if (autoPresets.includes(preset) || findOption([preset], ['boost'])) return [];
  return [{ channel: 'mode', value: preset }];
}

function readMode(appliance, { values }) {
  const preset = readRunningProgram(appliance, values)?.preset;
  return appliance.autoPresets.includes(preset) ? 'auto' : null;
}

function listAutoWrites({ autoPresets }, { values, memory }) {
  const candidates = [values.mode, memory.fanProgram?.preset, ...autoPresets];
  const value = candidates.find((preset) => autoPresets.includes(preset));
  return [...listSwitchWrites(values, 'fanPower', true), { channel: 'mode', value }];
}

/** @type {import('./appliances.js').ModeRules} The only mode of a ventilation unit is `auto`. */
export const FAN_MODE_RULES = {
  readMode,
  listModeWrites: listAutoWrites,
  listRestoreWrites: listAutoWrites,
};
