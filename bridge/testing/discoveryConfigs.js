// Each value has a plain state topic named after it, and the command topic `<name>/set`.

function createTopics(prefix, topic) {
  return { [`${prefix}_state_topic`]: topic, [`${prefix}_command_topic`]: `${topic}/set` };
}

/** A `climate` config with the topics `temperature`, `setpoint` and `mode`. */
export function createClimateConfig(overrides) {
  return {
    current_temperature_topic: 'temperature',
    ...createTopics('temperature', 'setpoint'),
    ...createTopics('mode', 'mode'),
    ...(overrides?.preset_modes && createTopics('preset_mode', 'preset')),
    ...(overrides?.fan_modes && createTopics('fan_mode', 'speed')),
    modes: ['off', 'heat', 'auto'],
    min_temp: 5,
    max_temp: 30,
    temp_step: 0.5,
    ...overrides,
  };
}

/** A `water_heater` config with the topics `temperature`, `setpoint` and `mode`. */
export function createWaterHeaterConfig(overrides) {
  return {
    current_temperature_topic: 'temperature',
    ...createTopics('temperature', 'setpoint'),
    ...createTopics('mode', 'mode'),
    modes: ['off', 'eco', 'electric'],
    ...overrides,
  };
}

/** A `select`, `number` or `switch` config. */
export function createControlConfig(topic, overrides) {
  return { state_topic: topic, command_topic: `${topic}/set`, ...overrides };
}

/** A `fan` config with the topics `power` and `speed`. */
export function createFanConfig(overrides) {
  return createControlConfig('power', {
    ...createTopics('percentage', 'speed'),
    ...(overrides?.preset_modes && createTopics('preset_mode', 'preset')),
    ...overrides,
  });
}

/** A `sensor` config whose topic is its device class. */
export function createSensorConfig(deviceClass, overrides) {
  return { device_class: deviceClass, state_topic: deviceClass, ...overrides };
}

/** The config of a kWh counter with the topic `energy`. */
export function createCounterConfig(overrides) {
  const counterKeys = { unit_of_measurement: 'kWh', state_class: 'total_increasing' };
  return createSensorConfig('energy', { ...counterKeys, ...overrides });
}
