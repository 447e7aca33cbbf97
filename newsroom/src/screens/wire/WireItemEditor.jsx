import { Anchor, Flex, Group, Stack, Text } from '@mantine/core';
import { getHotkeyHandler } from '@mantine/hooks';
import { useRef } from 'react';
import { useNavigate } from 'react-router';
import { getParseOptions } from '@sarsarti/rules/schemas/messages.js';
import { wireAcceptanceSchema } from '@sarsarti/rules/schemas/wire.js';
import ShortcutButton from '../../components/ShortcutButton.jsx';
import CardPreview, { CARD_WIDTH } from '../../components/story/CardPreview.jsx';
import { HeadlineField, SummaryField } from '../../components/story/CardTextFields.jsx';
import { CATEGORY_OPTIONS } from '../../components/story/categoryOptions.js';
import { getToday } from '../../state/clock.js';
import { useUnsavedEdits } from '../../state/unsavedEdits.js';
import { useWireAcceptance } from '../../state/wire.js';
import { formatTimestamp } from '../../utils/timestampLabels.js';
import { useShortcuts } from '../../utils/useShortcuts.js';

function ItemSource({ item }) {
  return (
    <Text size="sm" c="secondary">
      {item.sourceName} · {formatTimestamp(item.publishedAt ?? item.receivedAt, getToday())}
      {item.sourceUrl && ' · '}
      {item.sourceUrl && (
        <Anchor href={item.sourceUrl} target="_blank" rel="noreferrer" underline="always" inherit>
          Original
        </Anchor>
      )}
    </Text>
  );
}

function CategoryButtons({ category, onChange }) {
  return (
    <Group gap={6} role="group" aria-label="Category">
      {CATEGORY_OPTIONS.map(({ value, label }, index) => (
        <ShortcutButton
          key={value}
          shortcut={String(index + 1)}
          radius="xl"
          fw={500}
          variant={value === category ? 'light' : 'default'}
          bd={value === category ? '1px solid var(--accent)' : undefined}
          aria-pressed={value === category}
          onPress={() => onChange(value)}
        >
          {label}
        </ShortcutButton>
      ))}
    </Group>
  );
}

function PictureChoice({ item, includesImage, onChange }) {
  const renderNote = (text) => (
    <Text size="xs" c="muted" ta="center">
      {text}
    </Text>
  );
  if (!item.imageUrl) return renderNote('The feed names no picture.');
  if (item.imageError) return renderNote(`The picture could not be used. ${item.imageError}`);
  return (
    <>
      {includesImage && !item.storedImageUrl && renderNote('The picture is being fetched.')}
      <ShortcutButton shortcut="I" variant="subtle" onPress={() => onChange(!includesImage)}>
        {includesImage ? 'Leave out the picture' : 'Use the picture'}
      </ShortcutButton>
    </>
  );
}

export default function WireItemEditor({ item, onPublish, onDismiss }) {
  const navigate = useNavigate();
  const titleRef = useRef(null);
  const summaryRef = useRef(null);
  const drafting = useWireAcceptance();
  const [edits, setEdits, clearEdits] = useUnsavedEdits(`wire:${item.id}`);
  const values = { ...item, includesImage: true, status: 'published', ...edits };
  const changeValues = (changes) => setEdits({ ...edits, ...changes });

  // Validation is synchronous, so that a second key press always acts on the next item.
  const { data: body, error } = wireAcceptanceSchema.safeParse(values, getParseOptions('en'));
  const getError = (name) => error?.issues.find((issue) => issue.path[0] === name)?.message;

  async function publishItem() {
    if (error) (getError('title') ? titleRef : summaryRef).current.focus();
    else if (await onPublish(body)) clearEdits();
  }

  // The refetched wire unmounts this editor, which would cancel a callback of `mutate`.
  async function openAsDraft() {
    const request = { ...edits, id: item.id, status: 'draft' };
    const story = await drafting.mutateAsync(request).catch(() => null);
    if (!story) return;
    clearEdits();
    navigate(`/stories/${story.id}`);
  }

  useShortcuts({ E: () => titleRef.current.focus() });
  const handleFieldKeyDown = getHotkeyHandler([
    ['mod+Enter', publishItem],
    ['Escape', () => document.activeElement.blur()],
  ]);
  const getFieldProps = (name) => ({
    value: values[name],
    error: getError(name),
    onChange: (event) => changeValues({ [name]: event.target.value }),
  });

  return (
    <Flex flex={1} miw={0} gap="md" wrap="wrap" align="start">
      <Stack flex="999 1 320px" miw={0} gap="sm">
        <Group gap={6} grow preventGrowOverflow={false}>
          <ShortcutButton shortcut="P" disabled={drafting.isPending} onPress={publishItem}>
            Publish
          </ShortcutButton>
          <ShortcutButton
            shortcut="X"
            variant="default"
            disabled={drafting.isPending}
            onPress={onDismiss}
          >
            Dismiss
          </ShortcutButton>
          <ShortcutButton
            shortcut="O"
            variant="default"
            loading={drafting.isPending}
            onPress={openAsDraft}
          >
            Open as draft
          </ShortcutButton>
        </Group>
        <ItemSource item={item} />
        <Stack gap="sm" onKeyDown={handleFieldKeyDown}>
          <HeadlineField ref={titleRef} {...getFieldProps('title')} />
          <SummaryField
            ref={summaryRef}
            text={values.summary}
            description={values.summary.endsWith('…') && 'It stops in the middle of a sentence.'}
            descriptionProps={{ c: 'flame' }}
            {...getFieldProps('summary')}
          />
        </Stack>
        <CategoryButtons
          category={values.category}
          onChange={(category) => changeValues({ category })}
        />
        <Text size="xs" c="muted" visibleFrom="sm">
          E edits the text. From there, Ctrl+Enter publishes and Esc leaves.
        </Text>
      </Stack>
      <Stack flex={`1 1 ${CARD_WIDTH}px`} miw={0} gap={6}>
        <CardPreview
          story={{ ...values, imageUrl: values.includesImage ? item.storedImageUrl : null }}
        />
        <PictureChoice
          item={item}
          includesImage={values.includesImage}
          onChange={(includesImage) => changeValues({ includesImage })}
        />
      </Stack>
    </Flex>
  );
}
