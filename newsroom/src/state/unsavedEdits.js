import { useLocalStorage } from '@mantine/hooks';
import { useEffect, useEffectEvent, useState } from 'react';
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

// An input holds text even where its default is a number or null.
const toInputText = (value) => String(value ?? '');

/**
 * Keeps the changed fields of a react-hook-form `form` as unsaved edits, and restores them when
 * the form mounts. `clearEdits` deletes the stored copy; `discardEdits` also resets the form.
 */
export function useUnsavedFields(form, name) {
  const [fields, setFields, clearFields] = useUnsavedEdits(name);
  const [isRestored, setIsRestored] = useState(Object.keys(fields ?? {}).length > 0);
  const { watch } = form;
  const { defaultValues } = form.formState;

  const restoreFields = useEffectEvent(() => {
    for (const [path, value] of Object.entries(fields ?? {})) {
      if (value !== undefined) form.setValue(path, value, { shouldDirty: true });
    }
  });
  useEffect(() => restoreFields(), []);

  // useForm applies a changed `values` option in its own effect, field by field. Resubscribing on
  // every render skips those updates, which are not edits.
  useEffect(() => {
    const subscription = watch((values, { name: path }) => {
      // A reset has no field name.
      if (!path) return;
      const value = get(values, path);
      const isChanged = toInputText(value) !== toInputText(get(defaultValues, path));
      setFields((previous) => ({ ...previous, [path]: isChanged ? value : undefined }));
    });
    return () => subscription.unsubscribe();
  });

  function clearEdits() {
    clearFields();
    setIsRestored(false);
  }

  function discardEdits() {
    form.reset(undefined, { keepDirtyValues: false });
    clearEdits();
  }

  return { isRestored, clearEdits, discardEdits };
}
