import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { hasCities, insertCities } from './cityQueries.js';

/**
 * Fills an empty `cities` table. A worker thread reads the list, because a module is never unloaded
 * and this one takes 46 MB of heap. Processes that start together insert the same rows harmlessly.
 *
 * @param {import('pg').Pool} pool
 */
export async function importCities(pool) {
  if (await hasCities(pool)) return;

  const worker = new Worker(new URL('./cityListWorker.js', import.meta.url));
  const [citiesJson] = await once(worker, 'message');
  await insertCities(pool, citiesJson);
}
