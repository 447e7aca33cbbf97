// An editor's decisions on wire items. Nothing else turns an item into a story.
import { buildImageUrl } from '@sarsarti/rules/images.js';
import { DAY_MS } from '@sarsarti/rules/nepalTime.js';
import { storyRequestSchema } from '@sarsarti/rules/schemas/deskStory.js';
import { detectLanguage } from '@sarsarti/rules/text.js';
import { recordAudit } from '../audit.js';
import { ConflictError, NotFoundError } from '../errors.js';
import { findPage } from '../pagination.js';
import { createStory } from '../stories/storyEditing.js';
import { runInTransaction } from '../transaction.js';
import { parseInput } from '../validation.js';
import { downloadWireImage, enqueueImageDownload } from './wireImages.js';

const WIRE_ITEM_LIFETIME_MS = 3 * DAY_MS;

function serializeWireItem({ settings }, item) {
  return {
    id: item.id,
    title: item.title,
    summary: item.summary,
    category: item.category,
    language: item.language,
    sourceName: item.sourceName,
    sourceUrl: item.sourceUrl,
    imageUrl: item.imageUrl,
    storedImageUrl: item.mediaId && buildImageUrl(settings.publicUrl, item.mediaId),
    imageError: item.imageError,
    publishedAt: item.publishedAt,
    receivedAt: item.receivedAt,
  };
}

export function listWireItems(services, { cursor }) {
  return findPage(services.db.wireItem, {
    where: { status: 'pending' },
    timestampField: 'receivedAt',
    cursor,
    serialize: (item) => serializeWireItem(services, item),
  });
}

async function lockUnacceptedItem({ db }, id) {
  const [item] = await db.$queryRaw`SELECT * FROM "WireItem" WHERE id = ${id} FOR UPDATE`;
  if (!item) throw new NotFoundError('Wire item');
  if (item.status === 'accepted') {
    throw new ConflictError('already_accepted', 'This item has already been made into a story.');
  }
  return item;
}

function buildStoryInput(item, { includesImage, ...edits }) {
  const story = { ...item, ...edits };
  return parseInput(storyRequestSchema, {
    ...story,
    language: detectLanguage(`${story.title} ${story.summary}`),
    imageUrls: includesImage && item.storedImageUrl ? [item.storedImageUrl] : [],
  });
}

/** Makes a story of an item. `edits` is a parsed wireAcceptanceSchema. */
export async function acceptWireItem(services, { actor, id, edits }) {
  // The editor may be ahead of the download queue.
  if (edits.includesImage) await downloadWireImage(services, { id });

  return runInTransaction(services, async (transaction) => {
    const item = serializeWireItem(services, await lockUnacceptedItem(transaction, id));
    const story = await createStory(transaction, { actor, input: buildStoryInput(item, edits) });
    const data = { status: 'accepted', storyId: story.id, mediaId: null };
    await transaction.db.wireItem.update({ where: { id }, data });
    return story;
  });
}

function setItemStatus(services, { actor, id, status, action }) {
  return runInTransaction(services, async (transaction) => {
    const item = await lockUnacceptedItem(transaction, id);
    if (item.status === status) return;
    await transaction.db.wireItem.update({ where: { id }, data: { status } });
    await recordAudit(transaction, { actor, action, targetId: id, label: item.title });
    if (status === 'pending') await enqueueImageDownload(transaction, item);
  });
}

export const dismissWireItem = (services, { actor, id }) =>
  setItemStatus(services, { actor, id, status: 'dismissed', action: 'wire.dismiss' });

export const restoreWireItem = (services, { actor, id }) =>
  setItemStatus(services, { actor, id, status: 'pending', action: 'wire.restore' });

/** Dismisses old items and releases their pictures. The rows stay, to recognize duplicates. */
export async function expireWireItems({ db, clock }) {
  await db.wireItem.updateMany({
    where: {
      receivedAt: { lt: new Date(clock.now() - WIRE_ITEM_LIFETIME_MS) },
      OR: [{ status: 'pending' }, { mediaId: { not: null } }],
    },
    data: { status: 'dismissed', mediaId: null },
  });
}
