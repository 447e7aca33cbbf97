import { Button, Group, Stack, Textarea, TextInput } from '@mantine/core';
import { getHotkeyHandler } from '@mantine/hooks';
import { formatAdDate } from '@sarsarti/rules/dateFormats.js';
import { dateSchema } from '@sarsarti/rules/schemas/common.js';
import {
  MAX_POLL_OPTIONS,
  MIN_POLL_OPTIONS,
  pollFormSchema,
} from '@sarsarti/rules/schemas/poll.js';
import KeyHint from '../../components/KeyHint.jsx';
import { getToday } from '../../state/clock.js';
import { useSavePoll } from '../../state/polls.js';
import { useUnsavedFields } from '../../state/unsavedEdits.js';
import { useSchemaForm } from '../../utils/useSchemaForm.js';

const OPTION_PRESETS = [
  ['Yes', 'No', 'Not sure'],
  ['हो', 'होइन', 'थाहा छैन'],
];

function describeDate(input) {
  const { data: date } = dateSchema.safeParse(input);
  if (!date) return 'AD, as YYYY-MM-DD.';
  if (date > getToday()) return `Opens on ${formatAdDate(date, 'en')}, at 00:00 in Nepal.`;
  if (date < getToday()) return 'That day has passed, so nobody can vote.';
  return 'Today: open until midnight, Nepal time.';
}

/** The error is an array, indexed by option, when single options are invalid. */
function getOptionsMessage(error) {
  if (!Array.isArray(error)) return error?.message;
  const index = error.findIndex(Boolean);
  return `Option ${index + 1}: ${error[index].message}`;
}

/** `id` is undefined for a new poll. `defaultValues.options` has one option per line. */
export default function PollForm({ id, defaultValues, onSaved }) {
  const form = useSchemaForm(pollFormSchema, { defaultValues });
  const { clearEdits } = useUnsavedFields(form, `poll:${id ?? 'new'}`);
  const mutation = useSavePoll(id, {
    onSaved() {
      clearEdits();
      onSaved();
    },
  });
  const { errors } = form.formState;
  const submitForm = form.handleSubmit((request) => {
    if (mutation.isPending) return;
    mutation.mutate(request, { onError: form.showServerErrors });
  });

  return (
    <Stack
      component="form"
      noValidate
      onSubmit={submitForm}
      onKeyDown={getHotkeyHandler([['mod+Enter', submitForm]])}
    >
      <TextInput
        label="Question"
        autoFocus
        data-autofocus
        error={errors.question?.message}
        {...form.register('question')}
      />
      <Textarea
        label="Options"
        description={`One per line, ${MIN_POLL_OPTIONS} to ${MAX_POLL_OPTIONS}.`}
        rows={5}
        error={getOptionsMessage(errors.options)}
        {...form.register('options')}
      />
      <Group gap="xs">
        {OPTION_PRESETS.map((labels) => (
          <Button
            key={labels[0]}
            variant="light"
            radius="xl"
            onClick={() => form.setValue('options', labels.join('\n'), { shouldValidate: true })}
          >
            {labels.join(' / ')}
          </Button>
        ))}
      </Group>
      <TextInput
        label="Date"
        description={describeDate(form.watch('date'))}
        error={errors.date?.message}
        {...form.register('date')}
      />
      <Button type="submit" loading={mutation.isPending}>
        {id ? 'Save changes' : 'Publish poll'}
        <KeyHint>Ctrl+Enter</KeyHint>
      </Button>
    </Stack>
  );
}
