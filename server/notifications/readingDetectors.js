import { BRIDGE_OFFLINE_AFTER_MS, isBridgeOnline } from '@inglenook/domain/bridges';
import { getHotWaterLevel } from '@inglenook/domain/deviceStates';
import { HOUR_MS, MINUTE_MS } from '@inglenook/domain/durations';
import {
  FROST_RISK_BELOW_C,
  HOT_WATER_LOW_BELOW_PCT,
  POOR_AIR_ABOVE_INDEX,
} from '@inglenook/domain/notifications';
import { pick } from 'es-toolkit';
import { addMilliseconds } from '../dates.js';
import { listRoomTemperatures } from '../rooms/roomQueries.js';
import {
  listActiveAbsenceSiteIds,
  listAirReadings,
  listColdReadings,
  listHotWaterReadings,
} from './detectionQueries.js';

// Hysteresis: an episode ends at these values, not at the threshold that started it.
const FROST_RECOVERY_C = 6;
const AIR_RECOVERY_INDEX = 100;
const HOT_WATER_RECOVERY_PCT = 40;

const MAX_READING_AGE_MS = HOUR_MS;

function isReadingCurrent({ online, lastSeen, ts }, now) {
  return online && isBridgeOnline(lastSeen, now) && now - ts < MAX_READING_AGE_MS;
}

async function listFrostObservations(database, { now, openSubjectIds }) {
  const readings = await listColdReadings(database, FROST_RISK_BELOW_C);
  const currentReadings = readings.filter((reading) => isReadingCurrent(reading, now));
  const candidateRoomIds = new Set(currentReadings.map((reading) => reading.roomId));
  const minLastSeen = addMilliseconds(now, -BRIDGE_OFFLINE_AFTER_MS);
  const roomIds = [...candidateRoomIds, ...openSubjectIds];
  const rooms = await listRoomTemperatures(database, roomIds, minLastSeen);

  return rooms.flatMap((room) => {
    const { roomId, tempC } = room;
    const isKnown = tempC !== null;
    if (isKnown && tempC >= FROST_RECOVERY_C) return [];
    const isProblem = isKnown && tempC < FROST_RISK_BELOW_C && candidateRoomIds.has(roomId);
    return { ...room, subjectId: roomId, isProblem };
  });
}

async function listAirObservations(database, { now, openSubjectIds }) {
  const readings = await listAirReadings(database, POOR_AIR_ABOVE_INDEX, openSubjectIds);

  return readings.flatMap((reading) => {
    const { deviceId, airQualityIndex } = reading;
    const isKnown = airQualityIndex !== null && isReadingCurrent(reading, now);
    if (isKnown && airQualityIndex <= AIR_RECOVERY_INDEX) return [];
    const isProblem = isKnown && airQualityIndex > POOR_AIR_ABOVE_INDEX;
    return { ...reading, subjectId: deviceId, isProblem };
  });
}

async function listHotWaterObservations(database, { now, openSubjectIds }) {
  const readings = await listHotWaterReadings(database, HOT_WATER_LOW_BELOW_PCT, openSubjectIds);
  const absenceSiteIds = new Set(await listActiveAbsenceSiteIds(database));

  return readings.flatMap(({ capabilities, tankVolumeLitres, ...reading }) => {
    const { hotWaterPct, isEstimate } = getHotWaterLevel(
      { capabilities, tankVolumeLitres },
      reading,
    );
    const isKnown = hotWaterPct !== null && isReadingCurrent(reading, now);
    if (isKnown && hotWaterPct >= HOT_WATER_RECOVERY_PCT) return [];
    const isLow = isKnown && hotWaterPct < HOT_WATER_LOW_BELOW_PCT;
    const isProblem = isLow && !absenceSiteIds.has(reading.siteId);
    return { ...reading, hotWaterPct, isEstimate, subjectId: reading.deviceId, isProblem };
  });
}

/** @type {import('./episodeService.js').Detector[]} */
export const READING_DETECTORS = [
  {
    name: 'frostRisk',
    kind: 'frostRisk',
    minDurationMs: 0,
    listObservations: listFrostObservations,
    buildDetails: ([room]) => pick(room, ['roomId', 'roomName', 'tempC']),
  },
  {
    name: 'poorIndoorAir',
    kind: 'poorIndoorAir',
    minDurationMs: 10 * MINUTE_MS,
    listObservations: listAirObservations,
    buildDetails: ([sensor]) =>
      pick(sensor, ['deviceId', 'deviceName', 'roomName', 'airQualityIndex']),
  },
  {
    name: 'hotWaterLow',
    kind: 'hotWaterLow',
    minDurationMs: 0,
    listObservations: listHotWaterObservations,
    buildDetails: ([tank]) => pick(tank, ['deviceId', 'deviceName', 'hotWaterPct', 'isEstimate']),
  },
];
