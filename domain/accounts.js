export const ACCOUNT_TYPES = ['home', 'pro'];

export const LOCALES = ['en', 'fr'];
export const DEFAULT_LOCALE = 'en';

export const SIGN_IN_CODE_LENGTH = 6;

export const NOTIFICATION_KINDS = [
  'absenceStatus',
  'absenceUnconfirmed',
  'equipmentUnreachable',
  'frostRisk',
  'poorIndoorAir',
  'hotWaterLow',
];
