import { expect, test } from '../support/browser/fixtures.js';
import { getSavedRows, openSaved, saveCards } from '../support/browser/saved.js';
import { signInThroughApp } from '../support/browser/signIn.js';
import { insertStories } from '../support/stories.js';

test("9. Bookmark merge: a guest's two saved stories are marked as synced after sign-in", async ({
  server,
  openApp,
}) => {
  await insertStories(server, 3);
  const page = await openApp();
  await saveCards(page, 2);
  await openSaved(page);
  await expect(getSavedRows(page)).toHaveText([/Story 2.*On this phone/, /Story 1.*On this phone/]);

  await page.getByRole('button', { name: /^Sign in to keep this list/ }).click();
  await signInThroughApp(page, server, 'sita@example.com');

  await expect(getSavedRows(page)).toHaveText([/Story 2.*Synced/, /Story 1.*Synced/]);
  expect(await server.db.bookmark.count()).toBe(2);
});
