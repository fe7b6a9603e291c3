import { selectConnectionStatus, useConnectionStore } from '../stores/connectionStore';

/** @returns {'online' | 'noNetwork' | 'serverUnreachable'} */
export function useConnectionStatus() {
  return useConnectionStore(selectConnectionStatus);
}

/** @returns {boolean} Whether controls that change server data are enabled. */
export function useIsOnline() {
  return useConnectionStatus() === 'online';
}
