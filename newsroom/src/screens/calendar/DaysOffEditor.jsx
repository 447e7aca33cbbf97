import {
  Button,
  Checkbox,
  Group,
  Paper,
  SimpleGrid,
  Stack,
  Text,
  TextInput,
  Title,
} from '@mantine/core';
import { Controller } from 'react-hook-form';
import { convertAdToBs } from '@sarsarti/rules/bikramSambat.js';
import { formatAdDate, formatBsDate, WEEKDAY_NAMES } from '@sarsarti/rules/dateFormats.js';
import { createDayOffRuleFormSchema } from '@sarsarti/rules/schemas/dayOffRuleForm.js';
import DestructiveButton from '../../components/DestructiveButton.jsx';
import RestoredEditsNotice from '../../components/RestoredEditsNotice.jsx';
import { useDeleteDayOffRule, useSaveDayOffRule } from '../../state/calendar.js';
import { useUnsavedFields } from '../../state/unsavedEdits.js';
import { useSchemaForm } from '../../utils/useSchemaForm.js';

function RuleRow({ rule: { startsOn, weekdays }, corrections }) {
  const deleteRule = useDeleteDayOffRule();
  const bsDate = convertAdToBs(startsOn, corrections);
  return (
    <Group justify="space-between" wrap="nowrap">
      <div>
        <Text fw={500}>{weekdays.map((weekday) => WEEKDAY_NAMES.en[weekday]).join(', ')}</Text>
        <Text size="sm" c="dimmed">
          From {formatAdDate(startsOn, 'en')}
          {bsDate && ` (${formatBsDate(bsDate, 'en')})`}
        </Text>
      </div>
      <DestructiveButton
        question={`Delete the change of ${formatAdDate(startsOn, 'en')}?`}
        consequence="The days off before it apply again."
        isLoading={deleteRule.isPending}
        onConfirm={() => deleteRule.mutate(startsOn)}
      />
    </Group>
  );
}

function RuleForm({ corrections }) {
  const form = useSchemaForm(createDayOffRuleFormSchema(corrections), {
    defaultValues: { startsOn: '', weekdays: [] },
  });
  const unsaved = useUnsavedFields(form, 'daysOff');
  const saveRule = useSaveDayOffRule({ onSaved: unsaved.discardEdits });
  const { errors } = form.formState;
  const submit = form.handleSubmit((rule) =>
    saveRule.mutate(rule, { onError: form.showServerErrors }),
  );

  return (
    <Stack component="form" onSubmit={submit}>
      <Title order={2}>Change the days off</Title>
      {unsaved.isRestored && <RestoredEditsNotice onDiscard={unsaved.discardEdits} />}
      <TextInput
        label="From"
        description="In BS or AD. Earlier dates keep their days off."
        placeholder="2084-01-01"
        error={errors.startsOn?.message}
        {...form.register('startsOn')}
      />
      <Controller
        control={form.control}
        name="weekdays"
        render={({ field }) => (
          <Checkbox.Group label="Days off" error={errors.weekdays?.message} {...field}>
            <SimpleGrid cols={2} verticalSpacing={6} mt={4} mb="xs">
              {WEEKDAY_NAMES.en.map((name, weekday) => (
                <Checkbox key={name} label={name} value={String(weekday)} />
              ))}
            </SimpleGrid>
          </Checkbox.Group>
        )}
      />
      <Button type="submit" loading={saveRule.isPending}>
        Save days off
      </Button>
    </Stack>
  );
}

export default function DaysOffEditor({ rules, corrections }) {
  return (
    <SimpleGrid cols={{ base: 1, md: 2 }}>
      <Paper p="md">
        <Stack>
          <Title order={2}>Weekly days off</Title>
          {rules.toReversed().map((rule) => (
            <RuleRow key={rule.startsOn} rule={rule} corrections={corrections} />
          ))}
          {rules.length === 0 && <Text c="secondary">No weekday is marked as a day off.</Text>}
        </Stack>
      </Paper>
      <Paper p="md">
        <RuleForm corrections={corrections} />
      </Paper>
    </SimpleGrid>
  );
}
