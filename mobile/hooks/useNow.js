import { useClockStore } from '../stores/clockStore';

/** @returns {number} Epoch milliseconds, updated every 10 seconds and on return to the foreground. */
export function useNow() {
  return useClockStore((state) => state.nowMs);
}
