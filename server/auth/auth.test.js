import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@inglenook/domain/durations';
import { ApiClient } from '../testing/apiClient.js';
import { assertRefusal } from '../testing/assertions.js';
import { generateEmail, signInAccount } from '../testing/factories.js';
import { repeatConcurrently } from '../testing/repeat.js';
import { connectPhone } from '../testing/testPhone.js';
import { startTestServer } from '../testing/testServer.js';

const server = await startTestServer();
after(() => server.destroyServer());

function requestCode(body, api = new ApiClient(server.url)) {
  return api.post('/auth/email/start', body);
}

async function receiveCode(email = generateEmail()) {
  await requestCode({ email });
  const code = server.readSignInCode(email);
  return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

function verifyCode(email, code) {
  return new ApiClient(server.url).post('/auth/email/verify', { email, code, accountType: 'home' });
}

function mockMailOutage(context) {
  context.mock.method(server.mailer, 'sendMail', () => Promise.reject(new Error('down')));
  context.mock.method(server.logger, 'error', () => {});
}

describe('requesting a code', () => {
  test('writes the email in the requested language', async () => {
    await requestCode({ email: generateEmail(), locale: 'fr-CA' });

    assert.match(server.mailer.messages.at(-1).subject, /^\d{6} est votre code de connexion/);
  });

  test('answers alike for known and unknown addresses', async () => {
    const { account } = await signInAccount(server);

    const knownReply = await requestCode({ email: account.email });
    const unknownReply = await requestCode({ email: generateEmail() });

    assert.deepEqual(knownReply, unknownReply);
  });

  test('rejects a malformed address', async () => {
    assertRefusal(
      await requestCode({ email: 'a@example.com, b@example.com' }),
      400,
      'validationFailed',
    );
  });

  test('reports a mail server that is down', async (context) => {
    mockMailOutage(context);

    assertRefusal(await requestCode({ email: generateEmail() }), 503, 'mailUnavailable');
  });

  test('keeps the previous code when the new one cannot be mailed', async (context) => {
    const { email, code } = await receiveCode();
    mockMailOutage(context);

    await requestCode({ email });

    assert.equal((await verifyCode(email, code)).status, 200);
  });

  test('does not count a code that was not mailed against its address', async (context) => {
    const email = generateEmail();
    mockMailOutage(context);
    await repeatConcurrently(10, () => requestCode({ email }));

    context.mock.restoreAll();

    assert.equal((await requestCode({ email })).status, 204);
  });

  test('refuses the 11th code for an address', async () => {
    const email = generateEmail();

    const replies = await repeatConcurrently(11, () => requestCode({ email }));

    assert.deepEqual(
      replies.filter(({ status }) => status !== 204),
      [
        {
          status: 429,
          body: {
            error: {
              code: 'rateLimited',
              message: 'the hourly limit is 10 sign-in codes per address',
            },
          },
        },
      ],
    );
  });

  test('refuses the 61st code for a client', async () => {
    const api = new ApiClient(server.url);
    await repeatConcurrently(60, () => requestCode({ email: generateEmail() }, api));

    assertRefusal(await requestCode({ email: generateEmail() }, api), 429, 'rateLimited');
  });

  test('counts an IPv6 /64 as one client', async () => {
    const requestCodeFrom = (clientAddress) =>
      requestCode({ email: generateEmail() }, new ApiClient(server.url, { clientAddress }));
    await repeatConcurrently(60, (index) => requestCodeFrom(`2001:db8::${index}`));

    assertRefusal(await requestCodeFrom('2001:db8::ffff'), 429, 'rateLimited');
  });
});

describe('verifying a code', () => {
  test('creates the account with the chosen type and locale', async () => {
    const { account } = await signInAccount(server, { accountType: 'pro', locale: 'fr' });

    assert.deepEqual([account.type, account.locale], ['pro', 'fr']);
  });

  test('keeps the type at a later sign-in', async () => {
    const { account } = await signInAccount(server, { accountType: 'pro' });

    const laterSignIn = await signInAccount(server, { email: account.email, accountType: 'home' });

    assert.deepEqual([laterSignIn.account.id, laterSignIn.account.type], [account.id, 'pro']);
  });

  test('ignores the case and surrounding spaces of the address', async () => {
    const { email, code } = await receiveCode();

    const { body } = await verifyCode(` ${email.toUpperCase()} `, code);

    assert.equal(body.account.email, email);
  });

  test('accepts a code once, also from simultaneous requests', async () => {
    const { email, code } = await receiveCode();

    const replies = await repeatConcurrently(3, () => verifyCode(email, code));

    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 400, 400]);
  });

  test('accepts a code after 4 wrong attempts', async () => {
    const { email, code, wrongCode } = await receiveCode();
    await repeatConcurrently(4, () => verifyCode(email, wrongCode));

    assert.equal((await verifyCode(email, code)).status, 200);
  });

  test('rejects a code after 5 wrong attempts', async () => {
    const { email, code, wrongCode } = await receiveCode();
    await repeatConcurrently(5, () => verifyCode(email, wrongCode));

    assertRefusal(await verifyCode(email, code), 400, 'invalidCode');
  });

  test('gives a new code its own attempts', async () => {
    const { email, wrongCode } = await receiveCode();
    await repeatConcurrently(5, () => verifyCode(email, wrongCode));

    const { code } = await receiveCode(email);

    assert.equal((await verifyCode(email, code)).status, 200);
  });

  test('rejects a code after 10 minutes', async () => {
    const { email, code } = await receiveCode();

    await server.advanceClock(10 * MINUTE_MS);

    assertRefusal(await verifyCode(email, code), 400, 'invalidCode');
  });
});

describe('sessions', () => {
  test('stores no token in clear', async () => {
    const { token } = await signInAccount(server);

    const { rows } = await server.pool.query('SELECT * FROM sessions');

    assert.equal(JSON.stringify(rows).includes(token), false);
  });

  test('rejects the token after sign-out', async () => {
    const { api } = await signInAccount(server);

    await api.delete('/auth/session');

    assertRefusal(await api.get('/account'), 401, 'unauthorized');
  });

  test('closes the session’s socket at sign-out', async () => {
    const user = await signInAccount(server);
    const phone = await connectPhone(server, user);

    await user.api.delete('/auth/session');

    assert.equal(await phone.waitForClose(), 4401);
  });

  test('keeps another session’s socket open at sign-out', async () => {
    const user = await signInAccount(server);
    const otherSession = await signInAccount(server, { email: user.account.email });
    const otherPhone = await connectPhone(server, otherSession);

    await user.api.delete('/auth/session');
    await otherPhone.flushEvents();
    await otherPhone.flushMessages();

    assert.deepEqual(otherPhone.listPayloads('error'), []);
  });

  test('expires after 90 days without use', async () => {
    const { api } = await signInAccount(server);

    await server.advanceClock(90 * DAY_MS);

    assertRefusal(await api.get('/account'), 401, 'unauthorized');
  });

  test('counts the 90 days from the last use', async () => {
    const { api } = await signInAccount(server);
    await server.advanceClock(89 * DAY_MS);
    await api.get('/account');

    await server.advanceClock(89 * DAY_MS);

    assert.equal((await api.get('/account')).status, 200);
  });

  test('closes the session’s socket at expiry', async () => {
    const phone = await connectPhone(server, await signInAccount(server));

    await server.advanceClock(90 * DAY_MS);

    assert.equal(await phone.waitForClose(), 4401);
  });
});
