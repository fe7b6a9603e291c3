import { MINUTE_MS } from '@inglenook/domain/durations';
import { TEMPLATE_TRANSITIONS } from '@inglenook/domain/schedules';
import { screen, waitFor } from '@testing-library/react-native';
import { addRoom, createHome, getSnapshot } from '../../server/testing/factories';
import { setUpServer } from '../testing/forkedServer';
import { pickDateTime } from '../testing/TestDateTimePicker';
import { openApp } from '../testing/testPhone';
import { findButton, findHeading, pressButton, pressControl } from '../testing/userActions';

// A Friday, 19:00 in Paris.
const server = setUpServer({ now: '2025-01-10T18:00:00Z' });

/** A study and a bedroom, each with a radiator. `deviceFields` apply to the study's. */
async function createTwoRoomHome(deviceFields) {
  const home = await createHome(server, {
    devices: [{ localId: 'study', ...deviceFields }, { localId: 'bedroom' }],
  });
  const study = await addRoom(home, 'Study', [home.devices.study]);
  const bedroom = await addRoom(home, 'Bedroom', [home.devices.bedroom]);
  return { ...home, study, bedroom };
}

function putSchedule({ api }, room, transitions = TEMPLATE_TRANSITIONS) {
  return api.put(`/rooms/${room.id}/schedule`, { enabled: true, transitions });
}

async function getSchedule({ api }, room) {
  return (await api.get(`/rooms/${room.id}/schedule`)).body;
}

/** @returns {Promise<string[]>} The study's saved transitions, such as `06:30 comfort`. */
async function listSavedTransitions(home, weekday) {
  return (await getSchedule(home, home.study)).transitions
    .filter((transition) => transition.weekday === weekday)
    .map(({ time, mode }) => `${time} ${mode}`);
}

async function openStudy(home) {
  const phone = openApp(server, home);
  await pressButton('Study');
  return phone;
}

async function openEditor(home) {
  const phone = await openStudy(home);
  await pressButton('Weekly schedule');
  await findHeading('Weekly schedule');
  return phone;
}

/** The template's Saturday has comfort at 08:00 and eco at 23:00. */
async function openSaturday(home) {
  const phone = await openEditor(home);
  await pressButton(/^Saturday/);
  return phone;
}

async function saveAndReturnToRoom() {
  await pressButton('Save');
  await findHeading('Study');
}

describe('Schedule editor', () => {
  it('applies the current slot when the template is saved as it is', async () => {
    const home = await createTwoRoomHome({ readings: { mode: 'eco' } });
    await openEditor(home);

    await saveAndReturnToRoom();

    await waitFor(() => expect(home.bridge.getDevice('study').readings.mode).toBe('comfort'));
  });

  it('describes a bar in words, with the mode carried over from the end of the week', async () => {
    const home = await createTwoRoomHome();
    await putSchedule(home, home.study, [
      { weekday: 1, time: '07:00', mode: 'comfort' },
      { weekday: 5, time: '18:00', mode: 'frostProtection' },
    ]);

    await openEditor(home);

    expect(
      screen.getByRole('button', { name: 'Monday, Frost from 00:00, Comfort from 07:00' }),
    ).toBeOnTheScreen();
  });

  it('moves a transition with the time picker', async () => {
    const home = await createTwoRoomHome();
    await openSaturday(home);

    await pickDateTime('Time, 08:00', '09:15');
    await saveAndReturnToRoom();

    expect(await listSavedTransitions(home, 6)).toEqual(['09:15 comfort', '23:00 eco']);
  });

  it('changes the mode of a transition', async () => {
    const home = await createTwoRoomHome();
    await openSaturday(home);

    await pressButton('Mode from 23:00, Eco');
    await pressControl('radio', 'Frost');
    await saveAndReturnToRoom();

    expect(await listSavedTransitions(home, 6)).toEqual(['08:00 comfort', '23:00 frostProtection']);
  });

  it('adds a transition to a mode other than the one in force', async () => {
    const home = await createTwoRoomHome();
    await openSaturday(home);

    await pickDateTime('Add a change', '13:00');
    await saveAndReturnToRoom();

    expect(await listSavedTransitions(home, 6)).toEqual([
      '08:00 comfort',
      '13:00 eco',
      '23:00 eco',
    ]);
  });

  it('removes a transition', async () => {
    const home = await createTwoRoomHome();
    await openSaturday(home);

    await pressButton('Remove the change at 08:00');
    await saveAndReturnToRoom();

    expect(await listSavedTransitions(home, 6)).toEqual(['23:00 eco']);
  });

  it('refuses a second transition at the same time', async () => {
    await openSaturday(await createTwoRoomHome());

    await pickDateTime('Time, 08:00', '23:00');

    expect(await screen.findByRole('alert')).toHaveTextContent(/already has a change at 23:00/);
    expect(screen.getByRole('button', { name: 'Time, 08:00' })).toBeOnTheScreen();
  });

  it('refuses an eleventh transition in a day', async () => {
    const home = await createTwoRoomHome();
    const transitions = Array.from({ length: 10 }, (_, hour) => ({
      weekday: 6,
      time: `0${hour}:00`,
      mode: 'eco',
    }));
    await putSchedule(home, home.study, transitions);

    await openSaturday(home);

    expect(await findButton('Add a change')).toBeDisabled();
  });

  it('copies a day to the chosen days only', async () => {
    const home = await createTwoRoomHome();
    await openSaturday(home);

    await pressButton('Copy day');
    await pressControl('checkbox', 'Wednesday');
    await pressButton('Replace these days');
    await saveAndReturnToRoom();

    expect(await listSavedTransitions(home, 3)).toEqual(['08:00 comfort', '23:00 eco']);
    expect(await listSavedTransitions(home, 4)).toHaveLength(4);
  });

  it('disables copying a day until another day is chosen', async () => {
    await openSaturday(await createTwoRoomHome());

    await pressButton('Copy day');

    expect(await findButton('Replace these days')).toBeDisabled();
  });

  it('copies the week to another room', async () => {
    const home = await createTwoRoomHome();
    await putSchedule(home, home.study, [{ weekday: 2, time: '07:00', mode: 'eco' }]);
    await openEditor(home);

    await pressButton('Copy to other rooms');
    await pressControl('checkbox', 'Bedroom');
    await pressButton('Done');
    await saveAndReturnToRoom();

    expect(await getSchedule(home, home.bedroom)).toMatchObject({
      enabled: true,
      transitions: [{ weekday: 2, time: '07:00', mode: 'eco' }],
    });
  });

  it('asks before replacing the schedule of another room', async () => {
    const home = await createTwoRoomHome();
    await putSchedule(home, home.bedroom);
    const phone = await openEditor(home);

    await pressButton('Copy to other rooms');
    await pressControl('checkbox', 'Bedroom');
    await pressButton('Done');

    expect((await phone.findAlert()).message).toMatch(/replaces the one in Bedroom/);
  });

  it('asks before discarding edits', async () => {
    const phone = await openSaturday(await createTwoRoomHome());
    await pressButton('Remove the change at 08:00');

    await pressButton('Back');

    expect((await phone.findAlert()).title).toBe('Discard your changes?');
  });

  it('keeps the edits, disabled, while the phone is offline', async () => {
    const phone = await openSaturday(await createTwoRoomHome());
    await pickDateTime('Time, 08:00', '09:15');

    phone.network.setEnabled(false);

    expect(await screen.findByRole('button', { name: 'Save', disabled: true })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Time, 09:15' })).toBeDisabled();
  });

  it('warns that changes wait for an unreachable bridge', async () => {
    const home = await createTwoRoomHome();
    await home.bridge.disconnect();
    await server.advanceClock(6 * MINUTE_MS);

    await openEditor(home);

    expect(screen.getByText(/reach its heaters only once it reconnects/)).toBeOnTheScreen();
  });

  it('names a device that lacks a mode of the week', async () => {
    await openEditor(await createTwoRoomHome({ modes: ['comfort', 'off'] }));

    expect(
      screen.getByText('Radiator has no Eco mode, so it skips those changes.'),
    ).toBeOnTheScreen();
  });
});

describe('A room with a schedule', () => {
  const createScheduledHome = async (deviceFields) => {
    const home = await createTwoRoomHome(deviceFields);
    await putSchedule(home, home.study);
    return home;
  };

  it('says "Eco at 22:30"', async () => {
    await openStudy(await createScheduledHome());

    expect(await screen.findByText('Eco at 22:30')).toBeOnTheScreen();
  });

  it('says that comfort starts early once that is switched on', async () => {
    const home = await createTwoRoomHome();
    await putSchedule(home, home.study, [
      { weekday: 1, time: '07:00', mode: 'comfort' },
      { weekday: 5, time: '18:00', mode: 'eco' },
    ]);
    await openEditor(home);

    await pressControl('switch', 'Early start');
    await saveAndReturnToRoom();

    expect(screen.getByText('Comfort by Mon 07:00, starting early')).toBeOnTheScreen();
  });

  it('announces no transition while its heater is off', async () => {
    await openStudy(await createScheduledHome({ readings: { mode: 'off' } }));

    expect(
      await screen.findByText('On hold while the heating is off or cooling'),
    ).toBeOnTheScreen();
  });

  it('announces no transition during an absence', async () => {
    const home = await createScheduledHome();
    await home.api.post(`/sites/${home.siteId}/absences`, { returnAt: '2025-01-20T12:00:00Z' });

    await openStudy(home);

    expect(await screen.findByText('On hold during your absence')).toBeOnTheScreen();
  });

  it('is paused, with the whole site, by the summer switch', async () => {
    const home = await createScheduledHome();
    await openEditor(home);

    await pressControl('switch', 'Summer pause');
    await pressButton('Back');

    expect(await findButton('Paused for the summer')).toBeOnTheScreen();
    expect((await getSnapshot(home)).site.isSchedulePaused).toBe(true);
  });
});
