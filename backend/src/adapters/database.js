import { hash } from 'node:crypto';
import { PrismaPg } from '@prisma/adapter-pg';
import { PrismaClient } from '@prisma/client';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
const TRANSACTION_TIMEOUT_MS = 30_000;

/** Returns the Prisma client and its pool, which the job runner and rate limiter share. */
export function connectDatabase({ databaseUrl, databasePoolSize }, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Detects a database host that vanishes without closing its connections.
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    // Prisma sends and reads timestamps without an offset, so the session must be in UTC.
    // JIT compilation takes far longer than any of these short queries.
    options: '-c TimeZone=UTC -c jit=off',
  });
  // Without these listeners, a dropped connection would crash the process.
  const logConnectionError = (error) => logger.warn({ error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  const db = new PrismaClient({
    adapter: new PrismaPg(pool, { statementNameGenerator: ({ sql }) => hash('sha1', sql) }),
    transactionOptions: { maxWait: CONNECTION_TIMEOUT_MS, timeout: TRANSACTION_TIMEOUT_MS },
  });

  async function close() {
    await db.$disconnect();
    await pool.end();
  }

  return { db, pool, close };
}
