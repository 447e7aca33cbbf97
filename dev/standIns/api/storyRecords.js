// The in-memory API's stories: the demo stories and one member's post.
import { buildImageUrl } from '@sarsarti/rules/images.js';
import { MINUTE_MS } from '@sarsarti/rules/nepalTime.js';
import { getStoryContent } from '@sarsarti/rules/schemas/post.js';
import { DEMO_POSTS } from '../../demo/communityPosts.js';
import { DEMO_STORIES } from '../../demo/stories/catalog.js';
import { subtractFromNow } from './time.js';

/** dev/startFake.js serves this URL. */
export const getIllustrationUrl = (name) => buildImageUrl('', name);

function buildStory({ illustrations, ageMs, body = null, ...fields }) {
  return {
    kind: 'editorial',
    body,
    imageUrls: illustrations.map(getIllustrationUrl),
    imagePlaceholders: [],
    photoCredit: null,
    sourceName: null,
    sourceUrl: null,
    authorId: null,
    authorName: null,
    postId: null,
    postType: null,
    postFields: null,
    publishedAt: subtractFromNow(ageMs),
    correctedAt: null,
    correctionNote: null,
    reactionCounts: { like: 24, love: 11, haha: 2, angry: 0, sad: 1 },
    myReaction: null,
    ...fields,
  };
}

function buildCommunityStory(post) {
  return buildStory({
    ...getStoryContent(post),
    id: 'community-story',
    kind: 'community',
    language: 'en',
    illustrations: [post.illustration],
    ageMs: post.ageMinutes * MINUTE_MS,
    authorId: 'community-author',
    authorName: post.author.displayName,
    postId: 'community-post',
    postType: post.type,
    postFields: post.fields,
  });
}

export const STORIES = [...DEMO_STORIES.map(buildStory), buildCommunityStory(DEMO_POSTS[0])].sort(
  (first, second) => Date.parse(second.publishedAt) - Date.parse(first.publishedAt),
);

export const PACK_IDS = DEMO_STORIES.slice(0, 5).map((story) => story.id);

const [{ id: targetId, title: body, publishedAt: createdAt }] = STORIES;

export const NOTIFICATION = {
  id: 'notification',
  topic: 'breaking',
  targetId,
  text: { en: { title: 'Breaking news', body }, ne: { title: 'ताजा खबर', body } },
  createdAt,
};
