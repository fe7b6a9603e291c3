import { apiClient } from './apiClient';

export function createCommand({ id, deviceId, field, value }) {
  return apiClient.post('/commands', { id, deviceId, field, value });
}

export function fetchCommand(commandId) {
  return apiClient.get(`/commands/${commandId}`);
}
