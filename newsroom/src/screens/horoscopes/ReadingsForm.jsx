// The 24 readings of a date. Unpublished text stays in its field when the date changes.
import { useState } from 'react';
import { Badge, Button, Grid, Group, Paper, Stack, Text, Textarea } from '@mantine/core';
import { getHotkeyHandler } from '@mantine/hooks';
import { Controller } from 'react-hook-form';
import { LANGUAGES } from '@sarsarti/rules/schemas/common.js';
import { readingsRequestSchema } from '@sarsarti/rules/schemas/horoscope.js';
import { countSigns, SIGN_DETAILS, SIGNS } from '@sarsarti/rules/signs.js';
import { usePublishReadings } from '../../state/horoscopes.js';
import { useSchemaForm } from '../../utils/useSchemaForm.js';
import PasteBox from './PasteBox.jsx';

export const LANGUAGE_NAMES = { ne: 'Nepali', en: 'English' };

const getIndex = ({ sign, language }) =>
  SIGNS.indexOf(sign) * LANGUAGES.length + LANGUAGES.indexOf(language);
const getFieldName = (reading) => `readings.${getIndex(reading)}.text`;

function toFormValues(publishedReadings) {
  const readings = SIGNS.flatMap((sign) =>
    LANGUAGES.map((language) => ({ sign, language, text: '' })),
  );
  for (const reading of publishedReadings) readings[getIndex(reading)].text = reading.text;
  return { readings };
}

function SignFields({ sign, control }) {
  const { en, ne } = SIGN_DETAILS[sign];
  return (
    <Grid gap="xs">
      <Grid.Col span={{ base: 12, sm: 2 }}>
        <Text fw={700} lang="ne" span mr="xs">
          {ne}
        </Text>
        <Text size="sm" c="dimmed" span>
          {en}
        </Text>
      </Grid.Col>
      {LANGUAGES.map((language) => (
        <Grid.Col key={language} span={{ base: 12, sm: 5 }}>
          <Controller
            control={control}
            name={getFieldName({ sign, language })}
            render={({ field, fieldState }) => (
              <Textarea
                aria-label={`${en} in ${LANGUAGE_NAMES[language]}`}
                placeholder={LANGUAGE_NAMES[language]}
                lang={language}
                autosize
                error={fieldState.error?.message}
                {...field}
              />
            )}
          />
        </Grid.Col>
      ))}
    </Grid>
  );
}

export default function ReadingsForm({ date, publishedReadings, isLoading }) {
  const publishReadings = usePublishReadings();
  const [publishCount, setPublishCount] = useState(0);
  const form = useSchemaForm(readingsRequestSchema, {
    values: toFormValues(publishedReadings),
    resetOptions: { keepDirtyValues: true },
  });
  const hasChanges = Boolean(form.formState.dirtyFields.readings?.some((fields) => fields?.text));
  const signCount = countSigns(publishedReadings);

  function fillFields(readings) {
    for (const reading of readings)
      form.setValue(getFieldName(reading), reading.text, { shouldDirty: true });
  }

  function clearChanges({ items }) {
    form.reset(toFormValues(items), { keepDirtyValues: false });
    setPublishCount(publishCount + 1);
  }

  const submit = form.handleSubmit((fields) => {
    if (hasChanges && !isLoading)
      publishReadings.mutate({ date, ...fields }, { onSuccess: clearChanges });
  });

  return (
    <Stack component="form" onSubmit={submit} onKeyDown={getHotkeyHandler([['mod+Enter', submit]])}>
      <PasteBox key={publishCount} onChange={fillFields} />
      <Paper p="md">
        <Stack gap="sm">
          {SIGNS.map((sign) => (
            <SignFields key={sign} sign={sign} control={form.control} />
          ))}
        </Stack>
      </Paper>
      <Paper p="sm" pos="sticky" bottom={8} shadow="md">
        <Group gap="xs">
          <Badge color={signCount === SIGNS.length ? 'green' : 'flame'} mr="auto">
            {signCount} of {SIGNS.length} signs published
          </Badge>
          <Text size="xs" c="dimmed" visibleFrom="sm">
            Ctrl + Enter
          </Text>
          <Button
            type="submit"
            disabled={!hasChanges}
            loading={isLoading || publishReadings.isPending}
          >
            Publish
          </Button>
        </Group>
      </Paper>
    </Stack>
  );
}
