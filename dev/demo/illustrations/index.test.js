import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import sharp from 'sharp';
import { MAX_MEMBER_IMAGE_BYTES } from '@sarsarti/rules/images.js';
import { ILLUSTRATION_NAMES, renderIllustration } from './index.js';

async function readMetadata(name) {
  const { format, width, height } = await sharp(await renderIllustration(name)).metadata();
  return { name, format, width, height };
}

describe('renderIllustration', () => {
  it('renders every landscape scene as a 1200×1000 JPEG', async () => {
    const names = ILLUSTRATION_NAMES.filter((name) => name !== 'elderPortrait');
    const expected = names.map((name) => ({ name, format: 'jpeg', width: 1200, height: 1000 }));
    assert.deepEqual(await Promise.all(names.map(readMetadata)), expected);
  });

  it('renders elderPortrait in portrait orientation', async () => {
    const { width, height } = await readMetadata('elderPortrait');
    assert.ok(height > width);
  });

  it("keeps the community pictures within a member's upload limit", async () => {
    for (const name of ['elderPortrait', 'graduation', 'wedding']) {
      const buffer = await renderIllustration(name);
      assert.ok(buffer.length <= MAX_MEMBER_IMAGE_BYTES, `${name} is ${buffer.length} bytes`);
    }
  });

  it('rejects an unknown name', async () => {
    await assert.rejects(renderIllustration('yeti'), /Unknown illustration name "yeti"/);
  });
});
