// One date's pack: its stories in order, beside a search for more.
import { Badge, Button, Grid, Group, Paper, Text, Title } from '@mantine/core';
import { getParseOptions } from '@sarsarti/rules/schemas/messages.js';
import { packRequestSchema } from '@sarsarti/rules/schemas/pack.js';
import { getToday } from '../../state/clock.js';
import { usePublishPack } from '../../state/packs.js';
import { useUnsavedEdits } from '../../state/unsavedEdits.js';
import PackStoryList from './PackStoryList.jsx';
import PackStorySearch from './PackStorySearch.jsx';

const STATUSES = {
  none: {
    label: 'Not published',
    color: 'flame',
    hint: 'Unless you publish one, readers get an automatic pack.',
  },
  automatic: {
    label: 'Automatic',
    color: 'flame',
    hint: 'Readers have an automatic pack. Publishing these stories replaces it.',
  },
  published: {
    label: 'Published',
    color: 'green',
    hint: 'Readers get these stories on this date, Nepal time.',
  },
  edited: {
    label: 'Unpublished changes',
    color: 'flame',
    hint: 'Readers see your changes once you publish them.',
  },
};

function PublishBar({ date, stories, status, onDiscardDraft }) {
  const publishPack = usePublishPack({ onSaved: onDiscardDraft });
  const storyIds = stories.map((story) => story.id);
  const { error } = packRequestSchema.safeParse({ storyIds }, getParseOptions('en'));
  const errorMessage = error?.issues[0].message;
  return (
    <Group mt="xs" mb="sm" gap="xs">
      <Text role="status" size="sm" c={errorMessage ? 'red' : 'secondary'} flex="1 1 200px">
        {errorMessage ?? STATUSES[status].hint}
      </Text>
      {status === 'edited' && (
        <Button variant="subtle" onClick={onDiscardDraft}>
          Discard changes
        </Button>
      )}
      <Button
        disabled={Boolean(errorMessage) || status === 'published'}
        loading={publishPack.isPending}
        onClick={() => publishPack.mutate({ date, storyIds })}
      >
        Publish pack
      </Button>
    </Group>
  );
}

export default function PackBuilder({ pack }) {
  const [draft, setDraft, clearDraft] = useUnsavedEdits(`pack:${pack.date}`);
  const isEditable = pack.date >= getToday();
  const isSuggestion = isEditable && pack.status !== 'published';
  const stories = draft ?? (isSuggestion ? pack.suggestedItems : pack.items);
  const status = draft ? 'edited' : pack.status;

  return (
    <Grid>
      <Grid.Col span={{ base: 12, lg: 7 }}>
        <Paper p="md">
          <Group gap="xs">
            <Title order={2}>
              {isSuggestion && !draft ? 'Suggested stories' : 'Stories'} ({stories.length})
            </Title>
            <Badge color={STATUSES[status].color}>{STATUSES[status].label}</Badge>
            {pack.completionCount > 0 && (
              <Badge color="secondary">Finished by {pack.completionCount}</Badge>
            )}
          </Group>
          {isEditable && (
            <PublishBar
              date={pack.date}
              stories={stories}
              status={status}
              onDiscardDraft={clearDraft}
            />
          )}
          <PackStoryList stories={stories} isEditable={isEditable} onChange={setDraft} />
        </Paper>
      </Grid.Col>
      {isEditable && (
        <Grid.Col span={{ base: 12, lg: 5 }}>
          <PackStorySearch packStories={stories} onAdd={(story) => setDraft([...stories, story])} />
        </Grid.Col>
      )}
    </Grid>
  );
}
