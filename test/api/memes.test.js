import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { createImage } from '../support/stories.js';
import { useTestServer } from '../support/useTestServer.js';

async function uploadImage(client) {
  const buffer = await createImage({ width: 300, height: 500 }).png().toBuffer();
  return (await client.upload('/media', buffer).expect(201)).body.imageUrl;
}

describe('memes', () => {
  const server = useTestServer();
  let editor;
  let imageUrl;

  function publishMeme(fields) {
    server.clock.advance(1000);
    return editor.post('/desk/memes', { imageUrl, altText: 'A rhino at a bus stop', ...fields });
  }

  const listMemes = async () => (await server.createGuest().get('/memes').expect(200)).body.items;
  const listAltTexts = async () => (await listMemes()).map((meme) => meme.altText);

  beforeEach(async () => {
    await server.db.meme.deleteMany();
    editor = await server.createUser({ role: 'editor' });
    imageUrl = await uploadImage(editor);
  });

  it('lists the newest first', async () => {
    await publishMeme({ altText: 'First' }).expect(201);
    await publishMeme({ altText: 'Second' }).expect(201);
    assert.deepEqual(await listAltTexts(), ['Second', 'First']);
  });

  it('returns the dimensions of the image', async () => {
    await publishMeme().expect(201);
    const [{ width, height }] = await listMemes();
    assert.deepEqual([width, height], [300, 500]);
  });

  it('requires alt text', async () => {
    const { body } = await publishMeme({ altText: ' ' }).expect(400);
    assert.ok(body.error.fields.altText);
  });

  it("rejects a member's image", async () => {
    const memberImageUrl = await uploadImage(await server.createUser());
    const { body } = await publishMeme({ imageUrl: memberImageUrl }).expect(400);
    assert.ok(body.error.fields.imageUrl);
  });

  it('forbids a member to publish', async () => {
    const member = await server.createUser();
    await member.post('/desk/memes', { imageUrl, altText: 'A joke' }).expect(403);
  });

  it('updates the alt text', async () => {
    const { body: meme } = await publishMeme();
    await editor.patch(`/desk/memes/${meme.id}`, { altText: 'Corrected' }).expect(200);
    assert.deepEqual(await listAltTexts(), ['Corrected']);
  });

  it('omits a deleted meme', async () => {
    const { body: meme } = await publishMeme();
    await editor.delete(`/desk/memes/${meme.id}`).expect(204);
    assert.deepEqual(await listMemes(), []);
  });

  it('responds 404 for an unknown id', async () => {
    await editor.patch('/desk/memes/unknown', { altText: 'Corrected' }).expect(404);
    await editor.delete('/desk/memes/unknown').expect(404);
  });
});
