import { useState } from 'react';
import {
  Badge,
  Button,
  Group,
  NativeSelect,
  Paper,
  Stack,
  Textarea,
  TextInput,
} from '@mantine/core';
import { getCompatibility } from '@sarsarti/rules/compatibility.js';
import { compatibilityRequestSchema } from '@sarsarti/rules/schemas/horoscope.js';
import { SIGN_DETAILS, SIGNS } from '@sarsarti/rules/signs.js';
import RestoredEditsNotice from '../../components/RestoredEditsNotice.jsx';
import { useDeleteOverride, useSaveOverride } from '../../state/horoscopes.js';
import { useUnsavedFields } from '../../state/unsavedEdits.js';
import { useSchemaForm } from '../../utils/useSchemaForm.js';

const SIGN_OPTIONS = SIGNS.map((value) => ({
  value,
  label: `${SIGN_DETAILS[value].en} · ${SIGN_DETAILS[value].ne}`,
}));
const PAIR_LABELS = { signA: 'First sign', signB: 'Second sign' };

function CompatibilityForm({ pair, pairKey, overrides }) {
  const compatibility = getCompatibility(pair, overrides);
  const isOverridden = overrides.includes(compatibility);
  const form = useSchemaForm(compatibilityRequestSchema, { values: compatibility });
  const unsaved = useUnsavedFields(form, `compatibility:${pairKey}`);
  const saveOverride = useSaveOverride({ onSaved: unsaved.clearEdits });
  const deleteOverride = useDeleteOverride({ onSaved: unsaved.discardEdits });
  const { errors } = form.formState;

  return (
    <Stack
      component="form"
      onSubmit={form.handleSubmit((fields) => saveOverride.mutate({ ...pair, ...fields }))}
    >
      {unsaved.isRestored && <RestoredEditsNotice onDiscard={unsaved.discardEdits} />}
      <TextInput
        label="Score, 0 to 100"
        w={140}
        inputMode="numeric"
        error={errors.score?.message}
        {...form.register('score')}
      />
      <Textarea
        label="Note in Nepali"
        lang="ne"
        autosize
        minRows={2}
        error={errors.noteNe?.message}
        {...form.register('noteNe')}
      />
      <Textarea
        label="Note in English"
        autosize
        minRows={2}
        error={errors.noteEn?.message}
        {...form.register('noteEn')}
      />
      <Group gap="xs">
        <Badge color={isOverridden ? 'accent' : 'muted'} mr="auto">
          {isOverridden ? 'Edited' : 'Default'}
        </Badge>
        {isOverridden && (
          <Button
            variant="subtle"
            loading={deleteOverride.isPending}
            onClick={() => deleteOverride.mutate(pair)}
          >
            Restore the default
          </Button>
        )}
        <Button type="submit" loading={saveOverride.isPending}>
          Save pair
        </Button>
      </Group>
    </Stack>
  );
}

export default function CompatibilityEditor({ overrides }) {
  const [pair, setPair] = useState({ signA: SIGNS[0], signB: SIGNS[1] });
  const pairKey = [pair.signA, pair.signB].sort().join(':');
  return (
    <Paper p="md" maw={720}>
      <Stack>
        <Group>
          {Object.entries(PAIR_LABELS).map(([name, label]) => (
            <NativeSelect
              key={name}
              label={label}
              data={SIGN_OPTIONS}
              value={pair[name]}
              onChange={(event) => setPair({ ...pair, [name]: event.target.value })}
            />
          ))}
        </Group>
        <CompatibilityForm key={pairKey} pair={pair} pairKey={pairKey} overrides={overrides} />
      </Stack>
    </Paper>
  );
}
