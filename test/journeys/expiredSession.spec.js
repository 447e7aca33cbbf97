import { getCurrentTitle, goOffline, goOnline, openTab } from '../support/browser/app.js';
import { getButton, getField } from '../support/browser/controls.js';
import { expect, test } from '../support/browser/fixtures.js';
import {
  blockAuthorFromMenu,
  expectPendingPost,
  fillPostForm,
  openPostForm,
  previewAndPublish,
} from '../support/browser/posts.js';
import {
  openSignInFromProfile,
  signInThroughApp,
  signOutThroughApp,
} from '../support/browser/signIn.js';
import { insertPublishedPost, POST_FIELDS } from '../support/posts.js';

const OWNER_ADDRESS = 'maya@example.com';
const OTHER_ADDRESS = 'hari@example.com';

let page;
test.beforeEach(async ({ server, openApp }) => {
  await insertPublishedPost(server, await server.createUser());
  page = await openApp({ member: await server.createUser({ address: OWNER_ADDRESS }) });
});

async function reconnectWithExpiredSession(server) {
  await server.db.session.deleteMany();
  await goOnline(page);
  await expect(page.getByText('Your session has ended.')).toBeVisible();
}

async function relaunchAndSignInOwner(server) {
  await page.goto(new URL(page.url()).origin);
  await openSignInFromProfile(page);
  await signInThroughApp(page, server, OWNER_ADDRESS);
}

test.describe('the draft of an expired session', () => {
  test.beforeEach(async ({ server }) => {
    await fillPostForm(page);
    await goOffline(page);
    await reconnectWithExpiredSession(server);
  });

  test("can be published with its photo after another member's session", async ({ server }) => {
    await signInThroughApp(page, server, OTHER_ADDRESS);
    await signOutThroughApp(page);
    await relaunchAndSignInOwner(server);

    await openPostForm(page, 'brief_news');
    await previewAndPublish(page);
    await expectPendingPost(page);
  });

  test('returns to its owner after Sign-in was closed', async ({ server }) => {
    await getButton(page, 'Close').click();
    await openTab(page, 'Home');
    await relaunchAndSignInOwner(server);

    await openPostForm(page, 'brief_news');
    await expect(getField(page, 'Title')).toHaveValue(POST_FIELDS.brief_news.title);
  });
});

test.describe('the unsent block of an expired session', () => {
  test.beforeEach(async ({ server }) => {
    await getCurrentTitle(page).click();
    await goOffline(page);
    await blockAuthorFromMenu(page);
    await reconnectWithExpiredSession(server);
    await signInThroughApp(page, server, OTHER_ADDRESS);
  });

  test('does not apply to another member', async () => {
    await page.reload();
    await expect(getCurrentTitle(page)).toHaveText(POST_FIELDS.brief_news.title);
  });

  test('is sent when its owner signs in again', async ({ server }) => {
    await signOutThroughApp(page);
    await relaunchAndSignInOwner(server);
    await expect
      .poll(() => server.db.block.findMany({ include: { blocker: true } }))
      .toMatchObject([{ blocker: { address: OWNER_ADDRESS } }]);
  });
});
