import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { describe, it } from 'node:test';
import { parseMediaId } from '@sarsarti/rules/images.js';
import { claimEditorialImages } from '../../backend/src/lib/media/uploads.js';
import { assignRole } from '../../backend/src/lib/staff.js';
import { insertPendingPost, insertPublishedPost, uploadImage } from '../support/posts.js';
import { postSignIn, requestCredential } from '../support/signInCodes.js';
import { insertStory } from '../support/stories.js';
import { useTestServer } from '../support/useTestServer.js';

describe('DELETE /account', () => {
  const server = useTestServer();

  it('ends every session at once', async () => {
    const member = await server.createUser();
    const { body } = await postSignIn(server, await requestCredential(server, member.user.address));

    await member.delete('/account').expect(204);

    await member.get('/account').expect(401);
    await server.createGuest({ token: body.token }).get('/account').expect(401);
  });

  it('hides posts and their pictures before the job runs', async () => {
    const member = await server.createUser();
    const { storyId } = await insertPublishedPost(server, member);
    const { body: story } = await server.createGuest().get(`/stories/${storyId}`).expect(200);

    await member.delete('/account');

    await server.createGuest().get(`/stories/${storyId}`).expect(404);
    assert.equal((await fetch(story.imageUrls[0])).status, 404);
  });

  it('frees the address for a new account, which the job does not erase', async () => {
    const member = await server.createUser();
    await member.delete('/account');

    const { body } = await postSignIn(server, await requestCredential(server, member.user.address));
    await server.runQueuedJobs();

    assert.notEqual(body.user.id, member.user.id);
    await server.createGuest({ token: body.token }).get('/account').expect(200);
  });

  it('is allowed for a suspended member', async () => {
    const member = await server.createUser({ status: 'suspended' });
    await member.delete('/account').expect(204);
  });
});

describe('the eraseAccount job', () => {
  const server = useTestServer();
  const hasFiles = (imageUrl) =>
    existsSync(server.services.mediaStore.getDirectory(parseMediaId(imageUrl)));

  async function deleteAndErase(member) {
    await member.delete('/account').expect(204);
    await server.runQueuedJobs();
  }

  /** Searches every table except RateLimit, whose counters expire on their own. */
  async function findTablesContaining(values) {
    const tables = await server.db.$queryRaw`
      SELECT tablename::text AS name,
        query_to_xml(format('TABLE %I', tablename), false, false, '')::text AS content
      FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'RateLimit'`;
    return tables
      .filter(({ content }) => values.some((value) => content.includes(value)))
      .map(({ name }) => name);
  }

  async function insertActivity(member) {
    const { db, clock } = server;
    const userId = member.user.id;
    const otherMember = await server.createUser();
    const { id: postId, storyId } = await insertPublishedPost(server, otherMember);
    const ownPost = await insertPublishedPost(server, member, {
      fields: { title: 'Maya Tamang opens a bakery' },
    });
    await insertPendingPost(server, member);
    await otherMember.put(`/stories/${ownPost.storyId}/reaction`, { type: 'like' }).expect(200);
    await member.put(`/stories/${storyId}/reaction`, { type: 'love' }).expect(200);
    await member
      .patch('/bookmarks', { changes: [{ storyId, savedAt: clock.now(), changedAt: clock.now() }] })
      .expect(200);
    await member
      .post('/reports', { postId, reason: 'other', note: 'From Maya Tamang' })
      .expect(201);
    await db.block.create({
      data: { blockerId: userId, blockedId: otherMember.user.id, createdAt: clock.now() },
    });
    await db.packCompletion.create({ data: { userId, date: clock.now() } });
    await assignRole(server.services, { address: member.user.address, role: 'moderator' });
  }

  it('leaves no row with the id, address or name of the member', async () => {
    const member = await server.createUser({ displayName: 'Maya Tamang' });
    const { id, address, displayName } = member.user;
    const identifiers = [id, address, displayName];
    await insertActivity(member);
    assert.ok((await findTablesContaining(identifiers)).length > 10);

    await deleteAndErase(member);

    assert.deepEqual(await findTablesContaining(identifiers), []);
  });

  it('removes the files of the avatar, of posts and of unused uploads', async () => {
    const member = await server.createUser();
    const imageUrls = await Promise.all([member, member, member].map(uploadImage));
    await member.patch('/account', { avatarUrl: imageUrls[0] }).expect(200);
    await insertPublishedPost(server, member, { imageUrl: imageUrls[1] });

    await deleteAndErase(member);

    assert.deepEqual(imageUrls.filter(hasFiles), []);
  });

  it('corrects the reaction counts', async () => {
    const story = await insertStory(server);
    const members = [await server.createUser(), await server.createUser()];
    for (const member of members)
      await member.put(`/stories/${story.id}/reaction`, { type: 'love' });

    await deleteAndErase(members[0]);

    const { body } = await server.createGuest().get(`/stories/${story.id}`);
    assert.equal(body.reactionCounts.love, 1);
  });

  it('corrects the vote counts', async () => {
    const { db, clock } = server;
    const member = await server.createUser();
    const option = await db.pollOption.create({
      data: {
        position: 0,
        label: 'Yes',
        poll: { create: { date: clock.now(), question: 'Tea?' } },
      },
    });
    await member.post(`/polls/${option.pollId}/vote`, { optionId: option.id }).expect(200);

    await deleteAndErase(member);

    assert.equal((await db.pollOption.findFirst()).voteCount, 0);
  });

  it('keeps the stories and editorial images of an editor', async () => {
    const editor = await server.createUser({ role: 'editor' });
    const imageUrl = await uploadImage(editor);
    await claimEditorialImages(server.services, [imageUrl], 'imageUrls');
    const story = await insertStory(server, { authorId: editor.user.id });

    await deleteAndErase(editor);

    await server.createGuest().get(`/stories/${story.id}`).expect(200);
    assert.equal((await fetch(imageUrl)).status, 200);
  });

  it('completes on a retry after the disk failed', async (context) => {
    const member = await server.createUser();
    const imageUrl = await uploadImage(member);
    const runJob = () => server.runJob('eraseAccount', { userId: member.user.id });
    await member.delete('/account');
    context.mock.method(
      server.services.mediaStore,
      'remove',
      () => Promise.reject(new Error('EIO')),
      { times: 1 },
    );

    await assert.rejects(runJob, /EIO/);
    await runJob();

    assert.equal(hasFiles(imageUrl), false);
  });

  it('ignores an account that was not deleted', async () => {
    const member = await server.createUser();
    await server.runJob('eraseAccount', { userId: member.user.id });
    await member.get('/account').expect(200);
  });
});
