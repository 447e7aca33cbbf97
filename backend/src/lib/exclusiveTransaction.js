import { runInTransaction } from './transaction.js';

/** Like runInTransaction, but transactions with the same `lockName` run one at a time. */
export function runExclusively(services, lockName, operation) {
  return runInTransaction(services, async (transaction) => {
    await transaction.db
      .$executeRaw`SELECT pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`;
    return operation(transaction);
  });
}
