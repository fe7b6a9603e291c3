import { URGENT_NOTIFICATION_KINDS } from '@inglenook/domain/notifications';
import { fetchNotifications } from '../api/notificationApi';
import { PERSISTED_QUERY_OPTIONS, queryClient } from '../api/queryClient';
import { combineCleanups } from '../helpers/cleanups';
import { formatNotification, getNotificationTarget } from '../helpers/notificationContent';
import { i18n } from '../locales/i18n';
import { useSessionStore } from '../stores/sessionStore';
import { subscribeToMessages } from './realtimeMessages';

const QUERY_KEY = ['notifications'];

export const NOTIFICATIONS_QUERY = {
  queryKey: QUERY_KEY,
  queryFn: fetchNotifications,
  ...PERSISTED_QUERY_OPTIONS,
};

// After either message, the socket may have missed a notification.
const RESYNCHRONIZATION_TYPES = ['subscribed', 'siteChanged'];

// A notification that the system does not display is still listed behind the bell.
function ignoreDisplayError() {}

export async function reloadNotifications() {
  // Invalidation alone would reuse a first request that is still in progress.
  await queryClient.cancelQueries({ queryKey: QUERY_KEY });
  await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
}

function storeNotification(notification) {
  const notifications = queryClient.getQueryData(QUERY_KEY);
  // The reply to a request in progress could be older than `notification`.
  if (!notifications || queryClient.isFetching({ queryKey: QUERY_KEY })) {
    reloadNotifications();
  } else if (!notifications.some(({ id }) => id === notification.id)) {
    queryClient.setQueryData(QUERY_KEY, [notification, ...notifications]);
  }
}

function buildSystemNotification(notification) {
  const { temperatureUnit } = useSessionStore.getState().account;
  const isUrgent = URGENT_NOTIFICATION_KINDS.includes(notification.kind);
  const channelId = isUrgent ? 'alerts' : 'updates';
  return {
    id: notification.id,
    ...formatNotification(notification, { language: i18n.language, temperatureUnit }),
    subtitle: notification.siteName,
    channel: { id: channelId, name: i18n.t(`notifications:groups.${channelId}`), isUrgent },
    data: getNotificationTarget(notification),
  };
}

/**
 * Keeps the notification list current and displays each pushed notification. The permission is
 * requested when there is a first notification to display, and at most once per service start.
 *
 * @param {import('../adapters/AdaptersContext').Adapters} adapters
 * @param {string} token The session token.
 * @returns {() => void} Stops the service.
 */
export function startNotificationService({ pushGateway, notifier }, token) {
  let permissionRequest = null;

  const ensurePermission = async () => {
    if (await notifier.hasPermission()) return true;
    permissionRequest ??= notifier.requestPermission();
    return permissionRequest;
  };

  const displayNotification = async (notification) => {
    const systemNotification = buildSystemNotification(notification);
    if (await ensurePermission()) await notifier.displayNotification(systemNotification);
  };

  pushGateway.register(token);
  return combineCleanups([
    pushGateway.onMessage((notification) => {
      storeNotification(notification);
      displayNotification(notification).catch(ignoreDisplayError);
    }),
    subscribeToMessages(({ type }) => {
      if (RESYNCHRONIZATION_TYPES.includes(type)) reloadNotifications();
    }),
    () => pushGateway.register(null),
  ]);
}
