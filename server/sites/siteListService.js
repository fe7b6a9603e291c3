import { BRIDGE_OFFLINE_AFTER_MS, isBridgeOnline } from '@inglenook/domain/bridges';
import { FROST_RISK_BELOW_C } from '@inglenook/domain/notifications';
import { listAbsenceAlerts } from '../absences/absenceRecords.js';
import { listSiteBridges } from '../bridges/bridgeQueries.js';
import { addMilliseconds } from '../dates.js';
import { listSiteRoomTemperatures } from '../rooms/roomQueries.js';
import { listAccountSites, listActiveAbsenceSummaries } from './siteQueries.js';
import { groupBySiteId } from './siteRecords.js';

// Puts "3 Mill Lane" before "12 Mill Lane", whatever the collation of the database.
const NAME_COLLATOR = new Intl.Collator('en', { numeric: true });

/** @returns {object[]} In order of urgency. */
function buildAlerts({ rooms, bridges, absenceAlerts }, now) {
  const frostAlerts = rooms
    .filter((room) => room.tempC < FROST_RISK_BELOW_C)
    .map((room) => ({ kind: 'frostRisk', ...room }));
  const unreachableAlerts = bridges
    .filter((bridge) => !isBridgeOnline(bridge.lastSeen, now))
    .map(({ id, siteId, lastSeen }) => ({
      kind: 'bridgeUnreachable',
      siteId,
      bridgeId: id,
      lastSeen,
    }));
  const updateAlerts = bridges
    .filter((bridge) => bridge.updateState === 'failed')
    .map(({ id, siteId }) => ({ kind: 'updateFailed', siteId, bridgeId: id }));
  return [...frostAlerts, ...unreachableAlerts, ...updateAlerts, ...absenceAlerts];
}

/** `rooms` must be sorted with the coldest first. */
function buildSiteSummary(site, { alerts = [], bridges = [], rooms = [], absence }) {
  return {
    ...site,
    alerts,
    bridgeIds: bridges.map((bridge) => bridge.id),
    hasContract: bridges.some((bridge) => bridge.supervisionContract),
    temperatureRange: rooms.length > 0 ? { minC: rooms[0].tempC, maxC: rooms.at(-1).tempC } : null,
    activeAbsence: absence
      ? { returnAt: absence.returnAt, isConfirmed: absence.isConfirmed }
      : null,
  };
}

/** @returns {Promise<object[]>} The reply to `GET /sites`, sorted by name. */
export async function listSiteSummaries({ pool, clock }, accountId) {
  const now = clock.getNow();
  const minLastSeen = addMilliseconds(now, -BRIDGE_OFFLINE_AFTER_MS);
  const sites = await listAccountSites(pool, accountId);
  const siteIds = sites.map((site) => site.id);
  const bridges = await listSiteBridges(pool, siteIds);
  const rooms = await listSiteRoomTemperatures(pool, siteIds, minLastSeen);
  const absences = await listActiveAbsenceSummaries(pool, siteIds);
  const absenceAlerts = await listAbsenceAlerts(pool, siteIds, now);

  const alertsBySiteId = groupBySiteId(buildAlerts({ rooms, bridges, absenceAlerts }, now));
  const bridgesBySiteId = groupBySiteId(bridges);
  const roomsBySiteId = groupBySiteId(rooms);
  const absencesBySiteId = groupBySiteId(absences);
  return sites
    .toSorted((a, b) => NAME_COLLATOR.compare(a.name, b.name))
    .map((site) =>
      buildSiteSummary(site, {
        alerts: alertsBySiteId[site.id],
        bridges: bridgesBySiteId[site.id],
        rooms: roomsBySiteId[site.id],
        absence: absencesBySiteId[site.id]?.[0],
      }),
    );
}
