import { useMutation, useQuery } from '@tanstack/react-query';
import { createSession, deleteSession, fetchAccount, requestCode } from '../services/api/auth.js';
import { useSessionStore } from '../services/sessionStore.js';
import { queryClient } from './queryClient.js';

/** Returns `{ user, isExpired, isLoading }`. The user is refetched, so a change of role takes effect. */
export function useSession() {
  const { token, user } = useSessionStore();
  const account = useQuery({
    queryKey: ['account', user?.id],
    queryFn: fetchAccount,
    enabled: token !== null,
    refetchOnMount: false,
    retryOnMount: false,
  });
  return {
    user: user && (account.data ?? user),
    isExpired: user !== null && token === null,
    isLoading: account.isLoading && !account.isFetched,
  };
}

export const useRequestCode = () => useMutation({ mutationFn: requestCode });

export function useSignIn() {
  return useMutation({
    mutationFn: (credential) =>
      createSession({ credential, termsAcceptedAt: new Date().toISOString() }),
    onSuccess(session) {
      useSessionStore.setState(session);
      queryClient.invalidateQueries();
    },
  });
}

export async function signOut() {
  // The browser forgets the token even when the server cannot be told.
  await deleteSession().catch(console.warn);
  useSessionStore.setState({ token: null, user: null });
  queryClient.clear();
}
