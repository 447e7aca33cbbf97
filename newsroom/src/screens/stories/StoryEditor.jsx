import { Fieldset, Flex, Stack } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { useNavigate } from 'react-router';
import { CORRECTABLE_FIELDS } from '@sarsarti/rules/schemas/deskStory.js';
import { askToConfirm } from '../../components/confirmation.jsx';
import DeskPage from '../../components/DeskPage.jsx';
import CardPreview, { CARD_WIDTH } from '../../components/story/CardPreview.jsx';
import { getToday } from '../../state/clock.js';
import { useSaveStory, useStoryImageUpload } from '../../state/stories.js';
import { formatTimestamp } from '../../utils/timestampLabels.js';
import EditorNotices from './EditorNotices.jsx';
import PublishPanel from './PublishPanel.jsx';
import StoryActions from './StoryActions.jsx';
import StoryFields from './StoryFields.jsx';
import { hasBeenPublished } from './storyForm.js';
import { useStoryForm } from './useStoryForm.js';

const SAVED_MESSAGES = {
  draft: 'Draft saved',
  scheduled: 'Story scheduled',
  published: 'Story published',
};

function confirmBreakingNews({ title, status }, onConfirm) {
  const isScheduled = status === 'scheduled';
  const alertTime = isScheduled ? 'when it is published' : 'now';
  askToConfirm({
    question: 'Send a breaking news alert?',
    consequence: `Everyone who follows breaking news is alerted to “${title}” ${alertTime}. An alert cannot be recalled.`,
    confirmLabel: `${isScheduled ? 'Schedule' : 'Publish'} and alert`,
    onConfirm,
  });
}

function describeSaveState(story, hasEdits) {
  if (hasEdits) return 'Unsaved changes are kept in this browser.';
  if (!story) return 'What you type is kept in this browser until you save it.';
  return `Saved ${formatTimestamp(story.updatedAt, getToday())}.`;
}

/** `story` is undefined for a new one. */
export default function StoryEditor({ story }) {
  const navigate = useNavigate();
  const editing = useStoryForm(story);
  const { form, version, idempotencyKey } = editing;
  const values = form.watch();
  const save = useSaveStory(story?.id);
  const upload = useStoryImageUpload((imageUrl) =>
    form.setValue('imageUrls', [...form.getValues('imageUrls'), imageUrl]),
  );
  const isCorrection =
    hasBeenPublished(story) && CORRECTABLE_FIELDS.some((name) => name in editing.changes);

  function handleSaved(savedStory) {
    editing.clearEdits();
    notifications.show({ color: 'green', message: SAVED_MESSAGES[savedStory.status] });
    if (!story) navigate(`/stories/${savedStory.id}`, { replace: true });
  }

  function handleSaveError(error) {
    form.showServerErrors(error);
    if (error.status === 409) window.scrollTo(0, 0);
  }

  function saveStory(input) {
    const sendStory = () =>
      save.mutate(
        { input, version, idempotencyKey },
        { onSuccess: handleSaved, onError: handleSaveError },
      );
    const sendsAlert = input.isBreaking && input.status !== 'draft' && !hasBeenPublished(story);
    if (sendsAlert) confirmBreakingNews(input, sendStory);
    else sendStory();
  }

  function submitWithStatus(status) {
    form.setValue('status', status);
    form.handleSubmit(saveStory)();
  }

  return (
    <DeskPage
      title={story ? 'Edit story' : 'New story'}
      description={describeSaveState(story, editing.hasEdits)}
      actions={story && <StoryActions story={story} onDeleted={editing.clearEdits} />}
    >
      {!save.isPending && <EditorNotices story={story} editing={editing} save={save} />}
      <Fieldset variant="unstyled" disabled={save.isPending} m={0} miw={0}>
        <Flex gap="xl" wrap="wrap" align="start">
          <Stack flex="999 1 360px" miw={0}>
            <StoryFields form={form} upload={upload} />
          </Stack>
          <Stack flex={`1 1 ${CARD_WIDTH}px`} miw={0}>
            <CardPreview
              story={{
                ...values,
                imageUrl: values.imageUrls[0],
                isCorrected: isCorrection || Boolean(story?.correctedAt),
              }}
            />
            <PublishPanel
              story={story}
              form={form}
              isCorrection={isCorrection}
              isDisabled={upload.isPending || (story?.status === 'published' && !editing.hasEdits)}
              pendingStatus={save.isPending ? save.variables.input.status : null}
              onSubmit={submitWithStatus}
            />
          </Stack>
        </Flex>
      </Fieldset>
    </DeskPage>
  );
}
