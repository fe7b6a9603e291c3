import { computeAirQualityIndex } from '@inglenook/domain/airQuality';
import { sanitizeReadings } from '@inglenook/domain/deviceStates';
import { getTemperatureMedium } from './description.js';
import { readFanSpeed } from './fanSpeeds.js';
import { getOwnSetpointRange, readTemperatures } from './temperatures.js';
import { estimateHotWaterPct } from './waterHeater.js';

/** In µg/m³. Sensors that are warming up report sentinels such as 65535. */
const MAX_PM25 = 10_000;

/**
 * @param {import('./appliances.js').Appliance} appliance
 * @param {import('./appliances.js').ApplianceState} state
 * @returns {object} Every DeviceState field. No field is derived from an impossible value.
 */
export function computeReadings(appliance, state) {
  const { values } = state;
  const readings = sanitizeReadings(
    {
      ...readTemperatures(appliance, values),
      mode: appliance.modeRules?.readMode(appliance, state),
      fanSpeed: appliance.fanSpeeds && readFanSpeed(appliance, values),
      co2ppm: values.co2ppm,
      airQualityIndex: values.aqi,
    },
    getTemperatureMedium(appliance),
  );
  const pm25 = values.pm25 >= 0 && values.pm25 <= MAX_PM25 ? values.pm25 : null;
  const isTank = appliance.kind === 'waterHeater' && getOwnSetpointRange(appliance);
  return {
    ...readings,
    airQualityIndex:
      computeAirQualityIndex({ pm25, co2ppm: readings.co2ppm }) ?? readings.airQualityIndex,
    hotWaterPct: isTank ? estimateHotWaterPct(readings) : null,
  };
}
