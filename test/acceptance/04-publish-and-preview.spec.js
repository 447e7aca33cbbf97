import { getButton, getField } from '../support/browser/controls.js';
import { expect, test } from '../support/browser/fixtures.js';
import { expectPendingPost, fillPostForm } from '../support/browser/posts.js';

const VALID_TITLE = 'New footbridge opens in our ward';

test('4. Publish and preview: a short title is refused, and the corrected post is pending', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ member: await server.createUser() });
  await fillPostForm(page);

  await getField(page, 'Title').fill('Short');
  await getButton(page, 'Preview').click();
  await expect(page.getByText('Use at least 10 characters.')).toBeVisible();

  await getField(page, 'Title').fill(VALID_TITLE);
  await getButton(page, 'Preview').click();
  await expect(page.getByTestId('card-title')).toHaveText(VALID_TITLE);

  await getButton(page, 'Publish').click();
  await expect(page.getByRole('heading', { name: 'My posts' })).toBeVisible();
  await expect(page.getByTestId('own-post')).toContainText(VALID_TITLE);
  await expectPendingPost(page);
});
