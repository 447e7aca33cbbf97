import { Group, Text } from '@mantine/core';
import { upperFirst } from '@mantine/hooks';
import StoryPicture from '../../components/story/StoryPicture.jsx';
import { getToday } from '../../state/clock.js';
import { formatTimestamp } from '../../utils/timestampLabels.js';

/** A story as a list item. `number` is its position in the pack, and `children` are its actions. */
export default function PackStoryRow({ story, number, children }) {
  return (
    <Group role="listitem" py="xs" gap="xs" style={{ borderTop: '1px solid var(--hairline)' }}>
      {number && (
        <Text fw={700} c="dimmed" ta="center" flex="0 0 20px">
          {number}
        </Text>
      )}
      <StoryPicture
        imageUrl={story.imageUrls[0]}
        category={story.category}
        isThumbnail
        w={52}
        h={52}
        bdrs="md"
        visibleFrom="xs"
      />
      <div style={{ flex: '1 1 180px', minWidth: 0 }}>
        <Text fw={500} lh={1.4} lineClamp={3} lang={story.language}>
          {story.title}
        </Text>
        <Text size="xs" c="dimmed">
          {upperFirst(story.category)} · {formatTimestamp(story.publishedAt, getToday())}
        </Text>
      </div>
      {children}
    </Group>
  );
}
