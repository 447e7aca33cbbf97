import { Button, Text } from '@mantine/core';
import { modals } from '@mantine/modals';
import { Link, useNavigate } from 'react-router';
import StoryStatusBadge from '../../components/story/StoryStatusBadge.jsx';
import { useDeleteStory, useWithdrawStory } from '../../state/stories.js';
import { hasBeenPublished } from './storyForm.js';

function DestructiveButton({ label, consequence, isPending, onConfirm }) {
  const openConfirmation = () =>
    modals.openConfirmModal({
      title: `${label} this story?`,
      children: <Text>{consequence}</Text>,
      labels: { confirm: label, cancel: 'Cancel' },
      confirmProps: { color: 'red' },
      onConfirm,
    });
  return (
    <Button variant="subtle" color="red" loading={isPending} onClick={openConfirmation}>
      {label}
    </Button>
  );
}

export default function StoryActions({ story, onDeleted }) {
  const navigate = useNavigate();
  const withdrawal = useWithdrawStory();
  const deletion = useDeleteStory();

  function handleDeleted() {
    onDeleted();
    navigate('/stories', { replace: true });
  }

  return (
    <>
      <StoryStatusBadge status={story.status} />
      {story.status === 'published' && (
        <DestructiveButton
          label="Withdraw"
          consequence="It leaves feeds, search, packs and its public page. You can publish it again."
          isPending={withdrawal.isPending}
          onConfirm={() => withdrawal.mutate(story.id)}
        />
      )}
      {!hasBeenPublished(story) && (
        <DestructiveButton
          label="Delete"
          consequence="Readers have not seen it. Deleting it cannot be undone."
          isPending={deletion.isPending}
          onConfirm={() => deletion.mutate(story.id, { onSuccess: handleDeleted })}
        />
      )}
      <Button component={Link} to="/stories/new" variant="light">
        New story
      </Button>
    </>
  );
}
