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

const ANDROID_FINGERPRINT = Array(32).fill('FB').join(':');
const ANDROID_ORIGIN = 'android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s';

const server = await startTestServer({
  environment: {
    APPLE_TEAM_ID: 'A1B2C3D4E5',
    ANDROID_CERT_FINGERPRINTS: ANDROID_FINGERPRINT.toLowerCase(),
  },
});
after(() => server.destroyServer());

const anonymousApi = new ApiClient(server.url);

function requestSignIn(assertion) {
  return anonymousApi.post('/auth/passkey/verify', assertion);
}

async function createUserWithPasskey() {
  const user = await signInAccount(server);
  const authenticator = new SoftwareAuthenticator();
  const passkey = await requireSuccess(requestPasskeyRegistration(user, authenticator));
  return { ...user, authenticator, passkey };
}

async function createAssertion({ authenticator }, behaviour) {
  const { challengeId, options } = await requireSuccess(anonymousApi.post('/auth/passkey/options'));
  return { challengeId, credential: authenticator.getCredential(options, behaviour) };
}

describe('sign-in', () => {
  test("starts a session for the passkey's account, without an email address", async () => {
    const user = await createUserWithPasskey();

    const { body: session } = await requestSignIn(await createAssertion(user));

    const { body: account } = await new ApiClient(server.url, session).get('/account');
    assert.equal(account.id, user.account.id);
  });

  test('records when the passkey was used', async () => {
    const user = await createUserWithPasskey();

    await requestSignIn(await createAssertion(user));

    const { body: passkeys } = await user.api.get('/account/passkeys');
    assert.equal(passkeys[0].lastUsedAt, server.clock.getNow().toISOString());
  });

  for (const [platform, origin] of [
    ['iOS', 'https://localhost'],
    ['Android', ANDROID_ORIGIN],
  ]) {
    test(`accepts the origin of the ${platform} app`, async () => {
      const assertion = await createAssertion(await createUserWithPasskey(), { origin });

      assert.equal((await requestSignIn(assertion)).status, 200);
    });
  }

  for (const [description, behaviour] of [
    ['another web origin', { origin: 'https://other.example' }],
    ['an Android app with another certificate', { origin: 'android:apk-key-hash:AAAA' }],
    ['a user who was not verified', { isUserVerified: false }],
  ]) {
    test(`rejects ${description}`, async () => {
      const assertion = await createAssertion(await createUserWithPasskey(), behaviour);

      assertRefusal(await requestSignIn(assertion), 400, 'invalidPasskey');
    });
  }

  test('accepts an assertion once, also from concurrent requests', async () => {
    const assertion = await createAssertion(await createUserWithPasskey());

    const replies = await repeatConcurrently(3, () => requestSignIn(assertion));

    assert.deepEqual(replies.map((reply) => reply.status).sort(), [200, 400, 400]);
  });

  test('rejects an assertion that was made for another challenge', async () => {
    const user = await createUserWithPasskey();
    const { credential } = await createAssertion(user);
    const { challengeId } = await createAssertion(user);

    assertRefusal(await requestSignIn({ challengeId, credential }), 400, 'invalidPasskey');
  });

  test('rejects a challenge after 5 minutes', async () => {
    const assertion = await createAssertion(await createUserWithPasskey());

    server.clock.setNow(server.clock.getNow().getTime() + 5 * MINUTE_MS);

    assertRefusal(await requestSignIn(assertion), 400, 'invalidPasskey');
  });

  test("rejects a signature by another passkey's key", async () => {
    const { passkey } = await createUserWithPasskey();
    const assertion = await createAssertion(await createUserWithPasskey());
    Object.assign(assertion.credential, { id: passkey.credentialId, rawId: passkey.credentialId });

    assertRefusal(await requestSignIn(assertion), 400, 'invalidPasskey');
  });

  test('rejects a signature counter that has not increased', async () => {
    const user = await createUserWithPasskey();
    await requireSuccess(requestSignIn(await createAssertion(user, { signatureCount: 7 })));

    const reply = await requestSignIn(await createAssertion(user, { signatureCount: 7 }));

    assertRefusal(reply, 400, 'invalidPasskey');
  });

  test('rejects a removed passkey', async () => {
    const user = await createUserWithPasskey();
    await user.api.delete(`/account/passkeys/${user.passkey.id}`);

    assertRefusal(await requestSignIn(await createAssertion(user)), 400, 'invalidPasskey');
  });

  test('limits challenges to 60 an hour per client', async () => {
    const api = new ApiClient(server.url);
    await repeatConcurrently(60, () => requireSuccess(api.post('/auth/passkey/options')));

    assertRefusal(await api.post('/auth/passkey/options'), 429, 'rateLimited');
  });
});

describe('association files', () => {
  test('name the iOS app', async () => {
    const { body } = await anonymousApi.get('/.well-known/apple-app-site-association');

    assert.deepEqual(body, { webcredentials: { apps: ['A1B2C3D4E5.app.inglenook.mobile'] } });
  });

  test('name the Android app and its certificate', async () => {
    const { body } = await anonymousApi.get('/.well-known/assetlinks.json');

    assert.deepEqual(body[0].target, {
      namespace: 'android_app',
      package_name: 'app.inglenook.mobile',
      sha256_cert_fingerprints: [ANDROID_FINGERPRINT],
    });
  });

  for (const [fileName, configChanges] of [
    ['apple-app-site-association', { appleTeamId: null }],
    ['assetlinks.json', { androidCertificateFingerprints: [] }],
  ]) {
    test(`omit ${fileName} unless it is configured`, async (context) => {
      const secondServer = await server.startSecondServer(configChanges);
      context.after(() => secondServer.destroyServer());

      const reply = await new ApiClient(secondServer.url).get(`/.well-known/${fileName}`);

      assertRefusal(reply, 404, 'notFound');
    });
  }
});
