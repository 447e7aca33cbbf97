import pg from 'pg';
import { waitUntil } from './waitUntil.js';

/** Blocks writes to `tableName`, which holds a request or a job in mid-transaction. */
export async function lockTable(server, tableName) {
  const table = pg.escapeIdentifier(tableName);
  const connection = await server.services.pool.connect();
  await connection.query(`BEGIN; LOCK TABLE ${table} IN SHARE MODE`);

  async function hasBlockedWriter() {
    const sql =
      'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))';
    return (await connection.query(sql)).rowCount > 0;
  }

  return {
    waitForWriter: () => waitUntil(hasBlockedWriter),
    async release() {
      await connection.query('ROLLBACK');
      connection.release();
    },
  };
}
