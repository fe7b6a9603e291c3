import { isBridgeOnline } from '@inglenook/domain/bridges';
import { MINUTE_MS } from '@inglenook/domain/durations';
import { groupBy, keyBy } from 'es-toolkit';
import { listLatestAbsences } from '../absences/absenceQueries.js';
import { listDesiredSettings } from '../desiredSettings/desiredSettingQueries.js';
import { listSiteSchedules } from '../schedules/scheduleQueries.js';
import { groupBySiteId } from '../sites/siteRecords.js';
import { listBridgePlans, listPlanningBridges } from './bridgePlanQueries.js';
import { createEmptyPlan } from './bridgePlans.js';
import {
  deletePlanningRequests,
  listPlanningDevices,
  listPlanningSites,
} from './planningQueries.js';

/**
 * @typedef {object} PlanningBridge
 * @property {object} plan Its `bridge_plans` row.
 * @property {number} receivedRevision The newest revision of the plan that has reached it.
 * @property {boolean} isOnline Seen within 5 minutes, even if it is between connections.
 * @property {boolean} isSynced Connected, and has sent its devices on this connection.
 * @property {boolean} isReachable Both online and synced, so it can take commands.
 * @property {boolean} isReconnected True in the first run after each synchronisation.
 */

const MAX_CLOCK_SKEW_MS = MINUTE_MS;

async function readRows(transaction, siteIds) {
  // Requests go first: a change that the reads below miss then leaves its request behind.
  const reconnectedDeviceIds = await deletePlanningRequests(transaction, siteIds);
  // Commands go before states, so that an acknowledgement is never seen without its state.
  const desiredSettings = await listDesiredSettings(transaction, siteIds);
  const plans = await listBridgePlans(transaction, siteIds);
  return {
    reconnectedDeviceIds: new Set(reconnectedDeviceIds),
    desiredSettingsByDeviceId: groupBy(desiredSettings, (desired) => desired.deviceId),
    plansByBridgeId: keyBy(plans, (plan) => plan.bridgeId),
    devicesBySiteId: groupBySiteId(await listPlanningDevices(transaction, siteIds)),
    bridgesBySiteId: groupBySiteId(await listPlanningBridges(transaction, siteIds)),
    schedulesBySiteId: groupBySiteId(await listSiteSchedules(transaction, siteIds)),
    absencesBySiteId: groupBySiteId(await listLatestAbsences(transaction, siteIds)),
    sites: await listPlanningSites(transaction, siteIds),
  };
}

/** A process whose clock is slightly behind must not undo a transition that another applied. */
function getRunTime(lastPlannedAt, now) {
  const isBehind = lastPlannedAt > now && lastPlannedAt - now <= MAX_CLOCK_SKEW_MS;
  return isBehind ? lastPlannedAt : now;
}

function buildBridge(bridge, rows, now) {
  const plan = rows.plansByBridgeId[bridge.id] ?? createEmptyPlan(bridge.id);
  const isOnline = isBridgeOnline(bridge.lastSeen, now);
  const isReachable = isOnline && bridge.isSynced;
  return {
    ...bridge,
    plan,
    isOnline,
    isReachable,
    isReconnected: bridge.syncCount > plan.syncCount,
  };
}

function listAppliedSettings(bridge, device) {
  if (!bridge.isReconnected) return [];
  return bridge.appliedSettings
    .filter((applied) => applied.localId === device.localId)
    .map((applied) => ({ ...applied, applyAt: new Date(applied.applyAt) }));
}

function buildDevice(row, { bridge, warmUp, rows }) {
  const { ts, tempC, setpointC, mode, fanSpeed, ...device } = row;
  return {
    isReconnected: rows.reconnectedDeviceIds.has(device.id),
    state: ts === null ? null : { ts, tempC, setpointC, mode, fanSpeed },
    desiredSettings: rows.desiredSettingsByDeviceId[device.id] ?? [],
    appliedSettings: listAppliedSettings(bridge, device),
    warmUpProfile: warmUp?.warmUpProfile ?? null,
    setpointsByMode: warmUp?.setpointsByMode ?? {},
    // V8 is several times slower when new keys follow a spread.
    ...device,
    online: device.online && bridge.isOnline,
  };
}

function buildSite({ warmUpsByDeviceId, ...site }, rows, now) {
  const bridges = (rows.bridgesBySiteId[site.id] ?? []).map((row) => buildBridge(row, rows, now));
  const bridgesById = keyBy(bridges, (bridge) => bridge.id);
  const devices = (rows.devicesBySiteId[site.id] ?? []).map((row) =>
    buildDevice(row, {
      bridge: bridgesById[row.bridgeId],
      warmUp: warmUpsByDeviceId[row.id],
      rows,
    }),
  );
  return {
    ...site,
    plannedAt: getRunTime(site.plannedAt, now),
    bridges,
    devices,
    schedules: rows.schedulesBySiteId[site.id] ?? [],
    absence: rows.absencesBySiteId[site.id]?.[0] ?? null,
  };
}

/**
 * Reads all that a planning run needs, and consumes the sites' planning requests.
 *
 * @param {Transaction} transaction It must hold the locks of the sites.
 * @param {string[]} siteIds
 * @param {Date} now
 * @returns {Promise<object[]>} PlanningSites with `id`, `bridges`, the latest `absence` even when
 *   it is closed, and `plannedAt`, the time of this run.
 */
export async function loadSites(transaction, siteIds, now) {
  const rows = await readRows(transaction, siteIds);
  return rows.sites.map((site) => buildSite(site, rows, now));
}
