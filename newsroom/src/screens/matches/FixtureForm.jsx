import { Button, SimpleGrid, Stack } from '@mantine/core';
import { z } from 'zod';
import { fromNepalTime, toNepalDate, toNepalTime } from '@sarsarti/rules/nepalTime.js';
import { allowDevanagariDigits, dateSchema } from '@sarsarti/rules/schemas/common.js';
import { newMatchSchema } from '@sarsarti/rules/schemas/match.js';
import RestoredEditsNotice from '../../components/RestoredEditsNotice.jsx';
import { getNowMs } from '../../state/clock.js';
import { useSaveMatch } from '../../state/matches.js';
import { useUnsavedFields } from '../../state/unsavedEdits.js';
import { useSchemaForm } from '../../utils/useSchemaForm.js';
import MatchField from './MatchField.jsx';

const timeSchema = allowDevanagariDigits(
  z
    .string()
    .overwrite((time) => time.padStart('HH:MM'.length, '0'))
    .pipe(z.iso.time()),
);

const formSchema = newMatchSchema
  .omit({ startsAt: true })
  .extend({ date: dateSchema, time: timeSchema })
  .transform(({ date, time, ...fields }) => ({
    ...fields,
    startsAt: fromNepalTime(date, time).toISOString(),
  }));

/** Adds a match or, given `match`, changes its teams, time and captions. */
export default function FixtureForm({ match, onDone }) {
  const startsAt = match?.startsAt ?? getNowMs();
  const form = useSchemaForm(formSchema, {
    defaultValues: {
      teams: ['', ''],
      ...match,
      date: toNepalDate(startsAt),
      time: toNepalTime(startsAt),
    },
  });
  const unsaved = useUnsavedFields(form, `match:${match?.id ?? 'new'}`);
  const saveMatch = useSaveMatch(match?.id, { onSaved: unsaved.clearEdits });
  const handleSubmit = form.handleSubmit((fields) =>
    saveMatch.mutate(fields, { onSuccess: onDone, onError: form.showServerErrors }),
  );

  return (
    <Stack component="form" noValidate onSubmit={handleSubmit}>
      {unsaved.isRestored && <RestoredEditsNotice onDiscard={unsaved.discardEdits} />}
      <SimpleGrid cols={2}>
        <MatchField form={form} name="teams.0" label="First team" data-autofocus />
        <MatchField form={form} name="teams.1" label="Second team" />
        <MatchField form={form} name="date" label="Date" description="AD, as YYYY-MM-DD" />
        <MatchField form={form} name="time" label="Start" description="Nepal time, 24-hour" />
      </SimpleGrid>
      <MatchField form={form} name="title" label="Title (optional)" placeholder="2nd T20" />
      <MatchField form={form} name="venue" label="Venue (optional)" placeholder="Kirtipur" />
      <Button type="submit" loading={saveMatch.isPending}>
        Save match
      </Button>
    </Stack>
  );
}
