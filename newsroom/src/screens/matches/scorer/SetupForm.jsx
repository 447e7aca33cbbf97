import { Button, NativeSelect, SimpleGrid, Stack, Textarea } from '@mantine/core';
import { z } from 'zod';
import { matchSetupSchema, squadSchema } from '@sarsarti/rules/schemas/matchEvent.js';
import RestoredEditsNotice from '../../../components/RestoredEditsNotice.jsx';
import { useSaveSetup } from '../../../state/matches.js';
import { useUnsavedFields } from '../../../state/unsavedEdits.js';
import { useSchemaForm } from '../../../utils/useSchemaForm.js';
import MatchField from '../MatchField.jsx';
import { buildTeamOptions, splitNames } from './eventForms.js';

const DEFAULT_SETUP = { overs: 20, squads: [[], []], toss: { winnerIndex: 0, decision: 'bat' } };
const TOSS_DECISIONS = [
  { value: 'bat', label: 'Bat' },
  { value: 'field', label: 'Field' },
];

const formSchema = matchSetupSchema.extend({
  squads: z.array(z.preprocess(splitNames, squadSchema)),
});

export default function SetupForm({ scorebook, onDone }) {
  const setup = scorebook.setup ?? DEFAULT_SETUP;
  const form = useSchemaForm(formSchema, {
    defaultValues: { ...setup, squads: setup.squads.map((names) => names.join('\n')) },
  });
  const unsaved = useUnsavedFields(form, `matchSetup:${scorebook.id}`);
  const saveSetup = useSaveSetup(scorebook.id, { onSaved: unsaved.clearEdits });
  const handleSubmit = form.handleSubmit((values) =>
    saveSetup.mutate(values, { onSuccess: onDone }),
  );

  return (
    <Stack component="form" noValidate onSubmit={handleSubmit}>
      {unsaved.isRestored && <RestoredEditsNotice onDiscard={unsaved.discardEdits} />}
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        {scorebook.teams.map((team, index) => (
          <MatchField
            key={team}
            form={form}
            name={`squads.${index}`}
            label={`${team} squad`}
            description="One player a line, in batting order"
            Input={Textarea}
            rows={11}
          />
        ))}
      </SimpleGrid>
      <SimpleGrid cols={{ base: 1, xs: 3 }}>
        <MatchField form={form} name="overs" label="Overs a side" inputMode="numeric" />
        <MatchField
          form={form}
          name="toss.winnerIndex"
          label="Toss won by"
          Input={NativeSelect}
          data={buildTeamOptions(scorebook.teams)}
        />
        <MatchField
          form={form}
          name="toss.decision"
          label="Chose to"
          Input={NativeSelect}
          data={TOSS_DECISIONS}
        />
      </SimpleGrid>
      <Button type="submit" loading={saveSetup.isPending}>
        Save squads and toss
      </Button>
    </Stack>
  );
}
