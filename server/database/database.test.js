import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { createTemporaryDatabase } from '../../dev/database/databases.js';
import { createPool } from './pool.js';
import { queryRow, queueStatement } from './query.js';
import { runTransaction } from './transaction.js';

const INSERT_NUMBER = 'INSERT INTO numbers VALUES ($1)';

const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
const pool = createPool(databaseUrl, 1);
// Dropping the database can terminate the connection before it has finished closing.
pool.on('error', () => {});
after(async () => {
  await pool.end();
  await dropDatabase();
});
beforeEach(() =>
  pool.query(`DROP TABLE IF EXISTS numbers;
              CREATE TABLE numbers (value integer PRIMARY KEY) WITH (autovacuum_enabled = false)`),
);

async function countNumbers(database) {
  const { count } = await queryRow(database, 'SELECT count(*)::integer FROM numbers');
  return count;
}

test('commits a statement that is still queued', async () => {
  await runTransaction(pool, (transaction) => queueStatement(transaction, INSERT_NUMBER, [1]));

  assert.equal(await countNumbers(pool), 1);
});

test('runs a queued statement before the next query', async () => {
  const count = await runTransaction(pool, async (transaction) => {
    await queueStatement(transaction, INSERT_NUMBER, [1]);
    return countNumbers(transaction);
  });

  assert.equal(count, 1);
});

test('rolls back with the error of a queued statement', async () => {
  const result = runTransaction(pool, async (transaction) => {
    for (const value of [1, null, 2]) await queueStatement(transaction, INSERT_NUMBER, [value]);
  });

  await assert.rejects(result, /violates not-null constraint/);
  assert.equal(await countNumbers(pool), 0);
});

test('replaces a plan that was made while its table was empty', async () => {
  await pool.query(`ANALYZE numbers;
                    PREPARE find_number AS SELECT * FROM numbers WHERE value = 1;
                    EXECUTE find_number`);
  await pool.query('INSERT INTO numbers SELECT generate_series(1, 5000)');

  for (let index = 0; index < 250; index += 1) await pool.query('EXECUTE find_number');

  const { rows } = await pool.query('EXPLAIN EXECUTE find_number');
  assert.match(rows[0]['QUERY PLAN'], /^Index/);
});
