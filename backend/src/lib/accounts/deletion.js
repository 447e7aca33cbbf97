// Deletion has two steps: the request closes the account, and a job erases its data.
import { consumeSignInCode } from '../auth/signInCodes.js';
import { NotFoundError } from '../errors.js';
import { enqueueJob } from '../jobQueue.js';
import { assertNotLastAdmin } from '../staff.js';
import { runInTransaction } from '../transaction.js';
import { addSuspendedAddress } from './suspendedAddresses.js';

export const ERASE_ACCOUNT_JOB = 'eraseAccount';

/** Ends every session, hides the user's posts and frees the address for a new account. */
export function deleteAccount(services, userId) {
  return runInTransaction(services, async (transaction) => {
    const { db, clock } = transaction;
    await assertNotLastAdmin(transaction, userId);
    const user = await db.user.findUnique({ where: { id: userId, deletedAt: null } });
    if (user?.status === 'suspended') await addSuspendedAddress(transaction, user.address);
    await db.session.deleteMany({ where: { userId } });
    await db.user.updateMany({
      where: { id: userId },
      data: {
        address: null,
        displayName: '',
        avatarId: null,
        role: 'member',
        deletedAt: clock.now(),
      },
    });
    await enqueueJob(transaction, ERASE_ACCOUNT_JOB, { userId });
  });
}

/** Deletes the account of `credential.address`, for a member who has no app to sign in with. */
export async function deleteAccountByCredential(services, credential) {
  await consumeSignInCode(services, credential);
  const user = await services.db.user.findUnique({ where: { address: credential.address } });
  if (!user) throw new NotFoundError('Account');
  await deleteAccount(services, user.id);
}

/** Removes a deleted account's rows and files. Images that the newsroom has used are kept. */
export async function eraseAccount({ db, mediaStore }, { userId }) {
  const user = await db.user.findUnique({ where: { id: userId } });
  if (!user?.deletedAt) return;

  // The User row is deleted last, so a retry after a failure still finds everything that remains.
  const personalUploads = { uploaderId: userId, isEditorial: false };
  const uploads = await db.media.findMany({ where: personalUploads, select: { id: true } });
  for (const { id } of uploads) await mediaStore.remove(id);
  await db.post.deleteMany({ where: { authorId: userId } });
  await db.story.deleteMany({ where: { authorId: userId, kind: 'community' } });
  await db.story.updateMany({ where: { authorId: userId }, data: { authorId: null } });
  await db.media.deleteMany({ where: personalUploads });
  await db.device.deleteMany({ where: { userId } });
  await db.auditEntry.updateMany({
    where: { targetId: userId },
    data: { targetId: null, label: 'Deleted account' },
  });
  // Foreign keys cascade to the remaining rows, and triggers correct the counts.
  await db.user.deleteMany({ where: { id: userId } });
}
