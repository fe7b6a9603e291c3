import { apiClient } from './apiClient';

/** @returns {Promise<object | null>} Null when the server has no record for the city. */
async function fetchCityRecord(path, cityId) {
  try {
    return await apiClient.get(path, { params: { cityId } });
  } catch (error) {
    if (error.code === 'notFound') return null;
    throw error;
  }
}

export function fetchWeather(cityId) {
  return fetchCityRecord('/weather', cityId);
}

export function fetchOutdoorAir(cityId) {
  return fetchCityRecord('/outdoor-air', cityId);
}
