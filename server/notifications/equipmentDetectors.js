import { isUsedForHeating } from '@inglenook/domain/absenceActions';
import { isBridgeOnline } from '@inglenook/domain/bridges';
import { MINUTE_MS } from '@inglenook/domain/durations';
import { pick } from 'es-toolkit';
import { addMilliseconds } from '../dates.js';
import { listOfflineDevices, listUnseenBridges } from './detectionQueries.js';

const UNREACHABLE_AFTER_MS = 30 * MINUTE_MS;
// After an outage of the server or the database, every bridge's lastSeen is old. A running server
// must therefore observe the end of UNREACHABLE_AFTER_MS, which gives bridges time to reconnect.
const OBSERVATION_PERIOD_MS = 3 * MINUTE_MS;

function getObservationCutoff(now) {
  return addMilliseconds(now, OBSERVATION_PERIOD_MS - UNREACHABLE_AFTER_MS);
}

async function listBridgeObservations(database, { now }) {
  const bridges = await listUnseenBridges(database, getObservationCutoff(now));
  return bridges.map((bridge) => ({ ...bridge, subjectId: bridge.bridgeId, isProblem: true }));
}

async function listDeviceObservations(database, { now }) {
  const devices = await listOfflineDevices(database, getObservationCutoff(now));
  const heatingDevices = devices.filter((device) => isUsedForHeating(device, device.mode));
  return heatingDevices.map((device) => ({
    ...device,
    subjectId: device.id,
    groupId: device.siteId,
    isProblem: isBridgeOnline(device.lastSeen, now),
  }));
}

/** @type {import('./episodeService.js').Detector[]} */
export const EQUIPMENT_DETECTORS = [
  {
    name: 'bridgeUnreachable',
    kind: 'equipmentUnreachable',
    minDurationMs: OBSERVATION_PERIOD_MS,
    listObservations: listBridgeObservations,
    buildDetails: ([bridge]) => pick(bridge, ['bridgeId', 'lastSeen']),
  },
  {
    name: 'deviceUnreachable',
    kind: 'equipmentUnreachable',
    minDurationMs: OBSERVATION_PERIOD_MS,
    listObservations: listDeviceObservations,
    buildDetails: (devices) => ({ devices: devices.map(({ id, name }) => ({ id, name })) }),
  },
];
