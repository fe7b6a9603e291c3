import { colors } from '../theme';

const AVAILABILITY_PRECEDENCE = ['phoneOffline', 'live', 'bridgeUnreachable', 'deviceOffline'];

/**
 * @param {string[]} deviceAvailabilities
 * @returns {string} The availability of a room: `live` while any device is, or when it has none.
 */
export function getRoomAvailability(deviceAvailabilities) {
  return AVAILABILITY_PRECEDENCE.find((value) => deviceAvailabilities.includes(value)) ?? 'live';
}

/** @returns {string} `liveColor` for a current reading, and grey for a stale one. */
export function getReadingColor(availability, liveColor = colors.text) {
  return availability === 'live' ? liveColor : colors.textSecondary;
}

/**
 * @param {Record<string, object | null>} statesByDeviceId
 * @returns {string | null} The newest `ts`; null without a state.
 */
export function getLatestStateTime(statesByDeviceId) {
  const timestamps = Object.values(statesByDeviceId).flatMap((state) => state?.ts ?? []);
  // ISO 8601 times in UTC sort chronologically as text.
  return timestamps.sort().at(-1) ?? null;
}
