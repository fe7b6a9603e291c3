// Zigbee2MQTT's style: long keys, one JSON state topic per device, templates, an availability list.
import {
  simulateAirSensor,
  simulateHeater,
  simulatePilotWireHeater,
  simulateThermometer,
} from '../deviceModels.js';
import { selectProgram, setSetpoint } from './setpointMemory.js';

const PRESET_SETPOINTS_C = { comfort: 20, eco: 17, frost_protection: 7 };

function defineSensor(deviceClass, unit, stateField, stateClass = 'measurement') {
  return {
    component: 'sensor',
    objectId: deviceClass,
    buildConfig: (topic) => ({
      device_class: deviceClass,
      state_class: stateClass,
      unit_of_measurement: unit,
      state_topic: topic,
      value_template: `{{ value_json.${deviceClass} }}`,
    }),
    buildState: (state) => ({ [deviceClass]: Number(state[stateField].toFixed(3)) }),
    commandHandlers: {},
  };
}

function buildPresetConfig(topic, presets) {
  return {
    preset_modes: presets,
    preset_mode_command_topic: `${topic}/set/preset`,
    preset_mode_state_topic: topic,
    preset_mode_value_template: '{{ value_json.preset }}',
  };
}

function defineClimate(presets) {
  return {
    component: 'climate',
    objectId: 'climate',
    buildConfig: (topic) => ({
      name: null,
      min_temp: '5',
      max_temp: '30',
      temp_step: 0.5,
      temperature_unit: 'C',
      current_temperature_topic: topic,
      current_temperature_template: '{{ value_json.local_temperature }}',
      temperature_command_topic: `${topic}/set/occupied_heating_setpoint`,
      temperature_state_topic: topic,
      temperature_state_template: '{{ value_json.occupied_heating_setpoint }}',
      modes: ['off', 'heat'],
      mode_command_topic: `${topic}/set/system_mode`,
      mode_state_topic: topic,
      mode_state_template: '{{ value_json.system_mode }}',
      ...(presets && buildPresetConfig(topic, presets)),
    }),
    buildState: (state) => ({
      local_temperature: state.tempC,
      occupied_heating_setpoint: state.setpointC,
      system_mode: state.hvacMode,
      preset: state.program,
    }),
    commandHandlers: {
      occupied_heating_setpoint: setSetpoint,
      system_mode: (hvacMode) => ({ hvacMode }),
      preset: selectProgram,
    },
  };
}

const TEMPERATURE_SENSOR = defineSensor('temperature', '°C', 'tempC');
const ENERGY_SENSOR = defineSensor('energy', 'kWh', 'energyKWh', 'total_increasing');
const PILOT_WIRE_SELECT = {
  component: 'select',
  objectId: 'pilot_wire_mode',
  buildConfig: (topic) => ({
    name: 'Pilot wire mode',
    options: ['comfort', 'eco', 'frost_protection', 'off'],
    command_topic: `${topic}/set/pilot_wire_mode`,
    state_topic: topic,
    value_template: '{{ value_json.pilot_wire_mode }}',
  }),
  buildState: (state) => ({ pilot_wire_mode: state.order }),
  commandHandlers: { pilot_wire_mode: (order) => ({ order }) },
};

function getStateTopic(device) {
  return `zigbee2mqtt/${device.id}`;
}

function buildConfigs(device) {
  const { model, modelId, entities } = device.type;
  const topic = getStateTopic(device);
  const configs = entities.map(({ component, objectId, buildConfig }) => [
    `${component}/${device.id}/${objectId}`,
    {
      ...buildConfig(topic),
      unique_id: `${device.id}_${objectId}_zigbee2mqtt`,
      availability: [{ topic: `${topic}/availability`, value_template: '{{ value_json.state }}' }],
      device: {
        identifiers: [device.id],
        name: device.name,
        model,
        model_id: modelId,
        suggested_area: device.roomName,
      },
    },
  ]);
  return Object.fromEntries(configs);
}

function buildStates(device, state) {
  const topic = getStateTopic(device);
  return {
    [`${topic}/availability`]: { state: 'online' },
    [topic]: Object.assign({}, ...device.type.entities.map((entity) => entity.buildState(state))),
  };
}

function getCommandHandlers(device) {
  const handlers = device.type.entities
    .flatMap((entity) => Object.entries(entity.commandHandlers))
    .map(([property, handler]) => [`${getStateTopic(device)}/set/${property}`, handler]);
  return Object.fromEntries(handlers);
}

const PUBLISHER = { buildConfigs, buildStates, getCommandHandlers };

function definePresetHeater({ model, modelId, storedSetpointsC }) {
  return {
    ...PUBLISHER,
    model,
    modelId,
    entities: [defineClimate(Object.keys(storedSetpointsC)), ENERGY_SENSOR],
    initialState: {
      hvacMode: 'heat',
      program: 'comfort',
      setpointC: storedSetpointsC.comfort,
      storedSetpointsC,
    },
    simulateStep: simulateHeater,
  };
}

export const RADIATOR = definePresetHeater({
  model: 'Electric radiator',
  modelId: 'RAD-150',
  storedSetpointsC: PRESET_SETPOINTS_C,
});

export const TOWEL_WARMER = definePresetHeater({
  model: 'Towel warmer',
  modelId: 'TW-75',
  storedSetpointsC: { ...PRESET_SETPOINTS_C, comfort: 22, boost: 26 },
});

export const RADIATOR_VALVE = {
  ...PUBLISHER,
  model: 'Thermostatic radiator valve',
  modelId: 'TRV-20',
  entities: [defineClimate()],
  initialState: { hvacMode: 'heat', setpointC: 19 },
  simulateStep: simulateHeater,
};

export const PILOT_WIRE_MODULE = {
  ...PUBLISHER,
  model: 'Pilot wire module',
  modelId: 'PW-4',
  entities: [PILOT_WIRE_SELECT, ENERGY_SENSOR],
  initialState: { order: 'comfort' },
  simulateStep: simulatePilotWireHeater,
};

export const AIR_SENSOR = {
  ...PUBLISHER,
  model: 'Air quality sensor',
  modelId: 'AQ-3',
  entities: [
    TEMPERATURE_SENSOR,
    defineSensor('carbon_dioxide', 'ppm', 'co2ppm'),
    defineSensor('pm25', 'µg/m³', 'pm25'),
  ],
  simulateStep: simulateAirSensor,
};

export const THERMOMETER = {
  ...PUBLISHER,
  model: 'Temperature sensor',
  modelId: 'TS-1',
  entities: [TEMPERATURE_SENSOR],
  simulateStep: simulateThermometer,
};
