import path from 'node:path';
import { readJsonFile, writeJsonFile } from './jsonFile.js';

/**
 * A file of the data directory that mirrors state held in memory. Unchanged state is not written
 * again, to limit SD card wear, and a full or read-only disk does not stop the bridge.
 */
export class StateFile {
  #filePath;
  #logger;
  #lastText = null;
  #lastWrite = Promise.resolve(true);

  constructor(fileName, { dataDirectory, logger }) {
    this.#filePath = path.join(dataDirectory, fileName);
    this.#logger = logger;
  }

  /** @returns {Promise<unknown>} The saved state, or `defaultState` when there is none. */
  async loadState(defaultState) {
    const state = (await readJsonFile(this.#filePath)) ?? defaultState;
    this.#lastText = JSON.stringify(state);
    return state;
  }

  /** @returns {Promise<boolean>} Whether `state` reached the disk. A failure is logged. */
  saveState(state) {
    const text = JSON.stringify(state);
    if (text !== this.#lastText) {
      this.#lastText = text;
      this.#lastWrite = this.#writeState(state);
    }
    return this.#lastWrite;
  }

  async #writeState(state) {
    try {
      await writeJsonFile(this.#filePath, state);
      return true;
    } catch (error) {
      this.#lastText = null;
      this.#logger.error({ err: error, filePath: this.#filePath }, 'Writing a state file failed');
      return false;
    }
  }
}
