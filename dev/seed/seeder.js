import { createRequestSender, signInByEmail } from '../apiClient.js';
import { storeReplay } from './backfill.js';
import { TEST_LOGINS } from './homes.js';
import { seedRelease } from './release.js';
import { writeSeedRecord } from './seedRecord.js';
import { makeBridgeUnreachable, seedSite } from './siteSeeder.js';

async function seedHome(backend, { runner, replay }, token) {
  const deviceIds = await seedSite(backend, runner, createRequestSender(backend.serverUrl, token));
  await storeReplay(backend.pool, replay, deviceIds);
  if (runner.home.isUnreachable) await makeBridgeUnreachable(backend, runner);
  return deviceIds;
}

/**
 * Creates the test logins with their sites and history, and a firmware release.
 *
 * @param {object} backend
 * @param {{ runner: object, replay: object }[]} startedHomes
 */
export async function seedBackend(backend, startedHomes) {
  await seedRelease(backend.pool);
  const record = { accountIds: [], deviceIds: {} };
  for (const login of TEST_LOGINS) {
    const { token, account } = await signInByEmail(backend, login);
    record.accountIds.push(account.id);
    for (const startedHome of startedHomes.filter(({ runner }) => runner.home.login === login)) {
      record.deviceIds[startedHome.runner.home.id] = await seedHome(backend, startedHome, token);
    }
  }
  backend.mailSink.clearMessages();
  await writeSeedRecord(backend, record);
}

/**
 * Fills the seeded sites' history and consumption for the time since the previous run.
 *
 * @param {object} backend
 * @param {{ runner: object, replay: object }[]} startedHomes
 * @param {object} seedRecord From `readSeedRecord`.
 */
export async function fillDowntime({ pool }, startedHomes, seedRecord) {
  for (const { runner, replay } of startedHomes) {
    const deviceIds = seedRecord.deviceIds[runner.home.id];
    if (deviceIds && !runner.isBridgeOffline) await storeReplay(pool, replay, deviceIds);
  }
}
