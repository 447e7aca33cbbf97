// Creates, updates and withdraws editorial stories. `input` is a parsed storyRequestSchema.
import { isDeepStrictEqual } from 'node:util';
import { CORRECTABLE_FIELDS } from '@sarsarti/rules/schemas/deskStory.js';
import { recordAudit } from '../audit.js';
import { ConflictError, ValidationError } from '../errors.js';
import { claimEditorialImages } from '../media/uploads.js';
import { runExclusively, runInTransaction } from '../transaction.js';
import { getEditorialRecord, serializeDeskStory } from './deskStories.js';
import { handleFirstPublication } from './publication.js';
import { insertStoryRecord, STORY_IMAGES_INCLUDE, updateStoryRecord } from './storyRecords.js';

const hasBeenPublished = (story) => ['published', 'withdrawn'].includes(story?.status);

async function lockStory(services, id) {
  await services.db.$executeRaw`SELECT FROM "Story" WHERE id = ${id} FOR NO KEY UPDATE`;
  return getEditorialRecord(services, id);
}

function getPublicationTime({ clock }, { status, scheduledAt }, previous) {
  if (status === 'draft') return null;
  if (status === 'scheduled') return new Date(scheduledAt);
  return hasBeenPublished(previous) ? previous.publishedAt : clock.now();
}

/** `previous` is the stored story, or undefined for a new one. */
async function buildColumns(services, input, previous) {
  const { imageUrls, scheduledAt, ...columns } = input;
  return {
    ...columns,
    summary: input.summary ?? '',
    correctionNote: hasBeenPublished(previous) ? input.correctionNote : null,
    publishedAt: getPublicationTime(services, { status: input.status, scheduledAt }, previous),
    mediaIds: await claimEditorialImages(services, imageUrls, 'imageUrls'),
  };
}

function findChangedColumns(previous, columns) {
  const stored = { ...previous, mediaIds: previous.images.map((image) => image.mediaId) };
  return Object.keys(columns).filter((name) => !isDeepStrictEqual(stored[name], columns[name]));
}

function validateStatus({ clock }, { status, publishedAt }, previous) {
  if (hasBeenPublished(previous) && status !== 'published') {
    throw new ValidationError({ status: 'A published story can be corrected or withdrawn only.' });
  }
  if (status === 'scheduled' && publishedAt <= clock.now()) {
    throw new ValidationError({ scheduledAt: 'Choose a time in the future.' });
  }
}

function getAuditAction(story, previous) {
  if (story.status === 'draft') return 'story.draft';
  if (story.status === 'scheduled') return 'story.schedule';
  if (story.status === 'withdrawn') return 'story.withdraw';
  if (previous.status === 'withdrawn') return 'story.restore';
  const isCorrection = CORRECTABLE_FIELDS.some((name) => story[name] !== previous[name]);
  return isCorrection ? 'story.correct' : 'story.update';
}

async function recordChange(services, { actor, story, previous }) {
  if (story.status === 'published' && !hasBeenPublished(previous)) {
    await handleFirstPublication(services, { actor, story });
    return;
  }
  const action = getAuditAction(story, previous);
  await recordAudit(services, { actor, action, targetId: story.id, label: story.title });
}

/** Throws a ConflictError unless `version` is current. A repeated request changes nothing. */
export function updateStory(services, { actor, id, version, input }) {
  return runInTransaction(services, async (transaction) => {
    const previous = await lockStory(transaction, id);
    const columns = await buildColumns(transaction, input, previous);
    const changedColumns = findChangedColumns(previous, columns);
    if (changedColumns.length === 0) return serializeDeskStory(services, previous);
    if (previous.version !== version) {
      throw new ConflictError('version_conflict', 'This story has changed since you opened it.');
    }
    validateStatus(services, columns, previous);

    const isCorrection =
      hasBeenPublished(previous) &&
      changedColumns.some((name) => CORRECTABLE_FIELDS.includes(name));
    const correctedAt = isCorrection ? services.clock.now() : previous.correctedAt;
    const story = await updateStoryRecord(transaction, id, { ...columns, correctedAt });
    await recordChange(transaction, { actor, story, previous });
    return serializeDeskStory(services, story);
  });
}

async function insertStory(transaction, { actor, input, idempotencyKey }) {
  const columns = await buildColumns(transaction, input);
  validateStatus(transaction, columns);
  const story = await insertStoryRecord(transaction, {
    ...columns,
    kind: 'editorial',
    idempotencyKey,
  });
  await recordChange(transaction, { actor, story });
  return serializeDeskStory(transaction, story);
}

/** Different input may be an edit or another story, which only the editor can tell apart. */
async function replayCreation(services, story, input) {
  const columns = await buildColumns(services, input, story);
  if (findChangedColumns(story, columns).length === 0) return serializeDeskStory(services, story);

  const error = new ConflictError('already_created', `An earlier attempt saved "${story.title}".`);
  throw Object.assign(error, { responseFields: { story: serializeDeskStory(services, story) } });
}

/** A repeated `idempotencyKey` never creates a second story. */
export function createStory(services, { actor, input, idempotencyKey }) {
  if (!idempotencyKey) {
    return runInTransaction(services, (transaction) => insertStory(transaction, { actor, input }));
  }
  return runExclusively(services, `story:${idempotencyKey}`, async (transaction) => {
    const existingStory = await transaction.db.story.findUnique({
      where: { idempotencyKey },
      include: STORY_IMAGES_INCLUDE,
    });
    return existingStory
      ? replayCreation(transaction, existingStory, input)
      : insertStory(transaction, { actor, input, idempotencyKey });
  });
}

export function withdrawStory(services, { actor, id }) {
  return runInTransaction(services, async (transaction) => {
    const previous = await lockStory(transaction, id);
    if (previous.status === 'withdrawn') return serializeDeskStory(services, previous);
    if (previous.status !== 'published') {
      throw new ConflictError('not_published', 'Only a published story can be withdrawn.');
    }
    const story = await updateStoryRecord(transaction, id, { status: 'withdrawn' });
    await recordChange(transaction, { actor, story, previous });
    return serializeDeskStory(services, story);
  });
}

export function deleteUnpublishedStory(services, { actor, id }) {
  return runInTransaction(services, async (transaction) => {
    const story = await lockStory(transaction, id);
    if (hasBeenPublished(story)) {
      throw new ConflictError('already_published', 'Withdraw a published story instead.');
    }
    await transaction.db.story.delete({ where: { id } });
    await recordAudit(transaction, {
      actor,
      action: 'story.delete',
      targetId: id,
      label: story.title,
    });
  });
}
