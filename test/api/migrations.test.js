import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runPrismaCommand } from '../../backend/src/adapters/migrations.js';
import { createMigratedDatabase } from '../support/database.js';

test('the migrations produce the Prisma schema', async (context) => {
  const database = await createMigratedDatabase();
  context.after(database.drop);

  const { stdout } = await runPrismaCommand(database.url, [
    'migrate',
    'diff',
    '--from-config-datasource',
    '--to-schema=prisma/schema',
    '--script',
  ]);

  assert.equal(stdout.trim(), '-- This is an empty migration.');
});
