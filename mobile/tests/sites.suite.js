import { HOUR_MS } from '@inglenook/domain/durations';
import { act, screen } from '@testing-library/react-native';
import { addBridge, addRoom, createHome, getSnapshot } from '../../server/testing/factories';
import { waitUntil } from '../../server/testing/waitUntil';
import { setUpServer } from '../testing/forkedServer';
import { addContract, createProHome, failUpdate, startAbsence } from '../testing/proHome';
import { openApp } from '../testing/testPhone';
import { fillField, findHeading, pressButton } from '../testing/userActions';

const RETURN_AT = '2026-01-17T17:00:00Z';
const SEARCH_LABEL = 'Search by name or bridge ID';

const server = setUpServer({ now: '2026-01-10T09:00:00Z' });

/** @param {Record<string, number>} temperaturesByRoomName In °C. */
async function addSiteWithRooms({ api }, siteName, temperaturesByRoomName) {
  const rooms = Object.entries(temperaturesByRoomName);
  const { siteId, devices } = await addBridge(server, api, {
    siteName,
    devices: rooms.map(([localId, tempC]) => ({ localId, readings: { tempC } })),
  });
  for (const [name] of rooms) await addRoom({ api, siteId }, name, [devices[name]]);
}

async function openSites(home) {
  const phone = openApp(server, home);
  await pressButton('Atelier, change site');
  await screen.findByText('Current');
  return phone;
}

function listTexts(pattern) {
  return screen.queryAllByText(pattern).map((text) => text.props.children);
}

describe('Sites', () => {
  it('lists frost risk first, then other alerts, then the other sites', async () => {
    const home = await createProHome(server);
    const { bridge } = await addBridge(server, home.api, { siteName: 'Barn' });
    await failUpdate(server, bridge);
    await addSiteWithRooms(home, 'Chalet', { Kitchen: 4.5 });

    await openSites(home);

    expect(listTexts(/^(Atelier|Barn|Chalet)$/)).toEqual(['Chalet', 'Barn', 'Atelier']);
  });

  it.each([
    ['Frost risk: 4.5 °C in Kitchen', { Kitchen: 4.5, Hall: 12 }],
    ['Frost risk in 2 rooms, down to 1.0 °C', { Kitchen: 4.5, Hall: 1 }],
    ['2 sites · 1 needs attention', { Kitchen: 4.5 }],
    ['19.5° to 21.0°', { Kitchen: 21, Hall: 19.5 }],
  ])('shows “%s” for the rooms %j', async (expectedText, temperaturesByRoomName) => {
    const home = await createProHome(server);
    await addSiteWithRooms(home, 'Chalet', temperaturesByRoomName);

    await openSites(home);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('says for how long a bridge has been unreachable', async () => {
    const home = await createProHome(server);
    await home.bridge.disconnect();
    await server.advanceClock(3 * HOUR_MS);

    await openSites(home);

    expect(screen.getByText('Bridge unreachable for 3 hours')).toBeOnTheScreen();
  });

  it('shows the return of a confirmed absence', async () => {
    const home = await createProHome(server);
    await startAbsence(home, RETURN_AT);
    await waitUntil(async () => {
      await server.runJobs();
      return (await getSnapshot(home)).absence.confirmedDeviceCount === 1;
    }, 'the radiator to confirm the absence');

    await openSites(home);

    expect(screen.getByText('Absence until 17 January')).toBeOnTheScreen();
  });

  it('says that an absence is not confirmed yet', async () => {
    const home = await createProHome(server);
    home.bridge.isAcknowledging = false;
    await startAbsence(home, RETURN_AT);

    await openSites(home);

    expect(screen.getByText('Absence not yet confirmed')).toBeOnTheScreen();
  });

  it('lists a site whose absence is not confirmed yet under "No alerts"', async () => {
    const home = await createProHome(server);
    await addRoom(home, 'Kitchen', [home.devices.radiator]);
    home.bridge.isAcknowledging = false;
    await startAbsence(home, RETURN_AT);

    await openSites(home);

    expect(screen.getByText('No alerts')).toBeOnTheScreen();
  });

  it('says that a site has no bridge', async () => {
    const home = await createProHome(server);
    const { bridge } = await addBridge(server, home.api, { siteName: 'Barn' });
    await home.api.delete(`/bridges/${bridge.bridgeId}`);

    await openSites(home);

    expect(screen.getByRole('button', { name: /Barn/ })).toHaveTextContent(/No bridge/);
  });

  it('lists a site whose devices are all offline under "No readings"', async () => {
    const home = await createProHome(server, { devices: [{ online: false }] });
    await addRoom(home, 'Kitchen', [home.devices.radiator]);

    await openSites(home);

    expect(listTexts(/^(No alerts|No readings)$/)).toEqual(['No readings']);
  });

  it.each([
    ['pro', ['Contract']],
    ['home', []],
  ])('shows a %s account the contract badges %j', async (accountType, expectedTexts) => {
    const home = await createHome(server, { accountType, siteName: 'Atelier' });
    const { bridge } = await addBridge(server, home.api, { siteName: 'Barn' });
    await addContract(server, bridge);

    await openSites(home);

    expect(listTexts('Contract')).toEqual(expectedTexts);
  });

  it.each([
    ['its name, without case or accents', () => ' ecully MAISON'],
    ['its bridge ID, in lower case with colons', (id) => id.toLowerCase().match(/../g).join(':')],
    ['the end of its bridge ID', (id) => id.slice(-8)],
  ])('finds a site by %s', async (_description, buildQuery) => {
    const home = await createProHome(server);
    const { bridge } = await addBridge(server, home.api, { siteName: 'Maison Écully' });
    await openSites(home);

    await fillField(SEARCH_LABEL, buildQuery(bridge.bridgeId));

    expect(listTexts(/^(Atelier|Maison Écully)$/)).toEqual(['Maison Écully']);
  });

  it('says so when no site matches the search', async () => {
    await openSites(await createProHome(server));

    await fillField(SEARCH_LABEL, 'lighthouse');

    expect(await findHeading('No site found')).toBeOnTheScreen();
  });

  it('does not switch to another site while the phone is offline', async () => {
    const home = await createProHome(server);
    await addBridge(server, home.api, { siteName: 'Barn' });
    const phone = await openSites(home);

    act(() => phone.network.setEnabled(false));

    expect(screen.getByText('Barn')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Barn/ })).not.toBeOnTheScreen();
  });

  it('stamps the list with its time while the phone is offline', async () => {
    const phone = await openSites(await createProHome(server));

    act(() => phone.network.setEnabled(false));

    expect(await screen.findByText(/^Last updated .+ Jan at /)).toBeOnTheScreen();
  });
});

describe('Sites of an account that has 2,000', () => {
  let home;

  beforeAll(async () => {
    home = await createProHome(server);
    await server.pool.query(
      `INSERT INTO sites (account_id, name, timezone)
       SELECT $1, 'Flat ' || number, 'UTC' FROM generate_series(2, 2000) AS number`,
      [home.account.id],
    );
  });

  it('renders only the first rows', async () => {
    await openSites(home);

    expect(listTexts(/^Flat (2|2000)$/)).toEqual(['Flat 2']);
  });

  it('finds the last site without another request', async () => {
    const { network } = await openSites(home);
    act(() => network.setEnabled(false));

    await fillField(SEARCH_LABEL, 'flat 2000');

    expect(await screen.findByText('Flat 2000')).toBeOnTheScreen();
  });
});
