import { getCurrentTitle, openTab } from '../support/browser/app.js';
import { getButton } from '../support/browser/controls.js';
import { expect, test } from '../support/browser/fixtures.js';
import { blockAuthorFromMenu } from '../support/browser/posts.js';
import { insertPublishedPost } from '../support/posts.js';
import { insertStory } from '../support/stories.js';

test("5. Block: the author's posts leave the feed at once, and the author is listed", async ({
  server,
  openApp,
}) => {
  const story = await insertStory(server);
  const author = await server.createUser({ displayName: 'Bikash Thapa' });
  await insertPublishedPost(server, author);
  await insertPublishedPost(server, author, { type: 'congratulations' });
  const page = await openApp({ member: await server.createUser() });
  await expect(page.getByTestId('card-title')).toHaveCount(3);
  // Further feed requests never complete, so only the device can remove the posts.
  await page.route(`${server.url}/feed?*`, () => {});

  await getCurrentTitle(page).click();
  await blockAuthorFromMenu(page);
  await expect(page.getByTestId('card-title')).toHaveText([story.title]);

  await openTab(page, 'Profile');
  await getButton(page, 'Settings').click();
  await getButton(page, 'Blocked accounts').click();
  await expect(getButton(page, 'Unblock Bikash Thapa')).toBeVisible();
});
