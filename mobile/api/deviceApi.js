import { apiClient } from './apiClient';

export function updateDevice({ deviceId, ...changes }) {
  return apiClient.patch(`/devices/${deviceId}`, changes);
}

export function fetchDeviceHistory({ deviceId, range }) {
  return apiClient.get(`/devices/${deviceId}/history`, { params: { range } });
}
