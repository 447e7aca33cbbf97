import { compressImage } from '@sarsarti/rules/imageCompression.js';
import { postMedia } from '../services/api/media.js';
import { platform } from '../services/platform.js';

/**
 * Returns the picked photo as a compressed JPEG `{ uri, size }`, or null if the picker was
 * dismissed. A failure has the code "photo_unreadable", which `translateError` knows.
 */
export async function pickPhoto() {
  try {
    const uri = await platform.photos.pick();
    return uri && (await compressImage((step) => platform.photos.resize(uri, step)));
  } catch (cause) {
    throw Object.assign(new Error(cause.message, { cause }), { code: 'photo_unreadable' });
  }
}

/** Returns the photo's `imageUrl`. `onProgress` receives the uploaded fraction, from 0 to 1. */
export async function uploadPhoto(photo, { onProgress } = {}) {
  const { imageUrl } = await postMedia(await platform.photos.createFormPart(photo.uri), onProgress);
  return imageUrl;
}
