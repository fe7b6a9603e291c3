import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import * as NativePasskeys from 'react-native-passkeys';
import { addBridge, addRoom, createHome, signInAccount } from '../../server/testing/factories';
import {
  requestPasskeyRegistration,
  SoftwareAuthenticator,
} from '../../server/testing/softwareAuthenticator';
import { passkeys } from '../adapters/passkeys';
import { setUpServer } from '../testing/forkedServer';
import { TestPhone } from '../testing/testPhone';
import { findHeading, pressButton, pressControl } from '../testing/userActions';

jest.mock('react-native-passkeys', () => ({
  isSupported: jest.fn(),
  create: jest.fn(),
  get: jest.fn(),
}));

const NATIVE_CANCELLATION = Platform.select({
  ios: { code: 'ERR_USER_CANCELLED', message: 'User cancelled the passkey interaction' },
  android: { code: 'Passkey Get', message: 'UserCancelled' },
});

const server = setUpServer({ now: '2025-01-10T12:00:00Z' });
let authenticator;

beforeEach(() => {
  authenticator = new SoftwareAuthenticator();
  NativePasskeys.isSupported.mockReturnValue(true);
  NativePasskeys.create
    .mockReset()
    .mockImplementation(async (options) => authenticator.createCredential(options));
  NativePasskeys.get
    .mockReset()
    .mockImplementation(async (options) => authenticator.getCredential(options));
});

/** Opens the app with its real passkeys adapter, on the mocked library. */
function openPasskeyApp(user) {
  const phone = new TestPhone(server, user);
  phone.adapters.passkeys = passkeys;
  phone.openApp();
  return phone;
}

async function openSettings(home) {
  const phone = openPasskeyApp(home);
  await pressControl('tab', 'Settings');
  await screen.findByText('Site settings');
  return phone;
}

async function openPasskeys(home) {
  const phone = await openSettings(home);
  await pressButton(/Passkeys/);
  return phone;
}

async function createHomeWithPasskey() {
  const home = await createHome(server, { siteName: 'Cottage' });
  const { body: passkey } = await requestPasskeyRegistration(home, authenticator);
  return { ...home, passkey };
}

/** Presses the button, and waits until the prompt has closed and the button is enabled again. */
async function pressAndCancelPrompt(buttonName, showPrompt) {
  let rejectPrompt;
  showPrompt.mockReturnValue(new Promise((_resolve, reject) => (rejectPrompt = reject)));
  await pressButton(buttonName);
  await waitFor(() => expect(showPrompt).toHaveBeenCalled());
  await screen.findByRole('button', { name: buttonName, busy: true });
  rejectPrompt(NATIVE_CANCELLATION);
  await screen.findByRole('button', { name: buttonName, busy: false });
}

describe('Sign-in with a passkey', () => {
  it('opens Home without an email address', async () => {
    await createHomeWithPasskey();
    openPasskeyApp();

    await pressButton('Use a passkey');

    expect(await findHeading('Cottage')).toBeOnTheScreen();
  });

  it('shows no error when the user cancels', async () => {
    openPasskeyApp();

    await pressAndCancelPrompt('Use a passkey', NativePasskeys.get);

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('explains that a removed passkey is refused', async () => {
    const { api, passkey } = await createHomeWithPasskey();
    await api.delete(`/account/passkeys/${passkey.id}`);
    openPasskeyApp();

    await pressButton('Use a passkey');

    expect(await screen.findByRole('alert')).toHaveTextContent(/may have been removed/);
  });

  it.each([
    ['NoCredentials', 'Passkey Get', /has no Inglenook passkey/],
    ['Biometrics must be enabled', 'ERR_BIOMETRIC', /Set up Face ID or Touch ID/],
    ['NotConfigured', 'Passkey Get', /couldn’t use a passkey/],
  ])('explains the native error "%s"', async (message, code, expectedText) => {
    NativePasskeys.get.mockRejectedValue({ code, message });
    openPasskeyApp();

    await pressButton('Use a passkey');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedText);
  });

  it('is not offered on a phone without passkey support', async () => {
    NativePasskeys.isSupported.mockReturnValue(false);

    openPasskeyApp();

    await screen.findByLabelText('Email');
    expect(screen.queryByText('Use a passkey')).not.toBeOnTheScreen();
  });
});

describe('Passkey offer', () => {
  it('follows the readings on Home', async () => {
    openPasskeyApp(await createHome(server));

    await screen.findByText('Radiator');

    const texts = screen.getAllByText(/^(Radiator|Sign in faster next time)$/);
    expect(texts.at(-1)).toHaveTextContent('Sign in faster next time');
  });

  it('adds a passkey from Home', async () => {
    openPasskeyApp(await createHome(server));

    await pressButton('Add a passkey');

    expect(await screen.findByText('Passkey added')).toBeOnTheScreen();
  });

  it('shows no error when the user cancels the prompt', async () => {
    openPasskeyApp(await createHome(server));

    await pressAndCancelPrompt('Add a passkey', NativePasskeys.create);

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('does not return at the next sign-in once declined', async () => {
    const home = await createHome(server);
    const phone = openPasskeyApp(home);
    await pressButton('No thanks');
    await waitFor(() => expect(screen.queryByText('No thanks')).not.toBeOnTheScreen());
    phone.closeApp();

    openPasskeyApp(await signInAccount(server, { email: home.account.email }));

    await screen.findByText('Radiator');
    expect(screen.queryByText('Add a passkey')).not.toBeOnTheScreen();
  });
});

describe('Passkeys screen', () => {
  it('lists a passkey after it is added', async () => {
    await openPasskeys(await createHome(server));
    await screen.findByText('No passkeys yet');

    await pressButton('Add a passkey');

    expect(await screen.findByText(/^Added \d+ Jan 2025$/)).toBeOnTheScreen();
  });

  it('removes a passkey after confirmation', async () => {
    const phone = await openPasskeys(await createHomeWithPasskey());

    await pressButton(/^Remove Passkey/);
    await phone.pressAlertButton('Remove');

    expect(await screen.findByText('No passkeys yet')).toBeOnTheScreen();
  });

  it('says when the phone already has a passkey for the account', async () => {
    NativePasskeys.create.mockRejectedValue({
      code: 'Passkey Create',
      message: 'DomError: InvalidStateError - Unknown error',
    });
    await openPasskeys(await createHomeWithPasskey());

    await pressButton('Add a passkey');

    expect(await screen.findByRole('alert')).toHaveTextContent(/already has a passkey/);
  });
});

describe('Preferences', () => {
  const openSettingsWithRoom = async () => {
    const home = await createHome(server);
    await addRoom(home, 'Kitchen', [home.devices.radiator]);
    return openSettings(home);
  };

  const chooseOption = async (rowName, optionName) => {
    await pressButton(rowName);
    await pressControl('radio', optionName);
    await waitFor(() =>
      expect(screen.queryByRole('radio', { name: optionName })).not.toBeOnTheScreen(),
    );
  };

  it('shows temperatures in the chosen unit', async () => {
    await openSettingsWithRoom();

    await chooseOption(/Temperature/, /Fahrenheit/);
    await pressControl('tab', 'Home');

    expect(await screen.findByText('65.3°')).toBeOnTheScreen();
  });

  it('formats numbers in the chosen language', async () => {
    await openSettingsWithRoom();

    await chooseOption(/Language/, /Français/);
    await pressControl('tab', 'Accueil');

    expect(await screen.findByText('18,5°')).toBeOnTheScreen();
  });

  it('formats dates in the chosen language', async () => {
    await openSettings(await createHomeWithPasskey());

    await chooseOption(/Language/, /Français/);
    await pressButton(/Clés d’accès/);

    expect(await screen.findByText(/^Ajoutée le \d+ janv\. 2025$/)).toBeOnTheScreen();
  });

  it('keeps the previous choice selected when saving fails', async () => {
    const phone = await openSettings(await createHome(server));
    await pressButton(/Temperature/);
    phone.network.setEnabled(false);

    await pressControl('radio', /Fahrenheit/);

    await screen.findByText(/Can’t reach Inglenook/);
    expect(screen.getByRole('radio', { name: /Celsius/ })).toBeChecked();
  });
});

describe('Account deletion', () => {
  const confirmDeletion = async (phone) => {
    await pressButton(/Delete my account/);
    await phone.pressAlertButton('Delete');
  };

  it('deletes the account and says so on Sign-in', async () => {
    const home = await createHome(server);

    await confirmDeletion(await openSettings(home));

    await screen.findByText('Your account has been deleted.');
    expect((await home.api.get('/account')).status).toBe(401);
  });

  it('leaves nothing in the storage of the phone', async () => {
    const phone = await openSettings(await createHome(server));
    phone.setAppState('background');
    phone.setAppState('active');

    await confirmDeletion(phone);

    await screen.findByText('Your account has been deleted.');
    const { secureStorage, cacheStorage } = phone.adapters;
    expect([...secureStorage.items.keys(), ...cacheStorage.items.keys()]).toEqual([]);
  });

  it('is refused when a bridge of another site is under a supervision contract', async () => {
    const home = await createHome(server, { accountType: 'pro', siteName: 'Atelier' });
    const { bridge } = await addBridge(server, home.api, { siteName: 'Studio' });
    await server.operatorApi.put(`/operator/bridges/${bridge.bridgeId}/contract`, {
      supervisionContract: true,
    });
    const phone = await openSettings(home);

    await confirmDeletion(phone);

    expect((await phone.findAlert()).message).toMatch(/bridges is under a supervision contract/);
  });
});
