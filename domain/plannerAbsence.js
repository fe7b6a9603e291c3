import { isAbsenceOpen } from './absences.js';
import { getModeSetpointC } from './plannerEarlyStart.js';
import { findSlotSetting } from './plannerSchedules.js';
import { planWarmReturn } from './plannerWarmReturn.js';
import { getSetpointRange } from './setpoints.js';

// For an unknown prior mode: the first of these leaves the house neither cold nor overheated.
const FALLBACK_MODES = ['eco', 'comfort', 'auto', 'heat'];
// In other modes the device chooses its own setpoint, or has none.
const MANUAL_SETPOINT_MODES = ['comfort', 'eco', 'heat', 'cool'];

function getFallbackValue(device, entry) {
  if (entry.field === 'fanSpeed') return 1;
  if (entry.field === 'setpointC') return getModeSetpointC(device, 'eco');
  if (device.kind === 'airCon') return entry.value;
  return FALLBACK_MODES.find((mode) => device.modes.includes(mode)) ?? entry.value;
}

/**
 * @param {import('./planner.js').PlanningDevice} device
 * @param {import('./absenceLifecycle.js').AbsenceEntry} entry
 * @returns {{ field: string, value: string }} The command that undoes the entry.
 */
export function getRestoreCommand(device, entry) {
  const value = entry.priorValue ?? getFallbackValue(device, entry);
  return { field: entry.priorField, value: String(value) };
}

function createAbsenceSetting(absence, device, { field, value, source, applyAt }) {
  return {
    deviceId: device.id,
    field,
    value,
    source,
    absenceId: absence.id,
    slotKey: null,
    applyAt,
    offlineApplyAt: applyAt,
    isSkipped: false,
  };
}

function createStartSetting(absence, device) {
  const { field, value } = absence.entries[device.id];
  const applyAt = absence.startAt;
  return createAbsenceSetting(absence, device, { field, value, source: 'absenceStart', applyAt });
}

/** On most thermostats frost protection is a low setpoint, which the mode alone does not show. */
function getRestoreSetpointC(device, { action, priorValue, priorSetpointC }) {
  if (action !== 'frostProtection' || !MANUAL_SETPOINT_MODES.includes(priorValue)) return null;
  const range = getSetpointRange(device, priorValue);
  if (range === null || priorSetpointC === null) return null;
  return priorSetpointC >= range.minC && priorSetpointC <= range.maxC ? priorSetpointC : null;
}

/** A device that follows a schedule takes the slot in force instead of its prior mode. */
function createReturnSetting(site, device, applyAt) {
  const entry = site.absence.entries[device.id];
  const { field, value: restoreValue } = getRestoreCommand(device, entry);
  const slotSetting = field === 'mode' ? findSlotSetting(site, device, applyAt) : null;
  const isTakingSlot = slotSetting !== null && !slotSetting.isSkipped;
  const value = isTakingSlot ? slotSetting.value : restoreValue;
  return {
    ...createAbsenceSetting(site.absence, device, {
      field,
      value,
      source: 'absenceReturn',
      applyAt,
    }),
    setpointC: value === entry.priorValue ? getRestoreSetpointC(device, entry) : null,
    slotKey: slotSetting?.slotKey ?? null,
  };
}

function planOpenAbsence(site, devices, now) {
  const { absence } = site;
  const startSettings = devices.map((device) => createStartSetting(absence, device));
  const returnSettings = devices.map((device) =>
    createReturnSetting(site, device, absence.returnAt),
  );
  if (!absence.isPreheatEnabled) return [...startSettings, ...returnSettings];
  return [...startSettings, ...planWarmReturn(site, returnSettings, now)];
}

/** @returns {import('./planner.js').PlannedSetting[]} The start settings, then the return's. */
export function planAbsence(site, now) {
  const { absence } = site;
  if (absence === null) return [];

  const devices = site.devices.filter(({ id }) => id in absence.entries);
  if (isAbsenceOpen(absence)) return planOpenAbsence(site, devices, now);
  if (absence.startedAt === null) return [];

  const applyAt = absence.status === 'cancelled' ? absence.endedAt : absence.returnAt;
  return devices.map((device) => createReturnSetting(site, device, applyAt));
}
