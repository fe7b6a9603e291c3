import { summarizeRoom } from '@inglenook/domain/rooms';
import { getRoomAvailability } from '../helpers/availability';
import { useDeviceStates, useGetDeviceAvailability, useRoomDevices } from './useDevices';

/**
 * @returns {object} The fields of `summarizeRoom`, the room's `availability`, one entry of
 *   `deviceAvailabilities` per device, and `ts`, the time of the room's newest state.
 */
export function useRoomSummary(roomId) {
  const devices = useRoomDevices(roomId);
  const statesByDeviceId = useDeviceStates(devices);
  const getAvailability = useGetDeviceAvailability();

  const deviceAvailabilities = devices.map(getAvailability);
  const availability = getRoomAvailability(deviceAvailabilities);
  // A room that looks live must not include the stale readings of a second, unreachable bridge.
  const summarizedDevices = devices.filter(
    (device) => availability !== 'live' || getAvailability(device) !== 'bridgeUnreachable',
  );
  const timestamps = Object.values(statesByDeviceId).flatMap((state) => state?.ts ?? []);

  return {
    ...summarizeRoom(summarizedDevices, statesByDeviceId),
    availability,
    deviceAvailabilities,
    ts: timestamps.sort().at(-1) ?? null,
  };
}
