import { repeatStep, TEST_SETUP } from '@sarsarti/rules/cricket/testFixtures.js';
import { test as baseTest, expect, SMALL_PHONE } from '../support/browser/fixtures.js';
import {
  buildCricsheetFile,
  buildOpeningBall,
  createFixture,
  createScoredMatch,
} from '../support/matches.js';

const test = baseTest.extend({
  editor: async ({ server }, provide) => provide(await server.createUser({ role: 'editor' })),

  /** Opens the scorer, on a phone, for a match in which `steps` have been played. */
  async openScorer({ editor, openNewsroom }, provide) {
    await provide(async (steps, setup) => {
      const { id } = await createScoredMatch(editor, steps, setup);
      const page = await openNewsroom({
        path: `/matches/${id}`,
        staff: editor,
        viewport: SMALL_PHONE,
      });
      await expect(page.getByText('All sent')).toBeVisible();
      const getSavedMatch = async () => (await editor.get(`/matches/${id}`)).body;
      const expectSavedScore = (score) =>
        expect.poll(getSavedMatch).toMatchObject({ scores: [score, ''] });
      return { id, page, getSavedMatch, expectSavedScore };
    });
  },
});

async function pressButtons(page, ...names) {
  for (const name of names) await page.getByRole('button', { name, exact: true }).click();
}

test('an editor adds a match, enters the squads and scores the first ball', async ({
  editor,
  openNewsroom,
}) => {
  const page = await openNewsroom({ path: '/matches', staff: editor });
  await pressButtons(page, 'New match');
  await page.getByLabel('First team').fill('Nepal');
  await page.getByLabel('Second team').fill('Oman');
  await page.getByLabel('Start').fill('९:३०');
  await pressButtons(page, 'Save match');
  await page.getByRole('link', { name: 'Scorer' }).click();
  await page.getByLabel('Nepal squad').fill('1. Prabin\n2. Sujal\n\n');
  await page.getByLabel('Oman squad').fill('Hamed, Yasir');
  await pressButtons(page, 'Save squads and toss', 'Prabin', 'Sujal', 'Yasir', '4');

  await expect
    .poll(async () => (await editor.get('/matches')).body.items)
    .toMatchObject([
      { status: 'live', scores: ['4/0 (0.1)', ''], startsAt: '2027-01-07T03:45:00.000Z' },
    ]);
});

test('the keyboard scores runs, extras, an undo and a wicket', async ({ openScorer }) => {
  const { page, expectSavedScore } = await openScorer([0]);
  for (const key of ['4', 'd', '6', 'u', 'w']) await page.keyboard.press(key);
  await expect(page.getByRole('combobox', { name: 'Wicket' })).toBeFocused();
  for (const key of ['Tab', 'Enter']) await page.keyboard.press(key);
  await expect(page.getByRole('group', { name: 'Who is on strike?' })).toBeFocused();
  for (const key of ['Tab', 'Enter', '2']) await page.keyboard.press(key);
  await expectSavedScore('7/1 (0.4)');
});

test('the score does not step back while a ball is confirmed', async ({ openScorer }) => {
  const { page, expectSavedScore } = await openScorer([0]);
  await page.getByText('0/0 (0.1)').evaluate((element) => {
    window.shownScores = [];
    const observer = new MutationObserver(() => window.shownScores.push(element.textContent));
    observer.observe(element, { characterData: true, childList: true, subtree: true });
  });
  await pressButtons(page, '4');
  await expectSavedScore('4/0 (0.2)');
  await expect(page.getByText('All sent')).toBeVisible();
  expect(await page.evaluate(() => window.shownScores)).toEqual(['4/0 (0.2)']);
});

test('a run-out names the batter and the fielder', async ({ openScorer }) => {
  const { page, getSavedMatch, expectSavedScore } = await openScorer([0]);
  await pressButtons(page, 'Wicket');
  await page.getByRole('combobox', { name: 'Wicket' }).selectOption('Run out');
  await page.getByLabel('Batter out').selectOption('N2');
  await page.getByLabel('Fielder').fill('O4');
  await page.getByLabel('Off the bat').fill('१');
  await pressButtons(page, 'Save');

  await expectSavedScore('1/1 (0.2)');
  const { dismissal } = (await getSavedMatch()).innings[0].batters[1];
  expect(dismissal).toMatchObject({ kind: 'run_out', fielders: ['O4'] });
});

test('an impossible ball is explained in its form', async ({ openScorer }) => {
  const { page } = await openScorer([0]);
  await pressButtons(page, 'Wicket');
  await page.getByRole('textbox', { name: 'No-ball' }).fill('1');
  await pressButtons(page, 'Save');
  await expect(page.getByText('A batter cannot be out bowled off a no-ball.')).toBeVisible();
});

test('"Free hit" shows from a no-ball until a legal ball', async ({ openScorer }) => {
  const { page } = await openScorer([0]);
  await pressButtons(page, 'No-ball', 'Wide');
  await expect(page.getByText('Free hit')).toBeVisible();
  await pressButtons(page, '4');
  await expect(page.getByText('Free hit')).toBeHidden();
});

test('a wicket on a free hit defaults to a run-out', async ({ openScorer }) => {
  const { page } = await openScorer([{ noBalls: 1 }]);
  await pressButtons(page, 'Wicket');
  await expect(page.getByRole('combobox', { name: 'Wicket' })).toHaveValue('run_out');
});

test('a bowler who has finished the quota is not offered', async ({ openScorer }) => {
  const { page } = await openScorer(repeatStep(12, 0), { ...TEST_SETUP, overs: 5 });
  const bowlers = page.getByRole('group', { name: 'Who is bowling?' }).getByRole('button');
  await expect(bowlers).toHaveText(TEST_SETUP.squads[1].slice(0, 9));
});

test('an earlier ball can be corrected', async ({ openScorer }) => {
  const { page, expectSavedScore } = await openScorer([4, 0, 2]);
  await pressButtons(page, 'Correct ball 1: 4');
  await page.getByLabel('Off the bat').fill('6');
  await pressButtons(page, 'Save');
  await expectSavedScore('8/0 (0.3)');
});

test('balls whose responses are lost survive a reload and count once', async ({ openScorer }) => {
  const { page, expectSavedScore } = await openScorer([0]);
  await page.route(/\/events/, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await pressButtons(page, '4', '6', 'Undo', '2');
  await expect(page.getByText('4 waiting to send')).toBeVisible();

  await page.reload();
  await expect(page.getByText('6/0 (0.3)')).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });

  await expect(page.getByText('All sent')).toBeVisible({ timeout: 15_000 });
  await expectSavedScore('6/0 (0.3)');
});

test('a ball that another scorer has already entered is held back', async ({
  editor,
  openScorer,
}) => {
  const { id, page } = await openScorer([0]);
  await editor.post(`/desk/matches/${id}/events`, buildOpeningBall('other', { runs: 6 }));
  await pressButtons(page, '4');
  await expect(page.getByText('Someone else has scored this match meanwhile.')).toBeVisible();
  await pressButtons(page, 'Discard 1 unsent');
  await expect(page.getByText('6/0 (0.2)')).toBeVisible();
});

const RULINGS = [
  [
    'Revised overs or target',
    { Overs: '1', 'Runs to win (optional)': '8' },
    'Oman need 8 from 6 balls',
  ],
  ['Penalty runs', {}, 'Oman need 8 from 12 balls'],
  ['End the innings early', {}, 'Nepal won by 12 runs'],
  ['Declare the result', {}, 'No result'],
];
for (const [ruling, values, statusText] of RULINGS) {
  test(`"${ruling}" gives "${statusText}"`, async ({ openScorer }) => {
    const { page, getSavedMatch } = await openScorer(repeatStep(12, 1));
    await pressButtons(page, 'More');
    await page.getByRole('menuitem', { name: ruling }).click();
    for (const [name, value] of Object.entries(values)) {
      await page.getByRole('textbox', { name }).fill(value);
    }
    await pressButtons(page, 'Save');
    await expect.poll(getSavedMatch).toMatchObject({ statusText });
  });
}

test('quick entry publishes a typed score', async ({ editor, openNewsroom }) => {
  await createFixture(editor);
  const page = await openNewsroom({ path: '/matches', staff: editor });
  await pressButtons(page, 'Quick entry');
  await page.getByRole('textbox', { name: 'Nepal' }).fill('182-4 in 18.2');
  await page.getByRole('combobox', { name: 'Status' }).selectOption('Live');
  await pressButtons(page, 'Update score');
  await expect(page.getByRole('article', { name: 'Nepal v Oman' })).toContainText(
    /Live.*182\/4 \(18.2\)/,
  );
});

test('a Cricsheet file is previewed, then imported', async ({ editor, openNewsroom }) => {
  const page = await openNewsroom({ path: '/matches', staff: editor });
  await pressButtons(page, 'Import Cricsheet');
  const buffer = Buffer.from(JSON.stringify(buildCricsheetFile()));
  await page
    .locator('input[type=file]')
    .setInputFiles({ name: 'match.json', mimeType: 'application/json', buffer });
  await expect(page.getByRole('dialog')).toContainText('Nepal won by 6 runs');
  await pressButtons(page, 'Import match');
  await expect(page.getByRole('article', { name: 'Nepal v Oman' })).toContainText('12/0 (1)');
});
