import { isDeepStrictEqual } from 'node:util';
import { advanceAbsence } from '@inglenook/domain/absenceLifecycle';
import { isAbsenceOpen } from '@inglenook/domain/absences';
import { planSettings } from '@inglenook/domain/planner';
import { buildAbsenceProgress } from '../absences/absenceProgress.js';
import {
  applyCommandResults,
  applyUndoSettings,
  reconcileSettings,
} from '../desiredSettings/reconciler.js';
import { applyAbsenceChange, reviewChangeDelivery } from './absenceDelivery.js';
import { updateBridgePlan } from './bridgePlans.js';
import { getNextRunAt } from './nextRun.js';

/** Applies the plan receipts, command results and absence deadlines since the last run. */
function applyPastEvents(site, now) {
  const bridges = site.bridges.map((bridge) => reviewChangeDelivery(bridge, site.absence, now));
  const undoSettings = bridges.flatMap((bridge) => bridge.dueUndoSettings);
  const devices = applyUndoSettings(applyCommandResults(site.devices, now), undoSettings, now);
  return { ...site, bridges, devices, absence: advanceAbsence(site.absence, devices, now) };
}

function reviseAbsence(storedAbsence, absence, run) {
  if (absence === null) return null;
  const updatedAbsence = { ...absence, progress: buildAbsenceProgress(absence, run) };
  if (isDeepStrictEqual(updatedAbsence, storedAbsence)) return storedAbsence;
  return { ...updatedAbsence, revision: absence.revision + 1 };
}

/** A site without a next run keeps no desired settings, so its commands cause no more runs. */
function setNextRun(site, nextRunAt) {
  if (nextRunAt !== null) return { ...site, nextRunAt };
  const devices = site.devices.map((device) => ({ ...device, desiredSettings: [] }));
  return { ...site, devices, nextRunAt };
}

/**
 * One planning run for one site, without I/O. It depends only on the stored rows and the time, so
 * running it again, in any process, changes nothing twice.
 *
 * @param {object} storedSite From `loadSites`.
 * @param {object | null} [changedAbsence] The user's new, edited or cancelled absence.
 * @returns {object} The site for `saveSites`.
 */
export function advanceSite(storedSite, changedAbsence = null) {
  const now = storedSite.plannedAt;
  const changedSite = changedAbsence
    ? applyAbsenceChange(storedSite, changedAbsence, now)
    : storedSite;
  const site = applyPastEvents(changedSite, now);

  // The run that closes an absence makes its return desired; later runs leave it out of the plan.
  const isAbsencePlanned = changedAbsence !== null || isAbsenceOpen(storedSite.absence);
  const plannedSite = { ...site, absence: isAbsencePlanned ? site.absence : null };
  const { dueSettings, upcomingSettings } = planSettings(plannedSite, now);

  const devices = reconcileSettings(site, dueSettings, now);
  const bridges = site.bridges.map((bridge) => updateBridgePlan(bridge, devices, upcomingSettings));
  const plannedSettings = [...dueSettings, ...upcomingSettings];
  const run = { devices, bridges, plannedSettings, now };
  const absence = reviseAbsence(storedSite.absence, site.absence, run);

  const advancedSite = { ...site, devices, bridges, absence };
  return setNextRun(advancedSite, getNextRunAt(advancedSite, upcomingSettings, now));
}
