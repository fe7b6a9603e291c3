import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { addRoom, createHome, getSnapshot } from '../../server/testing/factories';
import { NO_BREAK_SPACE } from '../helpers/textFormat';
import { setUpServer } from '../testing/forkedServer';
import { openApp } from '../testing/testPhone';
import { fillField, findHeading, pressButton, pressControl } from '../testing/userActions';

const server = setUpServer();

const RAISE = 'Raise the temperature';
const LOWER = 'Lower the temperature';
const TIMEOUT_ERROR = /The device didn’t confirm the change/;

/** Opens the only device of a new home: by default a radiator in comfort mode at 19 °C. */
async function openDevice(deviceFields, accountFields = {}) {
  const home = await createHome(server, { devices: [{ name: 'Unit', ...deviceFields }] });
  await home.api.patch('/account', accountFields);
  const phone = openApp(server, { ...home, account: { ...home.account, ...accountFields } });
  await pressButton('Unit');
  await findHeading('Unit');
  return { ...home, phone };
}

function getDial() {
  return screen.getByRole('adjustable', { name: 'Target temperature' });
}

function readDialValue(dial = getDial()) {
  return dial.props['aria-valuetext'].replace(NO_BREAK_SPACE, ' ');
}

function waitForDialValue(text) {
  const dial = getDial();
  return waitFor(() => expect(readDialValue(dial)).toBe(text));
}

function findSelectedTile(name) {
  return screen.findByRole('radio', { name, checked: true });
}

function pressRepeatedly(name, pressCount) {
  const button = screen.getByRole('button', { name });
  for (let index = 0; index < pressCount; index += 1) fireEvent.press(button);
}

/** Asks for 21 °C, and lets the command time out unanswered. */
async function timeOutSetpointCommand(bridge) {
  bridge.isAcknowledging = false;
  pressRepeatedly(RAISE, 4);
  const command = await bridge.waitForMessage('command');
  await server.advanceClock(15_000);
  await screen.findByText(TIMEOUT_ERROR);
  return command;
}

describe('Setpoint', () => {
  it('Acceptance check 2: Setpoint change shows "Sending…", then 21 °C after the acknowledgement', async () => {
    const { bridge } = await openDevice();
    bridge.isAcknowledging = false;

    pressRepeatedly(RAISE, 4);
    const command = await bridge.waitForMessage('command');
    expect(screen.getByText('Sending…')).toBeOnTheScreen();
    await bridge.sendAcknowledgement(command);

    await waitForDialValue('21 °C');
    expect(screen.queryByText('Sending…')).not.toBeOnTheScreen();
  });

  it('Acceptance check 3: Command timeout shows an error and reverts the value after 15 s', async () => {
    const { bridge } = await openDevice();

    await timeOutSetpointCommand(bridge);

    expect(screen.getByRole('alert')).toHaveTextContent(TIMEOUT_ERROR);
    expect(readDialValue()).toBe('19 °C');
  });

  it('shows the value and clears the error when the device confirms after the timeout', async () => {
    const { bridge } = await openDevice();
    const command = await timeOutSetpointCommand(bridge);

    await server.advanceClock(5_000);
    await bridge.sendAcknowledgement(command);

    await waitForDialValue('21 °C');
    expect(screen.queryByText(TIMEOUT_ERROR)).not.toBeOnTheScreen();
  });

  it('shows the reason and reverts the value when the bridge refuses', async () => {
    const { bridge } = await openDevice();
    bridge.getDevice('radiator').online = false;

    await pressButton(RAISE);

    expect(await screen.findByRole('alert')).toHaveTextContent(/The device is offline/);
    expect(readDialValue()).toBe('19 °C');
  });

  it('keeps an acknowledged value when an older state arrives afterwards', async () => {
    const { api, bridge, devices } = await openDevice();
    const earlierTime = server.clock.getNow();
    await server.advanceClock(1_000);
    pressRepeatedly(RAISE, 4);
    await waitForDialValue('21 °C');

    await bridge.sendState('radiator', { setpointC: 19 }, earlierTime);
    // The new name reaches the phone after anything that the older state caused.
    await api.patch(`/devices/${devices.radiator.id}`, { name: 'Renamed' });
    await findHeading('Renamed');

    expect(readDialValue()).toBe('21 °C');
  });

  it('shows a change made on the device itself', async () => {
    const { bridge } = await openDevice();

    await bridge.sendState('radiator', { setpointC: 18 });

    await waitForDialValue('18 °C');
  });

  it('sends quick taps as one command', async () => {
    const { bridge } = await openDevice();

    pressRepeatedly(LOWER, 3);
    await waitForDialValue('17.5 °C');

    expect(bridge.listPayloads('command')).toMatchObject([{ field: 'setpointC', value: '17.5' }]);
  });

  it('adds 1 °F with each of 41 taps from 45 to 86 °F', async () => {
    await openDevice({ readings: { setpointC: 7 } }, { temperatureUnit: 'fahrenheit' });
    const dial = getDial();
    const raiseButton = screen.getByRole('button', { name: RAISE });

    for (let expectedF = 46; expectedF <= 86; expectedF += 1) {
      fireEvent.press(raiseButton);
      expect(readDialValue(dial)).toBe(`${expectedF} °F, Sending…`);
    }
  });

  it('steps by 1 °C on a device without half degrees', async () => {
    await openDevice({ setpointRange: { minC: 5, maxC: 35, stepC: 1 } });

    await pressButton(RAISE);

    await waitForDialValue('20 °C');
  });

  it.each([
    ['radiator', { setpointC: 30 }, RAISE],
    ['airCon', { setpointC: 16, mode: 'cool' }, LOWER],
    ['waterHeater', { setpointC: 65 }, RAISE],
  ])('blocks the stepper at the limit of the kind %s', async (kind, readings, name) => {
    await openDevice({ kind, readings });

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('disables the stepper in frost protection and says why', async () => {
    await openDevice({ readings: { mode: 'frostProtection', setpointC: 7 } });

    expect(screen.getByRole('button', { name: RAISE })).toBeDisabled();
    expect(screen.getByText(/Frost protection keeps its own temperature/)).toBeOnTheScreen();
  });

  it('is adjustable with a screen reader', async () => {
    await openDevice();

    fireEvent(getDial(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    await waitForDialValue('19.5 °C');
  });

  it('sends the setpoint at which the thumb is released', async () => {
    await openDevice();

    fireGestureHandler(getByGestureTestId('dialDrag'), [
      { state: State.ACTIVE, translationX: 40, translationY: 10 },
      { state: State.END, translationX: 110, translationY: 121 },
    ]);

    await waitForDialValue('26.5 °C');
  });

  it('has no dial on a pilot-wire module', async () => {
    await openDevice({ capabilities: ['mode'], isPilotWire: true });

    expect(screen.queryByRole('adjustable')).not.toBeOnTheScreen();
    expect(screen.getByText(/Set its temperature on the heater itself/)).toBeOnTheScreen();
  });

  it('gives no legionella advice for a tank at 55 °C', async () => {
    await openDevice({ kind: 'waterHeater', readings: { setpointC: 55 } });

    expect(screen.queryByText(/Legionella/)).not.toBeOnTheScreen();
  });

  it('advises about legionella once a tank is set below 55 °C', async () => {
    await openDevice({ kind: 'waterHeater', readings: { setpointC: 55 } });

    await pressButton(LOWER);

    expect(await screen.findByText(/Legionella/)).toBeOnTheScreen();
  });
});

describe('Mode and ventilation speed', () => {
  it('keeps the reported mode selected while another is being sent', async () => {
    const { bridge } = await openDevice();
    bridge.isAcknowledging = false;

    await pressControl('radio', 'Eco');
    await bridge.waitForMessage('command');

    expect(screen.getByRole('radio', { name: 'Comfort' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Eco' })).toBeBusy();
  });

  it('disables the stepper while a mode is being sent', async () => {
    const { bridge } = await openDevice();
    bridge.isAcknowledging = false;

    await pressControl('radio', 'Frost');
    await bridge.waitForMessage('command');

    expect(screen.getByRole('button', { name: RAISE })).toBeDisabled();
  });

  it.each([
    ['Cool', { mode: 'heat', setpointC: 12 }, 26],
    ['Heat', { mode: 'cool', setpointC: 26 }, 12],
  ])('shows the setpoint that the device keeps for %s', async (name, readings, expectedC) => {
    const { bridge } = await openDevice({ kind: 'airCon', readings });
    bridge.getDevice('airCon').readings.setpointC = expectedC;

    await pressControl('radio', name);

    await waitForDialValue(`${expectedC} °C`);
    expect(bridge.listPayloads('command')).toMatchObject([{ field: 'mode' }]);
  });

  it('stops the ventilation with speed 0', async () => {
    const { bridge } = await openDevice({ kind: 'ventilation' });

    await pressControl('radio', 'Off');
    await findSelectedTile('Off');

    expect(bridge.getDevice('ventilation').readings.fanSpeed).toBe(0);
  });

  it('disables the controls of an offline device', async () => {
    await openDevice({ online: false });

    expect(screen.getByRole('radio', { name: 'Eco' })).toBeDisabled();
    expect(screen.getByRole('button', { name: RAISE })).toBeDisabled();
  });
});

describe('Shared heat pump', () => {
  /** Presses Cool on A. Pump 1 feeds A, B and C, which is off; pump 2 feeds D. */
  const requestCooling = async () => {
    const home = await createHome(server, {
      devices: [
        { kind: 'heatPump', localId: 'pump1', name: 'Pump 1' },
        { kind: 'heatPump', localId: 'pump2', name: 'Pump 2' },
        { kind: 'airCon', localId: 'a', name: 'Unit A' },
        { kind: 'airCon', localId: 'b' },
        { kind: 'airCon', localId: 'c', readings: { mode: 'off' } },
        { kind: 'airCon', localId: 'd' },
      ],
    });
    const { pump1, pump2, a, b, c, d } = home.devices;
    for (const { id } of [a, b, c])
      await home.api.patch(`/devices/${id}`, { heatPumpId: pump1.id });
    await home.api.patch(`/devices/${d.id}`, { heatPumpId: pump2.id });
    await addRoom(home, 'Bedroom', [b]);
    await addRoom(home, 'Cellar', [c, d]);
    const phone = openApp(server, home);
    await pressButton('Unit A');
    await pressControl('radio', 'Cool');
    return { ...home, phone };
  };

  it('asks first, naming what switches too', async () => {
    const { phone } = await requestCooling();

    expect((await phone.findAlert()).message).toMatch(/also switches: Bedroom, Pump 1\.$/);
  });

  it('switches only the running devices of the same pump', async () => {
    const { phone, bridge } = await requestCooling();

    await phone.pressAlertButton('Switch');
    await findSelectedTile('Cool');
    await bridge.flushEvents();

    const modes = ['a', 'b', 'c', 'd'].map((localId) => bridge.getDevice(localId).readings.mode);
    expect(modes).toEqual(['cool', 'cool', 'off', 'heat']);
  });

  it('sends nothing when the user cancels', async () => {
    const { phone } = await requestCooling();

    await phone.pressAlertButton('Cancel');

    expect(screen.queryByText('Sending…')).not.toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Heat' })).toBeChecked();
  });
});

describe('History', () => {
  it('leaves an impossible temperature out of the chart', async () => {
    const home = await createHome(server, { devices: [{ readings: { tempC: 20.1 } }] });
    for (const tempC of [-327.68, 20.2]) {
      await server.advanceClock(5 * 60_000);
      await home.bridge.sendState('radiator', { tempC });
    }
    openApp(server, home);

    await pressButton('Radiator');

    const name = 'Temperature over the last 24 hours: 20.1° to 20.2°';
    expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
  });
});

describe('Device form', () => {
  const openDeviceForm = async (deviceFields) => {
    const home = await openDevice(deviceFields);
    await pressButton('Name and room');
    return home;
  };

  it('renames the device', async () => {
    await openDeviceForm();

    await fillField('Device name', '  Bay  window ');
    await pressButton('Save');

    expect(await findHeading('Bay window')).toBeOnTheScreen();
  });

  it('moves the device to a room', async () => {
    await addRoom(await openDeviceForm(), 'Study');

    await pressControl('radio', 'Study');
    await pressButton('Save');

    expect(await screen.findByText(/^Study · updated/)).toBeOnTheScreen();
  });

  it('corrects the kind', async () => {
    const home = await openDeviceForm();

    await pressControl('radio', 'Towel warmer');
    await pressButton('Save');
    await findHeading('Unit');

    expect((await getSnapshot(home)).devices).toMatchObject([{ kind: 'towelWarmer' }]);
  });

  it('shows litres once the tank has a size', async () => {
    await openDeviceForm({ kind: 'waterHeater', readings: { hotWaterPct: 80 } });

    await fillField('Tank size in litres', '200');
    await pressButton('Save');

    expect(await screen.findByText('160 L')).toBeOnTheScreen();
  });

  it('rejects a tank size of 0 beside the field', async () => {
    await openDeviceForm({ kind: 'waterHeater' });

    await fillField('Tank size in litres', '0');
    await pressButton('Save');

    expect(await screen.findByText('Enter a size between 1 and 5,000 litres.')).toBeOnTheScreen();
  });

  it('asks before it discards a typed name', async () => {
    const { phone } = await openDeviceForm();

    await fillField('Device name', 'Bay window');
    await pressButton('Back');

    expect((await phone.findAlert()).title).toBe('Discard your changes?');
  });
});
