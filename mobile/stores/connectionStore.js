import { create } from 'zustand';

export const useConnectionStore = create(() => ({
  hasNetwork: true,
  isInForeground: true,
  /** False from a failed realtime connection attempt until one succeeds or the app resumes. */
  isServerReachable: true,
}));

/** @returns {'online' | 'noNetwork' | 'serverUnreachable'} */
export function selectConnectionStatus({ hasNetwork, isServerReachable }) {
  if (!hasNetwork) return 'noNetwork';
  return isServerReachable ? 'online' : 'serverUnreachable';
}
