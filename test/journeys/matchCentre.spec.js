import { repeatStep } from '@sarsarti/rules/cricket/testFixtures.js';
import { goOffline } from '../support/browser/app.js';
import { expect, test } from '../support/browser/fixtures.js';
import { buildCricsheetFile, buildOpeningBall, createScoredMatch } from '../support/matches.js';
import { startServerProcess } from '../support/serverProcess.js';

let editor;
test.beforeEach(async ({ server }) => {
  editor = await server.createUser({ role: 'editor' });
});

const scoreSix = (id) =>
  editor.post(`/desk/matches/${id}/events`, buildOpeningBall('six', { runs: 6 })).expect(200);

test('the score catches up after the server restarts mid-match', async ({ server, openApp }) => {
  const { id } = await createScoredMatch(editor, [4]);
  let readerServer = await startServerProcess(server);
  try {
    const page = await openApp({ path: `/matches/${id}`, serverUrl: readerServer.url });
    await expect(page.getByText('4/0 (0.1)')).toHaveCount(2);

    await readerServer.kill();
    await scoreSix(id);
    readerServer = await startServerProcess(server, { port: readerServer.port });

    await expect(page.getByText('10/0 (0.2)')).toHaveCount(2, { timeout: 20_000 });
  } finally {
    await readerServer.kill();
  }
});

test("an open scorecard follows the batter's figures", async ({ openApp }) => {
  const { id } = await createScoredMatch(editor, [4]);
  const page = await openApp({ path: `/matches/${id}` });
  await expect(page.getByLabel('N1, on strike, not out, Runs 4, Balls 1')).toBeVisible();
  await scoreSix(id);
  await expect(page.getByLabel('N1, on strike, not out, Runs 10, Balls 2')).toBeVisible();
});

test('the list is polled while the socket cannot connect', async ({ openApp }) => {
  const { id } = await createScoredMatch(editor, [4]);
  const page = await openApp({ path: '/matches' });
  await page.routeWebSocket(/\/live$/, (socket) => socket.close());
  await page.reload();
  await expect(page.getByText('4/0 (0.1)')).toBeVisible();
  await scoreSix(id);
  await expect(page.getByText('10/0 (0.2)')).toBeVisible({ timeout: 15_000 });
});

test('an older update does not replace a newer score', async ({ openApp }) => {
  const match = await createScoredMatch(editor, [4]);
  const page = await openApp({ path: '/matches', standIns: ['createSocket'] });
  await expect(page.getByText('4/0 (0.1)')).toBeVisible();

  const updates = [
    { ...match, version: match.version + 2, scores: ['5/0 (0.2)', ''] },
    { ...match, version: match.version + 1, scores: ['10/0 (0.2)', ''] },
  ];
  await page.evaluate((messages) => {
    for (const message of messages) window.standIns.createSocket.emit('matches', message);
  }, updates);

  await expect(page.getByText('5/0 (0.2)')).toBeVisible();
});

test('a new match appears in an empty match centre without a refresh', async ({ openApp }) => {
  const page = await openApp({ path: '/matches' });
  await expect(page.getByText('No matches yet')).toBeVisible();
  await createScoredMatch(editor, [4]);
  await expect(page.getByText('4/0 (0.1)')).toBeVisible();
});

test('a deleted match leaves its open scorecard', async ({ openApp }) => {
  const { id } = await createScoredMatch(editor, [4]);
  const page = await openApp({ path: `/matches/${id}` });
  await expect(page.getByRole('heading', { name: 'Nepal v Oman' })).toBeVisible();
  await editor.delete(`/desk/matches/${id}`);
  await expect(page.getByText('No longer available')).toBeVisible();
});

test('the chase line reads in Nepali', async ({ openApp }) => {
  await createScoredMatch(editor, repeatStep(13, 1));
  const page = await openApp({ path: '/matches', preferences: { language: 'ne' } });
  await expect(page.getByText('ओमानलाई ११ बलमा १२ रन चाहिन्छ')).toBeVisible();
});

test('an imported scorecard credits Cricsheet', async ({ openApp }) => {
  await editor.upload('/desk/imports/cricsheet', JSON.stringify(buildCricsheetFile()));
  const page = await openApp({ path: '/matches' });
  await page.getByRole('button', { name: /Nepal won by 6 runs/ }).click();
  await expect(page.getByText(/data from Cricsheet/)).toBeVisible();
});

test('a match that is deleted and imported again returns to the list', async ({ openApp }) => {
  const importMatch = () =>
    editor.upload('/desk/imports/cricsheet', JSON.stringify(buildCricsheetFile()));
  const { body } = await importMatch();
  const page = await openApp({ path: '/matches' });
  await expect(page.getByText('Nepal won by 6 runs')).toBeVisible();
  await editor.delete(`/desk/matches/${body.items[0].id}`);
  await expect(page.getByText('No matches yet')).toBeVisible();
  await importMatch();
  await expect(page.getByText('Nepal won by 6 runs')).toBeVisible();
});

test('a relaunch offline shows the last score seen', async ({ openApp }) => {
  const { id } = await createScoredMatch(editor, [4]);
  const page = await openApp({ path: '/matches' });
  await expect(page.getByText('4/0 (0.1)')).toBeVisible();
  await scoreSix(id);
  await expect(page.getByText('10/0 (0.2)')).toBeVisible();

  await goOffline(page);
  await page.reload();

  await expect(page.getByText('10/0 (0.2)')).toBeVisible();
});

test('a scorecard opened offline still shows the score from the list', async ({ openApp }) => {
  await createScoredMatch(editor, [4]);
  const page = await openApp({ path: '/matches' });
  await expect(page.getByText('4/0 (0.1)')).toBeVisible();
  await goOffline(page);
  await page.getByText('4/0 (0.1)').click();
  await expect(page.getByText('Last balls')).toBeVisible();
});
