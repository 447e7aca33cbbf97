// Reads stories as readers see them. The feed, search, packs, bookmarks and links all go through
// buildVisibilityFilter, the only definition of who may see a story.
import { Prisma } from '@prisma/client';
import { buildImageUrl } from '@sarsarti/rules/images.js';
import { REACTION_TYPES } from '@sarsarti/rules/schemas/story.js';
import { NotFoundError } from '../errors.js';

const { sql, empty } = Prisma;

export const NEWEST_FIRST = sql`story."publishedAt" DESC, story.id DESC`;

export function buildBlockCondition(blockerId, authorId) {
  return sql`EXISTS (
    SELECT FROM "Block" WHERE "blockerId" = ${blockerId} AND "blockedId" = ${authorId})`;
}

/** An SQL condition on a "Story" row aliased `story`. `viewer` is null for a guest. */
export function buildVisibilityFilter(viewer) {
  const blockFilter = viewer
    ? sql`AND NOT ${buildBlockCondition(viewer.id, sql`story."authorId"`)}`
    : empty;
  return sql`story.status = 'published'
    AND (story."authorId" IS NULL
      OR (SELECT "deletedAt" IS NULL FROM "User" WHERE id = story."authorId"))
    ${blockFilter}`;
}

/** `counts` is a ReactionCount row, which a story lacks until its first reaction. */
export function serializeReactionCounts(counts) {
  return Object.fromEntries(REACTION_TYPES.map((type) => [type, counts?.[type] ?? 0]));
}

function serializeStory({ settings }, { images, counts, ...story }) {
  return {
    ...story,
    imageUrls: images.map((image) => buildImageUrl(settings.publicUrl, image.id)),
    imagePlaceholders: images.map((image) => image.placeholder),
    reactionCounts: serializeReactionCounts(counts),
  };
}

/** Returns up to `limit` visible stories that match the SQL condition `where`, newest first. */
export async function findVisibleStories(services, { viewer, where, limit }) {
  const rows = await services.db.$queryRaw`
    SELECT story.id, story.kind, story.category, story.language, story.title, story.summary,
      story.body, story."photoCredit", story."sourceName", story."sourceUrl", story."authorId",
      story."publishedAt", story."correctedAt", story."correctionNote",
      author."displayName" AS "authorName",
      post.id AS "postId", post.type AS "postType", post.fields AS "postFields",
      (SELECT to_json(counts) FROM "ReactionCount" counts WHERE "storyId" = story.id) AS counts,
      (SELECT type FROM "Reaction" WHERE "userId" = ${viewer?.id ?? null} AND "storyId" = story.id)
        AS "myReaction",
      (SELECT coalesce(
          json_agg(json_build_object('id', id, 'placeholder', placeholder) ORDER BY position), '[]')
        FROM "StoryImage" JOIN "Media" ON id = "mediaId" WHERE "storyId" = story.id) AS images
    FROM (
      SELECT * FROM "Story" story
      WHERE ${buildVisibilityFilter(viewer)} AND (${where})
      ORDER BY ${NEWEST_FIRST} LIMIT ${limit}
    ) story
    LEFT JOIN "User" author ON author.id = story."authorId"
    LEFT JOIN "Post" post ON post."storyId" = story.id
    ORDER BY ${NEWEST_FIRST}`;
  return rows.map((row) => serializeStory(services, row));
}

/** Returns the visible stories among `ids`, in the order of `ids`. */
export async function findVisibleStoriesByIds(services, { viewer, ids }) {
  const stories = await findVisibleStories(services, {
    viewer,
    where: sql`story.id = ANY(${ids}::text[])`,
    limit: ids.length,
  });
  const storiesById = new Map(stories.map((story) => [story.id, story]));
  return ids.map((id) => storiesById.get(id)).filter(Boolean);
}

export async function getVisibleStory(services, { viewer, id }) {
  const [story] = await findVisibleStoriesByIds(services, { viewer, ids: [id] });
  if (!story) throw new NotFoundError('Story');
  return story;
}
