import { isDeepStrictEqual } from 'node:util';
import { findDesiredSetting } from '@inglenook/domain/desiredSettings';
import { zip } from 'es-toolkit';
import { upsertAbsences } from '../absences/absenceQueries.js';
import { buildAbsenceRecord } from '../absences/absenceRecords.js';
import { issueCommands } from '../commands/commandDispatch.js';
import {
  deleteDesiredSettings,
  upsertDesiredSettings,
} from '../desiredSettings/desiredSettingQueries.js';
import { createBridgeEvent, createSiteEvent, publishEvents } from '../realtime/events.js';
import { upsertBridgePlans } from './bridgePlanQueries.js';
import { saveSitePlans } from './planningQueries.js';

function listChangedSettings([storedDevice, device]) {
  return device.desiredSettings.filter(
    (desired) => !isDeepStrictEqual(desired, findDesiredSetting(storedDevice, desired.field)),
  );
}

function listDroppedSettings([storedDevice, device]) {
  return storedDevice.desiredSettings.filter(({ field }) => !findDesiredSetting(device, field));
}

function listNewCommands([storedDevice, device]) {
  const storedIds = storedDevice.desiredSettings.map((desired) => desired.command?.id);
  return device.desiredSettings
    .filter(({ command }) => command !== null && !storedIds.includes(command.id))
    .map(({ command }) => ({ ...command, device }));
}

async function saveDevices(transaction, devicePairs, now) {
  const changedSettings = devicePairs.flatMap(listChangedSettings);
  const droppedSettings = devicePairs.flatMap(listDroppedSettings);
  const newCommands = devicePairs.flatMap(listNewCommands);
  if (newCommands.length > 0) await issueCommands(transaction, newCommands, now);
  if (changedSettings.length > 0) await upsertDesiredSettings(transaction, changedSettings);
  if (droppedSettings.length > 0) await deleteDesiredSettings(transaction, droppedSettings);
}

function createPlanEvent({ id, plan, settingsToSend }) {
  const payload = { settings: settingsToSend, revision: plan.revision };
  return createBridgeEvent(id, 'plannedSettings', payload);
}

async function saveBridges(transaction, bridgePairs) {
  const changedPlans = bridgePairs
    .filter(([storedBridge, bridge]) => !isDeepStrictEqual(storedBridge.plan, bridge.plan))
    .map(([, bridge]) => bridge.plan);
  const outdatedBridges = bridgePairs
    .map(([, bridge]) => bridge)
    .filter((bridge) => bridge.settingsToSend !== null);
  if (changedPlans.length > 0) await upsertBridgePlans(transaction, changedPlans);
  await publishEvents(transaction, outdatedBridges.map(createPlanEvent));
}

function createAbsenceEvent(absence) {
  return createSiteEvent(absence.siteId, 'absenceStatus', buildAbsenceRecord(absence));
}

async function saveAbsences(transaction, runs) {
  const changedAbsences = runs
    .filter(({ storedSite, site }) => site.absence !== storedSite.absence)
    .map(({ site }) => site.absence);
  if (changedAbsences.length > 0) await upsertAbsences(transaction, changedAbsences);
  await publishEvents(transaction, changedAbsences.map(createAbsenceEvent));
}

/**
 * Writes what planning runs changed. Their commands, plans and records go out at the commit.
 *
 * @param {Transaction} transaction
 * @param {{ storedSite: object, site: object }[]} runs Each site as loaded and as advanced.
 * @param {Date} now
 */
export async function saveSites(transaction, runs, now) {
  const sites = runs.map(({ site }) => site);
  const devicePairs = runs.flatMap(({ storedSite, site }) => zip(storedSite.devices, site.devices));
  const bridgePairs = runs.flatMap(({ storedSite, site }) => zip(storedSite.bridges, site.bridges));
  await saveAbsences(transaction, runs);
  await saveDevices(transaction, devicePairs, now);
  await saveBridges(transaction, bridgePairs);
  await saveSitePlans(transaction, sites);
}
