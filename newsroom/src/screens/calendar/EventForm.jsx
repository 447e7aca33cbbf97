import { Button, Checkbox, NativeSelect, Stack, TextInput } from '@mantine/core';
import { HOLIDAY_SCOPE_NAMES, HOLIDAY_SCOPES } from '@sarsarti/rules/calendar.js';
import { eventRequestSchema } from '@sarsarti/rules/schemas/calendar.js';
import RestoredEditsNotice from '../../components/RestoredEditsNotice.jsx';
import { useSaveEvent } from '../../state/calendar.js';
import { useUnsavedFields } from '../../state/unsavedEdits.js';
import { useSchemaForm } from '../../utils/useSchemaForm.js';

const SCOPE_OPTIONS = HOLIDAY_SCOPES.map((value) => ({
  value,
  label: HOLIDAY_SCOPE_NAMES[value].en,
}));

export default function EventForm({ event, onSaved }) {
  const form = useSchemaForm(eventRequestSchema, { defaultValues: event });
  const unsaved = useUnsavedFields(form, `event:${event.id ?? event.bsDate}`);
  const saveEvent = useSaveEvent({ onSaved: unsaved.clearEdits });
  const getFieldProps = (name) => ({
    ...form.register(name),
    error: form.formState.errors[name]?.message,
  });
  const submit = form.handleSubmit((fields) =>
    saveEvent.mutate(
      { id: event.id, ...fields },
      { onSuccess: onSaved, onError: form.showServerErrors },
    ),
  );

  return (
    <Stack component="form" onSubmit={submit}>
      {unsaved.isRestored && <RestoredEditsNotice onDiscard={unsaved.discardEdits} />}
      <TextInput label="Name in Nepali" lang="ne" data-autofocus {...getFieldProps('nameNe')} />
      <TextInput label="Name in English" {...getFieldProps('nameEn')} />
      <TextInput label="BS date" {...getFieldProps('bsDate')} />
      <Checkbox label="Public holiday" {...getFieldProps('isHoliday')} />
      {form.watch('isHoliday') && (
        <NativeSelect label="Applies to" data={SCOPE_OPTIONS} {...getFieldProps('scope')} />
      )}
      <Button type="submit" loading={saveEvent.isPending}>
        Save event
      </Button>
    </Stack>
  );
}
