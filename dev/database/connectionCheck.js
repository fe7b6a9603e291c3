import pg from 'pg';
import { queryMaintenanceDatabase } from './databases.js';

const SETTING_HINT = 'set DATABASE_URL in .env (see .env.example)';

/** @returns {Promise<string|null>} One line with the problem and its fix, or null without one. */
async function findDatabaseProblem(databaseUrl) {
  if (!URL.canParse(databaseUrl)) return `DATABASE_URL is not a URL: ${SETTING_HINT}.`;

  const { host, username } = new URL(databaseUrl);
  try {
    await queryMaintenanceDatabase(databaseUrl, 'SELECT 1');
    return null;
  } catch (error) {
    if (error instanceof pg.DatabaseError) {
      return `PostgreSQL at ${host} refused role "${username}" (${error.message}): ${SETTING_HINT} with a role that has CREATEDB.`;
    }
    return `PostgreSQL at ${host} is unreachable (${error.code ?? error.message}): start it, or ${SETTING_HINT}.`;
  }
}

export async function exitUnlessDatabaseAnswers(databaseUrl) {
  const problem = await findDatabaseProblem(databaseUrl);
  if (problem === null) return;
  console.error(problem);
  process.exit(1);
}
