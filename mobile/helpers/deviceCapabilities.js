import { hasCapability } from '@inglenook/domain/devices';

const CHART_FIELD_PRECEDENCE = ['hotWaterPct', 'tempC', 'co2ppm', 'airQualityIndex', 'fanSpeed'];

export function hasHotWaterLevel(device) {
  return hasCapability(device, 'hotWaterPct') || hasCapability(device, 'hotWaterLitres');
}

/** @returns {string | undefined} The DeviceState field that the device's 24-hour chart shows. */
export function getChartField(device) {
  return CHART_FIELD_PRECEDENCE.find((field) => hasCapability(device, field));
}
