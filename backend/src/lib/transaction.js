/**
 * Runs `operation` with a copy of `services` whose `db` is a transaction. A nested call joins the
 * outer transaction, so lib functions compose.
 */
export function runInTransaction(services, operation) {
  if (services.isInTransaction) return operation(services);
  return services.db.$transaction((db) => operation({ ...services, db, isInTransaction: true }));
}
