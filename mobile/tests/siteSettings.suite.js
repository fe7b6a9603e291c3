import { formatBridgeId } from '@inglenook/domain/bridges';
import { HOUR_MS } from '@inglenook/domain/durations';
import { act, screen } from '@testing-library/react-native';
import {
  addBridge,
  addFirmwareRelease,
  addRoom,
  createHome,
  getSnapshot,
} from '../../server/testing/factories';
import { connectBridge } from '../../server/testing/scriptedBridge';
import { addCity } from '../../server/testing/testCities';
import { setUpServer } from '../testing/forkedServer';
import { addContract, createProHome, failUpdate, startAbsence } from '../testing/proHome';
import { openApp } from '../testing/testPhone';
import {
  fillField,
  findButton,
  findHeading,
  pressButton,
  pressControl,
} from '../testing/userActions';

const RETURN_AT = '2026-01-17T17:00:00Z';

const server = setUpServer({ now: '2026-01-10T09:00:00Z' });

async function openSettingsRow(home, name) {
  const phone = openApp(server, home);
  await pressControl('tab', 'Settings');
  await pressButton(new RegExp(name));
  return phone;
}

function openSiteSettings(home) {
  return openSettingsRow(home, 'Site settings');
}

function openBridgeSettings(home) {
  return openSettingsRow(home, formatBridgeId(home.bridge.bridgeId));
}

function listTexts(pattern) {
  return screen.queryAllByText(pattern).map((text) => text.props.children);
}

describe('Acceptance check 8: Blocked bridge removal', () => {
  it('shows the refusal and keeps the bridge', async () => {
    const home = await createProHome(server);
    await addContract(server, home.bridge);
    const phone = await openBridgeSettings(home);

    await pressButton('Remove this bridge');

    expect((await phone.findAlert()).message).toBe('This bridge is under a supervision contract.');
    expect((await getSnapshot(home)).bridges).toHaveLength(1);
  });

  it('shows the refusal for a contract that starts during the confirmation', async () => {
    const home = await createProHome(server);
    const phone = await openBridgeSettings(home);
    await pressButton('Remove this bridge');
    await addContract(server, home.bridge);

    await phone.pressAlertButton('Remove');

    expect((await phone.findAlert()).message).toBe('This bridge is under a supervision contract.');
  });
});

describe('Acceptance check 9: Bridge removal for a home account', () => {
  it('removes the bridge and unassigns its devices after a confirmation', async () => {
    const home = await createHome(server);
    await addRoom(home, 'Kitchen', [home.devices.radiator]);
    const phone = await openBridgeSettings(home);

    await pressButton('Remove this bridge');
    await phone.pressAlertButton('Remove');

    expect(await findButton('Add your bridge')).toBeOnTheScreen();
    const { rows } = await server.pool.query(
      'SELECT bridge_id, room_id FROM devices WHERE site_id = $1',
      [home.siteId],
    );
    expect(rows).toEqual([{ bridge_id: null, room_id: null }]);
  });

  it('sends nothing when the confirmation is cancelled', async () => {
    const home = await createHome(server);
    const phone = await openBridgeSettings(home);

    await pressButton('Remove this bridge');
    await phone.pressAlertButton('Cancel');

    expect(phone.network.countRequests(`DELETE /bridges/${home.bridge.bridgeId}`)).toBe(0);
  });

  it('is not blocked by a contract', async () => {
    const home = await createHome(server);
    await addContract(server, home.bridge);
    const phone = await openBridgeSettings(home);

    await pressButton('Remove this bridge');

    expect((await phone.findAlert()).title).toBe('Remove this bridge?');
  });

  it('warns during an absence that the devices stay as they are', async () => {
    const home = await createHome(server);
    await startAbsence(home, RETURN_AT);
    const phone = await openBridgeSettings(home);

    await pressButton('Remove this bridge');

    expect((await phone.findAlert()).message).toContain(
      'The devices will stay as they are now, and won’t be restored when you return.',
    );
  });
});

describe('Bridge settings', () => {
  it('shows the status, the ID, the last contact and the firmware version', async () => {
    const home = await createHome(server, { firmwareVersion: '1.4.2' });

    await openBridgeSettings(home);

    expect(await findHeading('Online')).toBeOnTheScreen();
    expect(screen.getByText(formatBridgeId(home.bridge.bridgeId))).toBeOnTheScreen();
    expect(screen.getByText('Just now')).toBeOnTheScreen();
    expect(screen.getByText('1.4.2')).toBeOnTheScreen();
  });

  it('shows how long ago an unreachable bridge was in contact', async () => {
    const home = await createHome(server);
    await home.bridge.disconnect();
    await server.advanceClock(3 * HOUR_MS);

    await openBridgeSettings(home);

    expect(await findHeading('Bridge unreachable')).toBeOnTheScreen();
    expect(screen.getByText('3 hours ago')).toBeOnTheScreen();
  });

  it('claims no status while the phone is offline', async () => {
    const phone = await openBridgeSettings(await createHome(server));

    act(() => phone.network.setEnabled(false));

    expect(await findHeading('Status unknown')).toBeOnTheScreen();
  });

  it.each([
    ['pro', ['Under contract']],
    ['home', []],
  ])('shows a %s account the contract status %j', async (accountType, expectedTexts) => {
    const home = await createHome(server, { accountType });
    await addContract(server, home.bridge);

    await openBridgeSettings(home);

    await findHeading('Bridge settings');
    expect(listTexts('Under contract')).toEqual(expectedTexts);
  });

  it('retries a failed update', async () => {
    const home = await createHome(server, { firmwareVersion: '0.9.0' });
    await addFirmwareRelease(server, '1.2.0');
    openApp(server, home);
    await pressButton('Back');
    await pressControl('tab', 'Settings');
    await pressButton(/Update failed/);

    await pressButton('Retry the update');

    expect(await screen.findByText('Updating to 1.2.0 · 0%')).toBeOnTheScreen();
  });

  it('opens from Home when the update of a usable bridge has failed', async () => {
    const home = await createHome(server);
    await failUpdate(server, home.bridge);
    openApp(server, home);

    await pressButton(/Your bridge needs its update/);

    expect(await findHeading('Bridge settings')).toBeOnTheScreen();
  });

  it('opens the bridge’s guide', async () => {
    await openBridgeSettings(await createHome(server));

    await pressButton(/Guide/);

    expect(await findHeading('Without internet')).toBeOnTheScreen();
  });
});

describe('Site settings', () => {
  it('renames the site', async () => {
    await openSiteSettings(await createHome(server));
    await pressButton(/Name/);

    await fillField('Site name', '  Old   mill ');
    await pressButton('Save');

    expect(await screen.findByText('Old mill')).toBeOnTheScreen();
  });

  it('rejects an empty name', async () => {
    await openSiteSettings(await createHome(server));
    await pressButton(/Name/);

    await fillField('Site name', ' ');
    await pressButton('Save');

    expect(await screen.findByText('Enter a name of up to 40 characters.')).toBeOnTheScreen();
  });

  it('sets a time zone that is found by its city', async () => {
    await openSiteSettings(await createHome(server));
    await pressButton(/Time zone/);

    await fillField('Search by city or continent', 'new york');
    await pressControl('radio', /New York/);

    expect(await screen.findByText('New York (UTC−5)')).toBeOnTheScreen();
  });

  it('says in Settings that the site’s city overrides the account’s', async () => {
    const home = await createProHome(server);
    const cityId = await addCity(server, { name: 'Annecy' });
    await home.api.patch(`/sites/${home.siteId}`, { cityId });
    openApp(server, home);

    await pressControl('tab', 'Settings');

    expect(await screen.findByText('Atelier has its own: Annecy')).toBeOnTheScreen();
  });

  it('adds a second bridge to the site', async () => {
    const home = await createHome(server, { siteName: 'Cottage' });
    const { bridgeId } = await connectBridge(server);
    await openSiteSettings(home);

    await pressButton(/Add a bridge/);
    await fillField('Bridge ID', bridgeId);
    await pressButton('Pair bridge');

    await findHeading('Cottage');
    expect((await getSnapshot(home)).bridges).toHaveLength(2);
  });

  it('lets a home account add another site', async () => {
    const { bridgeId } = await connectBridge(server);
    await openSettingsRow(await createHome(server), 'Add a site');

    await fillField('Bridge ID', bridgeId);
    await fillField('Site name', 'Cottage');
    await pressButton('Pair bridge');

    expect(await findButton('Cottage, change site')).toBeOnTheScreen();
  });

  it('deletes the site after a confirmation, and opens Home on the next', async () => {
    const home = await createProHome(server);
    await addBridge(server, home.api, { siteName: 'Barn' });
    const phone = await openSiteSettings(home);

    await pressButton('Delete this site');
    await phone.pressAlertButton('Delete');

    expect(await findButton('Barn, change site')).toBeOnTheScreen();
  });

  it('asks for a bridge once the last site is deleted', async () => {
    const phone = await openSiteSettings(await createHome(server));

    await pressButton('Delete this site');
    await phone.pressAlertButton('Delete');

    expect(await findButton('Add your bridge')).toBeOnTheScreen();
  });

  it('refuses to delete a site whose second bridge is under a contract', async () => {
    const home = await createProHome(server);
    const { bridge } = await addBridge(server, home.api, { siteId: home.siteId });
    await addContract(server, bridge);
    const phone = await openSiteSettings(home);

    await pressButton('Delete this site');

    expect((await phone.findAlert()).message).toBe(
      'A bridge of this site is under a supervision contract.',
    );
  });
});
