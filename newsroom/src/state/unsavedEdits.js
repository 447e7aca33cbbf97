import { useLocalStorage } from '@mantine/hooks';
import { useEffect, useEffectEvent } from 'react';
import { get } from 'react-hook-form';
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

/**
 * Keeps the changed fields of a react-hook-form `form` as unsaved edits, and restores them when
 * the form mounts. Returns the function that discards them.
 */
export function useUnsavedFields(form, name) {
  const [fields, setFields, clearFields] = useUnsavedEdits(name);
  const { watch } = form;
  const { defaultValues } = form.formState;

  const restoreFields = useEffectEvent(() => {
    for (const [path, value] of Object.entries(fields ?? {})) {
      if (value !== undefined) form.setValue(path, value, { shouldDirty: true });
    }
  });
  useEffect(() => restoreFields(), []);

  useEffect(() => {
    const subscription = watch((values, { name: path }) => {
      // A reset has no field name.
      if (!path) return;
      const value = get(values, path);
      const isChanged = value !== get(defaultValues, path);
      setFields((previous) => ({ ...previous, [path]: isChanged ? value : undefined }));
    });
    return () => subscription.unsubscribe();
  }, [watch, setFields, defaultValues]);

  return clearFields;
}
