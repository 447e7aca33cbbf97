import { Badge, Button, Chip, Group, NavLink, Paper, Text, TextInput } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { mdiMagnify, mdiNewspaperVariantOutline, mdiPlus } from '@mdi/js';
import { Link } from 'react-router';
import { CATEGORY_NAMES } from '@sarsarti/rules/categoryNames.js';
import DeskPage from '../../components/DeskPage.jsx';
import Icon from '../../components/Icon.jsx';
import QueryContent from '../../components/QueryContent.jsx';
import StatusMessage from '../../components/StatusMessage.jsx';
import StoryPicture from '../../components/story/StoryPicture.jsx';
import StoryStatusBadge, { STATUS_BADGES } from '../../components/story/StoryStatusBadge.jsx';
import { getToday } from '../../state/clock.js';
import { useStories } from '../../state/stories.js';
import { formatTimestamp } from '../../utils/timestampLabels.js';
import { useUrlParams } from '../../utils/useUrlParams.js';

const SEARCH_DEBOUNCE_MS = 250;

function StoryRow({ story }) {
  const timestamp = story.scheduledAt ?? story.publishedAt ?? story.updatedAt;
  const details = [
    CATEGORY_NAMES.en[story.category],
    story.sourceName,
    formatTimestamp(timestamp, getToday()),
    story.correctedAt && 'Corrected',
  ];
  return (
    <NavLink
      component={Link}
      to={`/stories/${story.id}`}
      bdrs="md"
      p="xs"
      leftSection={
        <StoryPicture
          imageUrl={story.imageUrls[0]}
          category={story.category}
          isThumbnail
          w={64}
          h={56}
          bdrs="md"
        />
      }
      label={
        <>
          <Text fw={700} lineClamp={2}>
            {story.title}
          </Text>
          <Group gap="2px 8px">
            <StoryStatusBadge status={story.status} />
            {story.isBreaking && <Badge color="red">Breaking</Badge>}
            <Text size="xs" c="muted">
              {details.filter(Boolean).join(' · ')}
            </Text>
          </Group>
        </>
      }
    />
  );
}

function StoryList({ stories, isFiltered }) {
  if (stories.length > 0) {
    return (
      <Paper p={6}>
        {stories.map((story) => (
          <StoryRow key={story.id} story={story} />
        ))}
      </Paper>
    );
  }
  return isFiltered ? (
    <StatusMessage
      icon={mdiMagnify}
      title="No stories match"
      message="Try other words or another status."
    />
  ) : (
    <StatusMessage
      icon={mdiNewspaperVariantOutline}
      title="No stories yet"
      message="Write the first one, or publish one from the wire."
    />
  );
}

export default function StoryListScreen() {
  const [params, changeFilters] = useUrlParams();
  const filters = { q: params.q ?? '', status: params.status ?? '' };
  const [q] = useDebouncedValue(filters.q, SEARCH_DEBOUNCE_MS);
  const query = useStories({ ...filters, q });

  return (
    <DeskPage
      title="Stories"
      description="Most recently changed first. Times are Nepal time."
      actions={
        <Button component={Link} to="/stories/new" leftSection={<Icon path={mdiPlus} />}>
          New story
        </Button>
      }
    >
      <Group gap="sm">
        <TextInput
          type="search"
          aria-label="Search stories"
          placeholder="Search in Nepali or English"
          leftSection={<Icon path={mdiMagnify} />}
          flex="1 1 260px"
          defaultValue={filters.q}
          onChange={(event) => changeFilters({ q: event.target.value })}
        />
        <Chip.Group value={filters.status} onChange={(status) => changeFilters({ status })}>
          <Group gap={6} role="radiogroup" aria-label="Status">
            <Chip name="status" value="" variant="light">
              All
            </Chip>
            {Object.entries(STATUS_BADGES).map(([status, { label }]) => (
              <Chip key={status} name="status" value={status} variant="light">
                {label}
              </Chip>
            ))}
          </Group>
        </Chip.Group>
      </Group>
      <QueryContent query={query}>
        {(stories) => <StoryList stories={stories} isFiltered={Boolean(q || filters.status)} />}
      </QueryContent>
    </DeskPage>
  );
}
