import { exitUnlessDatabaseAnswers } from './database/connectionCheck.js';
import { getDatabaseUrl } from './database/databaseUrl.js';

await exitUnlessDatabaseAnswers(getDatabaseUrl());
