import { deleteSuspendedAddress, hasSuspendedAccount } from '../accounts/suspendedAddresses.js';
import { setMemberStatus } from '../community/members.js';
import { moveGuestCompletions } from '../packs/guestCompletions.js';
import { moveGuestVotes } from '../polls/guestVotes.js';
import { runInTransaction } from '../transaction.js';
import { getUser } from '../users.js';
import { createSession } from './sessions.js';
import { consumeSignInCode } from './signInCodes.js';
import { signOutDevice } from './signOut.js';

/** Whether the account of `address` takes over a suspension. Call it before creating the account. */
async function inheritSuspension(transaction, address) {
  if (await deleteSuspendedAddress(transaction, address)) return true;
  const isNewAccount = (await transaction.db.user.count({ where: { address } })) === 0;
  return isNewAccount && hasSuspendedAccount(transaction, address);
}

/** Verifies the credential, creates the account on first sign-in, and opens a session. */
export async function signIn(services, { credential, termsAcceptedAt, deviceId }) {
  await consumeSignInCode(services, credential);

  const now = services.clock.now();
  // A device with a fast clock must not record an acceptance in the future.
  const acceptedAt = new Date(Math.min(Date.parse(termsAcceptedAt), now.getTime()));
  return runInTransaction(services, async (transaction) => {
    const wasSuspended = await inheritSuspension(transaction, credential.address);
    const user = await transaction.db.user.upsert({
      where: { address: credential.address },
      create: { address: credential.address, termsAcceptedAt: acceptedAt, createdAt: now },
      update: { termsAcceptedAt: acceptedAt },
    });
    if (wasSuspended && user.role === 'member') {
      await setMemberStatus(transaction, { actor: null, id: user.id, status: 'suspended' });
    }
    if (deviceId) {
      await signOutDevice(transaction, deviceId);
      await moveGuestCompletions(transaction, { deviceId, userId: user.id });
      await moveGuestVotes(transaction, { deviceId, userId: user.id });
    }
    const token = await createSession(transaction, user, deviceId);
    return { token, user: await getUser(transaction, user.id) };
  });
}
