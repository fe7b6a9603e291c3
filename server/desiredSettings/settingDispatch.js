import { randomUUID } from 'node:crypto';

// A radio network drops commands that arrive in a burst.
export const MAX_PENDING_COMMAND_COUNT = 5;

/** Sending at once supersedes the outdated command, which a reconnection would deliver. */
function hasOutdatedCommand(desired) {
  return desired.command !== null && desired.command.value !== desired.value;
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

/** @returns {object} `desired` with a new command, which is issued when the run is saved. */
export function attachCommand(desired) {
  return {
    ...desired,
    command: { id: randomUUID(), value: desired.value, source: 'reconciler', status: 'pending' },
    attemptCount: desired.attemptCount + 1,
  };
}
