// Reads editorial stories as the newsroom sees them, in any status.
import { Prisma } from '@prisma/client';
import { buildImageUrl } from '@sarsarti/rules/images.js';
import { NotFoundError } from '../errors.js';
import { decodeCursor, findPage, PAGE_SIZE } from '../pagination.js';
import { RECENT_WINDOW_SIZE } from '../search/matchQueries.js';
import { buildMatchFilter } from '../search/matchTiers.js';
import { STORY_IMAGES_INCLUDE } from './storyRecords.js';

const { sql, empty, raw } = Prisma;

const LAST_UPDATED_FIRST = sql`story."updatedAt" DESC, story.id DESC`;

export function serializeDeskStory({ settings }, story) {
  const isScheduled = story.status === 'scheduled';
  return {
    id: story.id,
    kind: story.kind,
    status: story.status,
    category: story.category,
    language: story.language,
    title: story.title,
    summary: story.summary,
    body: story.body,
    imageUrls: story.images.map((image) => buildImageUrl(settings.publicUrl, image.mediaId)),
    photoCredit: story.photoCredit,
    sourceName: story.sourceName,
    sourceUrl: story.sourceUrl,
    isBreaking: story.isBreaking,
    scheduledAt: isScheduled ? story.publishedAt : null,
    publishedAt: isScheduled ? null : story.publishedAt,
    correctedAt: story.correctedAt,
    correctionNote: story.correctionNote,
    updatedAt: story.updatedAt,
    version: story.version,
  };
}

export async function getEditorialRecord({ db }, id) {
  const story = await db.story.findUnique({
    where: { id, kind: 'editorial' },
    include: STORY_IMAGES_INCLUDE,
  });
  if (!story) throw new NotFoundError('Story');
  return story;
}

export async function getDeskStory(services, { id }) {
  return serializeDeskStory(services, await getEditorialRecord(services, id));
}

function buildListFilter({ status, cursor }) {
  const position = cursor && decodeCursor(cursor);
  return sql`story.kind = 'editorial'
    ${status ? sql`AND story.status = ${status}::"StoryStatus"` : empty}
    ${position ? sql`AND (story."updatedAt", story.id) < (${position.timestamp}, ${position.id})` : empty}`;
}

/** Recent stories suffice for a common word or a rare status; otherwise it uses the search index. */
async function findMatchingIds({ db }, { q, status, cursor }) {
  const listFilter = buildListFilter({ status, cursor });
  const [{ scannedCount, recentIds }] = await db.$queryRaw`
    SELECT count(*)::int AS "scannedCount", coalesce(
      array_agg(id ORDER BY ${LAST_UPDATED_FIRST}) FILTER (WHERE ${buildMatchFilter(q)}), '{}'
    ) AS "recentIds"
    FROM (
      SELECT * FROM "Story" story WHERE ${listFilter} ORDER BY ${LAST_UPDATED_FIRST}
      LIMIT ${raw(String(RECENT_WINDOW_SIZE))}
    ) story`;
  if (recentIds.length > PAGE_SIZE || scannedCount < RECENT_WINDOW_SIZE) {
    return recentIds.slice(0, PAGE_SIZE + 1);
  }

  const matches = await db.$queryRaw`
    WITH match AS MATERIALIZED (
      SELECT id, kind, status, "updatedAt" FROM "Story" story WHERE ${buildMatchFilter(q)}
    )
    SELECT id FROM match story
    WHERE ${listFilter} ORDER BY ${LAST_UPDATED_FIRST} LIMIT ${PAGE_SIZE + 1}`;
  return matches.map((match) => match.id);
}

export async function listDeskStories(services, { q, status, cursor }) {
  return findPage(services.db.story, {
    where: q
      ? { id: { in: await findMatchingIds(services, { q, status, cursor }) } }
      : { kind: 'editorial', status: status ?? undefined },
    include: STORY_IMAGES_INCLUDE,
    timestampField: 'updatedAt',
    cursor,
    serialize: (story) => serializeDeskStory(services, story),
  });
}
