import { expect } from '@playwright/test';
import { ApiClient } from '../server/testing/apiClient.js';
import { createHome } from '../server/testing/factories.js';
import { openSignedInApp, test } from './testing/fixtures.js';

async function addVirtualAuthenticator(page) {
  const devToolsSession = await page.context().newCDPSession(page);
  await devToolsSession.send('WebAuthn.enable');
  await devToolsSession.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

async function registerPasskey(page, server) {
  const home = await createHome(server, { siteName: 'Cottage' });
  await addVirtualAuthenticator(page);
  await openSignedInApp(page, home);
  await page.getByRole('button', { name: 'Add a passkey' }).tap();
  await page.getByText('Passkey added').waitFor();
  return home;
}

async function signOutOfApp(page) {
  await page.getByRole('tab', { name: 'Settings' }).tap();
  await page.getByRole('button', { name: 'Sign out' }).tap();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).tap();
}

/** Has the browser sign a new challenge for the origin of the open page. */
async function createAssertion(page, api) {
  const { body: challenge } = await api.post('/auth/passkey/options');
  const credential = await page.evaluate(async (options) => {
    const publicKey = globalThis.PublicKeyCredential.parseRequestOptionsFromJSON(options);
    return (await navigator.credentials.get({ publicKey })).toJSON();
  }, challenge.options);
  return { challengeId: challenge.challengeId, credential };
}

test('signs in with a passkey, without an email address', async ({ page, server }) => {
  await registerPasskey(page, server);
  await signOutOfApp(page);

  await page.getByRole('button', { name: 'Use a passkey' }).tap();

  await expect(page.getByRole('heading', { name: 'Cottage' })).toBeVisible();
});

test('refuses a replayed assertion', async ({ page, server }) => {
  const api = new ApiClient(server.url);
  await registerPasskey(page, server);
  const assertion = await createAssertion(page, api);

  const firstReply = await api.post('/auth/passkey/verify', assertion);
  const secondReply = await api.post('/auth/passkey/verify', assertion);

  expect([firstReply.status, secondReply.status]).toEqual([200, 400]);
});

test('refuses an assertion from another origin of the same host', async ({ page, server }) => {
  const api = new ApiClient(server.url);
  await registerPasskey(page, server);
  await page.goto(`http://localhost:${server.config.port}/health`);

  const { body } = await api.post('/auth/passkey/verify', await createAssertion(page, api));

  expect(body.error).toEqual({
    code: 'invalidPasskey',
    message: expect.stringContaining('origin'),
  });
});
