import { FROST_RISK_BELOW_C } from '@inglenook/domain/notifications';
import { summarizeRoom } from '@inglenook/domain/rooms';
import { getLatestStateTime, getRoomAvailability } from '../helpers/availability';
import { useDeviceStates, useGetDeviceAvailability, useRoomDevices } from './useDevices';

/**
 * @returns {object} The fields of `summarizeRoom`, `hasFrostRisk`, the room's `availability`, one
 *   entry of `deviceAvailabilities` per device, and `ts`, the time of the room's newest state.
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
  const summary = summarizeRoom(summarizedDevices, statesByDeviceId);

  return {
    ...summary,
    hasFrostRisk: summary.tempC !== null && summary.tempC < FROST_RISK_BELOW_C,
    availability,
    deviceAvailabilities,
    ts: getLatestStateTime(statesByDeviceId),
  };
}
