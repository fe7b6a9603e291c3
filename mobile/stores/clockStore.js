import { MINUTE_MS } from '@inglenook/domain/durations';
import { clampNumber, roundToStep } from '@inglenook/domain/numbers';
import { create } from 'zustand';

/** The time that ages and bridge reachability are derived from, so that rendering stays pure. */
export const useClockStore = create(() => ({
  nowMs: Date.now(),
  /** The server's time minus the phone's, rounded to whole minutes. */
  serverOffsetMs: 0,
}));

export function updateClock() {
  useClockStore.setState({ nowMs: Date.now() });
}

/**
 * Without the offset, a phone whose clock is 5 minutes fast would find every bridge unreachable.
 *
 * @param {string} serverTime From a reply that has just arrived.
 * @param {number} requestedAtMs The clocks agree when `serverTime` lies between this and now.
 */
export function updateServerOffset(serverTime, requestedAtMs) {
  const serverTimeMs = Date.parse(serverTime);
  const offsetMs = serverTimeMs - clampNumber(serverTimeMs, requestedAtMs, Date.now());
  useClockStore.setState({ serverOffsetMs: roundToStep(offsetMs, MINUTE_MS) });
}
