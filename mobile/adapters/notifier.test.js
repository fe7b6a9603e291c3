import { AppRegistry, DeviceEventEmitter, NativeModules, Platform } from 'react-native';

// Only notifee's native module is replaced, so its argument validation and event routing run.
const nativeModule = {
  ANDROID_API_LEVEL: 35,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createChannel: jest.fn(async () => {}),
  displayNotification: jest.fn(async () => {}),
  getInitialNotification: jest.fn(async () => null),
};
NativeModules.NotifeeApiModule = nativeModule;
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

const { notifier, registerNotificationHandlers } = require('./notifier');

const EVENT_NAME = 'app.notifee.notification-event';
const PRESS_EVENT_TYPE = 1;

async function displayNotification(fields) {
  await notifier.displayNotification({
    title: 'Frost risk',
    subtitle: 'Home',
    body: 'Cellar is down to 4 °C.',
    channel: { id: 'alerts', name: 'Urgent alerts', isUrgent: true },
    data: { siteId: 'site-1' },
    ...fields,
  });
  return nativeModule.displayNotification.mock.lastCall[0];
}

async function buildPressEvent(id) {
  return {
    type: PRESS_EVENT_TYPE,
    detail: { notification: await displayNotification({ id }) },
  };
}

const emitBackgroundEvent = Platform.select({
  ios: (event) => DeviceEventEmitter.emit(`${EVENT_NAME}-background`, event),
  android: (event) => {
    const [, createTask] = registerHeadlessTask.mock.calls.find(([name]) => name === EVENT_NAME);
    return createTask()(event);
  },
});

beforeAll(registerNotificationHandlers);

test('escapes markup for Android only', async () => {
  const { subtitle } = await displayNotification({ id: 'markup', subtitle: 'B&B <b>' });

  expect(subtitle).toBe(Platform.select({ android: 'B&amp;B &lt;b>', ios: 'B&B <b>' }));
});

test('delivers a press in the foreground', async () => {
  const listener = jest.fn();
  const unsubscribe = notifier.subscribeToPresses(listener);

  DeviceEventEmitter.emit(EVENT_NAME, await buildPressEvent('foreground'));
  unsubscribe();

  expect(listener.mock.calls).toEqual([[{ siteId: 'site-1' }]]);
});

test('delivers the press that launched the app once', async () => {
  const event = await buildPressEvent('launch');
  const initialNotification = Promise.resolve(event.detail);
  nativeModule.getInitialNotification.mockReturnValueOnce(initialNotification);
  await emitBackgroundEvent(event);
  const listener = jest.fn();

  const unsubscribe = notifier.subscribeToPresses(listener);
  await initialNotification;
  unsubscribe();

  expect(listener.mock.calls).toEqual([[{ siteId: 'site-1' }]]);
});
