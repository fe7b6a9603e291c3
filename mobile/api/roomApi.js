import { apiClient } from './apiClient';

export function createRoom({ siteId, name }) {
  return apiClient.post(`/sites/${siteId}/rooms`, { name });
}

export function updateRoom({ roomId, ...changes }) {
  return apiClient.patch(`/rooms/${roomId}`, changes);
}

export function deleteRoom(roomId) {
  return apiClient.delete(`/rooms/${roomId}`);
}
