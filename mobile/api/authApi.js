import { apiClient } from './apiClient';

export function requestEmailCode({ email, locale }) {
  return apiClient.post('/auth/email/start', { email, locale });
}

export function verifyEmailCode({ email, code, accountType }) {
  return apiClient.post('/auth/email/verify', { email, code, accountType });
}

export function deleteSession(token) {
  return apiClient.delete('/auth/session', { headers: { Authorization: `Bearer ${token}` } });
}
