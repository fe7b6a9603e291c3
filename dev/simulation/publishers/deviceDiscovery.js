// Device-based discovery, as on Itho ventilation units: one config holds every component.
// The unit has a power sensor and no energy counter, so the bridge integrates its consumption.
import { simulateFan } from '../deviceModels.js';

function buildConfigs({ id, name, roomName }) {
  return {
    [`device/${id}`]: {
      dev: { ids: id, name, mdl: 'MV-350', sa: roomName },
      o: { name: 'Inglenook simulator' },
      avty_t: `${id}/lwt`,
      stat_t: `${id}/state`,
      cmps: {
        fan: {
          p: 'fan',
          name: null,
          uniq_id: `${id}_fan`,
          cmd_t: `${id}/power/set`,
          stat_val_tpl: "{{ 'ON' if value_json.speed > 0 else 'OFF' }}",
          pct_cmd_t: `${id}/speed/set`,
          pct_stat_t: `${id}/state`,
          pct_val_tpl: '{{ value_json.speed }}',
          spd_rng_max: 4,
        },
        power: {
          p: 'sensor',
          uniq_id: `${id}_power`,
          dev_cla: 'power',
          unit_of_meas: 'W',
          val_tpl: '{{ value_json.power }}',
        },
      },
    },
  };
}

function buildStates({ id }, state) {
  return {
    [`${id}/lwt`]: 'online',
    [`${id}/state`]: { speed: state.fanSpeed, power: state.powerW },
  };
}

function getCommandHandlers({ id }) {
  return {
    [`${id}/power/set`]: (payload, state) => ({
      fanSpeed: payload === 'ON' ? Math.max(1, state.fanSpeed) : 0,
    }),
    [`${id}/speed/set`]: (payload) => ({ fanSpeed: Number(payload) }),
  };
}

export const VENTILATION_UNIT = {
  initialState: { fanSpeed: 1 },
  simulateStep: simulateFan,
  buildConfigs,
  buildStates,
  getCommandHandlers,
};
