import {
  Button,
  Checkbox,
  Group,
  Input,
  Paper,
  Stack,
  Text,
  Textarea,
  TextInput,
} from '@mantine/core';
import { convertAdToBs } from '@sarsarti/rules/bikramSambat.js';
import { parseDate } from '@sarsarti/rules/dateParsing.js';
import { HOUR_MS, toNepalDate, toNepalTime } from '@sarsarti/rules/nepalTime.js';
import { useBsCorrections } from '../../state/calendar.js';
import { getNowMs } from '../../state/clock.js';
import { formatDay } from '../../utils/timestampLabels.js';
import { FIELD_LABELS, getFieldProps, hasBeenPublished } from './storyForm.js';

function ScheduleFields({ form }) {
  const corrections = useBsCorrections();
  const { date, problem } = parseDate(form.watch('scheduledDate'), { corrections });
  const error = form.formState.errors.scheduledAt?.message;
  const getProps = (name) => ({
    label: FIELD_LABELS[name],
    error: Boolean(error),
    ...form.register(name, { onChange: () => form.clearErrors('scheduledAt') }),
  });
  return (
    <Stack gap={4}>
      <Group grow gap="xs">
        <TextInput description="In BS or AD" {...getProps('scheduledDate')} />
        <TextInput description="24-hour, HH:MM" {...getProps('scheduledTime')} />
      </Group>
      {date && (
        <Text size="xs" c="dimmed">
          {formatDay(date, convertAdToBs(date, corrections))}
        </Text>
      )}
      {error && <Input.Error role="alert">{problem ?? error}</Input.Error>}
    </Stack>
  );
}

function FirstPublicationFields({ form }) {
  function suggestNextHour() {
    if (form.getValues('scheduledDate')) return;
    const instant = getNowMs() + HOUR_MS;
    form.setValue('scheduledDate', toNepalDate(instant));
    form.setValue('scheduledTime', `${toNepalTime(instant).slice(0, 2)}:00`);
  }
  return (
    <>
      <Checkbox
        description="Alerts readers when the story is published."
        {...getFieldProps(form, 'isBreaking')}
      />
      <Checkbox
        label={FIELD_LABELS.isScheduled}
        {...form.register('isScheduled', { onChange: suggestNextHour })}
      />
      {form.watch('isScheduled') && <ScheduleFields form={form} />}
    </>
  );
}

/** Returns each button's label by the status that it saves; the last is the main one. */
function getButtonLabels(story, { isCorrection, isScheduled }) {
  if (story?.status === 'withdrawn') return { published: 'Publish again' };
  if (hasBeenPublished(story))
    return { published: isCorrection ? 'Publish correction' : 'Publish changes' };
  return {
    draft: 'Save draft',
    ...(isScheduled ? { scheduled: 'Schedule' } : { published: 'Publish' }),
  };
}

export default function PublishPanel({
  story,
  form,
  isCorrection,
  isDisabled,
  pendingStatus,
  onSubmit,
}) {
  const labels = getButtonLabels(story, { isCorrection, isScheduled: form.watch('isScheduled') });
  return (
    <Paper p="md">
      <Stack gap="sm">
        {hasBeenPublished(story) ? (
          <Textarea
            description="Changed text is marked “Corrected”. Tell readers what was wrong."
            autosize
            {...getFieldProps(form, 'correctionNote')}
          />
        ) : (
          <FirstPublicationFields form={form} />
        )}
        <Group grow gap="xs">
          {Object.entries(labels).map(([status, label]) => (
            <Button
              key={status}
              variant={status === 'draft' ? 'light' : 'filled'}
              disabled={isDisabled}
              loading={pendingStatus === status}
              onClick={() => onSubmit(status)}
            >
              {label}
            </Button>
          ))}
        </Group>
      </Stack>
    </Paper>
  );
}
