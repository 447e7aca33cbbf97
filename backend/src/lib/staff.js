import { STAFF_ROLES } from '@sarsarti/rules/roles.js';
import { isSuspendedAddress } from './accounts/suspendedAddresses.js';
import { recordAudit } from './audit.js';
import { applyStaffSessionLifetime } from './auth/sessions.js';
import { ConflictError, NotFoundError } from './errors.js';
import { toSinglePage } from './pagination.js';
import { runInTransaction } from './transaction.js';

const STAFF_FILTER = { role: { in: STAFF_ROLES }, deletedAt: null };

function serializeStaffMember({ id, displayName, address, role, termsAcceptedAt }) {
  return { id, displayName, address, role, hasSignedIn: termsAcceptedAt !== null };
}

const createAddressConflict = (code, message) =>
  new ConflictError(code, message, { address: message });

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
    if (existingUser?.status === 'suspended' && role !== 'member') {
      throw createAddressConflict('member_suspended', 'Reinstate this suspended member first.');
    }
    // The operator's command, which has no actor and no APP_SECRET, overrides such a suspension.
    if (actor && (await isSuspendedAddress(transaction, address))) {
      const message =
        'This address is suspended. Ask its owner to sign in to the app, then reinstate them.';
      throw createAddressConflict('member_suspended', message);
    }
    if (existingUser && role !== 'admin') await assertNotLastAdmin(transaction, existingUser.id);

    const user = await transaction.db.user.upsert({
      where: { address },
      create: { address, role, createdAt: services.clock.now() },
      update: { role },
    });
    await applyStaffSessionLifetime(transaction, user.id);
    await recordAudit(transaction, {
      actor,
      action: role === 'member' ? 'staff.remove' : 'staff.assign',
      targetId: user.id,
      label: role,
    });
    return user;
  });
}

export async function listStaff({ db }) {
  const users = await db.user.findMany({ where: STAFF_FILTER, orderBy: { address: 'asc' } });
  return toSinglePage(users.map(serializeStaffMember));
}

export async function addStaffMember(services, { actor, address, role }) {
  const staffMember = await services.db.user.findUnique({ where: { address, ...STAFF_FILTER } });
  if (staffMember) {
    const message = `This person is already on the staff, as ${staffMember.role}.`;
    throw createAddressConflict('already_staff', message);
  }
  return serializeStaffMember(await assignRole(services, { actor, address, role }));
}

/** The role "member" removes the user from the staff. */
export async function changeStaffRole(services, { actor, id, role }) {
  const user = await services.db.user.findUnique({ where: { id, ...STAFF_FILTER } });
  if (!user) throw new NotFoundError('Staff member');
  return serializeStaffMember(await assignRole(services, { actor, address: user.address, role }));
}
