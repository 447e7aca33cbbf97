/**
 * Runs `operation` with a copy of `services` whose `db` is a transaction. A nested call joins the
 * outer transaction, so lib functions compose.
 */
export function runInTransaction(services, operation) {
  if (services.isInTransaction) return operation(services);
  return services.db.$transaction((db) => operation({ ...services, db, isInTransaction: true }));
}

/** Like runInTransaction, but transactions with the same `lockName` run one at a time. */
export function runExclusively(services, lockName, operation) {
  return runInTransaction(services, async (transaction) => {
    const { db } = transaction;
    await db.$executeRaw`SELECT pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`;
    return operation(transaction);
  });
}
