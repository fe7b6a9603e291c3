import { findDesiredSetting, isSameSetting } from './desiredSettings.js';
import { isAirTemperatureDevice } from './devices.js';
import { HOUR_MS, MINUTE_MS } from './durations.js';
import { roundToStep } from './numbers.js';
import { estimateLeadHours, MAX_LEAD_HOURS } from './preheat.js';
import { summarizeRoom } from './rooms.js';
import { DEFAULT_SETPOINTS_C } from './setpoints.js';

// Coarse enough that sensor noise does not change the plan at every reading.
const LEAD_STEP_MS = 5 * MINUTE_MS;

const DEFAULT_TANK_SETPOINT_C = 55;

/**
 * @typedef {object} WarmUp
 * @property {import('./planner.js').PlanningSite} site
 * @property {import('./planner.js').PlanningDevice} device
 * @property {number} targetC
 * @property {Date} setbackAt When the device is turned down; no start precedes it.
 * @property {number} setbackC The setpoint that it is turned down to.
 */

function getDefaultSetpointC(device, mode) {
  if (device.kind === 'waterHeater') return DEFAULT_TANK_SETPOINT_C;
  return DEFAULT_SETPOINTS_C[mode] ?? DEFAULT_SETPOINTS_C.comfort;
}

/** @returns {number} The device's setpoint in `mode`: as reported, as last seen, or a default. */
export function getModeSetpointC(device, mode) {
  const reportedC = device.state?.mode === mode ? device.state.setpointC : null;
  return reportedC ?? device.setpointsByMode[mode] ?? getDefaultSetpointC(device, mode);
}

/** False for a heat pump whose temperature is that of its water, which says nothing of a room. */
export function hasOwnWarmUp(device) {
  return device.kind === 'waterHeater' || isAirTemperatureDevice(device);
}

/** @returns {number|null} The device's own reading or, for a heater without one, its room's. */
function getMeasuredTempC(site, device) {
  const ownTempC = device.online ? (device.state?.tempC ?? null) : null;
  if (ownTempC !== null || device.roomId === null || device.kind === 'waterHeater') return ownTempC;

  const roomDevices = site.devices.filter(({ roomId }) => roomId === device.roomId);
  const states = Object.fromEntries(roomDevices.map(({ id, state }) => [id, state]));
  return summarizeRoom(roomDevices, states).tempC;
}

function getEarliestStartMs(setting, { setbackAt }) {
  return Math.max(setbackAt.getTime(), setting.applyAt.getTime() - MAX_LEAD_HOURS * HOUR_MS);
}

function estimateStartAt(setting, warmUp, tempC) {
  const { device, targetC } = warmUp;
  const leadHours = estimateLeadHours({ tempC, targetC, profile: device.warmUpProfile });
  const startMs = setting.applyAt.getTime() - roundToStep(leadHours * HOUR_MS, LEAD_STEP_MS);
  return new Date(Math.max(startMs, getEarliestStartMs(setting, warmUp)));
}

/** @returns {Date|null} Null without a reading, and before the device is turned down. */
function estimateStartFromReading(setting, warmUp, now) {
  const tempC = warmUp.setbackAt <= now ? getMeasuredTempC(warmUp.site, warmUp.device) : null;
  return tempC === null ? null : estimateStartAt(setting, warmUp, tempC);
}

/** @returns {Date|null} When the server started this warm-up. */
function findServerStartAt(setting, warmUp) {
  const desired = findDesiredSetting(warmUp.device, setting.field);
  if (!isSameSetting(desired, setting)) return null;
  return desired.applyAt.getTime() >= getEarliestStartMs(setting, warmUp) ? desired.applyAt : null;
}

/**
 * @returns {Date|null} When the bridge started this warm-up by itself. The same value applied
 *   before `setbackStartAt` came from an outdated plan.
 */
function findBridgeStartAt(setting, { device }, setbackStartAt) {
  const applied = device.appliedSettings.find(({ field }) => field === setting.field);
  if (applied?.value !== setting.value) return null;
  return applied.applyAt >= setbackStartAt ? applied.applyAt : null;
}

/**
 * Moves a setting earlier, so that the device reaches `targetC` at the setting's original time.
 * A start that has happened keeps its time.
 *
 * @param {import('./planner.js').PlannedSetting} setting
 * @param {WarmUp} warmUp
 * @param {Date} now
 * @returns {import('./planner.js').PlannedSetting}
 */
export function planEarlyStart(setting, warmUp, now) {
  const setbackStartAt = estimateStartAt(setting, warmUp, warmUp.setbackC);
  const applyAt =
    findServerStartAt(setting, warmUp) ??
    findBridgeStartAt(setting, warmUp, setbackStartAt) ??
    estimateStartFromReading(setting, warmUp, now) ??
    setbackStartAt;

  // The bridge assumes that the temperature has fallen to `setbackC`. Once that start has passed
  // unused, it takes the server's, which is still ahead.
  const isSetbackStartNext = now < setbackStartAt && setbackStartAt < applyAt;
  return {
    ...setting,
    applyAt,
    offlineApplyAt: isSetbackStartNext ? setbackStartAt : applyAt,
    earlyStart: { isFirstGuess: warmUp.device.warmUpProfile === null },
  };
}
