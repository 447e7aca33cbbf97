import assert from 'node:assert/strict';
import { test } from 'node:test';
import jwt from 'jsonwebtoken';
import { runPrismaCommand } from '../../backend/src/adapters/migrations.js';
import { executeSql } from '../../dev/server/postgres.js';
import {
  createEmptyDatabase,
  createMigratedDatabase,
  executeMigrations,
} from '../support/database.js';
import { startTestServer } from '../support/testServer.js';

const LAST_MIGRATION_OF_1_0_0 = '20270109055826_member_indexes';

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

test('a session stored by 1.0.0 is valid after the upgrade', async (context) => {
  const database = await createEmptyDatabase();
  await executeMigrations(database.url, (name) => name <= LAST_MIGRATION_OF_1_0_0);
  await executeSql(
    database.url,
    `INSERT INTO "User" (id, address, "displayName", "termsAcceptedAt", "createdAt")
       VALUES ('maya', 'maya@example.com', 'Maya', '2027-01-01', '2027-01-01');
     INSERT INTO "Session" (id, "userId", "expiresAt") VALUES ('session', 'maya', '2027-06-01')`,
  );
  await executeMigrations(database.url, (name) => name > LAST_MIGRATION_OF_1_0_0);
  const server = await startTestServer({ environment: { DATABASE_URL: database.url } });
  context.after(() => server.stop().then(database.drop));

  const token = jwt.sign({ sid: 'session' }, server.services.secretKey);
  const { body } = await server.createGuest({ token }).get('/account').expect(200);
  assert.equal(body.displayName, 'Maya');
});
