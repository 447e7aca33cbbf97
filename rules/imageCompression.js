// The compression loop that brings a photo within the upload limits, on any platform's encoder.
import { MAX_IMAGE_EDGE, MAX_MEMBER_IMAGE_BYTES } from './images.js';

// Quality drops before resolution does. The last step fits even pure noise.
const COMPRESSION_STEPS = [
  { maxEdge: MAX_IMAGE_EDGE, quality: 80 },
  { maxEdge: MAX_IMAGE_EDGE, quality: 65 },
  { maxEdge: MAX_IMAGE_EDGE, quality: 50 },
  { maxEdge: MAX_IMAGE_EDGE, quality: 35 },
  { maxEdge: 1200, quality: 35 },
  { maxEdge: 800, quality: 35 },
];

/** Returns the first result of `encode({ maxEdge, quality })` whose `size` is within the limit. */
export async function compressImage(encode) {
  for (const step of COMPRESSION_STEPS) {
    const image = await encode(step);
    if (image.size < MAX_MEMBER_IMAGE_BYTES) return image;
  }
  throw new Error(`The image exceeds ${MAX_MEMBER_IMAGE_BYTES} bytes at every compression step.`);
}
