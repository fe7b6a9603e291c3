import {
  MAX_BRIDGE_COUNT,
  MAX_PASSKEY_COUNT,
  MAX_ROOM_COUNT,
  MAX_SITE_COUNT,
} from '@inglenook/domain/limits';
import { i18n } from '../locales/i18n';

const LIMITS = {
  maxBridgeCount: MAX_BRIDGE_COUNT,
  maxPasskeyCount: MAX_PASSKEY_COUNT,
  maxRoomCount: MAX_ROOM_COUNT,
  maxSiteCount: MAX_SITE_COUNT,
};

/**
 * @param {{ code?: string }} error An API error, or a failed command's reason as `code`.
 * @param {string} [context] Selects the more specific key `<code>_<context>` where it exists.
 * @returns {string} A sentence in the user's language; a generic one for an unknown code.
 */
export function getErrorMessage({ code }, context) {
  return i18n.t([`errors:${code}`, 'errors:unknown'], { context, ...LIMITS });
}
