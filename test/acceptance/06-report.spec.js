import { getCurrentTitle } from '../support/browser/app.js';
import { getButton, getOption } from '../support/browser/controls.js';
import { expect, test } from '../support/browser/fixtures.js';
import { insertPublishedPost } from '../support/posts.js';

test('6. Report: a report is confirmed, and the menu then shows a disabled "Reported"', async ({
  server,
  openApp,
}) => {
  const post = await insertPublishedPost(server, await server.createUser());
  const page = await openApp({ member: await server.createUser() });
  await getCurrentTitle(page).click();

  await getButton(page, 'Post options').click();
  await getButton(page, /^Report\b/).click();
  await getOption(page, 'Misinformation').click();
  await getButton(page, 'Send report').click();
  await expect(page.getByText('Thank you. A moderator will review this post.')).toBeVisible();
  expect(await server.db.report.findMany()).toMatchObject([
    { postId: post.id, reason: 'misinformation' },
  ]);

  await getButton(page, 'Post options').click();
  await expect(getButton(page, /^Reported/)).toBeDisabled();
});
