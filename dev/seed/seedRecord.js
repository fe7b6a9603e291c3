// The database and the data directory are only valid together: one holds the pairings, the other
// the bridges' identities. The seed record, written when seeding completes, links the two.
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { readJsonFile, writeJsonFile } from '../../bridge/jsonFile.js';
import { HOMES, TEST_LOGINS } from './homes.js';
import { countAccounts, deleteAccounts } from './seedQueries.js';

const FILE_NAME = 'seed.json';

/**
 * @returns {Promise<{ accountIds: string[], deviceIds: object } | null>} Null unless the seeded
 *   accounts are in the database. `deviceIds[home.id][device.id]` is the server's device ID.
 */
export async function readSeedRecord({ pool, dataDirectory }) {
  const record = await readJsonFile(path.join(dataDirectory, FILE_NAME));
  if (!record) return null;
  const accountCount = await countAccounts(pool, record.accountIds);
  return accountCount === record.accountIds.length ? record : null;
}

export async function writeSeedRecord({ dataDirectory }, record) {
  await writeJsonFile(path.join(dataDirectory, FILE_NAME), record);
}

/** Removes what is left of an earlier seeding. Accounts other than the test logins are kept. */
export async function clearSeededData({ pool, dataDirectory }) {
  await deleteAccounts(
    pool,
    TEST_LOGINS.map(({ email }) => email),
  );
  for (const { id } of HOMES) {
    await rm(path.join(dataDirectory, id), { recursive: true, force: true });
  }
}
