// A story's card as the app lays it out on a 360×640 phone, the smallest that it supports.
import { Group, Paper, Stack, Text } from '@mantine/core';
import {
  mdiBookmarkOutline,
  mdiEmoticonAngryOutline,
  mdiEmoticonCryOutline,
  mdiEmoticonLolOutline,
  mdiHeartOutline,
  mdiShareVariantOutline,
  mdiThumbUpOutline,
} from '@mdi/js';
import { useLayoutEffect, useRef, useState } from 'react';
import { CATEGORY_NAMES } from '@sarsarti/rules/categoryNames.js';
import { MAX_SUMMARY_WORDS } from '@sarsarti/rules/schemas/story.js';
import { truncateWords } from '@sarsarti/rules/text.js';
import {
  CARD_TYPE_SCALES,
  GUTTER,
  MIN_CARD_IMAGE_HEIGHT,
  TYPOGRAPHY,
} from '@sarsarti/rules/tokens.js';
import Icon from '../Icon.jsx';
import StoryPicture from './StoryPicture.jsx';

export const CARD_WIDTH = 328;
const CARD_BODY_HEIGHT = 404;

const ACTION_ICON_GROUPS = [
  [
    mdiThumbUpOutline,
    mdiHeartOutline,
    mdiEmoticonLolOutline,
    mdiEmoticonAngryOutline,
    mdiEmoticonCryOutline,
  ],
  [mdiBookmarkOutline, mdiShareVariantOutline],
];

const toTypeProps = ({ fontSize, lineHeight }) => ({ fz: fontSize, lh: `${lineHeight}px` });

function CardText({ story }) {
  const textRef = useRef(null);
  const [scaleIndex, setScaleIndex] = useState(0);
  const scale = CARD_TYPE_SCALES[scaleIndex];

  useLayoutEffect(() => {
    const isTooTall = textRef.current.offsetHeight > CARD_BODY_HEIGHT - MIN_CARD_IMAGE_HEIGHT;
    if (isTooTall && scaleIndex < CARD_TYPE_SCALES.length - 1) setScaleIndex(scaleIndex + 1);
  }, [scaleIndex]);

  return (
    <Stack ref={textRef} gap={2} px={GUTTER} pt={10} pb={8} style={{ overflowWrap: 'anywhere' }}>
      <Text c="accent" fw={700} {...toTypeProps(TYPOGRAPHY.caption)}>
        {CATEGORY_NAMES.en[story.category]}
        {story.isCorrected && ' · Corrected'}
      </Text>
      <Text fw={700} c={story.title ? undefined : 'muted'} {...toTypeProps(scale.title)}>
        {story.title || 'The headline'}
      </Text>
      <Text c={story.summary ? 'secondary' : 'muted'} {...toTypeProps(scale.summary)}>
        {truncateWords(story.summary, MAX_SUMMARY_WORDS) || 'The summary appears here.'}
      </Text>
      <Text c="muted" mt={2} truncate {...toTypeProps(TYPOGRAPHY.caption)}>
        {story.sourceName || 'The source'} · Just now
      </Text>
    </Stack>
  );
}

/** `story` has title, summary, category, sourceName, imageUrl and isCorrected. */
export default function CardPreview({ story }) {
  return (
    <Paper
      component="figure"
      aria-label="Card preview"
      radius="xl"
      w={CARD_WIDTH}
      maw="100%"
      mx="auto"
      my={0}
      style={{ overflow: 'hidden' }}
    >
      <Stack gap={0} mih={CARD_BODY_HEIGHT}>
        <StoryPicture imageUrl={story.imageUrl} category={story.category} flex={1} />
        {/* The key restarts the fit from the largest type when the text changes. */}
        <CardText key={`${story.title}${story.summary}`} story={story} />
      </Stack>
      <Group
        h={56}
        px={GUTTER}
        justify="space-between"
        wrap="nowrap"
        c="muted"
        style={{ borderTop: '1px solid var(--hairline)' }}
      >
        {ACTION_ICON_GROUPS.map((paths) => (
          <Group key={paths[0]} wrap="nowrap">
            {paths.map((path) => (
              <Icon key={path} path={path} size={24} />
            ))}
          </Group>
        ))}
      </Group>
    </Paper>
  );
}
