import { Button, Group, Image, Modal, Paper, Stack, Text, Textarea } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { getRenditionUrl } from '@sarsarti/rules/images.js';
import { memeTextSchema } from '@sarsarti/rules/schemas/meme.js';
import DestructiveButton from '../../components/DestructiveButton.jsx';
import RestoredEditsNotice from '../../components/RestoredEditsNotice.jsx';
import { getToday } from '../../state/clock.js';
import { useDeleteMeme, useUpdateMeme } from '../../state/memes.js';
import { useUnsavedFields } from '../../state/unsavedEdits.js';
import { formatTimestamp } from '../../utils/timestampLabels.js';
import { useSchemaForm } from '../../utils/useSchemaForm.js';

function AltTextForm({ meme, onSaved }) {
  const form = useSchemaForm(memeTextSchema, { defaultValues: { altText: meme.altText } });
  const unsaved = useUnsavedFields(form, `meme:${meme.id}`);
  const update = useUpdateMeme(meme.id, { onSaved: unsaved.clearEdits });
  return (
    <Stack
      component="form"
      onSubmit={form.handleSubmit((request) => update.mutate(request, { onSuccess: onSaved }))}
    >
      {unsaved.isRestored && <RestoredEditsNotice onDiscard={unsaved.discardEdits} />}
      <Textarea
        label="Description"
        rows={5}
        data-autofocus
        error={form.formState.errors.altText?.message}
        {...form.register('altText')}
      />
      <Button type="submit" loading={update.isPending}>
        Save changes
      </Button>
    </Stack>
  );
}

export default function MemeCard({ meme }) {
  const [isEditing, editModal] = useDisclosure();
  const deletion = useDeleteMeme();
  return (
    <Paper component="article" p="sm">
      <Stack gap="xs" h="100%">
        <Image
          src={getRenditionUrl(meme.imageUrl, 'card')}
          alt=""
          loading="lazy"
          fit="contain"
          h={280}
          flex="none"
          radius="md"
          bg="var(--fill)"
        />
        <Text size="xs" c="dimmed">
          Published {formatTimestamp(meme.publishedAt, getToday())}
        </Text>
        <Text size="sm" lineClamp={3}>
          {meme.altText}
        </Text>
        <Group gap={4} justify="flex-end" mt="auto">
          <Button variant="subtle" onClick={editModal.open}>
            Edit
          </Button>
          <DestructiveButton
            question="Delete this meme?"
            consequence="It leaves the app, and this cannot be undone."
            isLoading={deletion.isPending}
            onConfirm={() => deletion.mutate(meme.id)}
          />
        </Group>
      </Stack>
      <Modal opened={isEditing} onClose={editModal.close} title="Edit meme">
        <AltTextForm meme={meme} onSaved={editModal.close} />
      </Modal>
    </Paper>
  );
}
