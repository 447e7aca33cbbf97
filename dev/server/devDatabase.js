import { exitWithError } from '../../backend/src/environment.js';
import { createDatabaseIfMissing, getDatabaseUrl } from './postgres.js';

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
