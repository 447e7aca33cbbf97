export async function deleteExpiredAuthRecords({ db, clock }) {
  const now = clock.now();
  await db.session.deleteMany({ where: { expiresAt: { lt: now } } });
  await db.signInCode.deleteMany({ where: { expiresAt: { lt: now } } });
  await db.suspendedAddress.deleteMany({ where: { expiresAt: { lt: now } } });
  // Waiting for a locked counter could deadlock with a batch of increments.
  await db.$executeRaw`
    DELETE FROM "RateLimit" WHERE key IN (
      SELECT key FROM "RateLimit" WHERE expire < ${now.getTime()}::bigint FOR UPDATE SKIP LOCKED)`;
}
