import { DATA_FILE_NAMES } from '../dataFiles.js';
import { StateFile } from '../stateFile.js';
import { EMPTY_MEMORY } from './appliances/modeMemory.js';

/** The ModeMemory of every device, by localId, mirrored on disk. */
export class MemoryStore {
  #file;
  #memories = {};
  #lastSave = Promise.resolve();

  constructor({ dataDirectory, logger }) {
    this.#file = new StateFile(DATA_FILE_NAMES.deviceModes, { dataDirectory, logger });
  }

  async loadMemories() {
    this.#memories = await this.#file.loadState({});
  }

  getMemory(localId) {
    return this.#memories[localId] ?? EMPTY_MEMORY;
  }

  /** Takes effect at once, and is written to disk in the background. */
  setMemory(localId, memory) {
    if (memory === this.getMemory(localId)) return;
    this.#memories[localId] = memory;
    this.#lastSave = this.#file.saveState(this.#memories);
  }

  async waitUntilSaved() {
    await this.#lastSave;
  }
}
