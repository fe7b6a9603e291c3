import { randomUUID } from 'node:crypto';
import { keyBy } from 'es-toolkit/array';
import { ApiClient, requireSuccess } from './apiClient.js';
import { connectBridge } from './scriptedBridge.js';

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/**
 * Signs in by email code; a new address makes a new account.
 *
 * @param {import('./testServer.js').TestServer} server
 * @param {{ email?: string, accountType?: string, locale?: string }} [options]
 * @returns {Promise<{ account: object, token: string, api: ApiClient }>}
 */
export async function signInAccount(server, options = {}) {
  const { email = generateEmail(), accountType = 'home', locale } = options;
  const anonymousApi = new ApiClient(server.url);
  await requireSuccess(anonymousApi.post('/auth/email/start', { email, locale }));
  const code = await server.readSignInCode(email);
  const { account, token } = await requireSuccess(
    anonymousApi.post('/auth/email/verify', { email, code, accountType }),
  );
  return { account, token, api: new ApiClient(server.url, { token }) };
}

/**
 * @param {ApiClient} api
 * @param {string} bridgeId
 * @param {{ siteId?: string, siteName?: string, timezone?: string }} [site] Default: a new one.
 * @returns {Promise<{ status: number, body: object }>}
 */
export function requestPairing(api, bridgeId, site = {}) {
  const { siteId, siteName = 'Home', timezone = 'Europe/Paris' } = site;
  return api.post('/bridges', siteId ? { bridgeId, siteId } : { bridgeId, siteName, timezone });
}

/**
 * Pairs a new scripted bridge, and waits until its devices and their states are stored.
 *
 * @param {import('./testServer.js').TestServer} server
 * @param {ApiClient} api
 * @param {object} [options] The options of `connectBridge` and the site of `requestPairing`.
 * @returns {Promise<{ siteId: string, bridge: object, devices: Record<string, object> }>} `devices`
 *   has the bridge's Device records by `localId`.
 */
export async function addBridge(server, api, options) {
  const bridge = await connectBridge(server, options);
  const { siteId } = await requireSuccess(requestPairing(api, bridge.bridgeId, options));
  await bridge.flushEvents();
  const snapshot = await getSnapshot({ api, siteId });
  const bridgeDevices = snapshot.devices.filter((device) => device.bridgeId === bridge.bridgeId);
  return { siteId, bridge, devices: keyBy(bridgeDevices, (device) => device.localId) };
}

/**
 * A new account with one site and one bridge, which has a radiator at 19 °C by default.
 *
 * @param {import('./testServer.js').TestServer} server
 * @param {object} [options] The options of `signInAccount` and of `addBridge`.
 * @returns {Promise<object>} `{ account, token, api, siteId, bridge, devices }`
 */
export async function createHome(server, options) {
  const user = await signInAccount(server, options);
  return { ...user, ...(await addBridge(server, user.api, options)) };
}

/** @returns {Promise<object>} A new Room that holds `devices`. */
export async function addRoom({ api, siteId }, name, devices = []) {
  const room = await requireSuccess(api.post(`/sites/${siteId}/rooms`, { name }));
  for (const device of devices) {
    await requireSuccess(api.patch(`/devices/${device.id}`, { roomId: room.id }));
  }
  return room;
}

export function getSnapshot({ api, siteId }) {
  return requireSuccess(api.get(`/sites/${siteId}`));
}

/** @returns {Promise<{ status: number, body: object }>} */
export function postCommand({ api }, device, { field, value, id = randomUUID() }) {
  return api.post('/commands', { id, deviceId: device.id, field, value });
}

/** Gives outdated bridges a version to update to. The release cannot be installed. */
export async function addFirmwareRelease(server, version) {
  await server.pool.query(
    `INSERT INTO firmware_releases (version, archive, signature, published_at)
     VALUES ($1, '', '', $2)
     ON CONFLICT DO NOTHING`,
    [version, server.clock.getNow()],
  );
}
