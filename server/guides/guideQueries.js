import { queryRow, queryRows } from '../database/query.js';

const GUIDE_COLUMNS = `'model:' || model_key AS id, model, locale, title, body, false AS is_built_in`;

export async function upsertModelGuide(database, { model, locale, title, body }) {
  await queryRows(
    database,
    `INSERT INTO guides (model_key, locale, model, title, body)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (model_key, locale) DO UPDATE
     SET model = excluded.model, title = excluded.title, body = excluded.body`,
    [model.toLowerCase(), locale, model, title, body],
  );
}

/** @returns {Promise<object[]>} One Guide per model: in `locale`, else in another language. */
export function listModelGuides(database, locale) {
  return queryRows(
    database,
    `SELECT DISTINCT ON (model_key) ${GUIDE_COLUMNS}
     FROM guides
     ORDER BY model_key, locale = $1 DESC, locale`,
    [locale],
  );
}

/** @returns {Promise<object | null>} The model's Guide in `locale`, else in another language. */
export function findModelGuide(database, model, locale) {
  return queryRow(
    database,
    `SELECT ${GUIDE_COLUMNS}
     FROM guides
     WHERE model_key = $1
     ORDER BY locale = $2 DESC, locale
     LIMIT 1`,
    [model.toLowerCase(), locale],
  );
}
