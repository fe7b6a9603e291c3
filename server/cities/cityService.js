import { ApiError } from '../http/apiError.js';
import { normalizeCityName } from './cityNames.js';
import { findCityIds, listCitiesByPrefix } from './cityQueries.js';

const MAX_RESULT_COUNT = 30;

/**
 * @param {object} context
 * @param {{ query: string, locale: string }} search `locale` is the language of `countryName`.
 * @returns {Promise<object[]>} The cities whose name starts with `query`, up to its first comma.
 */
export async function searchCities({ pool }, { query, locale }) {
  const [cityName] = query.split(',');
  const searchName = normalizeCityName(cityName);
  if (searchName === '') return [];

  const cities = await listCitiesByPrefix(pool, { searchName, maxCount: MAX_RESULT_COUNT });
  const countryNames = new Intl.DisplayNames(locale, { type: 'region' });
  return cities.map((city) => ({ ...city, countryName: countryNames.of(city.countryCode) }));
}

/**
 * @param {Array<{ cityId?: number, city?: string }>} references `cityId` outranks `city`.
 * @returns {Promise<Array<number | null>>} One ID per reference; null for an unknown city.
 */
export function resolveCityIds(database, references) {
  return findCityIds(
    database,
    references.map(({ cityId, city }) =>
      cityId ? { cityId } : { searchName: normalizeCityName(city) },
    ),
  );
}

/**
 * Takes the parameters of `resolveCityIds`.
 *
 * @returns {Promise<number[]>}
 * @throws {ApiError} 400, naming the first unknown city.
 */
export async function requireCityIds(database, references) {
  const cityIds = await resolveCityIds(database, references);
  if (cityIds.includes(null)) {
    const { cityId, city } = references[cityIds.indexOf(null)];
    const field = cityId ? 'cityId' : 'city';
    const message = `${field} must be in the city list, received ${cityId ?? city}`;
    throw new ApiError(400, 'validationFailed', message);
  }
  return cityIds;
}

/** @throws {ApiError} 400 when `cityId` is not in the city list. */
export async function requireCity(database, cityId) {
  await requireCityIds(database, [{ cityId }]);
}
