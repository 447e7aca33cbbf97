import { Alert, Button, NativeSelect, SimpleGrid, Stack } from '@mantine/core';
import { quickEntrySchema } from '@sarsarti/rules/schemas/match.js';
import RestoredEditsNotice from '../../components/RestoredEditsNotice.jsx';
import { useSaveMatch } from '../../state/matches.js';
import { useUnsavedFields } from '../../state/unsavedEdits.js';
import { useSchemaForm } from '../../utils/useSchemaForm.js';
import MatchField from './MatchField.jsx';
import { STATUS_OPTIONS } from './StatusBadge.jsx';

export default function QuickEntryForm({ match, onDone }) {
  const form = useSchemaForm(quickEntrySchema, { defaultValues: match });
  const unsaved = useUnsavedFields(form, `quickEntry:${match.id}`);
  const saveMatch = useSaveMatch(match.id, { onSaved: unsaved.clearEdits });
  const { dirtyFields } = form.formState;

  // Only edited fields are sent, so a new status text cannot put back a score that has moved on.
  function saveEditedFields(fields) {
    const isEdited = ([name]) => [dirtyFields[name]].flat().some(Boolean);
    const changes = Object.fromEntries(Object.entries(fields).filter(isEdited));
    saveMatch.mutate(changes, { onSuccess: onDone, onError: form.showServerErrors });
  }

  return (
    <Stack component="form" noValidate onSubmit={form.handleSubmit(saveEditedFields)}>
      {unsaved.isRestored && <RestoredEditsNotice onDiscard={unsaved.discardEdits} />}
      {match.liveSummary && (
        <Alert>This match is scored ball by ball. What you type lasts until the next ball.</Alert>
      )}
      <SimpleGrid cols={2}>
        {match.teams.map((team, index) => (
          <MatchField
            key={team}
            form={form}
            name={`scores.${index}`}
            label={team}
            placeholder="182/4 (18.2)"
            data-autofocus={index === 0 || undefined}
          />
        ))}
      </SimpleGrid>
      <MatchField
        form={form}
        name="status"
        label="Status"
        Input={NativeSelect}
        data={STATUS_OPTIONS}
      />
      <MatchField form={form} name="statusText" label="Status text" placeholder="Rain stops play" />
      <Button type="submit" loading={saveMatch.isPending}>
        Update score
      </Button>
    </Stack>
  );
}
