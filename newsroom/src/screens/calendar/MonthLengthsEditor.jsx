import { useState } from 'react';
import {
  Alert,
  Badge,
  Button,
  Group,
  Paper,
  SimpleGrid,
  Stack,
  Text,
  TextInput,
} from '@mantine/core';
import { convertBsToAd, getMonthLengths, isYearConfirmed } from '@sarsarti/rules/bikramSambat.js';
import { BS_MONTH_NAMES, formatAdDate } from '@sarsarti/rules/dateFormats.js';
import { bsYearRequestSchema } from '@sarsarti/rules/schemas/calendar.js';
import RestoredEditsNotice from '../../components/RestoredEditsNotice.jsx';
import { useConfirmBsYear, useResetBsYear } from '../../state/calendar.js';
import { useUnsavedFields } from '../../state/unsavedEdits.js';
import { useSchemaForm } from '../../utils/useSchemaForm.js';
import YearSelect from './YearSelect.jsx';

function MonthLengthsForm({ year, corrections }) {
  const form = useSchemaForm(bsYearRequestSchema, {
    values: { monthLengths: getMonthLengths(year, corrections) },
  });
  const unsaved = useUnsavedFields(form, `monthLengths:${year}`);
  const confirmYear = useConfirmBsYear({ onSaved: unsaved.clearEdits });
  const resetYear = useResetBsYear({ onSaved: unsaved.discardEdits });
  const errors = form.formState.errors.monthLengths;
  const yearError = errors?.message ?? errors?.root?.message;
  const typedLengths = bsYearRequestSchema.safeParse(form.watch()).data?.monthLengths;
  const submit = form.handleSubmit((fields) =>
    confirmYear.mutate({ year, ...fields }, { onError: form.showServerErrors }),
  );

  function describeMonthStart(month) {
    if (!typedLengths) return 'Starts …';
    const adDate = convertBsToAd({ year, month, day: 1 }, { ...corrections, [year]: typedLengths });
    return `Starts ${formatAdDate(adDate, 'en')}`;
  }

  return (
    <Stack component="form" onSubmit={submit}>
      {unsaved.isRestored && <RestoredEditsNotice onDiscard={unsaved.discardEdits} />}
      <SimpleGrid cols={{ base: 2, sm: 3, md: 4 }}>
        {BS_MONTH_NAMES.en.map((name, index) => (
          <TextInput
            key={name}
            label={name}
            description={describeMonthStart(index + 1)}
            inputWrapperOrder={['label', 'input', 'description', 'error']}
            inputMode="numeric"
            error={errors?.[index]?.message}
            {...form.register(`monthLengths.${index}`, { deps: 'monthLengths' })}
          />
        ))}
      </SimpleGrid>
      {yearError && <Alert color="red">{yearError}</Alert>}
      <Group justify="flex-end">
        {year in corrections && (
          <Button
            variant="subtle"
            loading={resetYear.isPending}
            onClick={() => resetYear.mutate(year)}
          >
            Restore the default
          </Button>
        )}
        <Button type="submit" loading={confirmYear.isPending}>
          Confirm {year}
        </Button>
      </Group>
    </Stack>
  );
}

export default function MonthLengthsEditor({ initialYear, corrections }) {
  const [year, setYear] = useState(initialYear);
  const isConfirmed = isYearConfirmed(year, corrections);
  return (
    <Paper p="md">
      <Stack>
        <Group>
          <YearSelect value={year} onChange={setYear} />
          <Badge color={isConfirmed ? 'green' : 'flame'}>
            {isConfirmed ? 'Confirmed' : 'Provisional'}
          </Badge>
        </Group>
        <Text size="sm" c="secondary">
          Compare the days in each month with the official calendar. A change moves every later BS
          date in the app.
        </Text>
        <MonthLengthsForm key={year} year={year} corrections={corrections} />
      </Stack>
    </Paper>
  );
}
