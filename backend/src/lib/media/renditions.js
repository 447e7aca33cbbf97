// Decodes an uploaded image and encodes its renditions: upright, and without metadata.
import sharp from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import {
  MAX_IMAGE_EDGE,
  MAX_IMAGE_MEGAPIXELS,
  RENDITION_FILE_NAMES,
} from '@sarsarti/rules/images.js';
import { ApiError, ValidationError } from '../errors.js';

const FILE_SIGNATURES = [Buffer.from('ffd8ff', 'hex'), Buffer.from('89504e470d0a1a0a', 'hex')];
const THUMBHASH_EDGE = 64;

// WebP's highest effort is paid once per upload, and saves about 6% of every download.
const RENDITIONS = [
  { name: RENDITION_FILE_NAMES.full, edge: MAX_IMAGE_EDGE, format: 'jpeg', quality: 78 },
  { name: RENDITION_FILE_NAMES.card, edge: 720, format: 'webp', quality: 56, effort: 6 },
  { name: RENDITION_FILE_NAMES.small, edge: 400, format: 'webp', quality: 40, effort: 6 },
];

// No image is decoded twice, so the operation cache would only hold memory.
sharp.cache(false);
// One thread for each image leaves the other cores to requests.
sharp.concurrency(1);

const fitWithin = (image, edge) =>
  image.resize(edge, edge, { fit: 'inside', withoutEnlargement: true });

function rejectCorruptImage() {
  throw new ValidationError({ file: 'The image is damaged and cannot be read.' });
}

async function decodeImage(buffer) {
  // Checked before sharp runs, so that its other decoders (SVG, TIFF) never see an upload.
  if (
    !FILE_SIGNATURES.some((signature) => signature.equals(buffer.subarray(0, signature.length)))
  ) {
    const message = 'The file is not a JPEG or PNG image.';
    throw new ApiError(415, 'unsupported_image', message, { file: message });
  }

  const image = sharp(buffer, { limitInputPixels: false, failOn: 'error' });
  const { width, height } = await image.metadata().catch(rejectCorruptImage);
  if (width * height > MAX_IMAGE_MEGAPIXELS * 1e6) {
    throw new ValidationError({
      file: `The image is ${width}×${height} pixels; the limit is ${MAX_IMAGE_MEGAPIXELS} megapixels.`,
    });
  }

  const { data, info } = await fitWithin(image.autoOrient(), MAX_IMAGE_EDGE)
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(rejectCorruptImage);
  return { pixels: data, raw: { width: info.width, height: info.height, channels: info.channels } };
}

async function computePlaceholder(image) {
  const { data, info } = await fitWithin(image, THUMBHASH_EDGE)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

export async function createRenditions(buffer) {
  const { pixels, raw } = await decodeImage(buffer);
  const encodeRendition = async ({ name, edge, format, ...options }) => ({
    name,
    data: await fitWithin(sharp(pixels, { raw }), edge).toFormat(format, options).toBuffer(),
  });
  return {
    width: raw.width,
    height: raw.height,
    placeholder: await computePlaceholder(sharp(pixels, { raw })),
    files: await Promise.all(RENDITIONS.map(encodeRendition)),
  };
}
