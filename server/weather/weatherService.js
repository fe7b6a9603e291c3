import { requireCityIds, resolveCityIds } from '../cities/cityService.js';
import { requireFound } from '../http/apiError.js';
import {
  findOutdoorAir,
  findWeatherSnapshot,
  upsertOutdoorAir,
  upsertWeatherSnapshots,
} from './weatherQueries.js';

function describeCity({ cityId, city }) {
  return `city ${cityId ?? city}`;
}

async function addCityIds(database, records) {
  const cityIds = await requireCityIds(database, records);
  return records.map((record, index) => ({ ...record, cityId: cityIds[index] }));
}

/**
 * @param {object} context
 * @param {{ cityId?: number, city?: string }} reference
 * @throws {ApiError} 404 for an unknown city, or one that the feed has never covered.
 */
export async function getWeather({ pool }, reference) {
  const [cityId] = await resolveCityIds(pool, [reference]);
  const snapshot = await findWeatherSnapshot(pool, cityId);
  return requireFound(snapshot, `weather for ${describeCity(reference)}`);
}

/** Takes the parameters of `getWeather`, and throws as it does. */
export async function getOutdoorAir({ pool }, reference) {
  const [cityId] = await resolveCityIds(pool, [reference]);
  const measurement = await findOutdoorAir(pool, cityId);
  return requireFound(measurement, `outdoor air for ${describeCity(reference)}`);
}

/** @throws {ApiError} 400 when one of `snapshots` names an unknown city; none is stored then. */
export async function saveWeather({ pool, clock }, snapshots) {
  await upsertWeatherSnapshots(pool, await addCityIds(pool, snapshots), clock.getNow());
}

/** @throws {ApiError} 400 when one of `measurements` names an unknown city; none is stored then. */
export async function saveOutdoorAir({ pool, clock }, measurements) {
  await upsertOutdoorAir(pool, await addCityIds(pool, measurements), clock.getNow());
}
