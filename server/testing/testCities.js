import { randomInt } from 'node:crypto';
import { normalizeCityName } from '../cities/cityNames.js';
import { insertCities } from '../cities/cityQueries.js';

/**
 * Test databases skip the import of the real list, which takes seconds.
 *
 * @param {import('./testServer.js').TestServer} server
 * @param {{ name: string, countryCode?: string, population?: number }} city
 * @returns {Promise<number>} The new city's ID.
 */
export async function addCity(server, { name, countryCode = 'FR', population = 1000 }) {
  const id = randomInt(1, 2 ** 31);
  const searchName = normalizeCityName(name);
  const city = { id, name, searchName, countryCode, population, lat: 45.75, lon: 4.85 };
  await insertCities(server.pool, JSON.stringify([city]));
  return id;
}
