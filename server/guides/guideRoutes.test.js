import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { ApiClient, requireSuccess } from '../testing/apiClient.js';
import { createHome, signInAccount } from '../testing/factories.js';
import { startTestServer } from '../testing/testServer.js';

const server = await startTestServer();
after(() => server.destroyServer());

const { api } = await signInAccount(server);

function putGuide(model, fields) {
  const guide = { locale: 'en', title: 'Title', body: 'Body', ...fields };
  return server.operatorApi.put(`/operator/guides/${encodeURIComponent(model)}`, guide);
}

function getGuide(guideId, locale = 'en') {
  return requireSuccess(api.get(`/guides/${encodeURIComponent(guideId)}?locale=${locale}`));
}

test('lists a built-in guide for each kind, for pilot-wire modules and for the bridge', async () => {
  const { body: guides } = await api.get('/guides');

  assert.deepEqual(
    guides.filter(({ isBuiltIn }) => isBuiltIn).map(({ id }) => id),
    [
      'radiator',
      'towelWarmer',
      'heatPump',
      'ventilation',
      'airCon',
      'waterHeater',
      'interface',
      'pilotWire',
      'bridge',
    ],
  );
});

test('resolves a device’s guideId to its kind’s guide when its model has none', async () => {
  const { devices } = await createHome(server);

  const guide = await getGuide(devices.radiator.guideId);

  assert.equal(guide.title, 'Radiators and valves');
});

test('answers in the account’s language', async () => {
  const frenchUser = await signInAccount(server, { locale: 'fr' });

  const { body: guide } = await frenchUser.api.get('/guides/pilotWire');

  assert.equal(guide.title, 'Modules fil pilote');
});

test('prefers the locale parameter to the account’s language', async () => {
  assert.equal((await getGuide('bridge', 'fr-CA')).title, 'Votre passerelle');
});

test('prefers the model’s guide, matching the model without case', async () => {
  await putGuide('Étoile 200', { title: 'Model guide' });

  assert.equal((await getGuide('radiator:éTOILE 200')).title, 'Model guide');
});

test('matches a model that contains a slash and a colon', async () => {
  await putGuide('TH/2:B', { title: 'Model guide' });

  assert.equal((await getGuide('interface:TH/2:B')).title, 'Model guide');
});

test('chooses the requested language among a model’s guides', async () => {
  await putGuide('Bilingual', { locale: 'en', title: 'English' });
  await putGuide('Bilingual', { locale: 'fr', title: 'Français' });

  assert.equal((await getGuide('radiator:Bilingual', 'fr')).title, 'Français');
});

test('falls back to a model’s guide in another language', async () => {
  await putGuide('EnglishOnly', { title: 'English' });

  assert.equal((await getGuide('radiator:EnglishOnly', 'fr')).title, 'English');
});

test('replaces a guide that is sent again', async () => {
  await putGuide('Revised', { body: 'First' });
  await putGuide('REVISED', { body: 'Second' });

  assert.equal((await getGuide('model:revised')).body, 'Second');
});

test('lists a model once, in the requested language', async () => {
  await putGuide('Listed', { locale: 'en', title: 'English' });
  await putGuide('Listed', { locale: 'fr', title: 'Français' });

  const { body: guides } = await api.get('/guides?locale=fr');

  assert.deepEqual(
    guides.filter(({ model }) => model === 'Listed'),
    [
      {
        id: 'model:listed',
        model: 'Listed',
        locale: 'fr',
        title: 'Français',
        body: 'Body',
        isBuiltIn: false,
      },
    ],
  );
});

test('answers 404 for an unknown guideId', async () => {
  assert.equal((await api.get('/guides/toaster')).status, 404);
});

test('rejects a guide in an unsupported locale', async () => {
  assert.equal((await putGuide('Rejected', { locale: 'de' })).status, 400);
});

test('rejects a blank body', async () => {
  assert.equal((await putGuide('Rejected', { body: ' \n' })).status, 400);
});

test('refuses a guide that is sent with a session token', async () => {
  const guide = { locale: 'en', title: 'Title', body: 'Body' };

  assert.equal((await api.put('/operator/guides/Refused', guide)).status, 401);
});

test('refuses to list guides without a session', async () => {
  assert.equal((await new ApiClient(server.url).get('/guides')).status, 401);
});
