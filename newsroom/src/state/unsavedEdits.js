import { useLocalStorage } from '@mantine/hooks';
import { useSessionStore } from '../services/sessionStore.js';

/**
 * Returns `[edits, setEdits, clearEdits]`. The edits belong to the signed-in user and outlive a
 * reload or a sign-out; they are undefined when there are none.
 */
export function useUnsavedEdits(name) {
  const userId = useSessionStore((session) => session.user?.id);
  return useLocalStorage({
    key: `newsroom:edits:${userId}:${name}`,
    getInitialValueInEffect: false,
    // Another tab must not replace the text that is being typed in this one.
    sync: false,
  });
}
