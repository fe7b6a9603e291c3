import AsyncStorage from '@react-native-async-storage/async-storage';
import { Alert, Platform } from 'react-native';
import { createSocketPushGateway } from '../services/socketPushGateway';
import AndroidDateTimePicker from './AndroidDateTimePicker';
import IosDateTimePicker from './IosDateTimePicker';
import { subscribeToNetwork } from './network';
import { notifier } from './notifier';
import { passkeys } from './passkeys';
import { secureStorage } from './secureStorage';

/** @type {import('./AdaptersContext').Adapters} */
export const nativeAdapters = {
  secureStorage,
  cacheStorage: AsyncStorage,
  subscribeToNetwork,
  showAlert: (title, message, buttons, options) => Alert.alert(title, message, buttons, options),
  DateTimePicker: Platform.select({ android: AndroidDateTimePicker, ios: IosDateTimePicker }),
  pushGateway: createSocketPushGateway(),
  notifier,
  passkeys,
  openWebSocket: (url, token) =>
    new WebSocket(url, null, { headers: { Authorization: `Bearer ${token}` } }),
  httpAdapter: 'xhr',
};
