import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@inglenook/domain/durations';
import { createHome } from '../testing/factories.js';
import {
  createHomeWithCellar,
  reportTemperatures,
  reportValues,
} from '../testing/notifications.js';
import { startTestServer } from '../testing/testServer.js';
import { buildEmailContent } from './emailContent.js';
import { sendDueEmails } from './emailService.js';

const server = await startTestServer();
after(() => server.destroyServer());

function listAlertSubjects({ account }) {
  return server.mailer.messages
    .filter(({ to, subject }) => to === account.email && subject.startsWith('Home'))
    .map(({ subject }) => subject);
}

async function queueEmailDuringOutage(outageDurationMs) {
  const home = await createHomeWithCellar(server);
  server.mailer.isAvailable = false;
  await reportTemperatures(server, home, [4]);
  await server.advanceClock(outageDurationMs);
  server.mailer.isAvailable = true;
  return home;
}

function refuseRecipient(context, { account }) {
  return context.mock.method(server.mailer, 'sendMail', async (message) => {
    if (message.to === account.email) {
      throw Object.assign(new Error('unknown user'), { command: 'RCPT TO', responseCode: 550 });
    }
    server.mailer.messages.push(message);
  });
}

describe('the outbox', () => {
  test('sends an urgent notification once', async () => {
    const home = await createHomeWithCellar(server);

    await reportTemperatures(server, home, [4]);
    await server.advanceClock(10 * MINUTE_MS);

    assert.deepEqual(listAlertSubjects(home), ['Home: frost risk in Cellar']);
  });

  test('writes in the account’s language', async () => {
    const home = await createHomeWithCellar(server, { locale: 'fr' });

    await reportTemperatures(server, home, [4]);

    assert.deepEqual(listAlertSubjects(home), ['Home\u00A0: risque de gel (Cellar)']);
  });

  test('sends nothing for a kind that is not urgent', async () => {
    const home = await createHome(server, { devices: [{ kind: 'waterHeater' }] });

    await reportValues(server, home, 'waterHeater', 'hotWaterPct', [5]);

    assert.deepEqual(listAlertSubjects(home), []);
  });

  test('sends an email after a mail outage of a week', async () => {
    const home = await queueEmailDuringOutage(7 * DAY_MS);

    await server.advanceClock(5 * MINUTE_MS);

    assert.equal(listAlertSubjects(home).length, 1);
  });

  test('sends an email once from two processes', async (context) => {
    const home = await queueEmailDuringOutage(0);
    const secondServer = await server.startSecondServer();
    context.after(() => secondServer.destroyServer());
    server.clock.setNow(server.clock.getNow().getTime() + MINUTE_MS);

    await Promise.all([sendDueEmails(server), sendDueEmails(secondServer)]);
    await Promise.all([server.runJobs(), secondServer.runJobs()]);

    assert.equal(listAlertSubjects(home).length, 1);
  });

  test('sends to other addresses while one is refused', async (context) => {
    const refusedHome = await createHomeWithCellar(server);
    const otherHome = await createHomeWithCellar(server);
    refuseRecipient(context, refusedHome);
    await reportTemperatures(server, refusedHome, [4]);

    await reportTemperatures(server, otherHome, [4]);

    assert.equal(listAlertSubjects(otherHome).length, 1);
  });

  test('discards an email whose address is still refused after 3 days', async (context) => {
    const home = await createHomeWithCellar(server);
    const sendMail = refuseRecipient(context, home);
    await reportTemperatures(server, home, [4]);
    await server.advanceClock(3 * DAY_MS);

    sendMail.mock.restore();
    await server.advanceClock(DAY_MS);

    assert.deepEqual(listAlertSubjects(home), []);
  });
});

describe('the content of an email', () => {
  const FROST_RISK = { kind: 'frostRisk', details: { roomName: 'Cellar', tempC: 4.25 } };
  const DEVICES = [{ name: 'Hall' }, { name: 'Study' }];

  function buildText(notification, account) {
    const { subject, text } = buildEmailContent(
      {
        siteName: 'Home',
        timezone: 'Europe/Paris',
        createdAt: '2027-01-08T21:30:00Z',
        ...notification,
      },
      { locale: 'en', temperatureUnit: 'celsius', ...account },
    );
    return `${subject}\n${text}`;
  }

  test('uses the account’s temperature unit', () => {
    assert.match(buildText(FROST_RISK, { temperatureUnit: 'fahrenheit' }), /is at 39\.7°F/);
  });

  test('gives the time of detection in the site’s time zone', () => {
    assert.match(buildText(FROST_RISK, { locale: 'fr' }), /8 janvier 2027 à 22:30/);
  });

  test('lists every unreachable device', () => {
    const text = buildText({ kind: 'equipmentUnreachable', details: { devices: DEVICES } });

    assert.match(text, /2 heating devices are unreachable\n.*\n\n- Hall\n- Study\n/);
  });

  test('keeps template syntax in a name as text', () => {
    const text = buildText({
      ...FROST_RISK,
      details: { roomName: '$t(x) {{time}} <b>', tempC: 4 },
    });

    assert.match(text, /\n\$t\(x\) \{\{time\}\} <b> is at 4°C[^]*Detected on January 8/);
  });

  for (const locale of ['en', 'fr']) {
    for (const [description, kind, details] of [
      ['a bridge', 'equipmentUnreachable', { bridgeId: 'A4C138F209BE', lastSeen: '2027-01-08' }],
      ['a start', 'absenceUnconfirmed', { phase: 'start', devices: DEVICES }],
      ['a return', 'absenceUnconfirmed', { phase: 'return', devices: DEVICES.slice(1) }],
    ]) {
      test(`has no unresolved key or value for ${description} in ${locale}`, () => {
        assert.doesNotMatch(buildText({ kind, details }, { locale }), /\{\{|subject|undefined/);
      });
    }
  }
});
