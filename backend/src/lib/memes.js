import { buildImageUrl } from '@sarsarti/rules/images.js';
import { recordAudit } from './audit.js';
import { NotFoundError } from './errors.js';
import { claimEditorialImages } from './media/uploads.js';
import { findPage } from './pagination.js';
import { runInTransaction } from './transaction.js';

const MEDIA_INCLUDE = { media: true };

function serializeMeme({ settings }, { id, media, altText, publishedAt }) {
  return {
    id,
    imageUrl: buildImageUrl(settings.publicUrl, media.id),
    imagePlaceholder: media.placeholder,
    width: media.width,
    height: media.height,
    altText,
    publishedAt,
  };
}

export function listMemes(services, { cursor }) {
  return findPage(services.db.meme, {
    include: MEDIA_INCLUDE,
    timestampField: 'publishedAt',
    cursor,
    serialize: (meme) => serializeMeme(services, meme),
  });
}

/** Repeating a publication returns the same meme. */
export function publishMeme(services, { actor, imageUrl, altText }) {
  return runInTransaction(services, async (transaction) => {
    // The claim locks the image's row, so concurrent repetitions run one at a time.
    const [mediaId] = await claimEditorialImages(transaction, [imageUrl], 'imageUrl');
    const existingMeme = await transaction.db.meme.findFirst({
      where: { mediaId, altText },
      include: MEDIA_INCLUDE,
    });
    if (existingMeme) return serializeMeme(services, existingMeme);

    const meme = await transaction.db.meme.create({
      data: { mediaId, altText, publishedAt: services.clock.now() },
      include: MEDIA_INCLUDE,
    });
    await recordAudit(transaction, {
      actor,
      action: 'meme.publish',
      targetId: meme.id,
      label: altText,
    });
    return serializeMeme(services, meme);
  });
}

export function updateMeme(services, { actor, id, altText }) {
  return runInTransaction(services, async (transaction) => {
    const [meme] = await transaction.db.meme.updateManyAndReturn({
      where: { id },
      data: { altText },
      include: MEDIA_INCLUDE,
    });
    if (!meme) throw new NotFoundError('Meme');
    await recordAudit(transaction, { actor, action: 'meme.update', targetId: id, label: altText });
    return serializeMeme(services, meme);
  });
}

export function deleteMeme(services, { actor, id }) {
  return runInTransaction(services, async (transaction) => {
    const { db } = transaction;
    const [meme] = await db.$queryRaw`DELETE FROM "Meme" WHERE id = ${id} RETURNING "altText"`;
    if (!meme) throw new NotFoundError('Meme');
    await recordAudit(transaction, {
      actor,
      action: 'meme.delete',
      targetId: id,
      label: meme.altText,
    });
  });
}
