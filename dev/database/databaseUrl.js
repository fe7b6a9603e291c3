import { fileURLToPath } from 'node:url';
import dotenv from 'dotenv';

const ENVIRONMENT_FILE_PATHS = ['.env', '.env.example'].map((fileName) =>
  fileURLToPath(new URL(`../../${fileName}`, import.meta.url)),
);

/** @returns {string} DATABASE_URL from the environment, else `.env`, else `.env.example`. */
export function getDatabaseUrl() {
  const environment = { ...process.env };
  dotenv.config({ path: ENVIRONMENT_FILE_PATHS, processEnv: environment, quiet: true });
  return environment.DATABASE_URL;
}

/** @returns {string} The URL of database `databaseName` on the server of `databaseUrl`. */
export function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}
