import { apiClient } from './apiClient';

export function saveSchedule({ roomId, ...schedule }) {
  return apiClient.put(`/rooms/${roomId}/schedule`, schedule);
}
