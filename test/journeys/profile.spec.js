import { getCurrentTitle, goOffline } from '../support/browser/app.js';
import { expect, test } from '../support/browser/fixtures.js';
import { createImage, insertStory } from '../support/stories.js';

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
const chooseOption = (page, groupName, name) =>
  page.getByRole('radiogroup', { name: groupName }).getByRole('radio', { name }).click();

test('a member changes their name and photo', async ({ server, openApp }) => {
  const member = await server.createUser();
  const page = await openApp({ member, path: '/profile' });
  const buffer = await createImage().jpeg().toBuffer();
  page.on('filechooser', (chooser) =>
    chooser.setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer }),
  );

  await pressButton(page, 'Edit profile');
  await pressButton(page, 'Add a photo');
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await page.getByLabel('Your name').fill('माया तामाङ');
  await pressButton(page, 'Save changes');

  await expect(page.getByText('माया तामाङ')).toBeVisible();
  expect((await member.get('/account')).body.avatarUrl).toContain('/media/');
});

test('a failed save keeps the typed name', async ({ server, openApp }) => {
  const page = await openApp({ member: await server.createUser(), path: '/profile' });
  await pressButton(page, 'Edit profile');
  await page.getByLabel('Your name').fill('Maya');

  await goOffline(page);
  await pressButton(page, 'Save changes');

  await expect(page.getByText('Check your connection and try again.')).toBeVisible();
  await expect(page.getByLabel('Your name')).toHaveValue('Maya');
});

test('Profile shows a suspension imposed since the last launch', async ({ server, openApp }) => {
  const member = await server.createUser();
  await server.db.user.updateMany({ data: { status: 'suspended' } });
  const page = await openApp({ member, path: '/profile' });
  await expect(page.getByRole('note')).toContainText('Your account is suspended.');
});

test('the app language changes at once', async ({ openApp }) => {
  const page = await openApp({ path: '/settings' });
  await chooseOption(page, 'App language', 'नेपाली');
  await expect(page.getByRole('heading', { name: 'सेटिङ' })).toBeVisible();
});

test('the story language filters the feed', async ({ server, openApp }) => {
  await insertStory(server, { language: 'ne', title: 'त्रिशूलीमा नयाँ पुल' });
  await insertStory(server, { language: 'en' });
  const page = await openApp({ path: '/settings' });

  await chooseOption(page, 'Story languages', 'नेपाली');
  await pressButton(page, 'Back');

  await expect(getCurrentTitle(page)).toHaveText('त्रिशूलीमा नयाँ पुल');
});

test('data saver stays on after a relaunch', async ({ openApp }) => {
  const page = await openApp({ path: '/settings' });
  await page.getByRole('switch', { name: 'Data saver' }).click();
  await page.reload();
  await expect(page.getByRole('switch', { name: 'Data saver' })).toBeChecked();
});

test('deleting the account in Settings signs the member out', async ({ server, openApp }) => {
  const member = await server.createUser();
  const page = await openApp({ member, path: '/profile' });

  await pressButton(page, 'Settings');
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');

  await expect(page.getByRole('button', { name: 'Sign in', exact: true })).toBeVisible();
  await member.get('/account').expect(401);
});

test('a member without the app deletes the account on the web', async ({ server, openPage }) => {
  const member = await server.createUser();
  const page = await openPage({ javaScriptEnabled: false });
  await page.goto(`${server.url}/privacy`);

  await page.getByRole('link', { name: 'Delete your Sarsarti account' }).click();
  await page.getByLabel('E-mail address').fill(member.user.address);
  await pressButton(page, 'Send me a code');
  await expect(page.getByLabel('Six-digit code')).toBeVisible();
  await page.getByLabel('Six-digit code').fill(server.mailbox.getLatestCode(member.user.address));
  await pressButton(page, 'Delete my account');

  await expect(page.getByRole('heading', { name: 'Your account has been deleted' })).toBeVisible();
  await member.get('/account').expect(401);
});
