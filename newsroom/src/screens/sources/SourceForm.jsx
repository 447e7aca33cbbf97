import { Button, NativeSelect, Stack, TextInput } from '@mantine/core';
import {
  DEFAULT_POLL_INTERVAL_MINUTES,
  sourceRequestSchema,
} from '@sarsarti/rules/schemas/source.js';
import RestoredEditsNotice from '../../components/RestoredEditsNotice.jsx';
import { CATEGORY_OPTIONS } from '../../components/story/categoryOptions.js';
import { useSaveSource } from '../../state/sources.js';
import { useUnsavedFields } from '../../state/unsavedEdits.js';
import { useSchemaForm } from '../../utils/useSchemaForm.js';
import { SOURCE_KINDS } from './sourceKinds.js';

const KIND_OPTIONS = Object.entries(SOURCE_KINDS).map(([value, { label }]) => ({ value, label }));
const NEW_SOURCE = {
  kind: 'feed',
  name: '',
  url: '',
  intervalMinutes: DEFAULT_POLL_INTERVAL_MINUTES,
};

export default function SourceForm({ source = NEW_SOURCE, onDone }) {
  const defaultValues = { ...source, category: source.category ?? 'national' };
  const form = useSchemaForm(sourceRequestSchema, { defaultValues });
  const unsaved = useUnsavedFields(form, `source:${source.id ?? 'new'}`);
  const save = useSaveSource(source.id, { onSaved: unsaved.clearEdits });
  const kind = form.watch('kind');
  const getFieldProps = (name) => ({
    error: form.formState.errors[name]?.message,
    ...form.register(name),
  });

  function saveSource(input) {
    const category = kind === 'feed' ? input.category : null;
    save.mutate({ ...input, category }, { onSuccess: onDone, onError: form.showServerErrors });
  }

  return (
    <Stack component="form" noValidate onSubmit={form.handleSubmit(saveSource)}>
      {unsaved.isRestored && <RestoredEditsNotice onDiscard={unsaved.discardEdits} />}
      <NativeSelect label="Kind" data={KIND_OPTIONS} {...getFieldProps('kind')} />
      <TextInput
        label="Name"
        description={SOURCE_KINDS[kind].nameHint}
        data-autofocus
        {...getFieldProps('name')}
      />
      <TextInput
        label="Address"
        description={SOURCE_KINDS[kind].addressHint}
        inputMode="url"
        placeholder="https://"
        {...getFieldProps('url')}
      />
      {kind === 'feed' && (
        <NativeSelect
          label="Category"
          description="For items whose section matches none of ours."
          data={CATEGORY_OPTIONS}
          {...getFieldProps('category')}
        />
      )}
      <TextInput
        label="Minutes between checks"
        inputMode="numeric"
        {...getFieldProps('intervalMinutes')}
      />
      <Button type="submit" loading={save.isPending}>
        Save
      </Button>
    </Stack>
  );
}
