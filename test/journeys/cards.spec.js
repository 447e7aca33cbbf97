import { advanceCards, getCurrentTitle, getReaction } from '../support/browser/app.js';
import { expect, test } from '../support/browser/fixtures.js';
import { TEST_DATE } from '../support/clock.js';
import { insertPublishedPost } from '../support/posts.js';
import { insertEditorialImage, insertStories, insertStory } from '../support/stories.js';

test('a memorial shows Love and Sad, with the others one tap away', async ({ server, openApp }) => {
  await insertPublishedPost(server, await server.createUser(), { type: 'condolence' });
  const page = await openApp();
  await expect(getReaction(page, 'Sad')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await page.getByRole('button', { name: 'More reactions' }).click();
  await expect(page.getByRole('checkbox')).toHaveCount(5);
});

test('a corrected story says so', async ({ server, openApp }) => {
  await insertStory(server, {
    correctedAt: server.clock.now(),
    correctionNote: 'The river was misnamed.',
  });
  const page = await openApp();
  await page.getByText('National · Corrected').click();
  await expect(page.getByRole('note')).toContainText('The river was misnamed.');
});

test('data saver downloads only the small rendition', async ({ server, openApp }) => {
  await insertStory(server, { mediaIds: [await insertEditorialImage(server)] });
  const page = await openApp({ preferences: { isDataSaverOn: true } });
  const listResourceUrls = () =>
    page.evaluate(() =>
      performance
        .getEntriesByType('resource')
        .map(({ name }) => name)
        .join(),
    );
  await expect.poll(listResourceUrls).toContain('small.webp');
  expect(await listResourceUrls()).not.toContain('card.webp');
});

test('the daily pack has no ad', async ({ server, openApp }) => {
  const storyIds = (await insertStories(server, 10)).map((story) => story.id);
  const editor = await server.createUser({ role: 'editor' });
  await editor.put(`/desk/packs/${TEST_DATE}`, { storyIds }).expect(200);
  const page = await openApp({ path: '/pack', standIns: ['adSlot'] });
  await expect(page.getByText('1 of 10')).toBeVisible();
  await advanceCards(page, 8);
  await expect(getCurrentTitle(page)).toHaveText('Story 9');
});
