import { MINUTE_MS } from './durations.js';

export const BRIDGE_ID_PATTERN = /^[0-9A-F]{12}$/;
export const BRIDGE_OFFLINE_AFTER_MS = 5 * MINUTE_MS;

/**
 * @param {string} text A bridge ID in any letter case, with any spaces, colons or dashes.
 * @returns {string} The ID in upper case, without separators.
 */
export function normalizeBridgeId(text) {
  return text.replace(/[\s:\u2010-\u2015-]/g, '').toUpperCase();
}

/** @returns {string} The ID in groups of four, such as `A4C1 38F2 09BE`. */
export function formatBridgeId(bridgeId) {
  return bridgeId.match(/.{1,4}/g).join(' ');
}

/**
 * @param {Date|string|null} lastSeen
 * @param {Date|number} now
 */
export function isBridgeOnline(lastSeen, now) {
  return lastSeen !== null && now - new Date(lastSeen) <= BRIDGE_OFFLINE_AFTER_MS;
}

/** True while the bridge's update is running, or has failed and awaits a retry. */
export function hasUnfinishedUpdate({ updateState }) {
  return updateState === 'updating' || updateState === 'failed';
}
