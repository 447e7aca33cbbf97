import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { REACTION_TYPES } from '@sarsarti/rules/schemas/story.js';
import { insertStory } from '../support/stories.js';
import { useTestServer } from '../support/useTestServer.js';

const ZERO_COUNTS = { like: 0, love: 0, haha: 0, angry: 0, sad: 0 };

const putReaction = (client, story, type) => client.put(`/stories/${story.id}/reaction`, { type });

describe('reactions', () => {
  const server = useTestServer();

  async function createLikedStory() {
    const [member, story] = await Promise.all([server.createUser(), insertStory(server)]);
    await putReaction(member, story, 'like').expect(200);
    return { member, story };
  }

  it('counts a repeated request once', async () => {
    const { member, story } = await createLikedStory();
    await putReaction(member, story, 'like').expect({
      myReaction: 'like',
      reactionCounts: { ...ZERO_COUNTS, like: 1 },
    });
  });

  it('replaces the previous reaction', async () => {
    const { member, story } = await createLikedStory();
    await putReaction(member, story, 'haha').expect({
      myReaction: 'haha',
      reactionCounts: { ...ZERO_COUNTS, haha: 1 },
    });
  });

  it('clears the reaction with a null type', async () => {
    const { member, story } = await createLikedStory();
    await putReaction(member, story, null).expect({
      myReaction: null,
      reactionCounts: ZERO_COUNTS,
    });
  });

  it("shows a reaction in its own member's feed only", async () => {
    const { member } = await createLikedStory();
    const readMyReaction = async (client) => (await client.get('/feed')).body.items[0].myReaction;
    assert.equal(await readMyReaction(member), 'like');
    assert.equal(await readMyReaction(await server.createUser()), null);
    assert.equal(await readMyReaction(server.createGuest()), null);
  });

  it('rejects a reaction to a withdrawn story', async () => {
    const story = await insertStory(server, { status: 'withdrawn' });
    await putReaction(await server.createUser(), story, 'like').expect(404);
  });

  it('keeps the counts exact under concurrent changes', async () => {
    const story = await insertStory(server);
    const members = await Promise.all(Array.from({ length: 40 }, () => server.createUser()));
    await Promise.all(
      members.flatMap((member) =>
        [...REACTION_TYPES, null].map((type) => putReaction(member, story, type).expect(200)),
      ),
    );
    await Promise.all(
      members.map((member, index) =>
        putReaction(member, story, REACTION_TYPES[index % 5]).expect(200),
      ),
    );

    const { body } = await server.createGuest().get(`/stories/${story.id}`);
    assert.deepEqual(body.reactionCounts, { like: 8, love: 8, haha: 8, angry: 8, sad: 8 });
  });
});
