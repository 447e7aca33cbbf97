// The member's blocked accounts. A block applies on the device at once, offline too, and stays
// marked as unsent until the server has it.
import { useMutation, useQuery } from '@tanstack/react-query';
import { z } from 'zod';
import { useShallow } from 'zustand/react/shallow';
import { blockedAccountSchema } from '@sarsarti/rules/schemas/report.js';
import { deleteBlock, fetchBlocks, putBlock } from '../services/api/blocks.js';
import { createMemberStash } from './memberStash.js';
import { createPersistedStore } from './persistedStore.js';
import { getMember } from './session.js';
import { showErrorToast } from './toasts.js';

// The server will never accept a block that it answered with one of these statuses.
const REJECTION_STATUSES = [400, 403, 404, 409];

const storedAccountSchema = blockedAccountSchema.extend({ isUnsent: z.boolean().optional() });
const useBlocks = createPersistedStore(
  'blocks',
  z.object({ accounts: z.array(storedAccountSchema).catch([]) }),
);
const blockStash = createMemberStash('blockStash', z.array(storedAccountSchema));

const getUnsentAccounts = () => useBlocks.getState().accounts.filter(({ isUnsent }) => isUnsent);
const omitAccount = (accounts, id) => accounts.filter((account) => account.id !== id);

function updateAccounts(update) {
  useBlocks.setState(({ accounts }) => ({ accounts: update(accounts) }));
}

async function sendBlock({ id, displayName }) {
  try {
    await putBlock(id);
    updateAccounts((accounts) =>
      accounts.map((account) => (account.id === id ? { id, displayName } : account)),
    );
  } catch (error) {
    if (!REJECTION_STATUSES.includes(error.status)) return;
    updateAccounts((accounts) => omitAccount(accounts, id));
    showErrorToast(error);
  }
}

async function syncBlocks() {
  if (!getMember()) return;
  await Promise.all(getUnsentAccounts().map(sendBlock));
  const stateAtRequest = useBlocks.getState();
  const { items } = await fetchBlocks();
  // A block, unblock or sign-out during the request makes the response obsolete.
  if (useBlocks.getState() === stateAtRequest && getUnsentAccounts().length === 0) {
    useBlocks.setState({ accounts: items });
  }
}

/** `account` is `{ id, displayName }`. */
export function blockAccount(account) {
  updateAccounts((accounts) => [
    { ...account, isUnsent: true },
    ...omitAccount(accounts, account.id),
  ]);
  sendBlock(account);
}

export function useUnblockAccount({ onSuccess }) {
  return useMutation({
    async mutationFn(id) {
      await deleteBlock(id);
      updateAccounts((accounts) => omitAccount(accounts, id));
    },
    onSuccess,
    onError: showErrorToast,
  });
}

/** Returns the ids of the authors whom the member has blocked. */
export function useBlockedAuthorIds() {
  return useBlocks(useShallow(({ accounts }) => accounts.map((account) => account.id)));
}

/** Returns the list as a query result. An empty list is shown only once the server confirms it. */
export function useBlockedAccounts() {
  const accounts = useBlocks((blocks) => blocks.accounts);
  const { isSuccess, error, refetch } = useQuery({
    queryKey: ['blocksSync'],
    queryFn: () => syncBlocks().then(() => null),
    gcTime: 0,
  });
  return { data: isSuccess || accounts.length > 0 ? accounts : undefined, error, refetch };
}

export const blocksSubject = {
  stores: [useBlocks, blockStash.store],
  sync: syncBlocks,
  hasUnsentChanges: () => getUnsentAccounts().length > 0,
  clearMemberData: () => useBlocks.setState({ accounts: [] }),
  stashUnsentChanges(userId) {
    if (getUnsentAccounts().length > 0) blockStash.putValue(userId, getUnsentAccounts());
  },
  restoreUnsentChanges(userId) {
    const accounts = blockStash.takeValue(userId);
    if (accounts) useBlocks.setState({ accounts });
  },
};
