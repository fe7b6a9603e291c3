import { memoize } from 'es-toolkit';
import { Transaction } from './transaction.js';

const statementNames = new Map();

function getStatementName(text) {
  if (!statementNames.has(text)) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return statementNames.get(text);
}

const convertToCamelCase = memoize((columnName) =>
  columnName.replace(/_(.)/g, (match, letter) => letter.toUpperCase()),
);

function buildRecord(keys, values) {
  const record = {};
  for (let index = 0; index < keys.length; index += 1) {
    record[keys[index]] = values[index];
  }
  return record;
}

/**
 * Runs `text` as a prepared statement, so `text` must be constant and data must go in `values`.
 *
 * @param {import('pg').Pool | Transaction} database
 * @param {string} text
 * @param {unknown[]} [values]
 * @returns {Promise<object[]>} The rows, with column names in camelCase.
 */
export async function queryRows(database, text, values) {
  const name = getStatementName(text);
  const { fields, rows } = await database.query({ name, text, values, rowMode: 'array' });
  const keys = fields.map((field) => convertToCamelCase(field.name));
  return rows.map((row) => buildRecord(keys, row));
}

/**
 * Takes the parameters of `queryRows`.
 *
 * @returns {Promise<object | null>} The first row.
 */
export async function queryRow(database, text, values) {
  const rows = await queryRows(database, text, values);
  return rows[0] ?? null;
}

/**
 * Takes the parameters of `queryRows`. In a transaction it saves a round trip: the statement goes
 * out with the next query or the commit, which also reports its error. The pool runs it at once.
 */
export async function queueStatement(database, text, values) {
  const statement = { name: getStatementName(text), text, values };
  if (database instanceof Transaction) database.queueStatement(statement);
  else await database.query(statement);
}
