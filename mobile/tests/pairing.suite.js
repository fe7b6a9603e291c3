import { formatBridgeId } from '@inglenook/domain/bridges';
import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';
import { addFirmwareRelease, requestPairing, signInAccount } from '../../server/testing/factories';
import { connectBridge } from '../../server/testing/scriptedBridge';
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

beforeAll(() => addFirmwareRelease(server, '1.4.0'));

describe('Add bridge', () => {
  const submitPairing = async (bridgeId) => {
    await fillField('Bridge ID', bridgeId);
    await fillField('Site name', 'Cottage');
    await pressButton('Pair bridge');
  };

  const openUnfinishedUpdate = async () => {
    const user = await signInAccount(server);
    const bridge = await connectBridge(server, { firmwareVersion: '0.9.0' });
    await requestPairing(user.api, bridge.bridgeId);
    await bridge.waitForMessage('startUpdate');
    const phone = openApp(server, user);
    await findHeading('Update required');
    return { bridge, phone };
  };

  const finishUpdate = async (bridge) => {
    await bridge.disconnect();
    bridge.firmwareVersion = '1.4.0';
    await bridge.connect();
  };

  describe('in landscape', () => {
    const portraitWindow = Dimensions.get('window');
    const emitKeyboardEvent = (name) =>
      act(() => DeviceEventEmitter.emit(name, { endCoordinates: { screenY: 180, height: 210 } }));

    beforeEach(async () => {
      Dimensions.set({ window: { ...portraitWindow, width: 844, height: 390 } });
      openApp(server, await signInAccount(server));
      await findButton('Pair bridge');
    });

    afterEach(() => {
      emitKeyboardEvent('keyboardDidHide');
      Dimensions.set({ window: portraitWindow });
    });

    it('hides the footer while the keyboard is visible', () => {
      emitKeyboardEvent('keyboardDidShow');

      expect(screen.queryByRole('button', { name: 'Pair bridge' })).toBeNull();
    });
  });

  describe('Acceptance check 1: Pairing with an outdated hub', () => {
    const pairOutdatedBridge = async () => {
      const bridge = await connectBridge(server, { firmwareVersion: '0.9.0' });
      openApp(server, await signInAccount(server));
      await submitPairing(bridge.bridgeId);
      await findHeading('Update required');
      return bridge;
    };

    it('shows the progress of the required update', async () => {
      const bridge = await pairOutdatedBridge();

      await bridge.sendMessage('updateStatus', { updateState: 'updating', updateProgressPct: 64 });

      expect(await screen.findByRole('progressbar', { value: { now: 64 } })).toBeOnTheScreen();
    });

    it('opens Home and lists the bridge after the update', async () => {
      const bridge = await pairOutdatedBridge();

      await finishUpdate(bridge);

      expect(await findHeading('Cottage')).toBeOnTheScreen();
      await pressControl('tab', 'Settings');
      const bridgeName = `Bridge ${formatBridgeId(bridge.bridgeId)}`;
      expect(await screen.findByText(bridgeName)).toBeOnTheScreen();
    });
  });

  it('opens Home for a current bridge whose ID is typed in lower case with colons', async () => {
    const { bridgeId } = await connectBridge(server);
    openApp(server, await signInAccount(server));

    await submitPairing(bridgeId.toLowerCase().match(/../g).join(':'));

    expect(await findHeading('Cottage')).toBeOnTheScreen();
  });

  it('rejects an ID that is not 12 hexadecimal characters', async () => {
    openApp(server, await signInAccount(server));

    await submitPairing('A4C1 38F2 09BZ');

    expect(await screen.findByRole('alert')).toHaveTextContent(/The ID has 12 characters/);
  });

  it('says so when no bridge has the ID', async () => {
    openApp(server, await signInAccount(server));

    await submitPairing('000000000000');

    expect(await screen.findByRole('alert')).toHaveTextContent(/No bridge has this ID/);
  });

  it('reopens into an unfinished update', async () => {
    const { phone } = await openUnfinishedUpdate();

    phone.closeApp();
    phone.openApp();

    expect(await screen.findByText('From 0.9.0 to 1.4.0')).toBeOnTheScreen();
  });

  it('shows a failure after 5 minutes without progress', async () => {
    await openUnfinishedUpdate();

    await server.advanceClock(5 * 60_000 + 1);

    expect(await findHeading('Update failed')).toBeOnTheScreen();
  });

  it('starts a failed update again on Retry', async () => {
    const { bridge } = await openUnfinishedUpdate();
    await bridge.sendMessage('updateStatus', { updateState: 'failed', updateProgressPct: 30 });

    await pressButton('Retry');

    expect(await findHeading('Update required')).toBeOnTheScreen();
    expect(await bridge.waitForMessage('startUpdate')).toMatchObject({ version: '1.4.0' });
  });

  it('returns to the empty Home when the user gives up and removes the bridge', async () => {
    const { phone } = await openUnfinishedUpdate();

    await pressButton('Remove this bridge');
    await phone.pressAlertButton('Remove');

    expect(await findButton(/Add.* bridge/)).toBeOnTheScreen();
  });
});
