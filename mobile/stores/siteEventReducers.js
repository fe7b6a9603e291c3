import { isAbsenceOpen } from '@inglenook/domain/absences';

function reduceDeviceState(state, { siteId, ...deviceState }) {
  const currentState = state.deviceStates[deviceState.deviceId];
  if (currentState && Date.parse(currentState.ts) > Date.parse(deviceState.ts)) return state;
  return { ...state, deviceStates: { ...state.deviceStates, [deviceState.deviceId]: deviceState } };
}

function reduceBridgeStatus(state, { bridgeId, ...status }) {
  return {
    ...state,
    bridges: state.bridges.map((bridge) =>
      bridge.id === bridgeId ? { ...bridge, ...status } : bridge,
    ),
  };
}

// A finished absence stays in the store, so that an older revision cannot bring it back.
function reduceAbsenceStatus(state, absence) {
  const isOutdated =
    state.absence?.id === absence.id
      ? state.absence.revision >= absence.revision
      : isAbsenceOpen(state.absence);
  return isOutdated ? state : { ...state, absence };
}

const REDUCERS_BY_EVENT_TYPE = {
  deviceState: reduceDeviceState,
  bridgeStatus: reduceBridgeStatus,
  absenceStatus: reduceAbsenceStatus,
};

/**
 * @param {object} state The site store's state.
 * @param {{ type: string, payload: object }} event A realtime message.
 * @returns {object} The next state; `state` itself for another site's event or another type.
 */
export function reduceSiteEvent(state, { type, payload }) {
  const reducePayload = REDUCERS_BY_EVENT_TYPE[type];
  if (!reducePayload || payload.siteId !== state.siteId) return state;
  return reducePayload(state, payload);
}
