import { MINUTE_MS } from '@inglenook/domain/durations';
import { act, screen, waitFor } from '@testing-library/react-native';
import { addBridge, addRoom, createHome } from '../../server/testing/factories';
import moment from '../helpers/moment';
import { setPhoneTime, setUpServer } from '../testing/forkedServer';
import { openApp } from '../testing/testPhone';
import { findButton, pressButton } from '../testing/userActions';

const server = setUpServer();

function findRoomCard() {
  return findButton(/Kitchen/);
}

function findRaiseButton(state) {
  return screen.findByRole('button', { name: 'Raise the temperature', ...state });
}

/** Opens Home, and waits until its socket has delivered a state of 20.4 °C in the Kitchen. */
async function openLiveHome() {
  const home = await createHome(server, { siteName: 'Cottage', accountType: 'pro' });
  await addRoom(home, 'Kitchen', [home.devices.radiator]);
  const phone = openApp(server, home);
  // The second load is the one that follows `subscribed`.
  await waitFor(() => expect(phone.network.countRequests(`GET /sites/${home.siteId}`)).toBe(2));
  await home.bridge.sendState('radiator', { tempC: 20.4 });
  await screen.findByText('20.4°');
  return { ...home, phone };
}

async function openRadiator() {
  await pressButton(/Kitchen/);
  await pressButton(/Radiator/);
}

/** Makes the app reload its site, and holds the reply until the returned function is called. */
async function holdSiteReload({ phone, api, siteId }) {
  const heldResponse = phone.network.holdNextResponse(`GET /sites/${siteId}`);
  await addRoom({ api, siteId }, 'Study');
  const deliverResponse = await heldResponse;
  return () => act(async () => deliverResponse());
}

async function selectStudioWithoutReply(phone, siteId) {
  // Without a socket the site has one request, which is held so that it stays loading.
  phone.setAppState('background');
  const heldResponse = phone.network.holdNextResponse(`GET /sites/${siteId}`);
  await pressButton('Cottage, change site');
  await pressButton(/Studio/);
  await heldResponse;
}

async function blockWebSockets(phone) {
  phone.network.blockWebSockets();
  await screen.findByText(/Can’t reach Inglenook/);
}

function restartOffline(phone) {
  phone.closeApp();
  phone.network.setEnabled(false);
  phone.openApp();
}

/** @param {{ hour: number, minute: number }} time In the phone's time zone. */
function advanceToNextDay(time) {
  return server.advanceClockTo(moment().add(1, 'day').set(time).toDate());
}

describe('Acceptance check 10: Phone offline', () => {
  it('shows the offline banner', async () => {
    const { phone } = await openLiveHome();

    phone.network.setEnabled(false);

    expect(await screen.findByRole('status', { name: /You’re offline/ })).toBeOnTheScreen();
  });

  it('disables the controls', async () => {
    const { phone } = await openLiveHome();

    phone.network.setEnabled(false);
    await openRadiator();

    expect(await findRaiseButton()).toBeDisabled();
    expect(screen.getByRole('radio', { name: 'Eco' })).toBeDisabled();
  });

  it('keeps cached values with their timestamps', async () => {
    await advanceToNextDay({ hour: 9, minute: 30 });
    const { phone } = await openLiveHome();

    phone.network.setEnabled(false);
    await server.advanceClock(3 * MINUTE_MS);

    expect(await findRoomCard()).toHaveTextContent(/As of 09:30.*20\.4°/);
  });
});

describe('Cache', () => {
  it('shows Home with the time of each value on a cold start without a network', async () => {
    await advanceToNextDay({ hour: 9, minute: 30 });
    const { phone } = await openLiveHome();
    phone.network.setEnabled(false);
    await server.advanceClock(120 * MINUTE_MS);

    restartOffline(phone);

    expect(await findRoomCard()).toHaveTextContent(/As of 09:30.*20\.4°/);
  });

  it('keeps the last site while a newly selected one has not loaded', async () => {
    const { phone, api } = await openLiveHome();
    const { siteId } = await addBridge(server, api, { siteName: 'Studio' });
    await selectStudioWithoutReply(phone, siteId);

    restartOffline(phone);

    expect(await findRoomCard()).toBeOnTheScreen();
  });

  it('keeps the site list readable offline', async () => {
    const { phone } = await openLiveHome();

    restartOffline(phone);
    await pressButton('Cottage, change site');

    expect(await screen.findByText(/^1 site/)).toBeOnTheScreen();
  });

  it.each([
    [
      'of another format version',
      (json) => json.replace(/"formatVersion":\d+/, '"formatVersion":0'),
    ],
    ['that is truncated', (json) => json.slice(0, 40)],
  ])('ignores an entry %s', async (_description, rewriteEntry) => {
    const { phone } = await openLiveHome();
    phone.closeApp();
    const { items } = phone.adapters.cacheStorage;
    items.forEach((json, key) => items.set(key, rewriteEntry(json)));
    phone.network.setEnabled(false);

    phone.openApp();

    expect(await findButton('Retry')).toBeOnTheScreen();
  });
});

describe('Realtime connection', () => {
  it('enables the controls again when the network returns', async () => {
    const { phone } = await openLiveHome();
    await openRadiator();
    phone.network.setEnabled(false);
    await findRaiseButton({ disabled: true });

    phone.network.setEnabled(true);

    expect(await findRaiseButton({ disabled: false })).toBeOnTheScreen();
  });

  it('tells an unreachable server from a missing network', async () => {
    await openLiveHome();

    await server.stopServer();

    try {
      expect(await screen.findByRole('status')).toHaveTextContent(/Can’t reach Inglenook/);
    } finally {
      await server.startServer();
    }
  });

  it('loads a state that it missed while the socket was down', async () => {
    const { phone, bridge } = await openLiveHome();

    phone.network.dropWebSockets();
    await bridge.sendState('radiator', { tempC: 22.1 });

    expect(await screen.findByText('22.1°')).toBeOnTheScreen();
  });

  it('closes the socket in the background', async () => {
    const { phone } = await openLiveHome();

    phone.setAppState('background');

    expect(phone.network.countOpenWebSockets()).toBe(0);
  });

  it('reloads the site on return to the foreground', async () => {
    const { phone, bridge } = await openLiveHome();
    phone.setAppState('background');
    await bridge.sendState('radiator', { tempC: 22.1 });

    phone.setAppState('active');

    expect(await screen.findByText('22.1°')).toBeOnTheScreen();
  });

  it('resolves a command that was acknowledged while the connection was down', async () => {
    const { phone, bridge } = await openLiveHome();
    bridge.isAcknowledging = false;
    await openRadiator();
    await pressButton('Raise the temperature');
    const command = await bridge.waitForMessage('command');
    phone.network.setEnabled(false);
    await bridge.sendAcknowledgement(command);

    phone.network.setEnabled(true);

    await waitFor(() => expect(screen.queryByText('Sending…')).not.toBeOnTheScreen());
    expect(screen.getByText('19.5°')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

describe('"Bridge unreachable"', () => {
  it('shows when the socket of a phone with a network is down for over 5 minutes', async () => {
    const { phone } = await openLiveHome();
    await blockWebSockets(phone);

    await server.advanceClock(6 * MINUTE_MS);

    expect(await findRoomCard()).toHaveTextContent(/Bridge unreachable/);
  });

  it('does not show when the phone has had no network for over 5 minutes', async () => {
    const { phone } = await openLiveHome();
    phone.network.setEnabled(false);

    await server.advanceClock(6 * MINUTE_MS);

    expect(await findRoomCard()).not.toHaveTextContent(/Bridge unreachable/);
  });

  it('does not show while the phone reconnects after a time without a network', async () => {
    const { phone } = await openLiveHome();
    await blockWebSockets(phone);
    phone.network.setEnabled(false);
    await server.advanceClock(6 * MINUTE_MS);
    const roomCard = await findRoomCard();

    act(() => phone.network.setEnabled(true));

    expect(roomCard).not.toHaveTextContent(/Bridge unreachable/);
  });

  it('does not show on a phone whose clock is 10 minutes fast', async () => {
    setPhoneTime(Date.now() + 10 * MINUTE_MS);

    await openLiveHome();

    expect(await screen.findByLabelText(/^1 of 1 /)).toBeOnTheScreen();
  });

  it('does not show while a cached site reloads', async () => {
    const { phone, siteId } = await openLiveHome();
    phone.setAppState('background');
    await server.advanceClock(60 * MINUTE_MS);
    const heldResponse = phone.network.holdNextResponse(`GET /sites/${siteId}`);

    phone.setAppState('active');
    await heldResponse;

    expect(await findRoomCard()).not.toHaveTextContent(/Bridge unreachable/);
  });
});

describe('Late replies', () => {
  it('keeps a state that is newer than the reply', async () => {
    const home = await openLiveHome();
    const deliverReply = await holdSiteReload(home);
    await home.bridge.sendState('radiator', { tempC: 22.1 });
    await screen.findByText('22.1°');

    await deliverReply();
    await screen.findByText('Study');

    expect(screen.getByText('22.1°')).toBeOnTheScreen();
  });

  it('drops a reply that a later request has overtaken', async () => {
    const home = await openLiveHome();
    const deliverReply = await holdSiteReload(home);
    await addRoom(home, 'Attic');
    await screen.findByText('Attic');

    await deliverReply();

    expect(screen.getByText('Attic')).toBeOnTheScreen();
  });

  it('does not show a reply for one site under another', async () => {
    const home = await openLiveHome();
    const { siteId } = await addBridge(server, home.api, { siteName: 'Studio' });
    const deliverReply = await holdSiteReload(home);
    await selectStudioWithoutReply(home.phone, siteId);

    await deliverReply();

    expect(screen.queryByText('Kitchen', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });
});

describe('Site selection', () => {
  it('selects another site when the selected one was deleted in the background', async () => {
    const { phone, api, siteId } = await openLiveHome();
    await addBridge(server, api, { siteName: 'Studio' });
    phone.setAppState('background');
    await api.delete(`/sites/${siteId}`);

    phone.setAppState('active');

    expect(await screen.findByText('Studio')).toBeOnTheScreen();
  });
});
