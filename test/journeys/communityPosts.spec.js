import {
  getCurrentPage,
  getCurrentTitle,
  goOffline,
  goOnline,
  openTab,
} from '../support/browser/app.js';
import { getButton, getField } from '../support/browser/controls.js';
import { expect, test } from '../support/browser/fixtures.js';
import {
  blockAuthorFromMenu,
  expectPendingPost,
  fillPostForm,
  previewAndPublish,
} from '../support/browser/posts.js';
import { signInThroughApp, signOutThroughApp } from '../support/browser/signIn.js';
import {
  applyDecision,
  insertPendingPost,
  insertPublishedPost,
  insertReports,
  POST_FIELDS,
} from '../support/posts.js';

const EXPECTED_CARD_TEXT = {
  condolence: /In loving memory.*Aged 82 · Tansen, Palpa.*20 Poush 2083 · 4 January 2027/,
  congratulations: /Congratulations on your achievement/,
  brief_news: /National · Member’s post/,
};

for (const [type, fields] of Object.entries(POST_FIELDS)) {
  test(`a ${type} post goes from the form through a moderator to another reader`, async ({
    server,
    openApp,
    openNewsroom,
  }) => {
    const authorPage = await openApp({ member: await server.createUser() });
    await fillPostForm(authorPage, { type });
    await previewAndPublish(authorPage);
    await expectPendingPost(authorPage);

    const staff = await server.createUser({ role: 'moderator' });
    const newsroom = await openNewsroom({ staff, path: '/moderation' });
    await getButton(newsroom, 'Approve').click();
    await expect(newsroom.getByText('Nothing is waiting')).toBeVisible();

    const readerPage = await openApp();
    await expect(getCurrentTitle(readerPage)).toHaveText(fields.title ?? fields.name);
    await expect(getCurrentPage(readerPage)).toContainText(EXPECTED_CARD_TEXT[type]);
  });
}

test('an author reads the reason for a rejection, edits the post and resubmits it', async ({
  server,
  openApp,
}) => {
  const member = await server.createUser();
  const post = await insertPendingPost(server, member, { type: 'condolence' });
  await applyDecision(server, post, 'reject', 'Please check the spelling of the name.');
  const page = await openApp({ member, path: '/my-posts' });
  await expect(page.getByText('Please check the spelling of the name.')).toBeVisible();

  await getButton(page, 'Edit and resubmit').click();
  await getField(page, 'Name of the deceased').fill('Hari Sharma');
  await previewAndPublish(page);

  await expectPendingPost(page);
  expect(await server.db.post.findMany()).toMatchObject([
    { id: post.id, fields: { ...post.fields, name: 'Hari Sharma' } },
  ]);
});

test("a deleted post leaves My posts and the author's own feed", async ({ server, openApp }) => {
  const member = await server.createUser();
  await insertPublishedPost(server, member);
  const page = await openApp({ member });
  await getCurrentTitle(page).click();
  await getButton(page, 'My posts').click();

  await getButton(page, 'Delete post').click();
  await getButton(page, 'Delete').click();

  await expect(getButton(page, 'Create your first post')).toBeVisible();
  await expect(page.getByTestId('card-title')).toHaveCount(0);
});

test('a report made on another device shows as "Reported"', async ({ server, openApp }) => {
  const post = await insertPublishedPost(server, await server.createUser());
  const [member] = await insertReports(server, post, 1);
  const page = await openApp({ member, path: `/s/${post.storyId}` });
  await getButton(page, 'Post options').click();
  await expect(getButton(page, /^Reported/)).toBeDisabled();
});

test('a guest who chooses Report reaches the form after signing in', async ({
  server,
  openApp,
}) => {
  const post = await insertPublishedPost(server, await server.createUser());
  const page = await openApp({ path: `/s/${post.storyId}` });
  await getButton(page, 'Post options').click();
  await getButton(page, /^Report\b/).click();
  await signInThroughApp(page, server, 'reader@example.com');
  await expect(getButton(page, 'Send report')).toBeVisible();
});

test('a block made offline reaches the server on reconnection', async ({ server, openApp }) => {
  await insertPublishedPost(server, await server.createUser());
  const page = await openApp({ member: await server.createUser() });
  await getCurrentTitle(page).click();
  await goOffline(page);
  await blockAuthorFromMenu(page);
  await expect(page.getByTestId('card-title')).toHaveCount(0);

  await goOnline(page);
  await expect.poll(() => server.db.block.count()).toBe(1);
});

test('unblocking restores the posts on the next refresh', async ({ server, openApp }) => {
  const post = await insertPublishedPost(server, await server.createUser());
  const member = await server.createUser();
  await member.put(`/blocks/${post.authorId}`);
  const page = await openApp({ member, path: '/blocked-accounts' });

  await getButton(page, /^Unblock/).click();
  await expect(page.getByText('You have not blocked anyone')).toBeVisible();
  await getButton(page, 'Back').click();
  await openTab(page, 'Home');

  await expect(getCurrentTitle(page)).toHaveText(post.fields.title);
});

test('the longest memorial fits a small phone with its photo', async ({ server, openApp }) => {
  const repeatTo = (text, length) => ''.padEnd(length, text);
  const fields = {
    name: repeatTo('Hari Prasad Sharma ', 60),
    place: repeatTo('Tansen Municipality, ', 60),
    message: repeatTo('He was a teacher to three generations. ', 300),
  };
  await insertPublishedPost(server, await server.createUser(), { type: 'condolence', fields });
  const card = getCurrentPage(await openApp());

  await expect(card.getByText(/^Community post by/)).toBeInViewport({ ratio: 1 });
  await expect(card.getByText('Read more')).toHaveCount(0);
  await expect(card.locator('img').last()).toBeInViewport();
});

test("a refresh in progress at sign-out does not apply the member's blocks to the guest", async ({
  server,
  openApp,
}) => {
  const post = await insertPublishedPost(server, await server.createUser());
  const member = await server.createUser();
  await member.put(`/blocks/${post.authorId}`);
  const page = await openApp({ member });
  await expect(getButton(page, 'Refresh')).toBeVisible();
  const routes = [];
  await page.route('**/feed?*', (route) => routes.push(route), { times: 1 });
  await getButton(page, 'Refresh').click();
  await expect.poll(() => routes).toHaveLength(1);
  const response = await routes[0].fetch();

  await signOutThroughApp(page);
  await openTab(page, 'Home');
  await expect(getCurrentTitle(page)).toBeVisible();
  await routes[0].fulfill({ response });

  await expect(page.getByLabel('Refreshing')).toHaveCount(0);
  await expect(getCurrentTitle(page)).toHaveText(post.fields.title);
});
