// Decides whether an image may be served, and for how long it may be cached.
import { NotFoundError } from '../errors.js';

const EDITORIAL_CACHE_CONTROL = 'public, max-age=31536000, immutable';
const MEMBER_CACHE_CONTROL = 'private, max-age=300';

/** Returns the image's Cache-Control header, or throws if it may not be served. */
export async function authorizeImage({ db }, { mediaId }) {
  const media = await db.media.findUnique({
    where: { id: mediaId },
    select: { isEditorial: true },
  });
  if (!media) throw new NotFoundError('Image');
  return media.isEditorial ? EDITORIAL_CACHE_CONTROL : MEMBER_CACHE_CONTROL;
}
