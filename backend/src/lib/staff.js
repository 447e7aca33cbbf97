import { recordAudit } from './audit.js';
import { ConflictError } from './errors.js';
import { runInTransaction } from './transaction.js';

/**
 * Throws if `userId` is the only active admin. Call it inside the transaction that removes the
 * role: it locks the admins' rows, so two admins cannot remove each other concurrently.
 */
export async function assertNotLastAdmin({ db }, userId) {
  const admins = await db.$queryRaw`
    SELECT id FROM "User" WHERE role = 'admin' AND status = 'active' ORDER BY id FOR NO KEY UPDATE`;
  if (admins.length === 1 && admins[0].id === userId) {
    throw new ConflictError('last_admin', 'This is the only admin. Add another admin first.');
  }
}

/** Gives `address` a role, and creates the account if it has never signed in. */
export function assignRole(services, { address, role, actor }) {
  return runInTransaction(services, async (transaction) => {
    const existingUser = await transaction.db.user.findUnique({ where: { address } });
    if (existingUser && role !== 'admin') await assertNotLastAdmin(transaction, existingUser.id);

    const user = await transaction.db.user.upsert({
      where: { address },
      create: { address, role, createdAt: services.clock.now() },
      update: { role },
    });
    await recordAudit(transaction, {
      actor,
      action: 'staff.assign',
      targetId: user.id,
      label: role,
    });
    return user;
  });
}
