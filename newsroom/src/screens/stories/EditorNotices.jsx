import { Alert, Button, Group, Stack, Text } from '@mantine/core';
import { Link } from 'react-router';
import RestoredEditsNotice from '../../components/RestoredEditsNotice.jsx';
import { FIELD_LABELS } from './storyForm.js';

function formatFieldValue(value) {
  if (Array.isArray(value)) return `changed, now ${value.length}`;
  if (typeof value === 'boolean') return value ? 'on' : 'off';
  return value || 'removed';
}

function ConflictNotice({ story, editing }) {
  return (
    <Alert color="flame" title="This story changed while you were editing">
      <Stack gap="xs">
        <Text size="sm">
          Your changes are still in the form and are not saved. The saved version is now{' '}
          {story.status === 'draft' ? 'a draft' : story.status}.
        </Text>
        {Object.entries(editing.concurrentChanges).map(([name, value]) => (
          <Text key={name} size="sm">
            <b>{FIELD_LABELS[name]}:</b> {formatFieldValue(value)}
          </Text>
        ))}
        <Group gap="xs">
          <Button onClick={editing.rebaseEdits}>Put my changes on top</Button>
          <Button variant="default" onClick={editing.clearEdits}>
            Discard my changes
          </Button>
        </Group>
      </Stack>
    </Alert>
  );
}

function AlreadyCreatedNotice({ editing, save }) {
  const { id, title } = save.error.body.story;
  function continueAsNewStory() {
    editing.renewIdempotencyKey();
    save.reset();
  }
  return (
    <Alert color="flame" title="An earlier attempt did reach the server">
      <Text size="sm" mb="xs">
        It saved “{title}”. What you have changed since is still in the form and is not saved.
      </Text>
      <Group gap="xs">
        <Button component={Link} to={`/stories/${id}`} target="_blank">
          Open the saved story
        </Button>
        <Button variant="default" onClick={continueAsNewStory}>
          This is a different story
        </Button>
      </Group>
    </Alert>
  );
}

/** `editing` comes from useStoryForm and `save` from useSaveStory. */
export default function EditorNotices({ story, editing, save }) {
  if (editing.concurrentChanges) return <ConflictNotice story={story} editing={editing} />;
  if (save.error?.code === 'already_created')
    return <AlreadyCreatedNotice editing={editing} save={save} />;
  return editing.isRestored && <RestoredEditsNotice onDiscard={editing.clearEdits} />;
}
