import { queryRow, queryRows } from '../database/query.js';

export async function hasCities(database) {
  return (await queryRow(database, 'SELECT id FROM cities LIMIT 1')) !== null;
}

/** @param {string} citiesJson An array of cities, with the table's columns in camelCase. */
export async function insertCities(database, citiesJson) {
  await queryRows(
    database,
    `INSERT INTO cities (id, name, search_name, country_code, region_code, population, lat, lon)
     SELECT *
     FROM json_to_recordset($1) AS city (
       id integer, name text, "searchName" text, "countryCode" text, "regionCode" text,
       population integer, lat double precision, lon double precision
     )
     ON CONFLICT (id) DO NOTHING`,
    [citiesJson],
  );
}

/**
 * @param {{ searchName: string, maxCount: number }} search
 * @returns {Promise<object[]>} Exact matches first, then by descending population.
 */
export function listCitiesByPrefix(database, { searchName, maxCount }) {
  return queryRows(
    database,
    `SELECT id, name, country_code, region_code, population, lat, lon
     FROM cities
     WHERE search_name LIKE $1 || '%'
     ORDER BY search_name = $1 DESC, population DESC, id
     LIMIT $2`,
    [searchName, maxCount],
  );
}

/**
 * @param {Array<{ cityId?: number, searchName?: string }>} references One key each.
 * @returns {Promise<Array<number | null>>} In the order of `references`; null for an unknown city.
 *   A name means the most populous of its namesakes.
 */
export async function findCityIds(database, references) {
  const rows = await queryRows(
    database,
    `SELECT (
       SELECT id
       FROM cities
       WHERE id = reference.city_id OR search_name = reference.city_name
       ORDER BY population DESC, id
       LIMIT 1
     ) AS city_id
     FROM unnest($1::integer[], $2::text[]) WITH ORDINALITY AS reference (city_id, city_name, index)
     ORDER BY reference.index`,
    [references.map(({ cityId }) => cityId), references.map(({ searchName }) => searchName)],
  );
  return rows.map((row) => row.cityId);
}
