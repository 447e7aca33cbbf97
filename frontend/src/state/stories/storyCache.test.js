import { installPlatform } from '../../services/platform.js';
import { queryClient } from '../queryClient.js';
import { useCredentials, useStoredUser } from '../session.js';
import { cacheStoryList, getCachedStory } from './storyCache.js';

const response = { items: [{ id: 'story-1', myReaction: 'love' }] };

beforeEach(() => {
  installPlatform({ storage: { setItem: async () => {} } });
  queryClient.clear();
  useStoredUser.setState({ user: { id: 'member-1' } });
  useCredentials.setState({ token: 'token-1' });
});

test("a story is cached with the member's reaction", async () => {
  await cacheStoryList(Promise.resolve(response));
  expect(getCachedStory('story-1').myReaction).toBe('love');
});

test("a story that arrives after sign-out is cached without the member's reaction", async () => {
  const caching = cacheStoryList(Promise.resolve(response));
  useCredentials.setState({ token: null });
  await caching;
  expect(getCachedStory('story-1').myReaction).toBeNull();
});
