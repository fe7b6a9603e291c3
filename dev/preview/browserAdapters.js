import DateTimePicker from './DateTimePicker';
import { notifier } from './notifier';
import { passkeys } from './passkeys';
import { createPushGateway } from './pushGateway';
import { showAlert } from './showAlert';

const browserStorage = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

function subscribeToNetwork({ onChange }) {
  const controller = new AbortController();
  for (const eventName of ['online', 'offline']) {
    window.addEventListener(eventName, () => onChange(navigator.onLine), {
      signal: controller.signal,
    });
  }
  onChange(navigator.onLine);
  return () => controller.abort();
}

/** Stand-ins for the phone's native adapters. */
export const browserAdapters = {
  secureStorage: browserStorage,
  cacheStorage: browserStorage,
  subscribeToNetwork,
  showAlert,
  DateTimePicker,
  pushGateway: createPushGateway(),
  notifier,
  passkeys,
  // The preview proxy moves the token to the Authorization header.
  openWebSocket: (url, token) => new WebSocket(`${url}?${new URLSearchParams({ token })}`),
  httpAdapter: 'xhr',
};
