import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { colors } from '../theme';

// The drawable that plugins/withNotificationIcon.js writes.
const SMALL_ICON_NAME = 'ic_notification';

let pressListener = null;
let pendingPressData = null;
let lastPressedId = null;

function deliverPress({ id, data }) {
  // At a cold start, Android reports one press both as an event and as the initial notification.
  if (id === lastPressedId) return;
  lastPressedId = id;
  const pressData = JSON.parse(data.json);
  if (pressListener) pressListener(pressData);
  else pendingPressData = pressData;
}

async function handleEvent({ type, detail }) {
  if (type === EventType.PRESS) deliverPress(detail.notification);
}

async function deliverInitialPress() {
  const initialPress = await notifee.getInitialNotification();
  if (initialPress) deliverPress(initialPress.notification);
}

function subscribeToPresses(listener) {
  pressListener = listener;
  if (pendingPressData) listener(pendingPressData);
  pendingPressData = null;
  // iOS replays the press that launched the app as an event.
  if (Platform.OS === 'android') deliverInitialPress();
  return () => {
    pressListener = null;
  };
}

// On Android, notifee parses every text as HTML.
function escapeText(text) {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

async function displayNotification({ id, title, subtitle, body, channel, data }) {
  // For an existing channel this only updates the name, which follows the app's language.
  await notifee.createChannel({
    id: channel.id,
    name: channel.name,
    importance: channel.isUrgent ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
    sound: 'default',
  });
  await notifee.displayNotification({
    id,
    title: escapeText(title),
    subtitle: escapeText(subtitle),
    body: escapeText(body),
    data: { json: JSON.stringify(data) },
    android: {
      channelId: channel.id,
      smallIcon: SMALL_ICON_NAME,
      color: colors.accent,
      showTimestamp: true,
      style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
      // Without a press action, a press does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  });
}

function isAuthorized({ authorizationStatus }) {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

/** Call it as the bundle loads: Android delivers background events before any component mounts. */
export function registerNotificationHandlers() {
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
}

/** @type {import('./AdaptersContext').Notifier} */
export const notifier = {
  hasPermission: async () => isAuthorized(await notifee.getNotificationSettings()),
  requestPermission: async () => isAuthorized(await notifee.requestPermission()),
  // notifee's openNotificationSettings does nothing on iOS.
  openSettings: () => Linking.openSettings(),
  displayNotification,
  clearNotifications: () => notifee.cancelDisplayedNotifications(),
  subscribeToPresses,
};
