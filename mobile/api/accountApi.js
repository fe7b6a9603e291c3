import { apiClient } from './apiClient';

export function fetchAccount() {
  return apiClient.get('/account');
}

export function updateAccount(changes) {
  return apiClient.patch('/account', changes);
}

export function deleteAccount() {
  return apiClient.delete('/account');
}
