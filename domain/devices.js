export const DEVICE_KINDS = [
  'radiator',
  'towelWarmer',
  'heatPump',
  'ventilation',
  'airCon',
  'waterHeater',
  'interface',
];

/** In display order. */
export const MODES = ['comfort', 'eco', 'heat', 'cool', 'boost', 'frostProtection', 'auto', 'off'];

export const TEMPERATURE_MEDIA = ['air', 'water'];

export const MAX_FAN_SPEED = 4;

const HEATING_KINDS = ['radiator', 'towelWarmer', 'heatPump'];
const HEATING_MODES = ['comfort', 'heat', 'frostProtection'];

/** @param {string} capability A DeviceState field name, `energy` or `hotWaterEstimate`. */
export function hasCapability(device, capability) {
  return device.capabilities.includes(capability);
}

/** True for radiators, towel warmers, heat pumps and thermostats (kind `interface`) that heat. */
export function isHeatingDevice(device) {
  if (device.kind === 'interface') {
    return device.modes.some((mode) => HEATING_MODES.includes(mode));
  }
  return HEATING_KINDS.includes(device.kind);
}

/** False when `tempC` is the temperature of a tank or of a heat pump's water. */
export function isAirTemperatureDevice(device) {
  return device.temperatureMedium === 'air' && device.kind !== 'waterHeater';
}

/** @returns {'air'|'water'} The announced medium, or water if the device's kind is a tank. */
export function getEffectiveMedium(device) {
  return isAirTemperatureDevice(device) ? 'air' : 'water';
}
