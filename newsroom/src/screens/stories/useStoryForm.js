import { useEffect, useMemo, useState } from 'react';
import { useBsCorrections } from '../../state/calendar.js';
import { useUnsavedEdits } from '../../state/unsavedEdits.js';
import { useSchemaForm } from '../../utils/useSchemaForm.js';
import { createStoryFormSchema, findChanges, toFormValues } from './storyForm.js';

const createIdempotencyKey = () => crypto.getRandomValues(new Uint32Array(4)).join('-');
const isEmpty = (changes) => Object.keys(changes).length === 0;

/**
 * The form of `story`, which is undefined for a new one. Every change is stored in the browser with
 * the version that it was made on. Without changes, the form follows the server's story.
 */
export function useStoryForm(story) {
  const savedValues = useMemo(() => toFormValues(story), [story]);
  const [edits, setEdits, clearEdits] = useUnsavedEdits(`story:${story?.id ?? 'new'}`);
  const [restoredKey] = useState(edits?.idempotencyKey);
  const schema = createStoryFormSchema(useBsCorrections());
  const form = useSchemaForm(schema, { defaultValues: edits?.values ?? savedValues });
  const { reset, watch } = form;
  const version = story?.version;

  useEffect(() => {
    const subscription = watch((values, { name }) => {
      // A reset has no field name.
      if (!name) return;
      const base = { version, baseValues: savedValues, idempotencyKey: createIdempotencyKey() };
      setEdits((previous) => ({ ...base, ...previous, values }));
    });
    return () => subscription.unsubscribe();
  }, [watch, setEdits, savedValues, version]);

  // Edits are obsolete once they are reverted, or equal the story because a save reached it.
  const hasEdits =
    edits !== undefined &&
    [edits.baseValues, savedValues].every((base) => !isEmpty(findChanges(base, edits.values)));

  useEffect(() => {
    if (edits && !hasEdits) clearEdits();
  }, [edits, hasEdits, clearEdits]);

  useEffect(() => {
    if (!hasEdits) reset(savedValues);
  }, [hasEdits, reset, savedValues]);

  /** Applies the fields that this editor changed to the newest version of the story. */
  function rebaseEdits() {
    const values = { ...savedValues, ...findChanges(edits.baseValues, edits.values) };
    reset(values);
    setEdits({ ...edits, version, baseValues: savedValues, values });
  }

  return {
    form,
    hasEdits,
    isRestored: hasEdits && edits.idempotencyKey === restoredKey,
    changes: hasEdits ? findChanges(savedValues, edits.values) : {},
    concurrentChanges:
      hasEdits && edits.version !== version ? findChanges(edits.baseValues, savedValues) : null,
    version: hasEdits ? edits.version : version,
    idempotencyKey: edits?.idempotencyKey,
    renewIdempotencyKey: () => setEdits({ ...edits, idempotencyKey: createIdempotencyKey() }),
    rebaseEdits,
    clearEdits,
  };
}
