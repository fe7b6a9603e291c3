// Each model takes `{ device, state, roomState, step }` and returns the state fields that change.
// `heatW` goes into the room; `powerW` is drawn from the mains.
import { clampNumber } from '@inglenook/domain/numbers';
import { getProfileValue, HOT_WATER_PROFILE } from './dailyProfiles.js';

const DUTY_CYCLE_AT_SETPOINT = 0.2;
const MIN_COMFORT_C = 18;
const HEAT_PUMP_COP = 3.2;
const PILOT_WIRE_TARGETS_C = { comfort: 19, eco: 15.5, frost_protection: 7, off: -Infinity };
const COLD_WATER_C = 10;
const WATER_WH_PER_LITRE_K = 1.16;
const TANK_HYSTERESIS_C = 8;
const FAN_POWER_W_BY_SPEED = [0, 14, 26, 45, 75];

/** A proportional controller with a band of 1 °C. */
function getDutyCycle(errorC) {
  return clampNumber(errorC + DUTY_CYCLE_AT_SETPOINT, 0, 1);
}

function applySetback(setpointC, { setbackC }) {
  return setpointC >= MIN_COMFORT_C ? setpointC - setbackC : setpointC;
}

function roundToTenth(value) {
  return Math.round(value * 10) / 10;
}

export function simulateThermometer({ roomState }) {
  return { tempC: roundToTenth(roomState.tempC) };
}

export function simulateAirSensor({ roomState }) {
  return {
    tempC: roundToTenth(roomState.tempC),
    co2ppm: Math.round(roomState.co2ppm),
    pm25: roundToTenth(roomState.pm25),
  };
}

export function simulateHeater({ device, state, roomState, step }) {
  const targetC = applySetback(state.setpointC, step);
  const dutyCycle = state.hvacMode === 'off' ? 0 : getDutyCycle(targetC - roomState.tempC);
  const heatW = device.ratedPowerW * dutyCycle;
  return { tempC: roundToTenth(roomState.tempC), targetC, heatW, powerW: heatW };
}

export function simulateReversibleUnit(inputs) {
  const { device, state, roomState } = inputs;
  const heating = simulateHeater(inputs);
  const coolingW = device.ratedPowerW * getDutyCycle(roomState.tempC - state.setpointC);
  const heatW = state.hvacMode === 'cool' ? -coolingW : heating.heatW;
  return { ...heating, heatW, powerW: Math.abs(heatW) / HEAT_PUMP_COP };
}

/** The module reports no temperature: the radiator behind it regulates on its own dial. */
export function simulatePilotWireHeater({ device, state, roomState, step }) {
  const errorC = applySetback(PILOT_WIRE_TARGETS_C[state.order], step) - roomState.tempC;
  const heatW = device.ratedPowerW * getDutyCycle(errorC);
  return { heatW, powerW: heatW };
}

function getTankPowerW(device, { operation, waterC, setpointC, powerW }) {
  const isReheating = powerW > 0 || operation === 'high_demand';
  const thresholdC = isReheating ? setpointC : setpointC - TANK_HYSTERESIS_C;
  if (operation === 'off' || waterC >= thresholdC) return 0;
  return operation === 'eco' ? device.ratedPowerW / 2 : device.ratedPowerW;
}

export function simulateTank({ device, state, step }) {
  const powerW = getTankPowerW(device, state);
  const drawnLitres = getProfileValue(HOT_WATER_PROFILE, step) * step.durationHours;
  const lossC = ((state.waterC - COLD_WATER_C) * drawnLitres) / device.tankVolumeLitres;
  const gainC = (powerW * step.durationHours) / (device.tankVolumeLitres * WATER_WH_PER_LITRE_K);
  const waterC = state.waterC + gainC - lossC;
  return { waterC, tempC: roundToTenth(waterC), powerW };
}

export function simulateFan({ state, step }) {
  const actualFanSpeed = Math.max(state.fanSpeed, step.minFanSpeed);
  return { actualFanSpeed, powerW: FAN_POWER_W_BY_SPEED[actualFanSpeed] };
}
