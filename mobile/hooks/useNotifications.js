import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { markNotificationRead } from '../api/notificationApi';
import { NOTIFICATIONS_QUERY, reloadNotifications } from '../services/notificationService';
import { useAdapters } from './useAdapters';
import { useIsOnline } from './useConnection';

function listUnreadIds(notifications = []) {
  return notifications.filter(({ isRead }) => !isRead).map(({ id }) => id);
}

/** @returns The query result of `GET /notifications`, readable offline. */
export function useNotifications() {
  return useQuery(NOTIFICATIONS_QUERY);
}

export function useUnreadCount() {
  return listUnreadIds(useNotifications().data).length;
}

/**
 * Marks `notifications` as read while the calling screen is in front.
 *
 * @param {object[]} [notifications] Newest first.
 * @returns {string[]} The IDs that have been unread since the screen opened.
 */
export function useReadMarking(notifications) {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [newIds, setNewIds] = useState([]);
  const { mutate: markRead } = useMutation({
    mutationFn: markNotificationRead,
    onSuccess: reloadNotifications,
  });

  const unreadIds = listUnreadIds(notifications);
  const addedIds = unreadIds.filter((id) => !newIds.includes(id));
  if (addedIds.length > 0) setNewIds([...newIds, ...addedIds]);

  const [newestUnreadId] = unreadIds;
  useEffect(() => {
    if (newestUnreadId && isFocused && isOnline) markRead(newestUnreadId);
  }, [newestUnreadId, isFocused, isOnline, markRead]);

  return newIds;
}

/** `isMissing` is checked again whenever the app returns to the foreground. */
export function useNotificationPermission() {
  const { notifier } = useAdapters();
  const check = useQuery({ queryKey: ['notificationPermission'], queryFn: notifier.hasPermission });
  const request = useMutation({
    mutationFn: notifier.requestPermission,
    onSettled: () => check.refetch(),
  });

  return {
    isMissing: check.data === false,
    wasRequestDenied: request.data === false,
    requestPermission: () => request.mutate(),
    openSettings: () => notifier.openSettings(),
  };
}
