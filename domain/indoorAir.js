import { AIR_QUALITY_BANDS, getAirQualityBand } from './airQuality.js';
import { HISTORY_INTERVAL_MS } from './deviceStates.js';
import { hasCapability } from './devices.js';
import { MINUTE_MS } from './durations.js';
import { getSum } from './numbers.js';

/** Readings further apart than this have missing data between them. */
export const MAX_READING_GAP_MS = 30 * MINUTE_MS;

const MIN_POOR_INDEX = 101;

/**
 * @param {object[]} sensors Devices that measure air quality.
 * @param {Object<string, object>} statesByDeviceId
 * @returns {object[]} Worst air first. Offline sensors come last, as their readings are out of date.
 */
export function rankAirSensors(sensors, statesByDeviceId) {
  const getIndex = (sensor) => statesByDeviceId[sensor.id]?.airQualityIndex ?? -1;
  return [...sensors].sort(
    (first, second) =>
      Number(second.online) - Number(first.online) || getIndex(second) - getIndex(first),
  );
}

/**
 * @param {object} sensor
 * @param {object[]} devices
 * @returns {object|null} The ventilation that serves `sensor`: itself, else one in its room, else
 *   any of the site's, an online one for preference.
 */
export function findVentilation(sensor, devices) {
  const ventilations = devices.filter(
    (device) => device.kind === 'ventilation' && hasCapability(device, 'fanSpeed'),
  );
  return (
    ventilations.find((device) => device.id === sensor.id) ??
    ventilations.find((device) => device.roomId !== null && device.roomId === sensor.roomId) ??
    ventilations.find((device) => device.online) ??
    ventilations[0] ??
    null
  );
}

/**
 * @param {number|null} airQualityIndex
 * @returns {boolean} True in the band `poor` and in worse ones.
 */
export function isAirPoor(airQualityIndex) {
  return airQualityIndex !== null && airQualityIndex >= MIN_POOR_INDEX;
}

/**
 * @param {object[]} history DeviceStates, oldest first.
 * @param {'airQualityIndex'|'co2ppm'} field
 * @returns {object|null} The most recent state with the highest value of `field`.
 */
export function findPeakState(history, field) {
  return history
    .filter((state) => state[field] !== null)
    .reduce((peak, state) => (peak === null || state[field] >= peak[field] ? state : peak), null);
}

/**
 * Many fans report only when their speed changes, so their silence is not missing data.
 *
 * @param {object[]} fanHistory The ventilation's DeviceStates.
 * @param {object[]} sensorHistory The air sensor's DeviceStates.
 * @param {{ isOnline: boolean }} fan An offline fan's speed is unknown after its last report.
 * @returns {Array<{ ts: string, fanSpeed: number|null }>} The last reported speed at the time of
 *   every state of either device, oldest first.
 */
export function fillFanSpeeds(fanHistory, sensorHistory, { isOnline }) {
  const speedsByTime = new Map(fanHistory.map((state) => [state.ts, state.fanSpeed]));
  const times = new Set([...fanHistory, ...sensorHistory].map((state) => state.ts));

  let fanSpeed = null;
  const states = [...times].sort().map((ts) => {
    if (speedsByTime.has(ts)) fanSpeed = speedsByTime.get(ts);
    return { ts, fanSpeed };
  });

  const lastReportTs = [...speedsByTime.keys()].sort().at(-1);
  return isOnline ? states : states.filter(({ ts }) => ts <= lastReportTs);
}

function getReadingDurationMs(state, nextState, nowMs) {
  const endMs = nextState ? Date.parse(nextState.ts) : nowMs;
  const gapMs = Math.max(endMs - Date.parse(state.ts), 0);
  return gapMs <= MAX_READING_GAP_MS ? gapMs : HISTORY_INTERVAL_MS;
}

/**
 * @param {object[]} history DeviceStates, oldest first.
 * @param {number} nowMs Ends the last reading.
 * @returns {Array<{ bandId: string, durationMs: number }>} Every band, best first. A reading lasts
 *   until the next one, or for one history interval when missing data follows it.
 */
export function listBandDurations(history, nowMs) {
  const readings = history
    .map((state, stateIndex) => ({
      airQualityIndex: state.airQualityIndex,
      durationMs: getReadingDurationMs(state, history[stateIndex + 1], nowMs),
    }))
    .filter((reading) => reading.airQualityIndex !== null);

  return AIR_QUALITY_BANDS.map((band) => {
    const bandReadings = readings.filter(
      (reading) => getAirQualityBand(reading.airQualityIndex) === band,
    );
    return {
      bandId: band.id,
      durationMs: getSum(bandReadings.map(({ durationMs }) => durationMs)),
    };
  });
}
