// One valid input for each route and message type. A string such as ':siteId' is a placeholder.

export const EXAMPLE_TIME = '2025-01-06T12:00:00Z';

const LOCAL_ID = 'radiator';
const EMAIL = 'owner@example.com';
const TIMEZONE = 'Europe/Paris';
const ABSENCE = {
  startAt: '2025-01-07T08:00:00Z',
  returnAt: '2025-01-14T18:00:00Z',
  isVentilationEnabled: true,
  isPreheatEnabled: true,
};
const PASSKEY_RESPONSE = {
  challengeId: ':challengeId',
  credential: { id: 'AA', rawId: 'AA', type: 'public-key', response: { clientDataJSON: 'e30' } },
};

/** `{ query?, body? }` by route. */
export const REQUEST_EXAMPLES = {
  'GET /health': {},
  'GET /.well-known/apple-app-site-association': {},
  'GET /.well-known/assetlinks.json': {},
  'POST /auth/email/start': { body: { email: EMAIL, locale: 'fr' } },
  'POST /auth/email/verify': { body: { email: EMAIL, code: '123456', accountType: 'home' } },
  'POST /auth/passkey/options': {},
  'POST /auth/passkey/verify': { body: PASSKEY_RESPONSE },
  'DELETE /auth/session': {},

  'GET /account': {},
  'PATCH /account': {
    body: {
      locale: 'fr',
      temperatureUnit: 'celsius',
      notificationPreferences: { frostRisk: true },
      cityId: ':cityId',
      isPasskeyOfferPending: false,
    },
  },
  'DELETE /account': {},
  'GET /account/passkeys': {},
  'POST /account/passkeys/options': {},
  'POST /account/passkeys/verify': { body: PASSKEY_RESPONSE },
  'DELETE /account/passkeys/:passkeyId': {},

  'GET /sites': {},
  'GET /sites/:siteId': {},
  'PATCH /sites/:siteId': {
    body: { name: 'Chalet', timezone: TIMEZONE, cityId: ':cityId', isSchedulePaused: false },
  },
  'DELETE /sites/:siteId': {},
  'GET /sites/:siteId/consumption': { query: { period: 'week', date: '2025-01-06' } },

  'POST /bridge/register': {},
  'GET /bridge/firmware/:version': {},
  'POST /bridges': {
    body: { bridgeId: ':unpairedBridgeId', siteName: 'Chalet', timezone: TIMEZONE },
  },
  'POST /bridges/:bridgeId/update': {},
  'DELETE /bridges/:bridgeId': {},

  'POST /sites/:siteId/rooms': { body: { name: 'Study' } },
  'PATCH /rooms/:roomId': { body: { name: 'Study', order: 0 } },
  'DELETE /rooms/:roomId': {},
  'GET /rooms/:roomId/schedule': {},
  'PUT /rooms/:roomId/schedule': {
    body: {
      enabled: true,
      isEarlyStartEnabled: true,
      transitions: [{ weekday: 1, time: '06:30', mode: 'comfort' }],
    },
  },

  'PATCH /devices/:deviceId': {
    body: {
      name: 'Tank',
      roomId: ':roomId',
      kind: 'waterHeater',
      heatPumpId: null,
      tankVolumeLitres: 200,
    },
  },
  'GET /devices/:deviceId/history': { query: { range: 'week' } },
  'POST /commands': {
    body: { id: ':commandId', deviceId: ':deviceId', field: 'setpointC', value: '21' },
  },
  'GET /commands/:commandId': {},

  'POST /sites/:siteId/absences': { body: ABSENCE },
  'PATCH /absences/:absenceId': { body: ABSENCE },
  'POST /absences/:absenceId/cancel': {},

  'GET /cities': { query: { query: 'Lyon', locale: 'fr' } },
  'GET /weather': { query: { city: 'Lyon' } },
  'GET /outdoor-air': { query: { cityId: ':cityId' } },
  'GET /guides': { query: { locale: 'fr' } },
  'GET /guides/:guideId': { query: { locale: 'fr' } },
  'GET /notifications': {},
  'POST /notifications/:notificationId/read': {},

  'PUT /operator/bridges/:bridgeId/contract': { body: { supervisionContract: true } },
  'PUT /operator/firmware/:version': {},
  'PUT /operator/guides/:model': { body: { locale: 'en', title: 'Bleeding', body: 'Open it.' } },
  'PUT /operator/weather': {
    body: [{ city: 'Lyon', tempC: 4.5, condition: 'fog', fetchedAt: EXAMPLE_TIME }],
  },
  'PUT /operator/outdoor-air': {
    body: [{ cityId: ':cityId', pm25: 8.5, no2: 17, measuredAt: EXAMPLE_TIME }],
  },
};

const DEVICE = {
  localId: LOCAL_ID,
  name: 'Radiator',
  model: 'TEST-1',
  kind: 'radiator',
  online: true,
  capabilities: ['tempC', 'mode', 'energy'],
  modes: ['comfort', 'off'],
  setpointRange: { minC: 7, maxC: 28, stepC: 0.5 },
  minFanSpeed: 0,
  maxFanSpeed: 3,
  suggestedRoomName: 'Study',
  temperatureMedium: 'air',
  isPilotWire: false,
};
const STATE = {
  localId: LOCAL_ID,
  ts: EXAMPLE_TIME,
  tempC: 18.5,
  setpointC: 19,
  mode: 'eco',
  hotWaterPct: 80,
  hotWaterLitres: 160,
  airQualityIndex: 25,
  co2ppm: 600,
  fanSpeed: 2,
};
const APPLIED_SETTING = {
  localId: LOCAL_ID,
  field: 'mode',
  value: 'eco',
  applyAt: EXAMPLE_TIME,
  isConfirmed: true,
};

/** Payloads by message type. */
export const BRIDGE_PAYLOAD_EXAMPLES = {
  hello: { firmwareVersion: '1.0.0', uptimeSeconds: 60, appliedSettings: [APPLIED_SETTING] },
  devices: { devices: [DEVICE] },
  deviceState: STATE,
  commandResult: { id: ':commandId', status: 'acked', state: STATE },
  consumption: {
    batchId: 'first',
    samples: [{ localId: LOCAL_ID, hourStart: EXAMPLE_TIME, kWh: 1.5 }],
  },
  updateStatus: { updateState: 'failed', updateProgressPct: 50, reason: 'downloadFailed' },
};

/**
 * @param {object} example
 * @param {Record<string, unknown>} values By placeholder name, without the colon.
 * @returns {object} A copy of `example` with `values` in place of its placeholders.
 */
export function fillPlaceholders(example, values) {
  return JSON.parse(JSON.stringify(example), (key, value) =>
    typeof value === 'string' && value.startsWith(':') ? values[value.slice(1)] : value,
  );
}
