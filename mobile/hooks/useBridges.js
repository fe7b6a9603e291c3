import { isBridgeOnline } from '@inglenook/domain/bridges';
import { useMutation } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';
import { pairBridge, removeBridge, startBridgeUpdate } from '../api/bridgeApi';
import { invalidateSiteList, reloadSite, selectSite } from '../services/siteService';
import { useClockStore } from '../stores/clockStore';
import { useSiteStore } from '../stores/siteStore';
import { useConnectionStatus } from './useConnection';
import { useSiteMutation } from './useSiteMutation';

/** @returns {object[]} The selected site's Bridge records, usable or not. */
export function useBridges() {
  return useSiteStore((state) => state.bridges);
}

/** @returns {object | null} Null once the bridge has been removed. */
export function useBridge(bridgeId) {
  return useSiteStore((state) => state.bridges.find((bridge) => bridge.id === bridgeId) ?? null);
}

/**
 * A bridge is unreachable once its `lastSeen` is old, also while the socket is down. That age says
 * nothing when the phone itself has not been listening: without a network no bridge is listed, and
 * during a reload, as after time in the background, the server's last status is kept.
 *
 * @returns {string[]} Re-evaluated as time passes.
 */
export function useUnreachableBridgeIds() {
  const bridges = useBridges();
  const connectionStatus = useConnectionStatus();
  const isStale = useSiteStore((state) => state.isStale);

  const isUnreachable = (bridge, { nowMs, serverOffsetMs }) => {
    if (connectionStatus === 'noNetwork') return false;
    if (connectionStatus === 'online' && isStale) return !bridge.online;
    return !isBridgeOnline(bridge.lastSeen, nowMs + serverOffsetMs);
  };

  return useClockStore(
    useShallow((clock) =>
      bridges.filter((bridge) => isUnreachable(bridge, clock)).map(({ id }) => id),
    ),
  );
}

/** Pairs a bridge and selects its site. `mutate` takes the body of `POST /bridges`. */
export function usePairBridge() {
  return useMutation({
    mutationFn: pairBridge,
    onSuccess: (bridge) => {
      invalidateSiteList();
      return selectSite(bridge.siteId);
    },
    // The server may have paired the bridge although its reply was lost.
    onError: () => {
      invalidateSiteList();
      reloadSite();
    },
  });
}

/** `mutate` takes the bridge ID. */
export function useStartBridgeUpdate() {
  return useSiteMutation(startBridgeUpdate);
}

/** `mutate` takes the bridge ID. */
export function useRemoveBridge() {
  return useSiteMutation(removeBridge);
}
