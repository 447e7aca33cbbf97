// Members as moderators see them, without their addresses, and their suspension.
import { Prisma } from '@prisma/client';
import { recordAudit } from '../audit.js';
import { ConflictError, NotFoundError } from '../errors.js';
import { buildPage, decodeCursor, PAGE_SIZE } from '../pagination.js';
import { runInTransaction } from '../transaction.js';
import { serializeUser } from '../users.js';

const { sql, empty } = Prisma;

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

// The expression of the index "User_displayName_words_idx".
const NAME_WORDS = sql`array_to_tsvector(array_remove(string_to_array(lower("displayName"), ' '), ''))`;

function buildSearchSource(query) {
  const toPrefixOperand = (word) => `'${word.replace(/['\\]/g, '$&$&')}':*`;
  const tsquery = query.split(/\s+/).map(toPrefixOperand).join(' & ');
  // OFFSET 0 keeps the planner from scanning every user in date order instead of the index.
  return sql`(SELECT * FROM "User"
    WHERE id = ${query} OR ${NAME_WORDS} @@ lower(${tsquery})::tsquery OFFSET 0)`;
}

/** `q` is a member's id, or the beginnings of words in a display name. */
export async function listMembers(services, { q, status, cursor }) {
  const position = cursor && decodeCursor(cursor);
  const users = await services.db.$queryRaw`
    SELECT * FROM ${q ? buildSearchSource(q) : sql`"User"`} account
    WHERE role = 'member' AND "deletedAt" IS NULL
      ${status ? sql`AND status = ${status}::"UserStatus"` : empty}
      ${position ? sql`AND ("createdAt", id) < (${position.timestamp}, ${position.id})` : empty}
    ORDER BY "createdAt" DESC, id DESC LIMIT ${PAGE_SIZE + 1}`;
  const page = buildPage(users, 'createdAt', (user) => user);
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
