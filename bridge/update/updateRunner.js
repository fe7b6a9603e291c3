import { SECOND_MS } from '@inglenook/domain/durations';

const REPEATED_REQUEST_WINDOW_MS = 5 * SECOND_MS;

/** The token goes with the download, so a URL on another origin is replaced by the standard one. */
function getDownloadUrl({ version, url }, serverUrl) {
  const isOnServer = URL.canParse(url) && new URL(url).origin === new URL(serverUrl).origin;
  return isOnServer ? url : `${serverUrl}/bridge/firmware/${encodeURIComponent(version)}`;
}

/** Answers `startUpdate`: runs the updater, one update at a time, and reports its status. */
export class UpdateRunner {
  #options;
  #isInstalling = false;
  /** `{ version, reason }` of a failure that the next connection must report. */
  #unreportedFailure;
  /** The same, with the monotonic `reportedAtMs`, once that connection has opened. */
  #reportedFailure = null;

  constructor({ failedUpdate, ...options }) {
    this.#options = options;
    this.#unreportedFailure = failedUpdate;
  }

  /** Call it after `hello`. */
  reportEarlierFailure() {
    if (!this.#unreportedFailure) return;
    const reportedAtMs = this.#options.clock.getMonotonicMs();
    this.#reportedFailure = { ...this.#unreportedFailure, reportedAtMs };
    this.#unreportedFailure = null;
    this.#reportFailure(this.#reportedFailure);
  }

  /** @param {{ version: string, url: string }} request */
  async runUpdate(request) {
    if (this.#isInstalling) return;
    if (this.#isRepeatedRequest(request)) return this.#reportFailure(this.#reportedFailure);

    const { updater, registration, serverUrl, logger, onUpdateInstalled } = this.#options;
    const { version } = request;
    this.#isInstalling = true;
    this.#reportProgress(0);
    try {
      await updater.installUpdate({
        version,
        url: getDownloadUrl(request, serverUrl),
        token: registration.token,
        onProgress: (progressPct) => this.#reportProgress(progressPct),
      });
    } catch (error) {
      logger.error({ err: error, version }, 'Update failed');
      this.#isInstalling = false;
      return this.#reportFailure({ version, reason: error.reason ?? 'installFailed' });
    }
    await onUpdateInstalled(version);
  }

  /**
   * The server may answer `hello` with `startUpdate` before it reads the failure that follows. To
   * install again then would repeat a rolled-back update without end.
   */
  #isRepeatedRequest({ version }) {
    if (this.#reportedFailure?.version !== version) return false;
    const ageMs = this.#options.clock.getMonotonicMs() - this.#reportedFailure.reportedAtMs;
    return ageMs < REPEATED_REQUEST_WINDOW_MS;
  }

  #reportProgress(updateProgressPct) {
    const status = { updateState: 'updating', updateProgressPct };
    this.#options.connection.sendMessage('updateStatus', status);
  }

  #reportFailure({ version, reason }) {
    const { connection } = this.#options;
    if (connection.isUnreachable) this.#unreportedFailure = { version, reason };
    connection.sendMessage('updateStatus', { updateState: 'failed', updateProgressPct: 0, reason });
  }
}
