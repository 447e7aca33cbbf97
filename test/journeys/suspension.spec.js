import { openTab } from '../support/browser/app.js';
import { getButton } from '../support/browser/controls.js';
import { expect, test } from '../support/browser/fixtures.js';
import { finishPack } from '../support/browser/pack.js';
import { getSavedRows, openSaved, saveCards } from '../support/browser/saved.js';
import { signOutThroughApp } from '../support/browser/signIn.js';
import { insertStories } from '../support/stories.js';

test('a moderator reinstates a nameless member by the ID on Profile', async ({
  server,
  openApp,
  openNewsroom,
}) => {
  const member = await server.createUser({ status: 'suspended', displayName: '' });
  await server.createUser({ status: 'suspended', displayName: '' });
  const page = await openApp({ member, path: '/profile' });
  const accountId = await page.getByText(/^[0-9a-f-]{36}$/).textContent();
  const staff = await server.createUser({ role: 'moderator' });
  const desk = await openNewsroom({ staff, path: '/members' });

  await desk.getByLabel('Search by name or account ID').fill(accountId);
  await expect(getButton(desk, 'Reinstate')).toHaveCount(1);
  await getButton(desk, 'Reinstate').click();

  await expect.poll(async () => (await member.get('/account')).body.status).toBe('active');
});

test.describe('a member suspended while the app is open', () => {
  let page;

  test.beforeEach(async ({ server, openApp }) => {
    await insertStories(server, 5);
    page = await openApp({ member: await server.createUser() });
    await page.waitForFunction(() => localStorage.getItem('query-["pack"]'));
    await server.db.user.updateMany({ data: { status: 'suspended' } });
  });

  test('is told that a finished pack does not count', async () => {
    await finishPack(page, 5);
    await expect(page.getByRole('note')).toContainText('does not count');
  });

  test('signs out without a warning after finishing a pack', async () => {
    await finishPack(page, 5);
    await getButton(page, /^Back to/).click();
    await signOutThroughApp(page);
    await expect(page.getByText('Reading as a guest')).toBeVisible();
  });

  test('is told that a save stays on the phone', async () => {
    await saveCards(page, 1);
    await openSaved(page);
    await expect(getSavedRows(page)).toContainText('On this phone');
    await expect(page.getByRole('note')).toContainText('suspended');
  });

  test('can sign out with an unsent save', async () => {
    await saveCards(page, 1);
    await openTab(page, 'Profile');
    await getButton(page, 'Sign out').click();
    await getButton(page, 'Sign out anyway').click();
    await expect(page.getByText('Reading as a guest')).toBeVisible();
  });

  test('has a save synced after reinstatement', async ({ server }) => {
    const refusal = page.waitForResponse((response) => response.status() === 403);
    await saveCards(page, 1);
    await refusal;
    await server.db.user.updateMany({ data: { status: 'active' } });
    await page.reload();
    await expect.poll(() => server.db.bookmark.count()).toBe(1);
  });
});
