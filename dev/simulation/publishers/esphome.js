// ESPHome's style: abbreviated keys, one plain topic per value, no templates.
import { simulateReversibleUnit } from '../deviceModels.js';
import { REVERSIBLE_UNIT_STATE, selectHvacMode, setSetpoint } from './setpointMemory.js';

function buildConfigs({ id, name, roomName }) {
  const node = { avty_t: `${id}/status`, dev: { ids: id, name, mdl: 'AC-25', sa: roomName } };
  return {
    [`climate/${id}/unit`]: {
      ...node,
      name: '',
      uniq_id: 'ESPclimateunit',
      modes: ['off', 'cool', 'heat'],
      fan_modes: ['low', 'medium', 'high'],
      min_temp: 10,
      max_temp: 30,
      temp_step: 0.5,
      temp_unit: 'C',
      curr_temp_t: `${id}/climate/unit/current_temperature/state`,
      mode_cmd_t: `${id}/climate/unit/mode/command`,
      mode_stat_t: `${id}/climate/unit/mode/state`,
      temp_cmd_t: `${id}/climate/unit/target_temperature/command`,
      temp_stat_t: `${id}/climate/unit/target_temperature/state`,
      fan_mode_cmd_t: `${id}/climate/unit/fan_mode/command`,
      fan_mode_stat_t: `${id}/climate/unit/fan_mode/state`,
    },
    [`sensor/${id}/energy`]: {
      ...node,
      name: 'Energy',
      uniq_id: 'ESPsensorenergy',
      dev_cla: 'energy',
      stat_cla: 'total_increasing',
      unit_of_meas: 'Wh',
      stat_t: `${id}/sensor/energy/state`,
    },
  };
}

function buildStates({ id }, state) {
  return {
    [`${id}/status`]: 'online',
    [`${id}/climate/unit/current_temperature/state`]: state.tempC,
    [`${id}/climate/unit/target_temperature/state`]: state.setpointC,
    [`${id}/climate/unit/mode/state`]: state.hvacMode,
    [`${id}/climate/unit/fan_mode/state`]: state.fanMode,
    [`${id}/sensor/energy/state`]: Math.round(state.energyKWh * 1000),
  };
}

function getCommandHandlers({ id }) {
  return {
    [`${id}/climate/unit/mode/command`]: selectHvacMode,
    [`${id}/climate/unit/target_temperature/command`]: setSetpoint,
    [`${id}/climate/unit/fan_mode/command`]: (fanMode) => ({ fanMode }),
  };
}

export const AIR_CONDITIONER = {
  initialState: { ...REVERSIBLE_UNIT_STATE, fanMode: 'low' },
  simulateStep: simulateReversibleUnit,
  buildConfigs,
  buildStates,
  getCommandHandlers,
};
