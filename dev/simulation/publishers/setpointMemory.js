// Command handlers of a thermostat that stores one setpoint per program (a preset or an HVAC mode).

export function setSetpoint(payload) {
  return { setpointC: Number(payload) };
}

export function selectProgram(program, state) {
  const storedSetpointsC = { ...state.storedSetpointsC, [state.program]: state.setpointC };
  return { program, storedSetpointsC, setpointC: storedSetpointsC[program] ?? state.setpointC };
}

export function selectHvacMode(hvacMode, state) {
  return hvacMode === 'off' ? { hvacMode } : { hvacMode, ...selectProgram(hvacMode, state) };
}

export const REVERSIBLE_UNIT_STATE = {
  hvacMode: 'heat',
  program: 'heat',
  setpointC: 20,
  storedSetpointsC: { cool: 25 },
};
