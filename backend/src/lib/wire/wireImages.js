// Copies the pictures that feeds name, so that neither editors nor readers contact an outlet.
import sharp from 'sharp';
import { MAX_IMAGE_MEGAPIXELS } from '@sarsarti/rules/images.js';
import { ApiError } from '../errors.js';
import { enqueueJob, LOW_PRIORITY } from '../jobQueue.js';
import { storeImage } from '../media/uploads.js';
import { SourceError } from '../sources/sourceError.js';

const MAX_WIRE_IMAGE_BYTES = 10 * 1024 * 1024;

export function enqueueImageDownload(services, item) {
  return enqueueJob(services, 'downloadWireImage', { id: item.id }, { priority: LOW_PRIORITY });
}

/** Outlets often serve WebP, which storeImage does not accept. */
async function convertWebpToJpeg(buffer) {
  if (!/^RIFF.{4}WEBP$/s.test(buffer.toString('latin1', 0, 12))) return buffer;
  try {
    const image = sharp(buffer, { limitInputPixels: MAX_IMAGE_MEGAPIXELS * 1e6 });
    return await image.flatten({ background: 'white' }).jpeg({ quality: 95 }).toBuffer();
  } catch (error) {
    throw new SourceError('The WebP image is damaged or too large.', { cause: error });
  }
}

/** Returns `{ mediaId }`, or `{ imageError }` when the fault is the outlet's. */
async function copyImage(services, url) {
  try {
    const { body } = await services.fetcher.fetchUrl(url, { maxBytes: MAX_WIRE_IMAGE_BYTES });
    const buffer = await convertWebpToJpeg(body);
    const { id } = await storeImage(services, { buffer, uploaderId: null });
    return { mediaId: id };
  } catch (error) {
    const isInvalidImage = error instanceof ApiError && error.status < 500;
    if (error instanceof SourceError || isInvalidImage) return { imageError: error.message };
    throw error;
  }
}

/** Does nothing unless the item is pending and its picture has not been tried yet. */
export async function downloadWireImage(services, { id }) {
  const where = { id, status: 'pending', mediaId: null, imageError: null };
  const item = await services.db.wireItem.findFirst({ where });
  if (!item?.imageUrl) return;
  await services.db.wireItem.updateMany({ where, data: await copyImage(services, item.imageUrl) });
}
