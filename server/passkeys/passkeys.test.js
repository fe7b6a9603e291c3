import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { MINUTE_MS } from '@inglenook/domain/durations';
import { ApiClient, requireSuccess } from '../testing/apiClient.js';
import { assertRefusal } from '../testing/assertions.js';
import { signInAccount } from '../testing/factories.js';
import { repeatConcurrently } from '../testing/repeat.js';
import {
  requestPasskeyRegistration,
  SoftwareAuthenticator,
} from '../testing/softwareAuthenticator.js';
import { startTestServer } from '../testing/testServer.js';

const server = await startTestServer();
after(() => server.destroyServer());

function fetchOptions({ api }) {
  return requireSuccess(api.post('/account/passkeys/options'));
}

function listPasskeys({ api }) {
  return requireSuccess(api.get('/account/passkeys'));
}

function requestRegistration(user, behaviour) {
  return requestPasskeyRegistration(user, new SoftwareAuthenticator(), behaviour);
}

describe('registration options', () => {
  test('require a discoverable credential with user verification', async () => {
    const { options } = await fetchOptions(await signInAccount(server));

    assert.deepEqual(options.authenticatorSelection, {
      residentKey: 'required',
      requireResidentKey: true,
      userVerification: 'required',
    });
  });

  test("exclude the account's existing credentials", async () => {
    const user = await signInAccount(server);
    const { body: passkey } = await requestRegistration(user);

    const { options } = await fetchOptions(user);

    assert.deepEqual(options.excludeCredentials, [
      { id: passkey.credentialId, type: 'public-key' },
    ]);
  });

  test('are refused for an account with 20 passkeys', async () => {
    const user = await signInAccount(server);
    await repeatConcurrently(20, () => requestRegistration(user));

    assertRefusal(await user.api.post('/account/passkeys/options'), 409, 'limitExceeded');
  });

  test('are limited to 60 an hour per account', async () => {
    const user = await signInAccount(server);
    await repeatConcurrently(60, () => fetchOptions(user));

    assertRefusal(await user.api.post('/account/passkeys/options'), 429, 'rateLimited');
  });

  test('require a session', async () => {
    const reply = await new ApiClient(server.url).post('/account/passkeys/options');

    assertRefusal(reply, 401, 'unauthorized');
  });
});

describe('registration', () => {
  test('names the passkey after its provider', async () => {
    const user = await signInAccount(server);

    const { body } = await requestRegistration(user, {
      aaguid: 'ea9b8d66-4d01-1d21-3ce4-b6b48cb575d4',
    });

    assert.equal(body.providerName, 'Google Password Manager');
  });

  test('ends the passkey offer', async () => {
    const user = await signInAccount(server);

    await requestRegistration(user);

    assert.equal((await user.api.get('/account')).body.isPasskeyOfferPending, false);
  });

  test('ignores an attestation statement', async () => {
    const user = await signInAccount(server);

    const { status } = await requestRegistration(user, { attestationFormat: 'android-key' });

    assert.equal(status, 201);
  });

  for (const [description, behaviour] of [
    ['another origin', { origin: 'https://other.example' }],
    ['a user who was not verified', { isUserVerified: false }],
  ]) {
    test(`rejects ${description}`, async () => {
      const user = await signInAccount(server);

      assertRefusal(await requestRegistration(user, behaviour), 400, 'invalidPasskey');
    });
  }

  test("rejects another account's challenge", async () => {
    const { api } = await signInAccount(server);
    const { challengeId, options } = await fetchOptions(await signInAccount(server));
    const credential = new SoftwareAuthenticator().createCredential(options);

    const reply = await api.post('/account/passkeys/verify', { challengeId, credential });

    assertRefusal(reply, 400, 'invalidPasskey');
  });

  test('rejects a credential without a response', async () => {
    const user = await signInAccount(server);
    const { challengeId } = await fetchOptions(user);

    const reply = await user.api.post('/account/passkeys/verify', {
      challengeId,
      credential: { id: 'AAAA' },
    });

    assertRefusal(reply, 400, 'invalidPasskey');
  });

  test('rejects a credential ID that another account has registered', async () => {
    const authenticator = new SoftwareAuthenticator();
    await requestPasskeyRegistration(await signInAccount(server), authenticator);

    const reply = await requestPasskeyRegistration(await signInAccount(server), authenticator);

    assertRefusal(reply, 409, 'passkeyExists');
  });

  test('stores 20 of 25 concurrent passkeys', async () => {
    const user = await signInAccount(server);

    await repeatConcurrently(25, () => requestRegistration(user));

    assert.equal((await listPasskeys(user)).length, 20);
  });
});

describe('the list', () => {
  test("has only the account's own passkeys, oldest first", async () => {
    const user = await signInAccount(server);
    const { body: olderPasskey } = await requestRegistration(user);
    await server.advanceClock(MINUTE_MS);
    const { body: newerPasskey } = await requestRegistration(user);
    await requestRegistration(await signInAccount(server));

    assert.deepEqual(await listPasskeys(user), [olderPasskey, newerPasskey]);
  });
});

describe('removal', () => {
  test('deletes the passkey', async () => {
    const user = await signInAccount(server);
    const { body: passkey } = await requestRegistration(user);

    await user.api.delete(`/account/passkeys/${passkey.id}`);

    assert.deepEqual(await listPasskeys(user), []);
  });

  test("answers 404 for another account's passkey", async () => {
    const { body: passkey } = await requestRegistration(await signInAccount(server));
    const { api } = await signInAccount(server);

    assertRefusal(await api.delete(`/account/passkeys/${passkey.id}`), 404, 'notFound');
  });
});
