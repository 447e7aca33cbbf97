import { STANDARD_REASONS } from '@sarsarti/rules/moderation.js';
import { getButton, getField } from '../support/browser/controls.js';
import { expect, test } from '../support/browser/fixtures.js';
import {
  applyDecision,
  insertPendingPost,
  insertPublishedPost,
  insertReports,
  readPost,
} from '../support/posts.js';

let author;
let staff;
test.beforeEach(async ({ server }) => {
  author = await server.createUser();
  staff = await server.createUser({ role: 'moderator' });
});

async function pressOnPost(page, post, keys) {
  await expect(page.getByRole('heading', { name: post.fields.title })).toBeVisible();
  for (const key of keys) await page.keyboard.press(key);
}

test('a moderator clears the queue from the keyboard', async ({ server, openNewsroom }) => {
  const buildOverrides = (title) => ({ fields: { title } });
  const acceptable = await insertPendingPost(server, author, buildOverrides('A post to approve'));
  const blurred = await insertPendingPost(server, author, buildOverrides('A post to reject'));
  const reported = await insertPublishedPost(server, author, buildOverrides('A post to restore'));
  await insertReports(server, reported, 3);
  const page = await openNewsroom({ staff, path: '/moderation' });

  await pressOnPost(page, reported, ['a']);
  await pressOnPost(page, acceptable, ['j']);
  await pressOnPost(page, blurred, ['6', 'r']);
  await pressOnPost(page, acceptable, ['a']);

  await expect(page.getByText('Nothing is waiting')).toBeVisible();
  expect(await server.db.post.findMany({ orderBy: { createdAt: 'asc' } })).toMatchObject([
    { status: 'published' },
    { status: 'rejected', reason: STANDARD_REASONS.photo.en },
    { status: 'published' },
  ]);
});

test('a moderator suspends an author from the queue and reinstates them', async ({
  server,
  openNewsroom,
}) => {
  const post = await insertPendingPost(server, author);
  const page = await openNewsroom({ staff, path: '/moderation' });
  const readStatus = async () => (await author.get('/account')).body.status;

  await pressOnPost(page, post, ['s']);
  await expect(getButton(page, 'Suspend and reject the post')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect.poll(readStatus).toBe('suspended');

  await page.getByRole('link', { name: 'Members' }).click();
  await getButton(page, 'Reinstate').click();
  await expect.poll(readStatus).toBe('active');
});

test('a moderator is told when another has already decided the post', async ({
  server,
  openNewsroom,
}) => {
  const post = await insertPendingPost(server, author);
  const page = await openNewsroom({ staff, path: '/moderation' });
  await getButton(page, 'Approve').waitFor();
  await applyDecision(server, post, 'reject');

  await pressOnPost(page, post, ['a']);

  await expect(page.getByText('This post is rejected, so you cannot approve it.')).toBeVisible();
  expect((await readPost(server, post)).status).toBe('rejected');
});

test('a moderator adds and removes a listed word', async ({ openNewsroom }) => {
  const page = await openNewsroom({ staff, path: '/moderation' });
  await page.getByRole('tab', { name: 'Word list' }).click();
  await getField(page, 'Word or phrase').fill('जुवा');
  await page.keyboard.press('Enter');
  await getButton(page, 'Remove जुवा').click();
  await expect(page.getByText('No words yet')).toBeVisible();
});
