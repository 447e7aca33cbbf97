import { addDays } from '@sarsarti/rules/nepalTime.js';
import { getButton } from '../support/browser/controls.js';
import { expect, test } from '../support/browser/fixtures.js';
import { TEST_DATE } from '../support/clock.js';
import { insertStories, insertStory } from '../support/stories.js';

const getPackRows = (page) =>
  page.getByRole('list', { name: 'Stories in the pack' }).getByRole('listitem');
const buildTitles = (...numbers) => numbers.map((number) => `Story ${number}`);

async function publishPack(page) {
  await getButton(page, 'Publish pack').click();
  await expect(page.getByText('Published', { exact: true })).toBeVisible();
}

async function fetchPackTitles(editor, date = TEST_DATE) {
  const { body } = await editor.get(`/desk/packs/${date}`);
  return body.items.map((story) => story.title);
}

let staff;
test.beforeEach(async ({ server }) => {
  staff = await server.createUser({ role: 'editor' });
  await insertStory(server, { title: 'Snow closes Thorong La' });
  await insertStories(server, 7);
});

test('the suggestion is published in one click', async ({ openNewsroom }) => {
  await publishPack(await openNewsroom({ staff, path: '/pack' }));
  expect(await fetchPackTitles(staff)).toEqual(buildTitles(1, 2, 3, 4, 5, 6, 7));
});

test("an editor reorders, removes and adds stories in tomorrow's pack", async ({
  openNewsroom,
}) => {
  const tomorrow = addDays(TEST_DATE, 1);
  const page = await openNewsroom({ staff, path: `/pack?date=${tomorrow}` });

  await getButton(page, 'Move up: Story 2').click();
  await getButton(page, 'Remove: Story 3').click();
  await page.getByRole('searchbox').fill('thorong');
  await expect(getButton(page, 'Add: Story 3')).toHaveCount(0);
  await getButton(page, 'Add: Snow closes Thorong La').click();
  await publishPack(page);

  expect(await fetchPackTitles(staff, tomorrow)).toEqual([
    ...buildTitles(2, 1, 4, 5, 6, 7),
    'Snow closes Thorong La',
  ]);
});

test('the keyboard focus follows a story as it moves', async ({ openNewsroom }) => {
  const page = await openNewsroom({ staff, path: '/pack' });
  await getButton(page, 'Move down: Story 1').press('Enter');
  await page.keyboard.press('Enter');
  await expect(getPackRows(page).nth(2)).toContainText('Story 1');
});

test('a pack of four cannot be published', async ({ openNewsroom }) => {
  const page = await openNewsroom({ staff, path: '/pack' });
  for (const title of buildTitles(1, 2, 3)) await getButton(page, `Remove: ${title}`).click();
  await expect(page.getByText('A pack needs 5 to 10 stories.')).toBeVisible();
  await expect(getButton(page, 'Publish pack')).toBeDisabled();
});
