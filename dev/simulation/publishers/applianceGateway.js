// The style of gateways such as EMS-ESP: abbreviated keys, a `~` base topic, nested JSON states.
import { simulateReversibleUnit, simulateTank } from '../deviceModels.js';
import { REVERSIBLE_UNIT_STATE, selectHvacMode, setSetpoint } from './setpointMemory.js';

function buildConfigs({ id, name, roomName, type }) {
  const gateway = {
    '~': `gateway/${id}`,
    avty: [{ t: '~/status' }],
    dev: { ids: [id], name, mdl: type.model, sa: roomName },
  };
  return {
    [`${type.component}/${id}/control`]: {
      ...gateway,
      ...type.controlConfig,
      name: null,
      uniq_id: `${id}_control`,
      temp_unit: 'C',
      curr_temp_t: '~/data',
      curr_temp_tpl: '{{ value_json.control.currtemp }}',
      temp_cmd_t: '~/seltemp',
      temp_stat_t: '~/data',
      temp_stat_tpl: '{{ value_json.control.seltemp }}',
      mode_cmd_t: '~/mode',
      mode_stat_t: '~/data',
      mode_stat_tpl: "{{ value_json.control.mode if value_json.control is defined else 'None' }}",
    },
    [`sensor/${id}/metertotal`]: {
      ...gateway,
      name: 'Meter total',
      uniq_id: `${id}_metertotal`,
      dev_cla: 'energy',
      stat_cla: 'total_increasing',
      unit_of_meas: 'kWh',
      stat_t: '~/data',
      val_tpl: '{{ value_json.metertotal }}',
    },
  };
}

function buildStates({ id, type }, state) {
  return {
    [`gateway/${id}/status`]: 'online',
    [`gateway/${id}/data`]: {
      control: { currtemp: state.tempC, seltemp: state.setpointC, mode: state[type.modeField] },
      metertotal: Number(state.energyKWh.toFixed(2)),
    },
  };
}

function getCommandHandlers({ id, type }) {
  return { [`gateway/${id}/seltemp`]: setSetpoint, [`gateway/${id}/mode`]: type.selectMode };
}

const PUBLISHER = { buildConfigs, buildStates, getCommandHandlers };

export const HEAT_PUMP = {
  ...PUBLISHER,
  model: 'HP-8',
  component: 'climate',
  controlConfig: {
    modes: ['off', 'heat', 'cool'],
    min_temp: '7',
    max_temp: '30',
    temp_step: '0.5',
  },
  modeField: 'hvacMode',
  selectMode: selectHvacMode,
  initialState: REVERSIBLE_UNIT_STATE,
  simulateStep: simulateReversibleUnit,
};

export const WATER_HEATER = {
  ...PUBLISHER,
  model: 'WH-200',
  component: 'water_heater',
  controlConfig: { modes: ['off', 'eco', 'electric', 'high_demand'], min_temp: 40, max_temp: 65 },
  modeField: 'operation',
  selectMode: (operation) => ({ operation }),
  initialState: { operation: 'electric', setpointC: 58, waterC: 52 },
  simulateStep: simulateTank,
};
