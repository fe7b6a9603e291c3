import { MAX_AIR_QUALITY_INDEX } from './airQuality.js';
import { hasCapability, MAX_FAN_SPEED, MODES } from './devices.js';
import { DAY_MS, MINUTE_MS } from './durations.js';

/** The readings of a DeviceState: every field except `deviceId` and `ts`. */
export const READING_FIELDS = [
  'tempC',
  'setpointC',
  'mode',
  'hotWaterPct',
  'hotWaterLitres',
  'airQualityIndex',
  'co2ppm',
  'fanSpeed',
];

/** History keeps one state per device and interval. */
export const HISTORY_INTERVAL_MS = 5 * MINUTE_MS;

export const HISTORY_DURATIONS_MS = { day: DAY_MS, week: 7 * DAY_MS };
export const HISTORY_RANGES = Object.keys(HISTORY_DURATIONS_MS);

const TEMPERATURE_LIMITS_C = { air: [-50, 60], water: [0, 100] };

function sanitizeNumber(value, [min, max]) {
  return typeof value === 'number' && value >= min && value <= max ? value : null;
}

function sanitizeInteger(value, limits) {
  return sanitizeNumber(value, limits) === null ? null : Math.round(value);
}

/**
 * @param {object} readings As a device or a bridge reported them.
 * @param {'air'|'water'} temperatureMedium
 * @returns {object} Every field of READING_FIELDS; a missing or impossible value is null.
 */
export function sanitizeReadings(readings, temperatureMedium) {
  return {
    tempC: sanitizeNumber(readings.tempC, TEMPERATURE_LIMITS_C[temperatureMedium]),
    setpointC: sanitizeNumber(readings.setpointC, [0, 100]),
    mode: MODES.includes(readings.mode) ? readings.mode : null,
    hotWaterPct: sanitizeNumber(readings.hotWaterPct, [0, 100]),
    hotWaterLitres: sanitizeNumber(readings.hotWaterLitres, [0, 20_000]),
    airQualityIndex: sanitizeInteger(readings.airQualityIndex, [0, MAX_AIR_QUALITY_INDEX]),
    co2ppm: sanitizeInteger(readings.co2ppm, [0, 40_000]),
    fanSpeed: sanitizeInteger(readings.fanSpeed, [0, MAX_FAN_SPEED]),
  };
}

function convertToLitres(hotWaterPct, tankVolumeLitres) {
  if (hotWaterPct === null || tankVolumeLitres === null) return null;
  return Math.round((hotWaterPct * tankVolumeLitres) / 100);
}

// Some tanks count water mixed down to 40 °C, which can exceed their volume.
function convertToPercentage(hotWaterLitres, tankVolumeLitres) {
  if (hotWaterLitres === null || tankVolumeLitres === null) return null;
  return Math.min(Math.round((hotWaterLitres / tankVolumeLitres) * 100), 100);
}

/**
 * @param {object} device A water heater.
 * @param {object} [state] Its DeviceState, if it has reported one.
 * @returns {{ hotWaterPct: number|null, hotWaterLitres: number|null, isEstimate: boolean }}
 *   Each figure is the device's own, else derived from the other and the tank's volume.
 */
export function getHotWaterLevel(device, state) {
  const hotWaterPct = state?.hotWaterPct ?? null;
  const hotWaterLitres = state?.hotWaterLitres ?? null;
  return {
    hotWaterPct: hotWaterPct ?? convertToPercentage(hotWaterLitres, device.tankVolumeLitres),
    hotWaterLitres: hotWaterLitres ?? convertToLitres(hotWaterPct, device.tankVolumeLitres),
    isEstimate: hasCapability(device, 'hotWaterEstimate'),
  };
}
