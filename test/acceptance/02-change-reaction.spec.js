import { getReaction } from '../support/browser/app.js';
import { expect, test } from '../support/browser/fixtures.js';
import { insertStory } from '../support/stories.js';

test('2. Change reaction: Haha replaces Like', async ({ server, openApp }) => {
  const { id } = await insertStory(server);
  const member = await server.createUser();
  const page = await openApp({ member });

  await getReaction(page, 'Like').click();
  await expect(getReaction(page, 'Like')).toHaveText('1');
  await getReaction(page, 'Haha').click();

  await expect(getReaction(page, 'Haha')).toBeChecked();
  await expect(getReaction(page, 'Haha')).toHaveText('1');
  await expect(getReaction(page, 'Like')).toHaveText('0');
  await expect
    .poll(async () => (await member.get(`/stories/${id}`)).body.reactionCounts)
    .toMatchObject({ like: 0, haha: 1 });
});
