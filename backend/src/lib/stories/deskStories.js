// Reads editorial stories as the newsroom sees them, in any status.
import { buildImageUrl } from '@sarsarti/rules/images.js';
import { NotFoundError } from '../errors.js';
import { findPage } from '../pagination.js';
import { STORY_IMAGES_INCLUDE } from './storyRecords.js';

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

export function listDeskStories(services, { q, status, cursor }) {
  return findPage(services.db.story, {
    where: {
      kind: 'editorial',
      status: status ?? undefined,
      title: q ? { contains: q, mode: 'insensitive' } : undefined,
    },
    include: STORY_IMAGES_INCLUDE,
    timestampField: 'updatedAt',
    cursor,
    serialize: (story) => serializeDeskStory(services, story),
  });
}
