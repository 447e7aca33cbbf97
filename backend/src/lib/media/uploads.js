// Stores uploaded images and attaches them to editorial content.
import { randomBytes } from 'node:crypto';
import { buildImageUrl, parseMediaId } from '@sarsarti/rules/images.js';
import { STAFF_ROLES } from '@sarsarti/rules/roles.js';
import { ApiError, ValidationError } from '../errors.js';
import { createRenditions } from './renditions.js';

/** `uploaderId` is null for an image that the server obtained itself. */
export async function storeImage(services, { buffer, uploaderId }) {
  const { db, clock, logger, mediaStore, settings } = services;
  const { files, ...attributes } = await createRenditions(buffer);
  const id = randomBytes(16).toString('hex');
  // The row comes first, so that the cleanup job finds the files of an interrupted upload.
  await db.media.create({ data: { id, uploaderId, createdAt: clock.now(), ...attributes } });
  try {
    await mediaStore.save(id, files);
  } catch (error) {
    logger.error({ error }, 'Writing to MEDIA_DIR failed');
    throw new ApiError(503, 'storage_unavailable', 'The image could not be stored. Try again.');
  }
  return { id, imageUrl: buildImageUrl(settings.publicUrl, id) };
}

/**
 * Marks newsroom uploads as editorial and returns their ids in order. A member's image is
 * rejected, under `fieldName`, because it must stay revocable.
 */
export async function claimEditorialImages({ db }, imageUrls, fieldName) {
  if (imageUrls.length === 0) return [];
  const mediaIds = imageUrls.map(parseMediaId);
  const { count } = await db.media.updateMany({
    where: {
      id: { in: mediaIds.filter(Boolean) },
      posts: { none: {} },
      avatarOwner: null,
      OR: [
        { isEditorial: true },
        { uploaderId: null },
        { uploader: { role: { in: STAFF_ROLES } } },
      ],
    },
    data: { isEditorial: true },
  });
  if (count !== new Set(mediaIds).size) {
    throw new ValidationError({ [fieldName]: 'Use images that were uploaded in the newsroom.' });
  }
  return mediaIds;
}
