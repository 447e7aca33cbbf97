// The errors are real ones, so that a change in how pg or Prisma reports them fails here.
import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { connectDatabase } from '../../backend/src/adapters/database.js';
import { isTemporaryDatabaseError } from '../../backend/src/lib/databaseErrors.js';
import { useTestServer } from '../support/useTestServer.js';

const QUERY_METHODS = {
  'a pool query': ({ pool }, sql) => pool.query(sql),
  'a raw query': ({ db }, sql) => db.$executeRawUnsafe(sql),
  'a transaction': ({ db }, sql) => db.$transaction((client) => client.$executeRawUnsafe(sql)),
};

describe('isTemporaryDatabaseError', () => {
  const server = useTestServer();

  for (const [methodName, runSql] of Object.entries(QUERY_METHODS)) {
    it(`accepts a missing Unix socket in ${methodName}`, async (context) => {
      const databaseUrl = `postgresql://reader@localhost/news?host=${server.environment.MEDIA_DIR}`;
      const database = connectDatabase({ databaseUrl }, server.services.logger);
      context.after(database.close);
      await assert.rejects(runSql(database, 'SELECT 1'), isTemporaryDatabaseError);
    });

    it(`accepts a connection that PostgreSQL ends during ${methodName}`, async (context) => {
      const database = connectDatabase(server.services.settings, server.services.logger);
      context.after(database.close);
      const sql = 'SELECT pg_terminate_backend(pg_backend_pid())';
      await assert.rejects(runSql(database, sql), isTemporaryDatabaseError);
    });

    it(`rejects a division by zero in ${methodName}`, async () => {
      const isPermanent = (error) => !isTemporaryDatabaseError(error);
      await assert.rejects(runSql(server.services, 'SELECT 1 / 0'), isPermanent);
    });
  }
});
