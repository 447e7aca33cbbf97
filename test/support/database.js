import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { glob } from 'tinyglobby';
import { applyJobQueueMigrations } from '../../backend/src/adapters/migrations.js';
import {
  createDatabase,
  dropDatabase,
  executeSql,
  getDatabaseUrl,
} from '../../dev/server/postgres.js';

const MIGRATIONS_DIRECTORY = new URL('../../backend/prisma/migrations', import.meta.url);

export async function createEmptyDatabase() {
  const name = `sarsarti_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(name);
  return { name, url: getDatabaseUrl(name), drop: () => dropDatabase(name) };
}

/** Executes the migration files directly, which is seconds faster than starting the Prisma CLI. */
export async function createMigratedDatabase() {
  const database = await createEmptyDatabase();
  const paths = await glob('*/migration.sql', { cwd: MIGRATIONS_DIRECTORY, absolute: true });
  for (const path of paths.sort()) await executeSql(database.url, await readFile(path, 'utf8'));
  await applyJobQueueMigrations(database.url);
  return database;
}
