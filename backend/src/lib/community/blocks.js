// A member's blocked accounts. lib/stories/visibleStories.js applies them.
import { ConflictError, NotFoundError, ValidationError } from '../errors.js';

const MAX_BLOCKS = 2000;

export async function blockAccount({ db, clock }, { viewer, id }) {
  if (id === viewer.id) throw new ValidationError({ id: 'You cannot block yourself.' });
  if (!(await db.user.findUnique({ where: { id, deletedAt: null } }))) {
    throw new NotFoundError('Account');
  }
  if ((await db.block.count({ where: { blockerId: viewer.id } })) >= MAX_BLOCKS) {
    throw new ConflictError('too_many_blocks', `You can block at most ${MAX_BLOCKS} accounts.`);
  }
  await db.block.createMany({
    data: { blockerId: viewer.id, blockedId: id, createdAt: clock.now() },
    skipDuplicates: true,
  });
}

export async function unblockAccount({ db }, { viewer, id }) {
  await db.block.deleteMany({ where: { blockerId: viewer.id, blockedId: id } });
}

export async function listBlockedAccounts({ db }, { viewer }) {
  const blocks = await db.block.findMany({
    where: { blockerId: viewer.id, blocked: { deletedAt: null } },
    select: { blocked: { select: { id: true, displayName: true } } },
    orderBy: { createdAt: 'desc' },
  });
  return blocks.map((block) => block.blocked);
}
