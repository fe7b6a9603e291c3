import { screen, waitFor } from '@testing-library/react-native';
import { addRoom, createHome, getSnapshot, postCommand } from '../../server/testing/factories';
import moment from '../helpers/moment';
import { setUpServer } from '../testing/forkedServer';
import { pickDateTime } from '../testing/TestDateTimePicker';
import { openApp } from '../testing/testPhone';
import { findButton, findHeading, pressButton, pressControl } from '../testing/userActions';

// Far from the test machine's zone, so that a time read in the wrong zone fails.
const TIME_ZONE = 'Pacific/Noumea';
const RADIATOR_AND_TANK = [{ kind: 'radiator' }, { kind: 'waterHeater' }];
const START_DATE = /^Start, [A-Z]/;
const RETURN_DATE = /^Return, [A-Z]/;
const RETURN_TIME = /^Return, \d/;

const server = setUpServer({ now: '2025-01-01T00:00:00Z' });

/** @returns {string} A wall time, `dayCount` days after the current day. */
function getWallTime(dayCount, time) {
  return `${moment.tz(server.clock.getNow(), TIME_ZONE).add(dayCount, 'days').format('YYYY-MM-DD')} ${time}`;
}

function getInstant(dayCount, time) {
  return moment.tz(getWallTime(dayCount, time), TIME_ZONE).toDate();
}

/** Creates a home on the next Friday at noon; by default with one radiator in comfort mode. */
async function createFridayHome(devices) {
  const nextWeek = moment.tz(server.clock.getNow(), TIME_ZONE).add(1, 'week');
  await server.advanceClockTo(nextWeek.isoWeekday(5).startOf('day').hour(12).toDate());
  return createHome(server, { devices, timezone: TIME_ZONE });
}

/** By default the absence starts now and ends on Sunday at 18:00. */
async function postAbsence({ api, siteId }, fields) {
  const body = { returnAt: getInstant(2, '18:00'), ...fields };
  return (await api.post(`/sites/${siteId}/absences`, body)).body;
}

async function openAbsenceScreen(home) {
  const phone = openApp(server, home);
  await pressControl('tab', 'Absence');
  await findHeading('Absence');
  return phone;
}

function getReadings({ bridge }, localId) {
  return bridge.getDevice(localId).readings;
}

function waitForModes({ bridge }, expectedModes) {
  return waitFor(() =>
    expect(bridge.devices.map(({ readings }) => readings.mode)).toEqual(expectedModes),
  );
}

describe('Planning an absence', () => {
  it('Acceptance check 4: Scheduled absence: the confirmation and the banner say "Absence scheduled"', async () => {
    await openAbsenceScreen(await createFridayHome());

    await pickDateTime(START_DATE, getWallTime(1, '08:00'));
    await pressButton('Save');

    expect(await screen.findByRole('status', { name: 'Saved' })).toHaveTextContent(
      /Absence scheduled from Sat 08:00/,
    );
    await pressControl('tab', 'Home');
    expect(await findButton('Absence scheduled from Sat 08:00')).toBeOnTheScreen();
  });

  it('Acceptance check 11: Absence date validation: a return before the start disables Save with an inline error', async () => {
    await openAbsenceScreen(await createFridayHome());

    await pickDateTime(RETURN_DATE, getWallTime(1, '07:00'));

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'The return must be after the start.',
    );
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('refuses a start more than 365 days away', async () => {
    await openAbsenceScreen(await createFridayHome());

    await pickDateTime(START_DATE, getWallTime(366, '08:00'));

    expect(await screen.findByRole('alert')).toHaveTextContent('Choose a start within 365 days.');
  });

  it('confirms an absence that starts now as active', async () => {
    await openAbsenceScreen(await createFridayHome(RADIATOR_AND_TANK));

    await pressControl('radio', 'Now');
    await pickDateTime(RETURN_DATE, getWallTime(2, '18:30'));
    await pressButton('Save');

    expect(await screen.findByText('Absence active until Sun 18:30')).toBeOnTheScreen();
    expect(screen.getByText('2 of 2 devices confirmed.')).toBeOnTheScreen();
  });

  it('takes times in the time zone of the site, and names it', async () => {
    const home = await createFridayHome();
    await openAbsenceScreen(home);

    await pickDateTime(RETURN_TIME, '18:30');
    await pressButton('Save');
    await screen.findByText('Saved');

    expect((await getSnapshot(home)).absence.returnAt).toMatch(/T07:30:00.000Z$/);
    expect(screen.getByText(/time zone, Pacific\/Noumea/)).toBeOnTheScreen();
  });

  it('lists what each device will do before Save', async () => {
    const home = await createFridayHome([
      { localId: 'hall' },
      { localId: 'study' },
      { kind: 'waterHeater' },
      { kind: 'waterHeater', localId: 'oldTank', name: 'Old tank', modes: ['comfort', 'eco'] },
      { kind: 'ventilation' },
    ]);

    await openAbsenceScreen(home);

    expect(screen.root).toHaveTextContent(/Frost protection2 radiators/);
    expect(screen.root).toHaveTextContent(/OffVentilation, Water heater/);
    expect(screen.root).toHaveTextContent(/left as it isOld tank/);
  });

  it('warns of an offline device before Save', async () => {
    const home = await createFridayHome([{ online: false }, { kind: 'interface', online: false }]);

    await openAbsenceScreen(home);

    expect(await screen.findByText('May not follow an absence: Radiator.')).toBeOnTheScreen();
  });

  it('keeps the ventilation on low when asked', async () => {
    const home = await createFridayHome([{ kind: 'ventilation' }]);
    await openAbsenceScreen(home);

    await pressControl('radio', 'Now');
    await pressControl('switch', 'Keep ventilation on low');
    await pressButton('Save');

    await waitFor(() => expect(getReadings(home, 'ventilation').fanSpeed).toBe(1));
  });

  it('asks before leaving dates that are not saved', async () => {
    const phone = await openAbsenceScreen(await createFridayHome());
    await pickDateTime(RETURN_TIME, '20:00');

    await pressControl('tab', 'Home');

    expect((await phone.findAlert()).title).toBe('Discard your changes?');
  });

  it('disables the form while the phone is offline', async () => {
    const phone = await openAbsenceScreen(await createFridayHome());

    phone.network.setEnabled(false);

    expect(await screen.findByRole('button', { name: 'Save', disabled: true })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Now' })).toBeDisabled();
    expect(screen.getByRole('button', { name: RETURN_DATE })).toBeDisabled();
    expect(screen.getByRole('switch', { name: 'Warm when I return' })).toBeDisabled();
  });
});

describe('Changing an absence', () => {
  it('moves the start of a scheduled absence', async () => {
    const home = await createFridayHome();
    await postAbsence(home, { startAt: getInstant(1, '08:00') });
    await openAbsenceScreen(home);

    await pickDateTime(START_DATE, getWallTime(2, '09:15'));
    await pressButton('Save');

    expect(await screen.findByText('Absence scheduled from Sun 09:15')).toBeOnTheScreen();
  });

  it('moves the return of an active absence', async () => {
    const home = await createFridayHome();
    await postAbsence(home);
    await openAbsenceScreen(home);

    await pickDateTime(RETURN_DATE, getWallTime(3, '10:00'));
    await pressButton('Save');

    expect(await screen.findByText('Absence active until Mon 10:00')).toBeOnTheScreen();
  });

  it('restores the devices when an active absence is cancelled', async () => {
    const home = await createFridayHome();
    await postAbsence(home);
    const phone = await openAbsenceScreen(home);
    await waitForModes(home, ['frostProtection']);

    await pressButton('Cancel absence');
    await phone.pressAlertButton('End absence');

    expect(await screen.findByText('No absence planned')).toBeOnTheScreen();
    expect(getReadings(home, 'radiator').mode).toBe('comfort');
  });

  it('lets another absence be planned while a return is unconfirmed', async () => {
    const home = await createFridayHome();
    const absence = await postAbsence(home);
    await openAbsenceScreen(home);
    await screen.findByText('1 of 1 device confirmed.');
    home.bridge.isAcknowledging = false;
    await home.api.post(`/absences/${absence.id}/cancel`);

    await pressButton('Plan another absence');
    await pressButton('Save');

    expect(
      await screen.findByText('May still be turned down from before: Radiator.'),
    ).toBeOnTheScreen();
  });

  it('says that a disconnected home has not received a cancellation', async () => {
    const home = await createFridayHome();
    await postAbsence(home, { startAt: getInstant(1, '08:00') });
    const phone = await openAbsenceScreen(home);
    await home.bridge.disconnect();

    await pressButton('Cancel absence');
    await phone.pressAlertButton('Cancel absence');

    expect(await screen.findByText('Your home hasn’t received the change')).toBeOnTheScreen();
  });
});

describe('Absence status', () => {
  it('Acceptance check 5: Absence runs and ends: at startAt devices are turned down and temperatures stay visible', async () => {
    const home = await createFridayHome(RADIATOR_AND_TANK);
    await addRoom(home, 'Living room', [home.devices.radiator]);
    const { startAt } = await postAbsence(home, { startAt: getInstant(1, '08:00') });
    openApp(server, home);
    await screen.findByText('Absence scheduled from Sat 08:00');

    await server.advanceClockTo(startAt);

    expect(await screen.findByText('Absence active until Sun 18:00')).toBeOnTheScreen();
    await waitForModes(home, ['frostProtection', 'off']);
    expect(screen.getByRole('button', { name: 'Living room' })).toHaveTextContent(/18\.5°/);
  });

  it('Acceptance check 5: Absence runs and ends: at returnAt the prior modes return', async () => {
    const home = await createFridayHome([{ readings: { mode: 'eco' } }, { kind: 'waterHeater' }]);
    const { returnAt } = await postAbsence(home);
    openApp(server, home);
    await screen.findByText('Absence active until Sun 18:00');

    await server.advanceClockTo(returnAt);

    await waitForModes(home, ['eco', 'comfort']);
    await waitFor(() => expect(screen.queryByText(/devices confirmed/)).not.toBeOnTheScreen());
  });

  it('does not say "active" while no device has confirmed', async () => {
    const home = await createFridayHome(RADIATOR_AND_TANK);
    home.bridge.isAcknowledging = false;
    await postAbsence(home);

    openApp(server, home);

    expect(await screen.findByText('Absence not yet confirmed')).toBeOnTheScreen();
    expect(screen.queryByText(/active/)).not.toBeOnTheScreen();
  });

  it('counts the confirmed devices and names the rest', async () => {
    const home = await createFridayHome([
      { kind: 'radiator' },
      { kind: 'waterHeater', online: false },
    ]);
    await postAbsence(home);

    openApp(server, home);

    expect(await screen.findByText('1 of 2 devices confirmed')).toBeOnTheScreen();
    expect(
      screen.getByText('Absence active until Sun 18:00, except for Water heater.'),
    ).toBeOnTheScreen();
  });

  it('names a device that the absence cannot turn down', async () => {
    const home = await createFridayHome([
      { kind: 'radiator' },
      { kind: 'waterHeater', modes: ['comfort', 'eco'] },
    ]);
    await postAbsence(home);

    openApp(server, home);

    expect(
      await screen.findByText('1 of 1 device confirmed. Not turned down: Water heater.'),
    ).toBeOnTheScreen();
  });

  it('lists a device that reverts after confirming as not following', async () => {
    const home = await createFridayHome(RADIATOR_AND_TANK);
    await postAbsence(home);
    await openAbsenceScreen(home);
    await screen.findByText('2 of 2 devices confirmed.');
    await server.advanceClockTo(getInstant(0, '12:02'));

    await home.bridge.sendState('radiator', { mode: 'comfort' });

    expect(await findHeading('Not following the absence')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Radiator' })).toHaveTextContent(/Comfort/);
  });

  it('warns of a device that goes offline after confirming', async () => {
    const home = await createFridayHome();
    await postAbsence(home);
    await openAbsenceScreen(home);
    await screen.findByText('1 of 1 device confirmed.');

    await home.bridge.sendDevices([{ online: false }]);

    expect(await screen.findByText('May not follow an absence: Radiator.')).toBeOnTheScreen();
  });

  it('lists a device that was changed from the app', async () => {
    const home = await createFridayHome(RADIATOR_AND_TANK);
    await postAbsence(home);
    await openAbsenceScreen(home);
    await screen.findByText('2 of 2 devices confirmed.');

    await postCommand(home, home.devices.radiator, { field: 'mode', value: 'eco' });

    expect(await findHeading('Changed by hand')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Radiator' })).toHaveTextContent(/Eco/);
  });

  it('says that the return is not yet confirmed while the bridge is offline', async () => {
    const home = await createFridayHome();
    const { returnAt } = await postAbsence(home);
    openApp(server, home);
    await screen.findByText('Absence active until Sun 18:00');
    await home.bridge.disconnect();

    await server.advanceClockTo(returnAt);

    expect(await findButton('Return not yet confirmed')).toHaveTextContent(
      /May still be turned down: Radiator/,
    );
  });

  it('marks the status as the last known one while the phone is offline', async () => {
    const home = await createFridayHome();
    await postAbsence(home);
    const phone = openApp(server, home);
    await screen.findByText('1 of 1 device confirmed.');

    phone.network.setEnabled(false);

    expect(await screen.findByText(/This is the last known status/)).toBeOnTheScreen();
  });

  it('does not say that the home runs as usual while the phone is offline', async () => {
    const phone = await openAbsenceScreen(await createFridayHome());
    await screen.findByText('Your home runs as usual.');

    phone.network.setEnabled(false);

    await screen.findByText('You’re offline');
    expect(screen.queryByText('Your home runs as usual.')).not.toBeOnTheScreen();
  });

  it('keeps a newer status when the reply to Save arrives after it', async () => {
    const home = await createFridayHome();
    const { network } = await openAbsenceScreen(home);
    const heldReply = network.holdNextResponse(`POST /sites/${home.siteId}/absences`);
    await pressControl('radio', 'Now');
    await pressButton('Save');
    await screen.findByText('1 of 1 device confirmed.');
    // The reload that follows the reply would hide a regression.
    network.holdNextResponse(`GET /sites/${home.siteId}`);

    const deliverReply = await heldReply;
    deliverReply();

    expect(await screen.findByRole('status', { name: 'Saved' })).toHaveTextContent(
      /1 of 1 device confirmed/,
    );
  });
});

describe('Warm when I return', () => {
  it('shows the start of each room as a first guess', async () => {
    const home = await createFridayHome();
    await addRoom(home, 'Living room', [home.devices.radiator]);
    await postAbsence(home, { startAt: getInstant(1, '08:00') });
    await openAbsenceScreen(home);

    await pressControl('switch', 'Warm when I return');
    await pressButton('Save');

    // An hour a degree, from frost protection at 7 °C to the setpoint of 19 °C.
    expect(await screen.findByRole('listitem', { name: 'Living room' })).toHaveTextContent(
      /Starts Sun 06:00First guess/,
    );
  });

  it('says that a room has started once its heater confirms', async () => {
    const home = await createFridayHome();
    await postAbsence(home, { isPreheatEnabled: true });
    await openAbsenceScreen(home);
    await screen.findByText('1 of 1 device confirmed.');

    await server.advanceClockTo(getInstant(2, '17:30'));

    expect(await screen.findByText('Started Sun 17:30')).toBeOnTheScreen();
  });

  it('does not say that a room has started while its heater has not confirmed', async () => {
    const home = await createFridayHome();
    await postAbsence(home, { isPreheatEnabled: true });
    await openAbsenceScreen(home);
    await screen.findByText('1 of 1 device confirmed.');
    home.bridge.isAcknowledging = false;

    await server.advanceClockTo(getInstant(2, '17:30'));

    expect(await screen.findByText('Start not yet confirmed')).toBeOnTheScreen();
    expect(screen.getByRole('status')).toHaveTextContent(/Warm-up not yet confirmed/);
  });
});
