// A list of posts beside the one under review. A decision moves on to the next post.
import { Badge, Grid, Group, NavLink, ScrollArea, Stack, Text } from '@mantine/core';
import { useInterval } from '@mantine/hooks';
import { mdiCheckAll } from '@mdi/js';
import { useEffect, useRef, useState } from 'react';
import { getStoryContent } from '@sarsarti/rules/schemas/post.js';
import QueryContent from '../../components/QueryContent.jsx';
import StatusMessage from '../../components/StatusMessage.jsx';
import { getNowMs } from '../../state/clock.js';
import { QUEUE_POLL_INTERVAL_MS, usePosts } from '../../state/community.js';
import { useShortcuts } from '../../utils/useShortcuts.js';
import DecisionPanel from './DecisionPanel.jsx';
import { formatWaitingTime, getStatusBadge, TYPE_LABELS } from './labels.js';
import PostCard from './PostCard.jsx';
import PostFindings from './PostFindings.jsx';

function QueueItem({ post, isSelected, onSelect }) {
  const { label, color } = getStatusBadge(post);
  const waitingTime = post.queuedAt && `waiting ${formatWaitingTime(post.queuedAt, getNowMs())}`;
  return (
    <NavLink
      component="button"
      active={isSelected}
      aria-current={isSelected}
      bdrs="md"
      onClick={onSelect}
      label={
        <Stack gap={2}>
          <Text size="sm" fw={700} lineClamp={2}>
            {getStoryContent(post).title}
          </Text>
          <Text size="xs" c="secondary">
            {[TYPE_LABELS[post.type], waitingTime].filter(Boolean).join(' · ')}
          </Text>
          {post.queuedAt && post.status !== 'pending' && (
            <Group>
              <Badge color={color}>{label}</Badge>
            </Group>
          )}
        </Stack>
      }
    />
  );
}

/** Follows the selected post by id. When it leaves the list, the post at its index takes over. */
function useSelectedIndex(posts) {
  const [selection, setSelection] = useState({ id: posts[0].id, index: 0 });
  const foundIndex = posts.findIndex((post) => post.id === selection.id);
  const index = foundIndex >= 0 ? foundIndex : Math.min(selection.index, posts.length - 1);

  function selectIndex(newIndex) {
    if (posts[newIndex]) setSelection({ id: posts[newIndex].id, index: newIndex });
  }

  if (foundIndex !== selection.index) selectIndex(index);
  return [index, selectIndex];
}

/** Shows each newly selected post from its top. Returns the ref for the list's viewport. */
function useScrollToSelection(postId) {
  const listRef = useRef(null);
  useEffect(() => {
    const list = listRef.current;
    const item = list.querySelector('[aria-current="true"]');
    list.scrollTo({ top: item.offsetTop - list.clientHeight / 2 });
    window.scrollTo({ top: 0 });
  }, [postId]);
  return listRef;
}

function PostReview({ posts }) {
  const [selectedIndex, selectIndex] = useSelectedIndex(posts);
  useShortcuts({
    J: () => selectIndex(selectedIndex + 1),
    K: () => selectIndex(selectedIndex - 1),
  });
  const post = posts[selectedIndex];
  const listRef = useScrollToSelection(post.id);
  return (
    <Grid>
      <Grid.Col span={{ base: 12, lg: 3 }} order={{ base: 3, lg: 0 }}>
        <ScrollArea.Autosize viewportRef={listRef} mah={580} role="group" aria-label="Posts">
          {posts.map((item, index) => (
            <QueueItem
              key={item.id}
              post={item}
              isSelected={item === post}
              onSelect={() => selectIndex(index)}
            />
          ))}
        </ScrollArea.Autosize>
      </Grid.Col>
      <Grid.Col span={{ base: 12, md: 6, lg: 4 }}>
        <PostCard key={post.id} post={post} />
      </Grid.Col>
      <Grid.Col span={{ base: 12, md: 6, lg: 5 }}>
        <Stack gap="sm">
          <PostFindings post={post} />
          <DecisionPanel key={`${post.id}:${post.version}`} post={post} />
        </Stack>
      </Grid.Col>
    </Grid>
  );
}

// Only an empty list polls, so that a post never changes under a moderator's key press.
function EmptyQueue({ view, onRefresh }) {
  useInterval(onRefresh, QUEUE_POLL_INTERVAL_MS, { autoInvoke: true });
  return (
    <StatusMessage
      icon={mdiCheckAll}
      title={view === 'waiting' ? 'Nothing is waiting' : `No ${view} posts`}
      message={view === 'waiting' && 'New posts and reports appear here as they arrive.'}
    />
  );
}

export default function PostQueue({ view }) {
  const query = usePosts(view);
  return (
    <QueryContent query={query}>
      {(posts) =>
        posts.length > 0 ? (
          <PostReview posts={posts} />
        ) : (
          <EmptyQueue view={view} onRefresh={query.refetch} />
        )
      }
    </QueryContent>
  );
}
