import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { signInAccount } from '../testing/factories.js';
import { addCity } from '../testing/testCities.js';
import { startTestServer } from '../testing/testServer.js';

const NOW = '2025-01-10T10:00:00.000Z';
const EARLIER = '2025-01-10T09:00:00.000Z';

const server = await startTestServer({ now: NOW });
after(() => server.destroyServer());
const { api } = await signInAccount(server);

function putWeather(...snapshots) {
  return server.operatorApi.put(
    '/operator/weather',
    snapshots.map((snapshot) => ({ tempC: 4, condition: 'fog', fetchedAt: NOW, ...snapshot })),
  );
}

function getWeather(cityId) {
  return api.get(`/weather?cityId=${cityId}`);
}

describe('GET /weather', () => {
  test('finds a city by its name without case or accents', async () => {
    await putWeather({ cityId: await addCity(server, { name: 'Besançon' }) });

    const { body } = await api.get('/weather?city=BESANCON');

    assert.deepEqual(body, { city: 'Besançon', tempC: 4, condition: 'fog', fetchedAt: NOW });
  });

  test('answers 404 for a city that the feed has not covered', async () => {
    const cityId = await addCity(server, { name: 'Dijon' });

    assert.equal((await getWeather(cityId)).status, 404);
  });

  test('answers 404 for an unknown city', async () => {
    assert.equal((await api.get('/weather?city=Atlantis')).status, 404);
  });

  test('requires city or cityId', async () => {
    assert.equal((await api.get('/weather')).body.error.message, 'city or cityId is required');
  });
});

describe('PUT /operator/weather', () => {
  test('takes a bare name for the most populous namesake', async () => {
    await addCity(server, { name: 'Paris', countryCode: 'US', population: 25_000 });
    const capitalId = await addCity(server, { name: 'Paris', population: 2_000_000 });

    await putWeather({ city: 'paris' });

    assert.equal((await getWeather(capitalId)).status, 200);
  });

  test('does not replace a snapshot with an older one', async () => {
    const cityId = await addCity(server, { name: 'Lille' });
    await putWeather({ cityId, tempC: 0 });

    await putWeather({ cityId, tempC: 7, fetchedAt: EARLIER });

    assert.equal((await getWeather(cityId)).body.tempC, 0);
  });

  test('keeps the newer of two snapshots of one city in one request', async () => {
    const cityId = await addCity(server, { name: 'Nantes' });

    await putWeather({ cityId, tempC: 9 }, { cityId, tempC: 7, fetchedAt: EARLIER });

    assert.equal((await getWeather(cityId)).body.tempC, 9);
  });

  test('caps a future fetchedAt at the time of receipt', async () => {
    const cityId = await addCity(server, { name: 'Brest' });

    await putWeather({ cityId, fetchedAt: '2035-01-10T10:00:00Z' });

    assert.equal((await getWeather(cityId)).body.fetchedAt, NOW);
  });

  test('names an unknown city in its refusal', async () => {
    const { body } = await putWeather({ city: 'Atlantis' });

    assert.equal(body.error.message, 'city must be in the city list, received Atlantis');
  });

  test('rejects an unknown condition', async () => {
    const cityId = await addCity(server, { name: 'Metz' });

    assert.equal((await putWeather({ cityId, condition: 'hail' })).status, 400);
  });

  test("refuses a user's token", async () => {
    assert.equal((await api.put('/operator/weather', [])).status, 401);
  });
});

describe('GET /outdoor-air', () => {
  test("returns the operator's newest measurement", async () => {
    const cityId = await addCity(server, { name: 'Grenoble' });
    const path = '/operator/outdoor-air';
    await server.operatorApi.put(path, [{ cityId, pm25: 30, no2: 40, measuredAt: EARLIER }]);
    await server.operatorApi.put(path, [{ cityId, pm25: 11.5, no2: 23, measuredAt: NOW }]);

    const { body } = await api.get('/outdoor-air?city=Grenoble');

    assert.deepEqual(body, { city: 'Grenoble', pm25: 11.5, no2: 23, measuredAt: NOW });
  });
});
