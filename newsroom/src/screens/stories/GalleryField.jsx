import { ActionIcon, Button, FileButton, Group, Image, Input, Paper } from '@mantine/core';
import { mdiArrowLeft, mdiArrowRight, mdiImagePlusOutline, mdiTrashCanOutline } from '@mdi/js';
import { useRef } from 'react';
import { getRenditionUrl } from '@sarsarti/rules/images.js';
import { MAX_STORY_IMAGES } from '@sarsarti/rules/schemas/deskStory.js';
import { MIN_TOUCH_SIZE } from '@sarsarti/rules/tokens.js';
import Icon from '../../components/Icon.jsx';

const TILE_WIDTH = 148;
const IMAGE_HEIGHT = 92;

function TileButton({ icon, label, ...props }) {
  return (
    <ActionIcon
      variant="subtle"
      bg="transparent"
      size={MIN_TOUCH_SIZE}
      aria-label={label}
      {...props}
    >
      <Icon path={icon} />
    </ActionIcon>
  );
}

function PhotoTile({ imageUrls, index, onChange }) {
  const name = `photo ${index + 1}`;
  const otherUrls = imageUrls.toSpliced(index, 1);
  const moveTo = (newIndex) => onChange(otherUrls.toSpliced(newIndex, 0, imageUrls[index]));
  return (
    <Paper w={TILE_WIDTH} radius="md" style={{ overflow: 'hidden' }}>
      <Image
        src={getRenditionUrl(imageUrls[index], 'small')}
        alt={`Photo ${index + 1}`}
        h={IMAGE_HEIGHT}
        draggable={false}
      />
      <Group gap={0} justify="space-between">
        <TileButton
          icon={mdiArrowLeft}
          label={`Move ${name} earlier`}
          disabled={index === 0}
          onClick={() => moveTo(index - 1)}
        />
        <TileButton
          icon={mdiTrashCanOutline}
          label={`Remove ${name}`}
          color="secondary"
          onClick={() => onChange(otherUrls)}
        />
        <TileButton
          icon={mdiArrowRight}
          label={`Move ${name} later`}
          disabled={index === otherUrls.length}
          onClick={() => moveTo(index + 1)}
        />
      </Group>
    </Paper>
  );
}

/** `upload` is the mutation from useStoryImageUpload. */
export default function GalleryField({ imageUrls, upload, error, onChange }) {
  const resetFileInput = useRef(null);
  const canAdd = imageUrls.length < MAX_STORY_IMAGES && !upload.isPending;

  function uploadFiles(files) {
    if (canAdd) upload.mutate([...files]);
    // Otherwise choosing the same file again would not fire a change event.
    resetFileInput.current();
  }

  function handleDrop(event) {
    event.preventDefault();
    uploadFiles(event.dataTransfer.files);
  }

  return (
    <Input.Wrapper
      label="Photos"
      labelElement="div"
      description={`Choose or drop up to ${MAX_STORY_IMAGES} JPEG or PNG files. The first is on the card.`}
      error={error ?? upload.data?.join(' ')}
      onDragOver={(event) => event.preventDefault()}
      onDrop={handleDrop}
    >
      <Group gap="sm" my={6} align="stretch">
        {imageUrls.map((imageUrl, index) => (
          <PhotoTile key={imageUrl} imageUrls={imageUrls} index={index} onChange={onChange} />
        ))}
        <FileButton
          multiple
          accept="image/jpeg,image/png"
          resetRef={resetFileInput}
          onChange={uploadFiles}
        >
          {(props) => (
            <Button
              variant="light"
              flex={`1 1 ${TILE_WIDTH}px`}
              h="auto"
              mih={72}
              leftSection={<Icon path={mdiImagePlusOutline} />}
              loading={upload.isPending}
              disabled={!canAdd}
              {...props}
            >
              Add photos
            </Button>
          )}
        </FileButton>
      </Group>
    </Input.Wrapper>
  );
}
