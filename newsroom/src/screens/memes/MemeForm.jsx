import {
  Button,
  FileButton,
  Image,
  Input,
  Paper,
  SimpleGrid,
  Stack,
  Text,
  Textarea,
} from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { mdiImagePlusOutline } from '@mdi/js';
import { useRef } from 'react';
import { memeRequestSchema } from '@sarsarti/rules/schemas/meme.js';
import Icon from '../../components/Icon.jsx';
import RestoredEditsNotice from '../../components/RestoredEditsNotice.jsx';
import { useCreateMeme, useUploadMemeImage } from '../../state/memes.js';
import { useUnsavedFields } from '../../state/unsavedEdits.js';
import { useSchemaForm } from '../../utils/useSchemaForm.js';

/** Takes a chosen, dropped or pasted file, and previews `imageUrl`. */
function ImageField({ imageUrl, error, isUploading, onSelect }) {
  const resetInputRef = useRef(null);

  function selectFile(file) {
    if (file) onSelect(file);
    // Lets the same file be chosen again after a failed upload.
    resetInputRef.current();
  }

  function handleDrop(event) {
    event.preventDefault();
    selectFile(event.dataTransfer.files[0]);
  }

  useWindowEvent('paste', (event) => selectFile(event.clipboardData.files[0]));

  return (
    <Stack
      align="center"
      justify="center"
      gap="xs"
      p="md"
      bg="var(--fill)"
      bdrs="md"
      onDragOver={(event) => event.preventDefault()}
      onDrop={handleDrop}
    >
      {imageUrl && <Image src={imageUrl} alt="The chosen picture" fit="contain" h={240} />}
      <FileButton accept="image/jpeg,image/png" resetRef={resetInputRef} onChange={selectFile}>
        {(buttonProps) => (
          <Button
            variant="outline"
            leftSection={<Icon path={mdiImagePlusOutline} />}
            loading={isUploading}
            {...buttonProps}
          >
            {imageUrl ? 'Change picture' : 'Choose a picture'}
          </Button>
        )}
      </FileButton>
      <Text size="xs" c="dimmed">
        Or drop or paste a JPEG or PNG.
      </Text>
      {error && <Input.Error role="alert">{error}</Input.Error>}
    </Stack>
  );
}

export default function MemeForm() {
  const form = useSchemaForm(memeRequestSchema, { defaultValues: { imageUrl: '', altText: '' } });
  const unsaved = useUnsavedFields(form, 'meme:new');
  const creation = useCreateMeme({ onSaved: unsaved.discardEdits });
  const upload = useUploadMemeImage();
  const { errors } = form.formState;

  function uploadImage(file) {
    upload.mutate(file, {
      onSuccess: ({ imageUrl }) => form.setValue('imageUrl', imageUrl, { shouldValidate: true }),
    });
  }

  function publishMeme(request) {
    creation.mutate(request, { onError: form.showServerErrors });
  }

  return (
    <Paper component="form" p="md" onSubmit={form.handleSubmit(publishMeme)}>
      <SimpleGrid cols={{ base: 1, md: 2 }}>
        <ImageField
          imageUrl={form.watch('imageUrl')}
          error={errors.imageUrl?.message}
          isUploading={upload.isPending}
          onSelect={uploadImage}
        />
        <Stack>
          {unsaved.isRestored && <RestoredEditsNotice onDiscard={unsaved.discardEdits} />}
          <Textarea
            label="Description"
            description="Read aloud to readers who cannot see the picture. Include the words on it."
            rows={3}
            error={errors.altText?.message}
            {...form.register('altText')}
          />
          <Button type="submit" loading={creation.isPending} disabled={upload.isPending}>
            Publish meme
          </Button>
        </Stack>
      </SimpleGrid>
    </Paper>
  );
}
