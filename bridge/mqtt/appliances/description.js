import { getFanSpeedRange } from './fanSpeeds.js';
import { getOwnSetpointRange } from './temperatures.js';

/** No room thermostat starts this high and ends this high: the range is that of a water circuit. */
const WATER_CIRCUIT_RANGE = { minC: 20, maxC: 50 };

/** @returns {'air'|'water'} What the appliance's temperature is measured in. */
export function getTemperatureMedium(appliance) {
  if (appliance.kind === 'waterHeater') return 'water';
  const range = getOwnSetpointRange(appliance);
  const isWaterCircuit =
    range?.minC >= WATER_CIRCUIT_RANGE.minC && range.maxC >= WATER_CIRCUIT_RANGE.maxC;
  return isWaterCircuit ? 'water' : 'air';
}

function listCapabilities({ kind, channels, modes, fanSpeeds }, setpointRange) {
  const hasTemperature = channels.temperature?.stateTopic || channels.sensorTempC;
  const hasHotWaterLevel = kind === 'waterHeater' && hasTemperature && setpointRange;
  const sources = {
    tempC: hasTemperature,
    setpointC: setpointRange,
    mode: modes.length > 0,
    hotWaterPct: hasHotWaterLevel,
    airQualityIndex: channels.co2ppm || channels.pm25 || channels.aqi,
    co2ppm: channels.co2ppm,
    fanSpeed: fanSpeeds,
    energy: channels.totalKWh || channels.powerW,
    hotWaterEstimate: hasHotWaterLevel,
  };
  return Object.keys(sources).filter((capability) => sources[capability]);
}

/**
 * @param {import('./appliances.js').Appliance} appliance
 * @returns {object} Its entry in the `devices` message, without `online`.
 */
export function describeAppliance(appliance) {
  const { localId, name, kind, modes, fanSpeeds, isPilotWire = false } = appliance;
  const { device } = appliance.entity.config;
  const setpointRange = getOwnSetpointRange(appliance);
  return {
    localId,
    name,
    model: device?.model_id || device?.model || '',
    kind,
    capabilities: listCapabilities(appliance, setpointRange),
    modes,
    temperatureMedium: getTemperatureMedium(appliance),
    isPilotWire,
    ...(setpointRange && { setpointRange }),
    ...(fanSpeeds && getFanSpeedRange(fanSpeeds)),
    ...(device?.suggested_area && { suggestedRoomName: device.suggested_area }),
  };
}
