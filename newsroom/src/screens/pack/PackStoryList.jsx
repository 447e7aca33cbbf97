import { ActionIcon, Group } from '@mantine/core';
import { mdiArrowDown, mdiArrowUp, mdiClose, mdiFire } from '@mdi/js';
import Icon from '../../components/Icon.jsx';
import StatusMessage from '../../components/StatusMessage.jsx';
import PackStoryRow from './PackStoryRow.jsx';

// aria-disabled, unlike disabled, keeps the keyboard focus on a story that reaches an end.
function RowAction({ icon, label, isDisabled, onClick }) {
  return (
    <ActionIcon
      variant="subtle"
      color="secondary"
      size="xl"
      opacity={isDisabled ? 0.3 : 1}
      aria-label={label}
      aria-disabled={isDisabled}
      onClick={isDisabled ? undefined : onClick}
    >
      <Icon path={icon} />
    </ActionIcon>
  );
}

function RowActions({ stories, index, onChange }) {
  const story = stories[index];
  const otherStories = stories.toSpliced(index, 1);
  const moveStoryTo = (newIndex) => onChange(otherStories.toSpliced(newIndex, 0, story));
  return (
    <Group gap={0} wrap="nowrap" ml="auto">
      <RowAction
        icon={mdiArrowUp}
        label={`Move up: ${story.title}`}
        isDisabled={index === 0}
        onClick={() => moveStoryTo(index - 1)}
      />
      <RowAction
        icon={mdiArrowDown}
        label={`Move down: ${story.title}`}
        isDisabled={index === stories.length - 1}
        onClick={() => moveStoryTo(index + 1)}
      />
      <RowAction
        icon={mdiClose}
        label={`Remove: ${story.title}`}
        onClick={() => onChange(otherStories)}
      />
    </Group>
  );
}

export default function PackStoryList({ stories, isEditable, onChange }) {
  if (stories.length === 0) {
    const message = isEditable ? 'Add published stories to build it.' : 'This day had no pack.';
    return <StatusMessage icon={mdiFire} title="No stories in this pack" message={message} />;
  }
  return (
    <div role="list" aria-label="Stories in the pack">
      {stories.map((story, index) => (
        <PackStoryRow key={story.id} story={story} number={index + 1}>
          {isEditable && <RowActions stories={stories} index={index} onChange={onChange} />}
        </PackStoryRow>
      ))}
    </div>
  );
}
