import { Button, CloseButton, Group, Paper, Stack, Text, TextInput } from '@mantine/core';
import { mdiFormatListChecks } from '@mdi/js';
import { listedWordRequestSchema } from '@sarsarti/rules/schemas/moderation.js';
import QueryContent from '../../components/QueryContent.jsx';
import StatusMessage from '../../components/StatusMessage.jsx';
import { useAddWord, useDeleteWord, useWords } from '../../state/community.js';
import { useSchemaForm } from '../../utils/useSchemaForm.js';

function WordForm() {
  const form = useSchemaForm(listedWordRequestSchema, { defaultValues: { text: '' } });
  const addition = useAddWord();
  const addWord = (values) =>
    addition.mutate(values, { onSuccess: () => form.reset(), onError: form.showServerErrors });
  return (
    <Group component="form" align="start" gap="xs" maw={480} onSubmit={form.handleSubmit(addWord)}>
      <TextInput
        aria-label="Word or phrase"
        placeholder="Word or phrase"
        flex={1}
        error={form.formState.errors.text?.message}
        {...form.register('text')}
      />
      <Button type="submit" loading={addition.isPending}>
        Add
      </Button>
    </Group>
  );
}

function WordChips({ words }) {
  const deletion = useDeleteWord();
  if (words.length === 0) {
    return (
      <StatusMessage
        icon={mdiFormatListChecks}
        title="No words yet"
        message="Add the first one above."
      />
    );
  }
  return (
    <Group gap="xs">
      {words.map(({ id, text }) => (
        <Paper key={id} radius="xl" pl="sm" pr={4} py={4}>
          <Group gap={4} wrap="nowrap">
            <Text>{text}</Text>
            <CloseButton
              aria-label={`Remove ${text}`}
              radius="xl"
              onClick={() => deletion.mutate(id)}
            />
          </Group>
        </Paper>
      ))}
    </Group>
  );
}

export default function WordList() {
  const query = useWords();
  return (
    <Stack>
      <Text c="secondary" maw={680}>
        A post that contains one of these waits for a moderator. Case and punctuation do not matter.
        A Nepali word also matches with an ending, so जुवा finds जुवाको. List its Roman spelling
        separately.
      </Text>
      <WordForm />
      <QueryContent query={query}>{(words) => <WordChips words={words} />}</QueryContent>
    </Stack>
  );
}
