// The entry point of `npm run migrate`.
import { applyMigrations } from './adapters/migrations.js';
import { exitWithError, loadDatabaseUrl } from './environment.js';

try {
  await applyMigrations(loadDatabaseUrl());
  console.log('The database schema is up to date.');
} catch (error) {
  exitWithError(`Migration failed: ${error.stderr || error.message}`);
}
