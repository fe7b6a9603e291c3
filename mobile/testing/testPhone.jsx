import { act, render, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import App from '../App';
import { createSocketPushGateway } from '../services/socketPushGateway';
import { TestDateTimePicker } from './TestDateTimePicker';
import { TestNetwork } from './testNetwork';
import { TestNotifier } from './testNotifier';

function createMemoryStorage() {
  const items = new Map();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
    removeItem: async (key) => items.delete(key),
  };
}

/** Runs the whole app on in-memory adapters. Its storage survives `closeApp`. */
export class TestPhone {
  network = new TestNetwork();
  notifier = new TestNotifier();
  #serverUrl;
  #alerts = [];

  adapters = {
    ...this.network.adapters,
    secureStorage: createMemoryStorage(),
    cacheStorage: createMemoryStorage(),
    DateTimePicker: TestDateTimePicker,
    pushGateway: createSocketPushGateway(),
    notifier: this.notifier,
    passkeys: { isSupported: () => false },
    showAlert: (title, message, buttons) => this.#alerts.push({ title, message, buttons }),
  };

  /**
   * @param {{ url: string }} server
   * @param {{ token: string, account: object }} [user] Omit it for a phone that is signed out.
   */
  constructor(server, user) {
    this.#serverUrl = server.url;
    if (!user) return;
    const { token, account } = user;
    this.adapters.secureStorage.items.set('session', JSON.stringify({ token, account }));
  }

  openApp() {
    AppState.addEventListener.mockClear();
    render(<App serverUrl={this.#serverUrl} adapters={this.adapters} />);
  }

  /** As on a phone, the app goes to the background before its process ends. */
  closeApp() {
    this.setAppState('background');
    screen.unmount();
  }

  /** @param {'active' | 'background'} appState */
  setAppState(appState) {
    const subscriptions = AppState.addEventListener.mock.calls.filter(
      ([type]) => type === 'change',
    );
    act(() => subscriptions.forEach(([, listener]) => listener(appState)));
  }

  /** @returns {Promise<{ title: string, message: string }>} The native alert that is showing. */
  async findAlert() {
    await waitFor(() => expect(this.#alerts).not.toHaveLength(0));
    return this.#alerts[0];
  }

  async pressAlertButton(text) {
    const { buttons } = await this.findAlert();
    this.#alerts.shift();
    await act(async () => buttons.find((button) => button.text === text).onPress?.());
  }
}

/** @returns {TestPhone} A new phone, with the app opened on it. */
export function openApp(server, user) {
  const phone = new TestPhone(server, user);
  phone.openApp();
  return phone;
}
