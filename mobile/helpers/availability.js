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
