import { HOUR_MS } from './durations.js';
import { getQuantile } from './numbers.js';

export const MAX_LEAD_HOURS = 24;

const FIRST_GUESS_HOURS_PER_DEGREE = 1;
// Degrees beyond the usual rise take longer, because the walls have cooled as well as the air.
const COLD_WALL_WEIGHT = 4;
// Air that warms quickly overstates how fast cold walls follow, so a room's cold rate is capped.
const MAX_COLD_RATES_C_PER_HOUR = { air: 1.2, water: Infinity };
const MIN_RISE_C = 1;
// A thermostat slows down near its setpoint, so the last tenths would understate the rate.
const ARRIVAL_TOLERANCE_C = 0.2;

/**
 * @typedef {object} WarmUpProfile
 * @property {number} usualRiseC The median rise of past warm-ups.
 * @property {number} medianRateCPerHour The rate within the usual rise.
 * @property {number} coldRateCPerHour The rate beyond it.
 */

/** @returns {boolean} False for the modes in which a device does not heat towards a setpoint. */
export function isWarmUpMode(mode) {
  return mode !== 'off' && mode !== 'cool' && mode !== 'frostProtection';
}

/** @returns {object[][]} `states`, split between each pair for which `isBoundary` is true. */
function splitStates(states, isBoundary) {
  const runs = [];
  for (const [index, state] of states.entries()) {
    if (index === 0 || isBoundary(states[index - 1], state)) runs.push([]);
    runs.at(-1).push(state);
  }
  return runs;
}

function getHeatingTargetC({ mode, setpointC }) {
  return isWarmUpMode(mode) ? setpointC : null;
}

/** @returns {object[][]} The readings of each period in which the device heats to one setpoint. */
function listHeatingRuns(history) {
  return splitStates(history, (a, b) => getHeatingTargetC(a) !== getHeatingTargetC(b))
    .filter(([firstState]) => getHeatingTargetC(firstState) !== null)
    .map((run) => run.filter((state) => state.tempC !== null))
    .filter((run) => run.length > 0);
}

function sliceFromColdestState(run) {
  const temperaturesC = run.map((state) => state.tempC);
  return run.slice(temperaturesC.lastIndexOf(Math.min(...temperaturesC)));
}

/** @returns {object[][]} A tank's recoveries in `run`, each from the end of a draw. */
function listRecoveryRuns(run) {
  const isAtSetpoint = ({ tempC, setpointC }) => tempC >= setpointC - ARRIVAL_TOLERANCE_C;
  return splitStates(run, (previous) => isAtSetpoint(previous)).map(sliceFromColdestState);
}

function measureWarmUp(run) {
  const [start] = run;
  const reachedC = Math.min(start.setpointC, Math.max(...run.map((state) => state.tempC)));
  const riseC = reachedC - start.tempC;
  if (riseC < MIN_RISE_C) return null;

  const end = run.find((state) => state.tempC >= reachedC - ARRIVAL_TOLERANCE_C);
  const durationHours = (new Date(end.ts) - new Date(start.ts)) / HOUR_MS;
  if (durationHours > MAX_LEAD_HOURS) return null;
  return { riseC, rateCPerHour: (end.tempC - start.tempC) / durationHours };
}

/**
 * Learns how a device warms up. A room's warm-up starts when its setpoint or mode changes (the
 * quick recovery after an open window says nothing about the walls); a tank's after each draw.
 *
 * @param {{ ts: Date|string, tempC: number|null, setpointC: number|null, mode: string|null }[]}
 *   history Oldest first.
 * @param {'air'|'water'} temperatureMedium
 * @returns {WarmUpProfile|null} Null without any warm-up.
 */
export function learnWarmUpProfile(history, temperatureMedium) {
  const heatingRuns = listHeatingRuns(history);
  const runs = temperatureMedium === 'water' ? heatingRuns.flatMap(listRecoveryRuns) : heatingRuns;
  const warmUps = runs.map(measureWarmUp).filter((warmUp) => warmUp !== null);
  if (warmUps.length === 0) return null;

  const risesC = warmUps.map((warmUp) => warmUp.riseC);
  const ratesCPerHour = warmUps.map((warmUp) => warmUp.rateCPerHour);
  const medianRateCPerHour = getQuantile(ratesCPerHour, 0.5);
  return {
    usualRiseC: getQuantile(risesC, 0.5),
    medianRateCPerHour,
    coldRateCPerHour: Math.min(
      medianRateCPerHour / COLD_WALL_WEIGHT,
      MAX_COLD_RATES_C_PER_HOUR[temperatureMedium],
    ),
  };
}

function estimateWarmUpHours(gapC, profile) {
  if (profile === null) return gapC * FIRST_GUESS_HOURS_PER_DEGREE;

  const usualPartC = Math.min(gapC, profile.usualRiseC);
  const coldWallPartC = gapC - usualPartC;
  return usualPartC / profile.medianRateCPerHour + coldWallPartC / profile.coldRateCPerHour;
}

/**
 * @param {object} conditions
 * @param {number} conditions.tempC The current temperature.
 * @param {number} conditions.targetC
 * @param {WarmUpProfile|null} conditions.profile Null gives a first guess.
 * @returns {number} Hours of heating needed to reach `targetC`, from 0 to MAX_LEAD_HOURS.
 */
export function estimateLeadHours({ tempC, targetC, profile }) {
  const gapC = Math.max(targetC - tempC, 0);
  return Math.min(estimateWarmUpHours(gapC, profile), MAX_LEAD_HOURS);
}
