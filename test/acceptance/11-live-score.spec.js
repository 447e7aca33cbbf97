import { expect, test } from '../support/browser/fixtures.js';
import { createScoredMatch } from '../support/matches.js';
import { startServerProcess } from '../support/serverProcess.js';

const WITHIN_FIVE_SECONDS = { timeout: 5000 };

test('11. Live score: an update from the stand-in socket changes the score on screen', async ({
  server,
  openApp,
}) => {
  const { id } = await createScoredMatch(await server.createUser({ role: 'editor' }), [4]);
  const page = await openApp({ standIns: ['createSocket'] });
  await page.getByRole('button', { name: 'Match centre, a match is live' }).click();
  await expect(page.getByText('4/0 (0.1)')).toBeVisible();

  const update = { id, scores: ['182/4 (18.2)', ''], status: 'live', statusText: 'Drinks break' };
  await page.evaluate((message) => window.standIns.createSocket.emit('matches', message), update);

  await expect(page.getByText('182/4 (18.2)')).toBeVisible(WITHIN_FIVE_SECONDS);
  await expect(page.getByText('Drinks break')).toBeVisible();
});

test('11. Live score: a tap in the scorer reaches a reader on another server process', async ({
  server,
  openApp,
  openNewsroom,
}) => {
  const editor = await server.createUser({ role: 'editor' });
  const { id } = await createScoredMatch(editor, [4]);
  const readerServer = await startServerProcess(server);
  try {
    const app = await openApp({ path: '/matches', serverUrl: readerServer.url });
    const scorer = await openNewsroom({ path: `/matches/${id}`, staff: editor });
    await expect(app.getByText('4/0 (0.1)')).toBeVisible();
    await expect(scorer.getByText('4/0 (0.1)')).toBeVisible();
    // With polling blocked, only the socket can deliver the score.
    await app.route(`${readerServer.url}/matches`, (route) => route.abort());

    await scorer.getByRole('button', { name: '6', exact: true }).click();

    await expect(app.getByText('10/0 (0.2)')).toBeVisible(WITHIN_FIVE_SECONDS);
  } finally {
    await readerServer.kill();
  }
});
