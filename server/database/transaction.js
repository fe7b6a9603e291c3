import { isConflictError } from './databaseErrors.js';

const MAX_ATTEMPT_COUNT = 3;

/** Pipelines each statement whose result nobody needs, BEGIN included, with the next query. */
export class Transaction {
  #client;
  #queuedStatements = ['BEGIN'];

  constructor(client) {
    this.#client = client;
  }

  queueStatement(statement) {
    this.#queuedStatements.push(statement);
  }

  /** Like pg's `query`, and also rejects with the error of a queued statement. */
  async query(statement, values) {
    const results = await Promise.all([
      ...this.#queuedStatements.splice(0).map((queued) => this.#client.query(queued)),
      this.#client.query(statement, values),
    ]);
    return results.at(-1);
  }
}

async function attemptTransaction(pool, runStatements) {
  const client = await pool.connect();
  let connectionError;
  function recordConnectionError(error) {
    connectionError = error;
  }
  // The pool does not listen on a checked-out client, and an unhandled `error` ends the process.
  client.on('error', recordConnectionError);
  try {
    const transaction = new Transaction(client);
    const result = await runStatements(transaction);
    await transaction.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(recordConnectionError);
    throw error;
  } finally {
    client.off('error', recordConnectionError);
    client.release(connectionError);
  }
}

/**
 * Commits when `runStatements` resolves and rolls back when it rejects. After a conflict with a
 * concurrent transaction it runs again, so it must have no effect outside the database.
 *
 * @template Result
 * @param {import('pg').Pool} pool
 * @param {(transaction: Transaction) => Promise<Result>} runStatements
 * @returns {Promise<Result>}
 */
export async function runTransaction(pool, runStatements) {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await attemptTransaction(pool, runStatements);
    } catch (error) {
      if (!isConflictError(error) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}
