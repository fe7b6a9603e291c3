import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { DAY_MS } from '@inglenook/domain/durations';
import { assertRefusal } from '../testing/assertions.js';
import { signInAccount } from '../testing/factories.js';
import {
  createHomeWithCellar,
  listNotifications,
  reportTemperatures,
} from '../testing/notifications.js';
import { connectPhone } from '../testing/testPhone.js';
import { startTestServer } from '../testing/testServer.js';
import { detectNotifications } from './detectionService.js';

const server = await startTestServer();
after(() => server.destroyServer());

async function createHomeWithTwoNotifications() {
  const home = await createHomeWithCellar(server);
  await reportTemperatures(server, home, [4, 15, 3]);
  return home;
}

describe('GET /notifications', () => {
  test('lists the newest first', async () => {
    const home = await createHomeWithTwoNotifications();

    const notifications = await listNotifications(server, home);

    assert.deepEqual(
      notifications.map(({ details }) => details.tempC),
      [3, 4],
    );
  });

  test('omits those of other accounts', async () => {
    await createHomeWithTwoNotifications();

    assert.deepEqual(await listNotifications(server, await signInAccount(server)), []);
  });

  test('omits those of a deleted site', async () => {
    const home = await createHomeWithTwoNotifications();

    await home.api.delete(`/sites/${home.siteId}`);

    assert.deepEqual(await listNotifications(server, home), []);
  });

  test('omits those older than 90 days', async () => {
    const { account } = await createHomeWithTwoNotifications();

    await server.advanceClock(91 * DAY_MS);

    const user = await signInAccount(server, { email: account.email });
    assert.deepEqual(await listNotifications(server, user), []);
  });
});

describe('POST /notifications/:notificationId/read', () => {
  for (const [title, index, expectedFlags] of [
    ['also marks older notifications', 0, [true, true]],
    ['leaves newer notifications unread', 1, [false, true]],
  ]) {
    test(title, async () => {
      const home = await createHomeWithTwoNotifications();
      const { id } = (await listNotifications(server, home))[index];

      await home.api.post(`/notifications/${id}/read`);

      const notifications = await listNotifications(server, home);
      assert.deepEqual(
        notifications.map(({ isRead }) => isRead),
        expectedFlags,
      );
    });
  }

  test('answers 404 to another account', async () => {
    const [{ id }] = await listNotifications(server, await createHomeWithTwoNotifications());
    const stranger = await signInAccount(server);

    assertRefusal(await stranger.api.post(`/notifications/${id}/read`), 404, 'notFound');
  });
});

describe('a notification', () => {
  test('reaches a phone that does not subscribe to its site', async () => {
    const home = await createHomeWithCellar(server);
    const phone = await connectPhone(server, { ...home, siteId: null });

    await reportTemperatures(server, home, [4]);

    const [listedNotification] = await listNotifications(server, home);
    assert.deepEqual(await phone.waitForMessage('notification'), listedNotification);
  });

  test('is not created for a kind that is switched off', async () => {
    const home = await createHomeWithCellar(server);
    await home.api.patch('/account', { notificationPreferences: { frostRisk: false } });

    await reportTemperatures(server, home, [4]);

    assert.deepEqual(await listNotifications(server, home), []);
  });

  test('is not repeated after a restart', async () => {
    const home = await createHomeWithCellar(server);
    await reportTemperatures(server, home, [4]);

    await server.stopServer();
    await server.startServer();

    assert.equal((await listNotifications(server, home)).length, 1);
  });

  test('is created once by two processes', async (context) => {
    const secondServer = await server.startSecondServer();
    context.after(() => secondServer.destroyServer());
    const home = await createHomeWithCellar(server);
    await home.bridge.sendState('radiator', { tempC: 4 });

    await Promise.all([detectNotifications(server), detectNotifications(secondServer)]);

    assert.equal((await listNotifications(server, home)).length, 1);
  });
});
