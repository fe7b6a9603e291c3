import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { getBackoffDelayMs } from '@inglenook/domain/backoff';
import { z } from 'zod';
import { DATA_FILE_NAMES } from '../dataFiles.js';
import { readJsonFile, writeJsonFile } from '../jsonFile.js';

const credentialsSchema = z.object({ bridgeId: z.hex().length(12), token: z.string().min(1) });

/** The bridge's ID and token, and the time zone of the site that it is paired with. */
export class Registration {
  #options;
  #filePath;
  #identity = null;
  #timezoneWrite = null;

  /**
   * @param {object} options
   * @param {(bridgeId: string) => void} options.onBridgeId Called at start and when the ID changes.
   */
  constructor({ serverUrl, dataDirectory, timings, logger, onBridgeId }) {
    this.#options = { serverUrl, timings, logger, onBridgeId };
    this.#filePath = path.join(dataDirectory, DATA_FILE_NAMES.identity);
  }

  get bridgeId() {
    return this.#identity.bridgeId;
  }

  get token() {
    return this.#identity.token;
  }

  /** Null while the bridge is unpaired. */
  get timezone() {
    return this.#identity.timezone;
  }

  /** Reads the identity from disk, or else registers, retrying until the server answers. */
  async loadIdentity() {
    const { timings, logger, onBridgeId } = this.#options;
    this.#identity = await readJsonFile(this.#filePath);
    if (this.#identity) onBridgeId(this.bridgeId);

    for (let retryCount = 0; !this.#identity; retryCount += 1) {
      const credentials = await this.#requestCredentials();
      if (credentials) return this.#adoptCredentials(credentials);
      const delayMs = getBackoffDelayMs(retryCount, timings.reconnectBackoff);
      logger.info({ delayMs }, 'Waiting to retry the registration');
      await delay(delayMs);
    }
  }

  /**
   * The server deletes only registrations that were never paired. If it refuses the token of a
   * paired bridge, the fault is the server's or a proxy's, and a new ID would lose the pairing.
   */
  async handleRefusedToken() {
    if (this.timezone !== null) {
      this.#options.logger.error(
        'The server refuses the token of this paired bridge. Check SERVER_URL, or run a factory reset.',
      );
      return;
    }
    const credentials = await this.#requestCredentials();
    if (credentials) await this.#adoptCredentials(credentials);
  }

  /** @param {string|null} timezone The site's time zone; null when the bridge is unpaired. */
  async saveTimezone(timezone) {
    if (timezone === this.timezone) return;
    this.#identity = { ...this.#identity, timezone };
    this.#timezoneWrite = writeJsonFile(this.#filePath, this.#identity);
    await this.#timezoneWrite;
  }

  /** Resolves also when the write fails, since `saveTimezone` reports that. */
  async waitForTimezoneWrite() {
    await Promise.allSettled([this.#timezoneWrite]);
  }

  async #requestCredentials() {
    const { serverUrl, timings, logger } = this.#options;
    try {
      const response = await fetch(`${serverUrl}/bridge/register`, {
        method: 'POST',
        redirect: 'error',
        signal: AbortSignal.timeout(timings.requestTimeoutMs),
      });
      if (!response.ok) throw new Error(`POST /bridge/register returned ${response.status}`);
      return credentialsSchema.parse(await response.json());
    } catch (error) {
      logger.warn({ serverUrl, reason: error.cause?.code ?? error.message }, 'Registration failed');
      return null;
    }
  }

  async #adoptCredentials(credentials) {
    const identity = { ...credentials, timezone: null };
    await writeJsonFile(this.#filePath, identity);
    this.#identity = identity;
    this.#options.onBridgeId(identity.bridgeId);
  }
}
