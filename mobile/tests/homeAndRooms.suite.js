import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import {
  addBridge,
  addRoom,
  createHome,
  getSnapshot,
  signInAccount,
} from '../../server/testing/factories';
import RoomCard from '../components/rooms/RoomCard';
import { setUpServer } from '../testing/forkedServer';
import { openApp } from '../testing/testPhone';
import {
  fillField,
  findButton,
  findHeading,
  pressButton,
  pressControl,
} from '../testing/userActions';

const server = setUpServer();

async function findCardText(cardName, text) {
  return within(await findButton(cardName)).findByText(text);
}

/** A new home whose devices, by default one radiator, are all in the room "Study". */
async function createStudy(devices) {
  const home = await createHome(server, { devices });
  await addRoom(home, 'Study', Object.values(home.devices));
  return home;
}

describe('Home', () => {
  it('offers only "Add your bridge" to a new account', async () => {
    openApp(server, await signInAccount(server));

    await pressButton('Back');

    expect(await findButton('Add your bridge')).toBeOnTheScreen();
    expect(screen.getAllByRole('button')).toHaveLength(1);
  });

  it('shows the temperature, mode and setpoint of a room', async () => {
    openApp(server, await createStudy());

    expect(await findButton('Study')).toHaveTextContent(/18\.5°.*Comfort.*Set 19°/);
  });

  it('shows "Mixed" and a range for devices that differ', async () => {
    const ecoRadiator = { localId: 'eco', readings: { mode: 'eco', setpointC: 16.5 } };
    openApp(server, await createStudy([{}, ecoRadiator]));

    expect(await findButton('Study')).toHaveTextContent(/Mixed.*Set 16\.5°–19°/);
  });

  it.each([
    [4.9, true],
    [5, false],
    [null, false],
  ])('for a room at %s °C, shows "Frost risk": %s', async (tempC, isWarningExpected) => {
    openApp(server, await createStudy([{ readings: { tempC } }]));

    const card = await findButton('Study');

    expect(within(card).queryByText('Frost risk') !== null).toBe(isWarningExpected);
  });

  it('shows readings of zero as 0', async () => {
    const devices = [
      { readings: { tempC: 0 } },
      { kind: 'waterHeater', readings: { hotWaterPct: 0 } },
      { kind: 'ventilation', readings: { fanSpeed: 0 } },
    ];
    openApp(server, await createHome(server, { devices }));

    expect(await screen.findByText('0.0°')).toBeOnTheScreen();
    expect(screen.getByText('0%')).toBeOnTheScreen();
    expect(screen.getByText('Speed 0')).toBeOnTheScreen();
  });

  it('shows a dash for an impossible temperature', async () => {
    openApp(server, await createStudy([{ readings: { tempC: -327.68 } }]));

    expect(await findCardText('Study', '–')).toBeOnTheScreen();
  });

  it('shows 140 L of mixed water from a full 65 L tank', async () => {
    const readings = { hotWaterPct: 100, hotWaterLitres: 140 };
    const home = await createHome(server, { devices: [{ kind: 'waterHeater', readings }] });
    await home.api.patch(`/devices/${home.devices.waterHeater.id}`, { tankVolumeLitres: 65 });

    openApp(server, home);

    expect(await findButton('Hot water')).toHaveTextContent(/100%.*140 L/);
  });

  it('asks for the size of a tank that reports only a percentage', async () => {
    openApp(server, await createHome(server, { devices: [{ kind: 'waterHeater' }] }));

    expect(await findButton('Hot water')).toHaveTextContent(/80%.*Add the tank’s size/);
  });

  it('renders only the card of the room whose device reports, among 30 rooms', async () => {
    const devices = Array.from({ length: 30 }, (_, index) => ({ localId: `radiator${index}` }));
    const home = await createHome(server, { devices });
    for (const { localId } of devices) await addRoom(home, localId, [home.devices[localId]]);
    openApp(server, home);
    // The first state shows only once the start-up requests and the subscription are complete.
    await home.bridge.sendState('radiator3', { tempC: 22 });
    await screen.findByText('22.0°');
    RoomCard.mockClear();

    await home.bridge.sendState('radiator3', { tempC: 23 });
    await screen.findByText('23.0°');

    expect(RoomCard.mock.calls.map(([props]) => props.title)).toEqual(['radiator3']);
  });

  it('switches to another site with the site picker', async () => {
    const home = await createHome(server, { siteName: 'Chalet' });
    const { siteId } = await addBridge(server, home.api, { siteName: 'Office' });
    await addRoom({ ...home, siteId }, 'Lobby');
    openApp(server, home);

    await pressButton('Chalet, change site');
    fireEvent.press(await screen.findByText('Office'));

    expect(await findButton('Lobby')).toBeOnTheScreen();
  });
});

describe('Unreachable equipment', () => {
  const offlineRadiator = { localId: 'old', name: 'Old', online: false, readings: { tempC: 10 } };

  it('leaves an offline device out of the room’s temperature', async () => {
    openApp(server, await createStudy([{ readings: { tempC: 20 } }, offlineRadiator]));

    expect(await findCardText('Study', '20.0°')).toBeOnTheScreen();
  });

  it('gives an offline device no live dot', async () => {
    openApp(server, await createStudy([{}, offlineRadiator]));

    expect(await screen.findByLabelText('1 of 2 devices live')).toBeOnTheScreen();
  });

  it('shows the age of an offline device’s readings', async () => {
    const home = await createStudy([offlineRadiator]);
    await server.advanceClock(3 * 60_000);
    openApp(server, home);

    await pressButton('Study');

    expect(await findButton('Old')).toHaveTextContent(/Device offline.*As of 3 minutes ago/);
  });

  it('marks a room "Bridge unreachable" after 5 minutes without contact', async () => {
    const home = await createStudy();
    openApp(server, home);
    await findButton('Study');

    await home.bridge.disconnect();
    await server.advanceClock(5 * 60_000 + 1_000);

    expect(await findCardText('Study', 'Bridge unreachable')).toBeOnTheScreen();
  });

  it('stamps a room’s readings with their time while the phone is offline', async () => {
    const phone = openApp(server, await createStudy());
    await findButton('Study');

    phone.network.setEnabled(false);

    expect(await findCardText('Study', /^As of .*\d\d:\d\d$/)).toBeOnTheScreen();
  });
});

describe('Rooms', () => {
  const openRoomForm = async (home) => {
    const phone = openApp(server, home);
    await pressButton('Study');
    await pressButton('Edit room');
    return phone;
  };

  const listRoomNames = async (home) => (await getSnapshot(home)).rooms.map(({ name }) => name);

  it('creates the first room with its device', async () => {
    openApp(server, await createHome(server));

    await pressButton('Create your first room');
    await fillField('Room name', 'Kitchen');
    await pressControl('checkbox', 'Radiator');
    await pressButton('Save');

    expect(await findCardText('Kitchen', '18.5°')).toBeOnTheScreen();
  });

  it.each([
    ['a blank name', '   '],
    ['a name of 31 characters', 'x'.repeat(31)],
  ])('rejects %s beside the field', async (_, name) => {
    await openRoomForm(await createStudy());

    await fillField('Room name', name);
    await pressButton('Save');

    expect(await screen.findByText('Enter a name of up to 30 characters.')).toBeOnTheScreen();
  });

  it('renames a room', async () => {
    await openRoomForm(await createStudy());

    await fillField('Room name', 'Nursery');
    await pressButton('Save');

    expect(await findHeading('Nursery')).toBeOnTheScreen();
  });

  it('keeps the typed name when the save fails', async () => {
    const phone = await openRoomForm(await createStudy());
    await fillField('Room name', 'Nursery');

    fireEvent.press(await findButton('Save'));
    phone.network.setEnabled(false);

    expect(await screen.findByRole('alert')).toHaveTextContent(/Can’t reach Inglenook/);
    expect(screen.getByLabelText('Room name')).toHaveDisplayValue('Nursery');
  });

  it('moves a room down the order', async () => {
    const home = await createStudy();
    await addRoom(home, 'Kitchen');
    await addRoom(home, 'Attic');
    await openRoomForm(home);

    await pressButton('Move down');
    await pressButton('Save');
    await findHeading('Study');

    expect(await listRoomNames(home)).toEqual(['Kitchen', 'Study', 'Attic']);
  });

  it('moves a device in from another room', async () => {
    const home = await createHome(server);
    await addRoom(home, 'Study');
    await addRoom(home, 'Kitchen', [home.devices.radiator]);
    await openRoomForm(home);

    await pressControl('checkbox', 'Radiator');
    await pressButton('Save');

    expect(await findButton('Radiator')).toBeOnTheScreen();
  });

  it('takes a device out of the room', async () => {
    await openRoomForm(await createStudy());

    await pressControl('checkbox', 'Radiator');
    await pressButton('Save');

    expect(await screen.findByText('No devices in this room')).toBeOnTheScreen();
  });

  it('lists the devices of a deleted room as unassigned, despite unsaved edits', async () => {
    const phone = await openRoomForm(await createStudy());
    await fillField('Room name', 'Nursery');

    await pressButton('Delete room');
    await phone.pressAlertButton('Delete');

    expect(await findHeading('Unassigned devices')).toBeOnTheScreen();
  });

  it('creates the suggested room in one tap', async () => {
    openApp(server, await createHome(server, { devices: [{ suggestedRoomName: 'Kitchen' }] }));

    await pressButton('Add to Kitchen');

    expect(await findCardText('Kitchen', '18.5°')).toBeOnTheScreen();
  });

  it('reuses a room that matches the suggestion in another letter case', async () => {
    const home = await createHome(server, { devices: [{ suggestedRoomName: 'kitchen' }] });
    await addRoom(home, 'Kitchen');
    openApp(server, home);

    await pressButton('Add to kitchen');
    await waitFor(() => expect(screen.queryByText('Unassigned devices')).not.toBeOnTheScreen());

    expect(await listRoomNames(home)).toEqual(['Kitchen']);
  });
});
