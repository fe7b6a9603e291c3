import { HOUR_MS, MINUTE_MS } from '@inglenook/domain/durations';
import pWaitFor from 'p-wait-for';
import { backdateBridge, isBridgeConnected } from './seedQueries.js';

const POLL_INTERVAL_MS = 100;
const UNREACHABLE_DURATION_MS = 3 * HOUR_MS;

function waitUntil(description, condition) {
  const timeout = { milliseconds: MINUTE_MS, message: `Timed out waiting until ${description}` };
  return pWaitFor(condition, { interval: POLL_INTERVAL_MS, timeout });
}

async function waitForDeviceIds(sendRequest, siteId, home) {
  const devices = await waitUntil(`every device of ${home.id} has reported`, async () => {
    const snapshot = await sendRequest('GET', `/sites/${siteId}`);
    return (
      snapshot.deviceStates.length === home.devices.length && pWaitFor.resolveWith(snapshot.devices)
    );
  });
  const idsByName = new Map(devices.map(({ name, id }) => [name, id]));
  return Object.fromEntries(home.devices.map(({ id, name }) => [id, idsByName.get(name)]));
}

async function configureDevices(sendRequest, { siteId, home, deviceIds }) {
  const devices = home.devices.filter((device) => !device.isUnassigned);
  const rooms = {};
  for (const { id, roomName, heatPumpId, tankVolumeLitres } of devices) {
    rooms[roomName] ??= await sendRequest('POST', `/sites/${siteId}/rooms`, { name: roomName });
    await sendRequest('PATCH', `/devices/${deviceIds[id]}`, {
      roomId: rooms[roomName].id,
      heatPumpId: deviceIds[heatPumpId],
      tankVolumeLitres,
    });
  }
}

async function setCity(sendRequest, siteId, home) {
  const [city] = await sendRequest('GET', `/cities?query=${encodeURIComponent(home.city)}`);
  const path = home.login.accountType === 'pro' ? `/sites/${siteId}` : '/account';
  await sendRequest('PATCH', path, { cityId: city.id });
}

/**
 * Pairs a home's bridge and sets the site up through the API, as its owner would in the app.
 *
 * @param {{ pool: object, sendOperatorRequest: Function }} backend
 * @param {import('../homeRunner.js').HomeRunner} runner
 * @param {Function} sendRequest Sends requests as the home's owner.
 * @returns {Promise<Record<string, string>>} The server's ID of each simulated device.
 */
export async function seedSite({ pool, sendOperatorRequest }, { home, bridgeId }, sendRequest) {
  await waitUntil(`bridge ${bridgeId} is connected`, () => isBridgeConnected(pool, bridgeId));
  const pairing = { bridgeId, siteName: home.name, timezone: home.timezone };
  const { siteId } = await sendRequest('POST', '/bridges', pairing);
  const deviceIds = await waitForDeviceIds(sendRequest, siteId, home);
  await configureDevices(sendRequest, { siteId, home, deviceIds });
  await setCity(sendRequest, siteId, home);
  if (home.hasContract) {
    await sendOperatorRequest('PUT', `/operator/bridges/${bridgeId}/contract`, {
      supervisionContract: true,
    });
  }
  return deviceIds;
}

/** Switches a home's bridge off, and dates its last contact three hours back. */
export async function makeBridgeUnreachable({ pool }, runner) {
  const { bridgeId } = runner;
  await runner.setBridgeOffline(true);
  await waitUntil(
    `bridge ${bridgeId} is disconnected`,
    async () => !(await isBridgeConnected(pool, bridgeId)),
  );
  await backdateBridge(pool, bridgeId, new Date(Date.now() - UNREACHABLE_DURATION_MS));
}
