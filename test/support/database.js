import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { basename, dirname } from 'node:path';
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
export async function executeMigrations(databaseUrl, isSelected = () => true) {
  const paths = await glob('*/migration.sql', { cwd: MIGRATIONS_DIRECTORY, absolute: true });
  for (const path of paths.sort()) {
    const name = basename(dirname(path));
    if (isSelected(name)) await executeSql(databaseUrl, await readFile(path, 'utf8'));
  }
}

export async function createMigratedDatabase() {
  const database = await createEmptyDatabase();
  await executeMigrations(database.url);
  await applyJobQueueMigrations(database.url);
  return database;
}
