export async function deleteExpiredAuthRecords({ db, clock }) {
  const now = clock.now();
  await db.session.deleteMany({ where: { expiresAt: { lt: now } } });
  await db.signInCode.deleteMany({ where: { expiresAt: { lt: now } } });
  await db.suspendedAddress.deleteMany({ where: { expiresAt: { lt: now } } });
  await db.rateLimit.deleteMany({ where: { expire: { lt: now.getTime() } } });
}
