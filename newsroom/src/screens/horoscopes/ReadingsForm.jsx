// The readings of a date. Unpublished edits belong to no date, so text pasted under the wrong one
// stays in its field when the date changes.
import { useState } from 'react';
import { Badge, Button, Grid, Group, Paper, Stack, Text, Textarea } from '@mantine/core';
import { getHotkeyHandler } from '@mantine/hooks';
import { LANGUAGES } from '@sarsarti/rules/schemas/common.js';
import { readingsRequestSchema, readingTextSchema } from '@sarsarti/rules/schemas/horoscope.js';
import { getParseOptions } from '@sarsarti/rules/schemas/messages.js';
import { countSigns, getReadingKey, SIGN_DETAILS, SIGNS } from '@sarsarti/rules/signs.js';
import KeyHint from '../../components/KeyHint.jsx';
import { usePublishReadings } from '../../state/horoscopes.js';
import { useUnsavedEdits } from '../../state/unsavedEdits.js';
import { LANGUAGE_NAMES } from '../../utils/languageNames.js';
import PasteBox from './PasteBox.jsx';

const indexReadings = (readings) =>
  Object.fromEntries(readings.map((reading) => [getReadingKey(reading), reading]));

function SignFields({ sign, readingsByKey, onChange }) {
  const { en, ne } = SIGN_DETAILS[sign];

  function renderField(language) {
    const text = readingsByKey[getReadingKey({ sign, language })]?.text ?? '';
    return (
      <Grid.Col key={language} span={{ base: 12, sm: 5 }}>
        <Textarea
          aria-label={`${en} in ${LANGUAGE_NAMES[language]}`}
          placeholder={LANGUAGE_NAMES[language]}
          lang={language}
          autosize
          value={text}
          error={readingTextSchema.safeParse(text, getParseOptions('en')).error?.issues[0].message}
          onChange={(event) => onChange([{ sign, language, text: event.target.value }])}
        />
      </Grid.Col>
    );
  }

  return (
    <Grid gap="xs">
      <Grid.Col span={{ base: 12, sm: 2 }} pt={6}>
        <Text fw={700} lang="ne" span mr="xs">
          {ne}
        </Text>
        <Text size="sm" c="dimmed" span>
          {en}
        </Text>
      </Grid.Col>
      {LANGUAGES.map(renderField)}
    </Grid>
  );
}

export default function ReadingsForm({ date, publishedReadings }) {
  const publishReadings = usePublishReadings({ onSaved: resetForm });
  const [edits = {}, setEdits, clearEdits] = useUnsavedEdits('horoscopes');
  const [pasteBoxKey, setPasteBoxKey] = useState(0);
  const readingsByKey = { ...indexReadings(publishedReadings), ...edits };
  const request = readingsRequestSchema.safeParse({ readings: Object.values(edits) });
  const signCount = countSigns(publishedReadings);

  const addEdits = (readings) => setEdits({ ...edits, ...indexReadings(readings) });

  function resetForm() {
    clearEdits();
    setPasteBoxKey(pasteBoxKey + 1);
  }

  function publishEdits() {
    if (request.success) publishReadings.mutate({ date, ...request.data });
  }

  return (
    <Stack onKeyDown={getHotkeyHandler([['mod+Enter', publishEdits]])}>
      <PasteBox key={pasteBoxKey} onChange={addEdits} />
      <Paper p="md">
        <Stack gap="sm">
          {SIGNS.map((sign) => (
            <SignFields key={sign} sign={sign} readingsByKey={readingsByKey} onChange={addEdits} />
          ))}
        </Stack>
      </Paper>
      <Paper p="sm" pos="sticky" bottom={0} shadow="md">
        <Group gap="xs" justify="flex-end">
          <Badge color={signCount === SIGNS.length ? 'green' : 'flame'} mr="auto">
            {signCount} of {SIGNS.length} signs published
          </Badge>
          {Object.keys(edits).length > 0 && (
            <Button variant="subtle" onClick={resetForm}>
              Discard changes
            </Button>
          )}

          <Button
            disabled={!request.success}
            loading={publishReadings.isPending}
            onClick={publishEdits}
          >
            Publish
            <KeyHint>Ctrl+Enter</KeyHint>
          </Button>
        </Group>
      </Paper>
    </Stack>
  );
}
