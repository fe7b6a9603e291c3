export const FROST_RISK_BELOW_C = 5;
export const POOR_AIR_ABOVE_INDEX = 150;
export const HOT_WATER_LOW_BELOW_PCT = 20;

/** These are also sent by email, because the push connection cannot wake a closed app. */
export const URGENT_NOTIFICATION_KINDS = [
  'frostRisk',
  'equipmentUnreachable',
  'absenceUnconfirmed',
];

/**
 * @param {{ kind: string, details: object }} notification
 * @returns {string} The translation key of its text, in the app and in an email.
 */
export function getMessageKey({ kind, details }) {
  switch (kind) {
    case 'absenceStatus':
      return details.status === 'active' ? 'absenceStarted' : 'absenceEnded';
    case 'absenceUnconfirmed':
      return details.phase === 'start' ? 'startUnconfirmed' : 'returnUnconfirmed';
    case 'equipmentUnreachable':
      return details.bridgeId ? 'bridgeUnreachable' : 'devicesUnreachable';
    default:
      return kind;
  }
}
