import { exitWithError } from '../../backend/src/environment.js';
import { createDatabase, executeSql, getDatabaseUrl } from './postgres.js';

const MISSING_DATABASE_CODE = '3D000';

async function createDatabaseIfMissing(databaseUrl) {
  try {
    await executeSql(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== MISSING_DATABASE_CODE) throw error;
    await createDatabase(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  }
}

/** Returns the URL of the development database, or exits if PostgreSQL is unreachable. */
export async function prepareDevDatabase() {
  const databaseUrl = process.env.DATABASE_URL || getDatabaseUrl('sarsarti_dev');
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    exitWithError(
      `Cannot use PostgreSQL: ${error.message || error.code}\n` +
        'Start it and run `sudo -u postgres createuser --createdb $USER`, or set DATABASE_URL.',
    );
  }
  return databaseUrl;
}
