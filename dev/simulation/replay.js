import { DAY_MS, HOUR_MS } from '@inglenook/domain/durations';
import { findPeriodValue } from './dailyProfiles.js';
import { advanceHome, createStep, MAX_STEP_MS } from './homeModel.js';

const HISTORY_DURATION_MS = 8 * DAY_MS;

// The night setback gives the history a daily warm-up, from which preheating learns its lead time.
const OCCUPANT_ROUTINE = [
  { fromHour: 0, toHour: 5, value: { setbackC: 3 } },
  { fromHour: 7.5, toHour: 8.25, value: { minFanSpeed: 2 } },
  { fromHour: 19.75, toHour: 21, value: { minFanSpeed: 3 } },
  { fromHour: 22.5, toHour: 24, value: { setbackC: 3 } },
];

function listHourSamples(startState, endState) {
  return Object.entries(endState.devices).map(([deviceId, { energyKWh }]) => ({
    deviceId,
    hourStartMs: endState.timeMs - HOUR_MS,
    kWh: energyKWh - startState.devices[deviceId].energyKWh,
  }));
}

/**
 * Runs a home's model over the time during which nothing was simulated.
 *
 * @param {object} home
 * @param {object} initialState
 * @param {number} untilMs Epoch milliseconds.
 * @returns {{ state: object, history: object[], samples: object[] }} `history` holds the home's
 *   state every 5 minutes over the last 8 days; `samples` holds `{ deviceId, hourStartMs, kWh }`
 *   for each hour that ended.
 */
export function replayHome(home, initialState, untilMs) {
  const history = [];
  const samples = [];
  let state = initialState;
  let hourStartState = initialState;

  const firstStepEndMs = (Math.floor(state.timeMs / MAX_STEP_MS) + 1) * MAX_STEP_MS;
  for (let toMs = firstStepEndMs; toMs <= untilMs; toMs += MAX_STEP_MS) {
    const step = createStep(home, { fromMs: state.timeMs, toMs });
    const adjustments = findPeriodValue(OCCUPANT_ROUTINE, step.localHour);
    state = advanceHome(home, state, { ...step, ...adjustments });
    if (untilMs - toMs <= HISTORY_DURATION_MS) history.push(state);
    if (toMs % HOUR_MS === 0) {
      samples.push(...listHourSamples(hourStartState, state));
      hourStartState = state;
    }
  }
  return { state, history, samples };
}
