import { setTimeout as delay } from 'node:timers/promises';

const PROGRESS_STEP_PCT = 5;
const STEP_DURATION_MS = 300;
const FAILURE_PROGRESS_PCT = 60;

/**
 * Stands in for the bridge's updater: it reports progress for six seconds and installs nothing.
 *
 * @param {{ failureCount: number }} script How many attempts fail before one succeeds.
 * @returns {{ installUpdate: Function }}
 */
export function createScriptedUpdater({ failureCount }) {
  let attemptCount = 0;

  async function installUpdate({ version, onProgress }) {
    attemptCount += 1;
    const isFailing = attemptCount <= failureCount;
    const finalPct = isFailing ? FAILURE_PROGRESS_PCT : 100;

    for (let progressPct = 0; progressPct <= finalPct; progressPct += PROGRESS_STEP_PCT) {
      onProgress(progressPct);
      await delay(STEP_DURATION_MS, undefined, { ref: false });
    }
    if (isFailing) {
      const error = new Error(
        `scripted failure of update attempt ${attemptCount} to version ${version}`,
      );
      throw Object.assign(error, { reason: 'downloadFailed' });
    }
  }

  return { installUpdate };
}
