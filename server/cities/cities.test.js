import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { pick } from 'es-toolkit';
import { requireSuccess } from '../testing/apiClient.js';
import { createHome, signInAccount } from '../testing/factories.js';
import { startTestServer } from '../testing/testServer.js';
import { importCities } from './cityImport.js';

const LYON_ID = 2996944;

const server = await startTestServer();
after(() => server.destroyServer());
await importCities(server.pool);
const { api } = await signInAccount(server);

function searchCities(parameters) {
  return requireSuccess(api.get(`/cities?${new URLSearchParams(parameters)}`));
}

describe('GET /cities', () => {
  test('describes a city well enough to tell it from a namesake', async () => {
    const [city] = await searchCities({ query: 'lyo' });

    assert.deepEqual(city, {
      id: LYON_ID,
      name: 'Lyon',
      countryCode: 'FR',
      countryName: 'France',
      regionCode: '69',
      population: 472317,
      lat: 45.74846,
      lon: 4.84671,
    });
  });

  const spellings = [
    { query: '  ORLEANS ', expectedName: 'Orléans' },
    { query: 'aix en provence', expectedName: 'Aix-en-Provence' },
    { query: 'St. Etienne', expectedName: 'Saint-Étienne' },
    { query: 'lodz', expectedName: 'Łódź' },
    { query: 'kings lynn', expectedName: "King's Lynn" },
    { query: 'Lyon, France', expectedName: 'Lyon' },
  ];

  for (const { query, expectedName } of spellings) {
    test(`finds ${expectedName} from "${query}"`, async () => {
      const [city] = await searchCities({ query });

      assert.equal(city.name, expectedName);
    });
  }

  test('puts an exact name before a more populous longer one', async () => {
    const [city] = await searchCities({ query: 'eu' });

    assert.equal(city.name, 'Eu');
  });

  test('names the country in the requested language', async () => {
    const [city] = await searchCities({ query: 'geneve', locale: 'fr' });

    assert.equal(city.countryName, 'Suisse');
  });

  test('does not treat % as a wildcard', async () => {
    assert.deepEqual(await searchCities({ query: '%' }), []);
  });
});

describe('cityId', () => {
  test("sets the account's city and coordinates", async () => {
    const { body } = await api.patch('/account', { cityId: LYON_ID });

    assert.deepEqual(pick(body, ['city', 'lat', 'lon']), {
      city: 'Lyon',
      lat: 45.74846,
      lon: 4.84671,
    });
  });

  test("sets a site's own city", async () => {
    const home = await createHome(server);

    const { body } = await home.api.patch(`/sites/${home.siteId}`, { cityId: LYON_ID });

    assert.equal(body.city, 'Lyon');
  });

  test('is rejected when it is not in the list', async () => {
    const { body } = await api.patch('/account', { cityId: 1 });

    assert.equal(body.error.message, 'cityId must be in the city list, received 1');
  });
});
