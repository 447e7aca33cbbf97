import { recordAudit } from './audit.js';
import { runInTransaction } from './transaction.js';

/** Gives `address` a role, and creates the account if it has never signed in. */
export function assignRole(services, { address, role, actor }) {
  return runInTransaction(services, async (transaction) => {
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
