import { HISTORY_INTERVAL_MS } from '@inglenook/domain/deviceStates';
import { useQuery } from '@tanstack/react-query';
import { useShallow } from 'zustand/react/shallow';
import { fetchDeviceHistory, updateDevice } from '../api/deviceApi';
import { useSiteStore } from '../stores/siteStore';
import { useUnreachableBridgeIds } from './useBridges';
import { useIsOnline } from './useConnection';
import { useSiteMutation } from './useSiteMutation';

/** @returns {object[]} The selected site's Device records. A new device state does not change them. */
export function useDevices() {
  return useSiteStore((state) => state.devices);
}

/** @param {string | null} roomId Null gives the devices without a room. */
export function useRoomDevices(roomId) {
  return useSiteStore(
    useShallow((state) => state.devices.filter((device) => device.roomId === roomId)),
  );
}

/** @returns {object | null} Null once the device has left the site. */
export function useDevice(deviceId) {
  return useSiteStore((state) => state.devices.find((device) => device.id === deviceId) ?? null);
}

/** @returns {object | null} The last DeviceState that the device reported. */
export function useDeviceState(deviceId) {
  return useSiteStore((state) => state.deviceStates[deviceId] ?? null);
}

/**
 * @param {object[]} devices
 * @returns {Record<string, object | null>} States by device ID. Only a new state of one of
 *   `devices` renders the caller again.
 */
export function useDeviceStates(devices) {
  return useSiteStore(
    useShallow((state) =>
      Object.fromEntries(devices.map(({ id }) => [id, state.deviceStates[id] ?? null])),
    ),
  );
}

/**
 * @returns {(device: object) => 'live' | 'phoneOffline' | 'bridgeUnreachable' | 'deviceOffline'}
 *   Only a `live` device has current readings and enabled controls. `phoneOffline` lasts until
 *   the site has reloaded.
 */
export function useGetDeviceAvailability() {
  const isOnline = useIsOnline();
  const isStale = useSiteStore((state) => state.isStale);
  const unreachableBridgeIds = useUnreachableBridgeIds();
  return (device) => {
    if (unreachableBridgeIds.includes(device.bridgeId)) return 'bridgeUnreachable';
    if (!isOnline || isStale) return 'phoneOffline';
    return device.online ? 'live' : 'deviceOffline';
  };
}

/**
 * @param {string | null} deviceId Null disables the query.
 * @param {'day' | 'week'} range
 * @returns The query result, with DeviceState records as its data.
 */
export function useDeviceHistory(deviceId, range) {
  return useQuery({
    queryKey: ['deviceHistory', deviceId, range],
    queryFn: () => fetchDeviceHistory({ deviceId, range }),
    enabled: Boolean(deviceId),
    refetchInterval: HISTORY_INTERVAL_MS,
  });
}

/** `mutate` takes `{ deviceId, ...changes }`. */
export function useUpdateDevice() {
  return useSiteMutation(updateDevice);
}
