import { MINUTE_MS } from '@inglenook/domain/durations';
import { runReleaseProcess } from './releaseProcess.js';
import {
  activateRelease,
  findActiveRelease,
  getInstalledRelease,
  pruneReleases,
} from './releaseStore.js';

// Shorter than the server's update timeout, so that a rollback is reported with its reason.
const TRIAL_DURATION_MS = 3 * MINUTE_MS;

/**
 * Runs a newly installed release. It is activated only once it has reached the server, so a power
 * cut before that starts the previous release. It fails its trial if it exits within
 * `trialDurationMs`, or has not reached the server by then.
 */
async function runTrial(release, options) {
  const { dataDirectory, signal, trialDurationMs, logger } = options;
  const timeout = new AbortController();
  let activation = null;
  let hasPassed = false;
  const trialTimer = setTimeout(() => {
    hasPassed = activation !== null;
    if (!hasPassed) timeout.abort();
  }, trialDurationMs);

  const outcome = await runReleaseProcess(release, {
    ...options,
    signal: AbortSignal.any([signal, timeout.signal]),
    onServerContacted: () => {
      activation = activateRelease(dataDirectory, release).then(
        () => logger.info({ version: release.version }, 'Activated the release'),
        (error) => logger.error({ err: error }, 'Activating the release failed'),
      );
    },
  });
  clearTimeout(trialTimer);
  await activation;

  if (hasPassed || outcome.installedVersion || signal.aborted) return outcome;
  const reason = timeout.signal.aborted ? 'reconnectTimeout' : 'releaseCrashed';
  return { ...outcome, failedUpdate: { version: release.version, reason } };
}

async function switchRelease(version, options) {
  const { dataDirectory, logger } = options;
  const previousRelease = await findActiveRelease(dataDirectory);
  const newRelease = getInstalledRelease(dataDirectory, version);
  await pruneReleases(dataDirectory, [previousRelease, newRelease]);

  logger.info({ version }, 'Starting the new release');
  const { failedUpdate, ...outcome } = await runTrial(newRelease, options);
  if (!failedUpdate) return outcome;

  logger.error(failedUpdate, `Rolling back to release ${previousRelease.version}`);
  await activateRelease(dataDirectory, previousRelease);
  return runReleaseProcess(previousRelease, { ...options, failedUpdate });
}

/**
 * Runs the active release, and after it each update that gets installed. Restarting after any other
 * exit is left to the service manager.
 *
 * @param {object} options
 * @param {string} options.dataDirectory
 * @param {Record<string, string>} options.environment The variables of the release's process.
 * @param {import('pino').Logger} options.logger
 * @param {AbortSignal} options.signal Stops the running release.
 * @param {number} [options.trialDurationMs]
 * @returns {Promise<number>} The exit code for this process.
 */
export async function runLauncher({ trialDurationMs = TRIAL_DURATION_MS, ...options }) {
  const release = await findActiveRelease(options.dataDirectory);
  options.logger.info({ version: release.version }, 'Starting the active release');
  let outcome = await runReleaseProcess(release, options);
  while (outcome.installedVersion) {
    outcome = await switchRelease(outcome.installedVersion, { ...options, trialDurationMs });
  }
  return options.signal.aborted ? 0 : outcome.exitCode;
}
