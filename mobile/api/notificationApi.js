import { apiClient } from './apiClient';

export function fetchNotifications() {
  return apiClient.get('/notifications');
}

/** Also marks every older notification. */
export function markNotificationRead(notificationId) {
  return apiClient.post(`/notifications/${notificationId}/read`);
}
