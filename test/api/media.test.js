import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import sharp from 'sharp';
import { getRenditionUrl } from '@sarsarti/rules/images.js';
import { createImage } from '../support/stories.js';
import { useTestServer } from '../support/useTestServer.js';

async function downloadMetadata(url) {
  const response = await fetch(url);
  return sharp(await response.arrayBuffer()).metadata();
}

describe('image uploads', () => {
  const server = useTestServer();

  async function uploadAs(role, content) {
    const client = await server.createUser({ role });
    return client.upload('/media', content);
  }

  async function uploadImage(image) {
    return (await uploadAs('editor', await image.toBuffer())).body.imageUrl;
  }

  it('accepts a PNG by its content, whatever the file name', async () => {
    const imageUrl = await uploadImage(createImage().png());
    assert.equal((await downloadMetadata(imageUrl)).format, 'jpeg');
  });

  for (const colourspace of ['b-w', 'cmyk']) {
    it(`accepts a JPEG in the ${colourspace} colour space`, async () => {
      const imageUrl = await uploadImage(createImage().toColourspace(colourspace).jpeg());
      assert.equal((await downloadMetadata(imageUrl)).space, 'srgb');
    });
  }

  it('limits the long edge to 1600 px and adds smaller renditions', async () => {
    const imageUrl = await uploadImage(createImage({ width: 4000, height: 3000 }).jpeg());
    const getWidth = async (rendition) =>
      (await downloadMetadata(getRenditionUrl(imageUrl, rendition))).width;
    const [fullWidth, cardWidth, smallWidth] = await Promise.all(
      ['full', 'card', 'small'].map(getWidth),
    );
    assert.equal(fullWidth, 1600);
    assert.ok(smallWidth < cardWidth && cardWidth < fullWidth);
  });

  it('rotates a sideways photo upright', async () => {
    const image = createImage({ width: 1200, height: 800 }).withMetadata({ orientation: 6 }).jpeg();
    const { width, height, orientation } = await downloadMetadata(await uploadImage(image));
    assert.deepEqual(
      { width, height, orientation },
      { width: 800, height: 1200, orientation: undefined },
    );
  });

  it('strips location data', async () => {
    const image = createImage()
      .withExif({ IFD3: { GPSLatitude: '27/1 42/1 0/1' } })
      .jpeg();
    assert.equal((await downloadMetadata(await uploadImage(image))).exif, undefined);
  });

  const invalidUploads = [
    ['a text file', 415, () => 'not an image'],
    ['an empty file', 415, () => ''],
    ['a WebP image', 415, () => createImage().webp().toBuffer()],
    ['a truncated JPEG', 400, async () => (await createImage().jpeg().toBuffer()).subarray(0, 900)],
    ['too many pixels', 400, () => createImage({ width: 9000, height: 8000 }).png().toBuffer()],
  ];
  for (const [description, expectedStatus, createContent] of invalidUploads) {
    it(`rejects ${description} and names the field`, async () => {
      const { status, body } = await uploadAs('editor', await createContent());
      assert.equal(status, expectedStatus);
      assert.deepEqual(Object.keys(body.error.fields), ['file']);
    });
  }

  it('accepts 10 MB from an editor but not from a member', async () => {
    const content = Buffer.concat([
      await createImage().jpeg().toBuffer(),
      Buffer.alloc(10_000_000),
    ]);
    assert.equal((await uploadAs('editor', content)).status, 201);
    assert.equal((await uploadAs('member', content)).status, 413);
  });
});
