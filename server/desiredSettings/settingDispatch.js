import { randomUUID } from 'node:crypto';
import { getSetpointCommand, isSetpointOutstanding } from './setpointRestore.js';

// A radio network drops commands that arrive in a burst.
export const MAX_PENDING_COMMAND_COUNT = 5;

/** Sending at once supersedes the outdated command, which a reconnection would deliver. */
function hasOutdatedCommand({ command, value, setpointC }) {
  if (command === null) return false;
  // A return may have sent its setpoint after its mode.
  return command.value !== value && Number(command.value) !== setpointC;
}

function isAttemptDue(desired, now) {
  return desired.status === 'pending' && desired.command === null && desired.nextAttemptAt <= now;
}

/**
 * @param {{ isReachable: boolean }} bridge
 * @param {import('@inglenook/domain/planner').PlanningDevice[]} devices Those of `bridge`.
 * @param {Date} now
 * @returns {object[]} The desired settings to send now. First attempts go before retries.
 */
export function selectSettingsToSend(bridge, devices, now) {
  const sentSettings = devices
    .flatMap((device) => device.desiredSettings)
    .filter((desired) => desired.command !== null);
  const freeCount = bridge.isReachable ? MAX_PENDING_COMMAND_COUNT - sentSettings.length : 0;
  const nextSettings = devices
    .filter((device) => device.online)
    .flatMap((device) => device.desiredSettings)
    .filter((desired) => isAttemptDue(desired, now))
    .sort((a, b) => a.attemptCount - b.attemptCount)
    .slice(0, Math.max(freeCount, 0));
  return [...sentSettings.filter(hasOutdatedCommand), ...nextSettings];
}

/**
 * The first command of a return is always its mode, which normally brings the setpoint back too.
 *
 * @param {import('@inglenook/domain/desiredSettings').DesiredSetting} desired
 * @param {object | null} [state] The DeviceState, which a first attempt does not need.
 * @returns {object} `desired` with a new command, which the caller issues.
 */
export function attachCommand(desired, state) {
  const isSetpointNext = desired.attemptCount > 0 && isSetpointOutstanding(state, desired);
  const { field, value } = isSetpointNext ? getSetpointCommand(desired) : desired;
  return {
    ...desired,
    command: { id: randomUUID(), field, value, source: 'reconciler', status: 'pending' },
    attemptCount: desired.attemptCount + 1,
  };
}
