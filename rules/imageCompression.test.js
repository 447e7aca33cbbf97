import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { compressImage } from './imageCompression.js';
import { MAX_MEMBER_IMAGE_BYTES } from './images.js';

const createEncoder = (fitsLimit) => async (step) => ({
  ...step,
  size: MAX_MEMBER_IMAGE_BYTES + (fitsLimit(step) ? -1 : 1),
});

describe('compressImage', () => {
  it('keeps the best quality that fits, at full resolution', async () => {
    const { maxEdge, quality } = await compressImage(createEncoder((step) => step.quality <= 50));
    assert.deepEqual([maxEdge, quality], [1600, 50]);
  });

  it('lowers the resolution when no quality fits', async () => {
    const { maxEdge } = await compressImage(createEncoder((step) => step.maxEdge < 1600));
    assert.equal(maxEdge, 1200);
  });

  it('throws rather than return an oversized image', async () => {
    await assert.rejects(compressImage(createEncoder(() => false)), /every compression step/);
  });
});
