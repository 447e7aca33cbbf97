// Decides whether an image may be served, and for how long it may be cached.
import { timingSafeEqual } from 'node:crypto';
import { buildImageUrl } from '@sarsarti/rules/images.js';
import { addDays } from '@sarsarti/rules/nepalTime.js';
import { getToday } from '../currentDate.js';
import { NotFoundError } from '../errors.js';
import { computeKeyedHash } from '../keyedHash.js';

const EDITORIAL_CACHE_CONTROL = 'public, max-age=31536000, immutable';
const MEMBER_CACHE_CONTROL = 'private, max-age=300';

function computeSignature(services, mediaId, ageDays) {
  const issueDate = addDays(getToday(services.clock), -ageDays);
  return computeKeyedHash(services, 'media', `${mediaId}:${issueDate}`);
}

function isValidSignature(services, mediaId, signature = '') {
  const received = Buffer.from(signature);
  return [0, 1]
    .map((ageDays) => Buffer.from(computeSignature(services, mediaId, ageDays)))
    .some((expected) => expected.length === received.length && timingSafeEqual(expected, received));
}

/** Returns a URL that loads the image until the end of tomorrow, even if it is withheld. */
export function buildSignedImageUrl(services, mediaId) {
  const imageUrl = buildImageUrl(services.settings.publicUrl, mediaId);
  return `${imageUrl}?signature=${computeSignature(services, mediaId, 0)}`;
}

/**
 * Returns the image's Cache-Control header, or throws if it may not be served. An image is withheld
 * from the time its post is rejected or removed until that post is published.
 */
export async function authorizeImage(services, { mediaId, signature }) {
  const [media] = await services.db.$queryRaw`
    SELECT media."isEditorial", uploader."deletedAt" IS NOT NULL AS "isUploaderDeleted",
      (SELECT bool_or(status IN ('rejected', 'removed') OR "isResubmission")
          AND NOT bool_or(status = 'published')
        FROM "Post" WHERE "mediaId" = media.id) AS "isWithheld"
    FROM "Media" media LEFT JOIN "User" uploader ON uploader.id = media."uploaderId"
    WHERE media.id = ${mediaId}`;
  if (media?.isEditorial) return EDITORIAL_CACHE_CONTROL;
  if (!media || media.isUploaderDeleted) throw new NotFoundError('Image');
  if (media.isWithheld && !isValidSignature(services, mediaId, signature)) {
    throw new NotFoundError('Image');
  }
  return MEMBER_CACHE_CONTROL;
}
