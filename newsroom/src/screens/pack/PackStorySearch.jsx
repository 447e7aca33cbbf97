import { Button, Paper, Stack, TextInput, Title } from '@mantine/core';
import { useDebouncedState } from '@mantine/hooks';
import { mdiMagnify } from '@mdi/js';
import { MAX_PACK_SIZE } from '@sarsarti/rules/schemas/pack.js';
import Icon from '../../components/Icon.jsx';
import QueryContent from '../../components/QueryContent.jsx';
import StatusMessage from '../../components/StatusMessage.jsx';
import { useStories } from '../../state/stories.js';
import PackStoryRow from './PackStoryRow.jsx';

const SEARCH_DEBOUNCE_MS = 250;

export default function PackStorySearch({ packStories, onAdd }) {
  const [searchText, setSearchText] = useDebouncedState('', SEARCH_DEBOUNCE_MS);
  const candidatesQuery = useStories({ q: searchText, status: 'published' });
  const isPackFull = packStories.length >= MAX_PACK_SIZE;

  function renderCandidate(story) {
    const isAdded = packStories.some(({ id }) => id === story.id);
    const label = isAdded ? 'Added' : 'Add';
    return (
      <PackStoryRow key={story.id} story={story}>
        <Button
          variant="light"
          w={72}
          px={0}
          aria-label={`${label}: ${story.title}`}
          disabled={isAdded || isPackFull}
          onClick={() => onAdd(story)}
        >
          {label}
        </Button>
      </PackStoryRow>
    );
  }

  return (
    <Paper p="md">
      <Stack gap="sm">
        <Title order={2}>Add stories</Title>
        <TextInput
          type="search"
          aria-label="Search published stories"
          placeholder="Search published stories"
          description={isPackFull && 'The pack is full. Remove a story to add another.'}
          leftSection={<Icon path={mdiMagnify} />}
          onChange={(event) => setSearchText(event.currentTarget.value)}
        />
        <QueryContent query={candidatesQuery}>
          {(stories) =>
            stories.length === 0 ? (
              <StatusMessage icon={mdiMagnify} title="No published stories match" />
            ) : (
              <div role="list" aria-label="Published stories">
                {stories.map(renderCandidate)}
              </div>
            )
          }
        </QueryContent>
      </Stack>
    </Paper>
  );
}
