import { DATA_FILE_NAMES } from '../dataFiles.js';
import { StateFile } from '../stateFile.js';

/**
 * @typedef {object} PlannedSetting
 * @property {string} localId
 * @property {string} field
 * @property {string} value
 * @property {number} applyAtMs
 * @property {string[]} skipModes A device in one of these modes is left as it is.
 */

function getFieldKey({ localId, field }) {
  return `${field}:${localId}`;
}

/**
 * Both maps have one entry per field key: `completedUntilMs` holds the `applyAtMs` of the latest
 * setting that needs no more work, and `attempts` the latest that the bridge published by itself.
 */
function createEmptyProgress() {
  return { completedUntilMs: {}, attempts: {} };
}

/** The server's planned settings, and the record of those that are done, both kept on disk. */
export class StoredPlan {
  // Two files, so that completing a setting does not rewrite the whole list.
  #settingsFile;
  #progressFile;
  /** @type {PlannedSetting[]} Sorted by time, then in the server's order. */
  #settings = [];
  #progress = createEmptyProgress();

  constructor({ dataDirectory, logger }) {
    this.#settingsFile = new StateFile(DATA_FILE_NAMES.plannedSettings, { dataDirectory, logger });
    this.#progressFile = new StateFile(DATA_FILE_NAMES.planProgress, { dataDirectory, logger });
  }

  async loadPlan() {
    this.#settings = await this.#settingsFile.loadState([]);
    this.#progress = await this.#progressFile.loadState(createEmptyProgress());
  }

  async savePlan() {
    await Promise.all([
      this.#settingsFile.saveState(this.#settings),
      this.#progressFile.saveState(this.#progress),
    ]);
  }

  /**
   * A completed setting that the new list repeats stays completed. The attempts are dropped,
   * because the server plans only after it has read them.
   *
   * @param {object[]} settings Those of a `plannedSettings` message.
   */
  async replaceSettings(settings) {
    this.#settings = settings
      .map(({ applyAt, ...setting }) => ({ ...setting, applyAtMs: applyAt.getTime() }))
      .sort((first, second) => first.applyAtMs - second.applyAtMs);
    this.#progress.attempts = {};
    await this.savePlan();
  }

  async clearPlan() {
    this.#progress = createEmptyProgress();
    await this.replaceSettings([]);
  }

  /**
   * @param {number} timeMs
   * @returns {PlannedSetting[]} For each device field, the latest setting due at `timeMs` unless
   *   it is completed; oldest first.
   */
  listDueSettings(timeMs) {
    const latestSettings = new Map();
    for (const setting of this.#settings) {
      if (setting.applyAtMs > timeMs) break;
      const key = getFieldKey(setting);
      // Deleting first moves the key to the end of the iteration order.
      latestSettings.delete(key);
      if (!this.#isCompleted(setting)) latestSettings.set(key, setting);
    }
    return [...latestSettings.values()];
  }

  /**
   * A setting takes the place of the uncompleted earlier ones of its device field, so it is skipped
   * only if they would be too. Otherwise a power cut could lose the return from an absence.
   */
  isSkippedInMode(setting, mode) {
    if (!setting.skipModes.includes(mode)) return false;
    return this.#settings
      .filter((other) => other.applyAtMs < setting.applyAtMs)
      .filter((other) => getFieldKey(other) === getFieldKey(setting) && !this.#isCompleted(other))
      .every((other) => other.skipModes.includes(mode));
  }

  /** Completing a setting also completes the earlier ones of its device field. */
  async completeSettings(settings) {
    for (const setting of settings) this.#markCompleted(setting);
    await this.#progressFile.saveState(this.#progress);
  }

  /** Records that the bridge published `setting` by itself. A confirmed setting is completed. */
  async recordAttempt(setting, { isConfirmed }) {
    const { localId, field, value } = setting;
    const applyAt = new Date(setting.applyAtMs).toISOString();
    this.#progress.attempts[getFieldKey(setting)] = { localId, field, value, applyAt, isConfirmed };
    if (isConfirmed) this.#markCompleted(setting);
    await this.#progressFile.saveState(this.#progress);
  }

  /** @returns {object[]} The `appliedSettings` of `hello`. */
  listAttempts() {
    return Object.values(this.#progress.attempts);
  }

  #markCompleted(setting) {
    if (this.#isCompleted(setting)) return;
    this.#progress.completedUntilMs[getFieldKey(setting)] = setting.applyAtMs;
  }

  #isCompleted(setting) {
    return setting.applyAtMs <= (this.#progress.completedUntilMs[getFieldKey(setting)] ?? 0);
  }
}
