import { screen, waitFor } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { createHome, generateEmail, signInAccount } from '../../server/testing/factories';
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

async function requestCode(email) {
  await fillField('Email', email);
  await pressButton('Email me a code');
  await findHeading('Check your email');
}

async function signInByEmail(email) {
  await requestCode(email);
  await fillField('Code', await server.readSignInCode(email));
}

describe('Sign-in', () => {
  it('opens Add bridge for an account without a bridge', async () => {
    openApp(server);

    await signInByEmail(generateEmail());

    expect(await screen.findByLabelText('Bridge ID')).toBeOnTheScreen();
  });

  it('opens Home for an account with a bridge', async () => {
    const { account } = await createHome(server, { siteName: 'Cottage' });
    openApp(server);

    await signInByEmail(account.email);

    expect(await findHeading('Cottage')).toBeOnTheScreen();
  });

  it('creates the account with the chosen type', async () => {
    const email = generateEmail();
    openApp(server);

    await pressControl('radio', 'Sites I manage');
    await signInByEmail(email);
    await screen.findByLabelText('Bridge ID');

    const { account } = await signInAccount(server, { email });
    expect(account.type).toBe('pro');
  });

  it('rejects a malformed email address without a request', async () => {
    const phone = openApp(server);

    await fillField('Email', 'name@');
    await pressButton('Email me a code');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an email address/);
    expect(phone.network.requestLines).toEqual([]);
  });

  it('accepts a pasted code with spaces', async () => {
    const email = generateEmail();
    openApp(server);
    await requestCode(email);
    const code = await server.readSignInCode(email);

    await fillField('Code', ` ${code.slice(0, 3)} ${code.slice(3)} `);

    expect(await screen.findByLabelText('Bridge ID')).toBeOnTheScreen();
  });

  it('shows an error for an expired code', async () => {
    const email = generateEmail();
    openApp(server);
    await requestCode(email);
    await server.advanceClock(11 * 60_000);

    await fillField('Code', await server.readSignInCode(email));

    expect(await screen.findByRole('alert')).toHaveTextContent(/wrong or has expired/);
  });

  it('accepts a resent code after the first has expired', async () => {
    const email = generateEmail();
    openApp(server);
    await requestCode(email);
    await server.advanceClock(11 * 60_000);

    await pressButton('Send a new code');
    await screen.findByText(/A new code is on its way/);
    await fillField('Code', await server.readSignInCode(email));

    expect(await screen.findByLabelText('Bridge ID')).toBeOnTheScreen();
  });

  it('shows a retry message when the server is unreachable', async () => {
    const phone = openApp(server);
    phone.network.setEnabled(false);

    await fillField('Email', generateEmail());
    await pressButton('Email me a code');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Can’t reach Inglenook.*try again/);
  });

  it('uses the first supported language of the phone', async () => {
    getLocales.mockReturnValue([{ languageCode: 'de' }, { languageCode: 'fr' }]);

    openApp(server);

    expect(await findButton('Recevoir un code')).toBeOnTheScreen();
  });
});

describe('Session', () => {
  const openHome = async () => {
    const home = await createHome(server, { siteName: 'Cottage' });
    const phone = openApp(server, home);
    await findHeading('Cottage');
    return { ...home, phone };
  };

  const confirmSignOut = async (phone) => {
    await pressControl('tab', 'Settings');
    await pressButton(/Sign out/);
    await phone.pressAlertButton('Sign out');
    await screen.findByLabelText('Email');
  };

  it('survives a restart of the app', async () => {
    const { account } = await createHome(server, { siteName: 'Cottage' });
    const phone = openApp(server);
    await signInByEmail(account.email);
    await findHeading('Cottage');

    phone.closeApp();
    phone.openApp();

    expect(await findHeading('Cottage')).toBeOnTheScreen();
  });

  it("uses the account's language", async () => {
    openApp(server, await createHome(server, { locale: 'fr' }));

    expect(await screen.findByRole('tab', { name: 'Réglages' })).toBeOnTheScreen();
  });

  it('returns to Sign-in when the server answers 401', async () => {
    const { api } = await openHome();

    await api.delete('/auth/session');

    expect(await screen.findByText(/You have been signed out/)).toBeOnTheScreen();
  });

  it('revokes the token on sign-out', async () => {
    const { api, phone } = await openHome();

    await confirmSignOut(phone);

    await waitFor(async () => expect((await api.get('/account')).status).toBe(401));
  });

  it('erases the token and the cache on sign-out, also offline', async () => {
    const { phone } = await openHome();
    phone.closeApp();
    phone.network.setEnabled(false);
    phone.openApp();
    await findHeading('Cottage');

    await confirmSignOut(phone);

    expect(phone.adapters.secureStorage.items.size).toBe(0);
    expect(phone.adapters.cacheStorage.items.size).toBe(0);
  });

  it("does not show the previous account's site to the next account", async () => {
    const { phone } = await openHome();
    await confirmSignOut(phone);

    await signInByEmail(generateEmail());
    await screen.findByLabelText('Bridge ID');

    expect(screen.queryByText('Cottage', { includeHiddenElements: true })).not.toBeOnTheScreen();
  });
});
