import {
  advanceCards,
  getCurrentTitle,
  openTab,
  swipeToPreviousCard,
} from '../support/browser/app.js';
import { expect, test } from '../support/browser/fixtures.js';
import { insertStories } from '../support/stories.js';

const getPagerPages = (page) => page.locator('.pager-page');

test.describe('a reader who has passed 240 stories', () => {
  let page;

  test.beforeEach(async ({ server, openApp }) => {
    await insertStories(server, 250);
    page = await openApp();
    for (let index = 0; index < 240; index += 1) {
      // The last page is the footer, so the next story has loaded once two more pages exist.
      await expect(getPagerPages(page).nth(index + 2)).toBeAttached();
      await advanceCards(page, 1);
    }
    // Stories 121 to 250, and the footer.
    await expect(getPagerPages(page)).toHaveCount(131);
  });

  test('keeps their place when the first 120 are dropped', async () => {
    await expect(getCurrentTitle(page)).toHaveText('Story 241');
    await swipeToPreviousCard(page);
    await expect(getCurrentTitle(page)).toHaveText('Story 240');
  });

  test('is offered the newest stories at the first remaining card', async () => {
    for (let step = 0; step < 120; step += 1) await page.keyboard.press('ArrowUp');
    await page.getByRole('button', { name: 'New stories' }).click();
    await expect(getCurrentTitle(page)).toHaveText('Story 1');
  });

  test('starts at the newest story after visiting another category', async () => {
    await openTab(page, 'Sports');
    await openTab(page, 'All');
    await expect(getCurrentTitle(page)).toHaveText('Story 1');
  });
});
