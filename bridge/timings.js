import { MINUTE_MS, SECOND_MS } from '@inglenook/domain/durations';

export const DEFAULT_TIMINGS = {
  requestTimeoutMs: 15 * SECOND_MS,
  /** A dead connection is detected within two intervals. */
  heartbeatIntervalMs: 15 * SECOND_MS,
  reconnectBackoff: { initialDelayMs: SECOND_MS, maxDelayMs: MINUTE_MS },
  /** Readings of one device within this interval become one `deviceState` message. */
  stateFlushIntervalMs: 50,
  /** How often the time and the energy outbox are written to disk, and consumption is uploaded. */
  saveIntervalMs: 5 * MINUTE_MS,
  planCheckIntervalMs: SECOND_MS,
  /** For a planned setting that could not be published. */
  unsentSettingBackoff: { initialDelayMs: SECOND_MS, maxDelayMs: 10 * SECOND_MS },
  /** For one that was published: some controllers write every command to EEPROM. */
  unconfirmedSettingBackoff: { initialDelayMs: 15 * SECOND_MS, maxDelayMs: 30 * MINUTE_MS },
};
