// A post in the design that readers see, with its whole text and its uncropped photo.
import { Image, Paper, Stack, Text, Title } from '@mantine/core';
import { upperFirst } from '@mantine/hooks';
import { formatAdDate } from '@sarsarti/rules/dateFormats.js';
import { getRenditionUrl } from '@sarsarti/rules/images.js';
import { getStoryContent } from '@sarsarti/rules/schemas/post.js';
import { formatMemberName } from './labels.js';

const DESIGNS = {
  condolence: { background: 'memorial', color: 'memorialText', align: 'center' },
  congratulations: { background: 'celebration', color: 'accent', align: 'center' },
  brief_news: { background: 'card', color: 'accent', align: 'left' },
};

function formatHeading({ type, fields, category }) {
  if (type === 'condolence') return 'In loving memory';
  if (type === 'congratulations') return `Congratulations · ${upperFirst(fields.occasion)}`;
  return `${upperFirst(category)} · Member’s post`;
}

function formatMemorialDetails({ age, place, dateOfPassing }) {
  return [age && `Aged ${age}`, place, formatAdDate(dateOfPassing, 'en')]
    .filter(Boolean)
    .join(' · ');
}

export default function PostCard({ post }) {
  const { title, summary } = getStoryContent(post);
  const { background, color, align } = DESIGNS[post.type];
  return (
    <Paper component="article" radius="xl" p="md" bg={`var(--${background})`} ta={align}>
      <Stack gap={6} style={{ overflowWrap: 'anywhere' }}>
        <Text size="sm" fw={700} c={`var(--${color})`}>
          {formatHeading(post)}
        </Text>
        <a href={post.imageUrl} target="_blank" rel="noreferrer">
          <Image
            src={getRenditionUrl(post.imageUrl, 'card')}
            alt="Open the photo at full size"
            radius="md"
            w="auto"
            maw="100%"
            mah={240}
            mx="auto"
          />
        </a>
        <Title order={2} fz="xl" lang={post.language}>
          {title}
        </Title>
        {post.type === 'condolence' && (
          <Text size="xs" c={`var(--${color})`}>
            {formatMemorialDetails(post.fields)}
          </Text>
        )}
        <Text c="secondary" lang={post.language} style={{ whiteSpace: 'pre-line' }}>
          {summary}
        </Text>
        <Text size="xs" c="dimmed">
          Community post by {formatMemberName(post.author)}
        </Text>
      </Stack>
    </Paper>
  );
}
