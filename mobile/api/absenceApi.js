import { apiClient } from './apiClient';

export function createAbsence({ siteId, ...fields }) {
  return apiClient.post(`/sites/${siteId}/absences`, fields);
}

export function updateAbsence({ absenceId, ...changes }) {
  return apiClient.patch(`/absences/${absenceId}`, changes);
}

export function cancelAbsence(absenceId) {
  return apiClient.post(`/absences/${absenceId}/cancel`);
}
