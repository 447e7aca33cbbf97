// Members as moderators see them, without their addresses, and their suspension.
import { recordAudit } from '../audit.js';
import { ConflictError, NotFoundError } from '../errors.js';
import { findPage } from '../pagination.js';
import { runInTransaction } from '../transaction.js';
import { serializeUser } from '../users.js';

function serializeMember(services, user, eventCounts) {
  const { id, displayName, avatarUrl, role, status, createdAt } = serializeUser(services, user);
  const countEvents = (action) =>
    eventCounts.find((row) => row.authorId === id && row.action === action)?._count ?? 0;
  const history = {
    submitted: countEvents('submit'),
    approved: countEvents('approve'),
    rejected: countEvents('reject'),
    removed: countEvents('remove'),
  };
  return { id, displayName, avatarUrl, role, status, createdAt, history };
}

/** Serializes User rows, in order, each with its posting history. */
export async function serializeMembers(services, users) {
  const eventCounts = await services.db.postEvent.groupBy({
    by: ['authorId', 'action'],
    where: { authorId: { in: users.map((user) => user.id) } },
    _count: true,
  });
  return users.map((user) => serializeMember(services, user, eventCounts));
}

function buildSearchFilter(query) {
  // Prisma passes LIKE's wildcards through unescaped.
  const contains = query.replace(/[\\%_]/g, '\\$&');
  return { OR: [{ id: query }, { displayName: { contains, mode: 'insensitive' } }] };
}

/** `q` is part of a display name, or a member's id. */
export async function listMembers(services, { q, status, cursor }) {
  const page = await findPage(services.db.user, {
    where: {
      role: 'member',
      deletedAt: null,
      ...(status && { status }),
      ...(q && buildSearchFilter(q)),
    },
    timestampField: 'createdAt',
    cursor,
    serialize: (user) => user,
  });
  return { ...page, items: await serializeMembers(services, page.items) };
}

export function setMemberStatus(services, { actor, id, status }) {
  return runInTransaction(services, async (transaction) => {
    const user = await transaction.db.user.findUnique({ where: { id, deletedAt: null } });
    if (!user) throw new NotFoundError('Member');
    if (status === 'suspended' && user.role !== 'member') {
      throw new ConflictError('staff_account', 'A staff account cannot be suspended.');
    }
    if (user.status !== status) {
      await transaction.db.user.update({ where: { id }, data: { status } });
      const action = status === 'suspended' ? 'member.suspend' : 'member.reinstate';
      // The audit log outlives an account, so the label omits the member's name.
      await recordAudit(transaction, { actor, action, targetId: id, label: `Member ${id}` });
    }
    const [member] = await serializeMembers(transaction, [{ ...user, status }]);
    return member;
  });
}
