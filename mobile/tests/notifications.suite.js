import { screen, waitFor } from '@testing-library/react-native';
import { buildPushScript, PushFake } from '../../dev/pushFake';
import { addBridge, addRoom, getSnapshot } from '../../server/testing/factories';
import { createHomeWithCellar, reportTemperatures } from '../../server/testing/notifications';
import { subscribeToMessages } from '../services/realtimeMessages';
import { setUpServer } from '../testing/forkedServer';
import { TestPhone } from '../testing/testPhone';
import {
  fillField,
  findButton,
  findHeading,
  pressButton,
  pressControl,
} from '../testing/userActions';

const server = setUpServer();

async function createColdHome() {
  const home = await createHomeWithCellar(server);
  await reportTemperatures(server, home, [4]);
  return home;
}

/** Resolves once the app's socket is subscribed, so that it receives every later notification. */
async function openConnectedApp(home, adapters) {
  const phone = new TestPhone(server, home);
  Object.assign(phone.adapters, adapters);
  const listener = jest.fn();
  const unsubscribe = subscribeToMessages(listener);
  phone.openApp();
  await waitFor(() => expect(listener).toHaveBeenCalled());
  unsubscribe();
  await findButton(/Notifications/);
  return phone;
}

describe('The bell', () => {
  it('counts a notification as it arrives', async () => {
    const home = await createHomeWithCellar(server);
    await openConnectedApp(home);

    await reportTemperatures(server, home, [4]);

    expect(await findButton('Notifications, 1 unread')).toBeOnTheScreen();
  });

  it('counts a notification from while the app was in the background', async () => {
    const home = await createHomeWithCellar(server);
    const phone = await openConnectedApp(home);
    phone.setAppState('background');
    await reportTemperatures(server, home, [4]);

    phone.setAppState('active');

    expect(await findButton('Notifications, 1 unread')).toBeOnTheScreen();
  });

  it('has no count once the list has been opened', async () => {
    await openConnectedApp(await createColdHome());

    await pressButton('Notifications, 1 unread');
    await pressButton('Back');

    expect(await findButton('Notifications')).toBeOnTheScreen();
  });
});

describe('The notification list', () => {
  it('says so when it is empty', async () => {
    await openConnectedApp(await createHomeWithCellar(server));

    await pressButton('Notifications');

    expect(await findHeading('No notifications')).toBeOnTheScreen();
  });

  it('opens the room of a frost risk', async () => {
    await openConnectedApp(await createColdHome());

    await pressButton(/Notifications/);
    await pressButton(/Frost risk/);

    expect(await findHeading('Cellar')).toBeOnTheScreen();
  });

  it('uses the account’s temperature unit', async () => {
    const home = await createColdHome();
    await home.api.patch('/account', { temperatureUnit: 'fahrenheit' });
    await openConnectedApp(home);

    await pressButton(/Notifications/);

    expect(await screen.findByText(/Cellar is down to 39\.2 °F/)).toBeOnTheScreen();
  });

  it('is readable after a cold start without a network', async () => {
    const phone = await openConnectedApp(await createColdHome());
    await findButton('Notifications, 1 unread');
    phone.closeApp();
    phone.network.setEnabled(false);

    phone.openApp();
    await pressButton(/Notifications/);

    expect(await screen.findByText('Frost risk')).toBeOnTheScreen();
  });
});

describe('Notification settings', () => {
  const openSettings = async () => {
    await pressControl('tab', 'Settings');
    await pressButton('Notifications');
  };

  it('saves a switch to the account', async () => {
    const home = await createHomeWithCellar(server);
    await openConnectedApp(home);
    await openSettings();

    await pressControl('switch', 'Frost risk');
    await screen.findByRole('switch', { name: 'Frost risk', checked: false });

    const { body: account } = await home.api.get('/account');
    expect(account.notificationPreferences).toMatchObject({ frostRisk: false, hotWaterLow: true });
  });

  it('offers the phone’s settings after the permission is denied', async () => {
    const phone = await openConnectedApp(await createHomeWithCellar(server));
    phone.notifier.isPermissionAccepted = false;
    await openSettings();

    await pressButton(/Allow notifications/);
    await pressButton(/phone’s settings/);

    expect(phone.notifier.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('A system notification from another site', () => {
  const openAppWithFrostAtChalet = async () => {
    const home = await createHomeWithCellar(server, { siteName: 'Apartment' });
    const chalet = { ...home, ...(await addBridge(server, home.api, { siteName: 'Chalet' })) };
    await addRoom(chalet, 'Ski room', [chalet.devices.radiator]);
    const phone = await openConnectedApp(home);
    await reportTemperatures(server, chalet, [3]);
    await phone.notifier.findNotification();
    return phone;
  };

  it('names the site and uses the urgent channel', async () => {
    const phone = await openAppWithFrostAtChalet();

    expect(await phone.notifier.findNotification()).toMatchObject({
      title: 'Frost risk',
      subtitle: 'Chalet',
      channel: { id: 'alerts', isUrgent: true },
    });
  });

  it('opens that site’s room when pressed', async () => {
    const phone = await openAppWithFrostAtChalet();
    await pressControl('tab', 'Consumption');

    await phone.notifier.pressNotification();

    expect(await findHeading('Ski room')).toBeOnTheScreen();
  });

  it('opens that site’s room when the press launches the app', async () => {
    const phone = await openAppWithFrostAtChalet();
    phone.closeApp();

    await phone.notifier.pressNotification();
    phone.openApp();

    expect(await findHeading('Ski room')).toBeOnTheScreen();
  });

  it('does not discard a form’s unsaved changes when pressed', async () => {
    const phone = await openAppWithFrostAtChalet();
    await pressButton(/Cellar/);
    await pressButton('Edit room');
    await fillField(/name/i, 'Wine cellar');

    await phone.notifier.pressNotification();
    await phone.pressAlertButton('Keep editing');

    expect(screen.getByDisplayValue('Wine cellar')).toBeOnTheScreen();
  });
});

describe('With scripted pushes, the app', () => {
  const openAppWithPushFake = async () => {
    const devices = [{ kind: 'radiator' }, { kind: 'waterHeater' }, { kind: 'interface' }];
    const home = await createHomeWithCellar(server, { devices });
    const pushFake = new PushFake();
    const { notifier } = await openConnectedApp(home, { pushGateway: pushFake });
    return { home, notifier, pushFake, script: buildPushScript(await getSnapshot(home)) };
  };

  it.each([
    ['startUnconfirmed', 'Absence'],
    ['devicesUnreachable', 'Radiator'],
    ['bridgeUnreachable', /^Bridge/],
    ['hotWaterLow', 'Water heater'],
    ['poorIndoorAir', 'Indoor air'],
  ])('answers a press on %s with the screen %s', async (messageKey, expectedHeading) => {
    const { notifier, pushFake, script } = await openAppWithPushFake();

    pushFake.emitMessage(script[messageKey]);
    await notifier.pressNotification();

    expect(await findHeading(expectedHeading)).toBeOnTheScreen();
  });

  it('does not claim that devices have confirmed a started absence', async () => {
    const { notifier, pushFake, script } = await openAppWithPushFake();
    const details = { status: 'active', returnAt: '2027-01-17T17:30:00Z' };

    pushFake.emitMessage({ ...script.absenceStarted, details });

    const { body } = await notifier.findNotification();
    expect(body).toBe('Until Sun 17 Jan at 18:30. See which devices have confirmed.');
  });

  it('requests no permission before the first push', async () => {
    const { notifier } = await openAppWithPushFake();

    expect(notifier.permissionRequestCount).toBe(0);
  });

  it('requests the permission once for two simultaneous pushes', async () => {
    const { notifier, pushFake, script } = await openAppWithPushFake();

    pushFake.emitMessage(script.frostRisk);
    pushFake.emitMessage(script.hotWaterLow);
    await waitFor(() => expect(notifier.displayedNotifications).toHaveLength(2));

    expect(notifier.permissionRequestCount).toBe(1);
  });

  it('clears its system notifications when the session ends', async () => {
    const { home, notifier, pushFake, script } = await openAppWithPushFake();
    pushFake.emitMessage(script.frostRisk);
    await notifier.findNotification();

    await home.api.delete('/auth/session');

    await waitFor(() => expect(notifier.displayedNotifications).toEqual([]));
  });
});
