import { Button } from '@mantine/core';
import { Link, useNavigate } from 'react-router';
import DestructiveButton from '../../components/DestructiveButton.jsx';
import StoryStatusBadge from '../../components/story/StoryStatusBadge.jsx';
import { useDeleteStory, useWithdrawStory } from '../../state/stories.js';
import { hasBeenPublished } from './storyForm.js';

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
          question="Withdraw this story?"
          consequence="It leaves feeds, search, packs and its public page. You can publish it again."
          isLoading={withdrawal.isPending}
          onConfirm={() => withdrawal.mutate(story.id)}
        />
      )}
      {!hasBeenPublished(story) && (
        <DestructiveButton
          question="Delete this story?"
          consequence="Readers have not seen it. Deleting it cannot be undone."
          isLoading={deletion.isPending}
          onConfirm={() => deletion.mutate(story.id, { onSuccess: handleDeleted })}
        />
      )}
      <Button component={Link} to="/stories/new" variant="light">
        New story
      </Button>
    </>
  );
}
