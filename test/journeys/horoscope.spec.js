import { DAY_MS } from '@sarsarti/rules/nepalTime.js';
import { goOffline } from '../support/browser/app.js';
import { expect, test } from '../support/browser/fixtures.js';
import { PASTED_HOROSCOPES, publishReadings } from '../support/horoscopes.js';

const LEO_READING = { sign: 'leo', language: 'en', text: 'A calm day.' };

const clickButton = (page, name) => page.getByRole('button', { name }).click();

async function openDesk({ server, openNewsroom }) {
  return openNewsroom({ path: '/horoscopes', staff: await server.createUser({ role: 'editor' }) });
}

async function openOfflineWithReading({ server, openApp }) {
  await publishReadings(await server.createUser({ role: 'editor' }), [LEO_READING]);
  const page = await openApp({ path: '/horoscope' });
  await page.waitForFunction(() => localStorage.getItem('query-["horoscope","readings"]'));
  await goOffline(page);
  return page;
}

test.describe('Horoscope in the app', () => {
  test("the reader's sign is remembered on the tile", async ({ server, openApp, appUrl }) => {
    await publishReadings(await server.createUser({ role: 'editor' }), [LEO_READING]);
    const page = await openApp({ path: '/horoscope' });
    await clickButton(page, 'Leo');
    await clickButton(page, 'Make this my sign');
    await page.goto(`${appUrl}/discover`);
    await expect(page.getByRole('button', { name: 'Horoscope' })).toContainText(
      'Simha · LeoToday’s reading is ready',
    );
  });

  test("today's reading is available offline", async ({ server, openApp }) => {
    const page = await openOfflineWithReading({ server, openApp });
    await page.reload();
    await clickButton(page, 'Leo');
    await expect(page.getByText(LEO_READING.text)).toBeVisible();
  });

  test("yesterday's cached reading is not shown offline", async ({ server, openApp }) => {
    const page = await openOfflineWithReading({ server, openApp });
    await page.clock.install({ time: Date.now() + DAY_MS });
    await page.reload();
    await clickButton(page, 'Leo');
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await expect(page.getByText(LEO_READING.text)).toBeHidden();
  });

  test('an open reading is replaced after midnight', async ({ server, openApp }) => {
    const editor = await server.createUser({ role: 'editor' });
    await publishReadings(editor, [LEO_READING]);
    await publishReadings(editor, [{ ...LEO_READING, text: 'A busy day.' }], '2027-01-08');
    const page = await openApp({ path: '/horoscope' });
    await page.clock.install();
    await page.reload();
    await clickButton(page, 'Leo');
    await expect(page.getByText(LEO_READING.text)).toBeVisible();

    server.clock.advance(DAY_MS);
    await page.clock.fastForward(DAY_MS);
    await expect(page.getByText('A busy day.')).toBeVisible();
  });

  test('compatibility works offline', async ({ server, openApp }) => {
    const page = await openOfflineWithReading({ server, openApp });
    await clickButton(page, 'Compatibility');
    await clickButton(page, 'First sign');
    await clickButton(page.getByRole('dialog'), 'Leo');
    await clickButton(page, 'Second sign');
    await clickButton(page.getByRole('dialog'), 'Scorpio');
    await expect(page.getByRole('img', { name: '83 out of 100' })).toBeVisible();
  });
});

test.describe('Horoscope desk', () => {
  test('one paste and one click publish all 12 readings', async ({
    server,
    openNewsroom,
    openApp,
  }) => {
    const desk = await openDesk({ server, openNewsroom });
    await desk.getByLabel('Paste all 12').fill(PASTED_HOROSCOPES);
    await clickButton(desk, 'Publish');
    await expect(desk.getByText('12 of 12 signs published')).toBeVisible();

    const app = await openApp({ path: '/horoscope' });
    await clickButton(app, 'Pisces');
    await expect(app.getByText('आज मीनलाई लाभ हुनेछ।')).toBeVisible();
  });

  test('pasted text survives a change of date', async ({ server, openNewsroom }) => {
    const desk = await openDesk({ server, openNewsroom });
    await desk.getByLabel('Paste all 12').fill(PASTED_HOROSCOPES);
    await clickButton(desk, 'Next day');
    await expect(desk.getByText('24 Poush 2083')).toBeVisible();
    await clickButton(desk, 'Publish');
    await expect(desk.getByText('12 of 12 signs published')).toBeVisible();
    await server.createGuest().get('/horoscope', { sign: 'leo' }).expect(404);
  });

  test('unpublished text survives a reload', async ({ server, openNewsroom }) => {
    const desk = await openDesk({ server, openNewsroom });
    await desk.getByLabel('Leo in English').fill(LEO_READING.text);
    await desk.reload();
    await expect(desk.getByLabel('Leo in English')).toHaveValue(LEO_READING.text);
  });

  test('published text is not carried to another date', async ({ server, openNewsroom }) => {
    const desk = await openDesk({ server, openNewsroom });
    await desk.getByLabel('Paste all 12').fill(PASTED_HOROSCOPES);
    await desk.keyboard.press('Control+Enter');
    await expect(desk.getByText('Horoscopes published')).toBeVisible();
    await clickButton(desk, 'Next day');
    await expect(desk.getByText('0 of 12 signs published')).toBeVisible();
    await expect(desk.getByLabel('Leo in Nepali')).toHaveValue('');
  });

  test('an edited compatibility reaches the app', async ({ server, openNewsroom, openApp }) => {
    const desk = await openDesk({ server, openNewsroom });
    await desk.getByRole('tab', { name: 'Compatibility' }).click();
    await desk.getByLabel('Score').fill('९९');
    await desk.getByLabel('Note in English').fill('Better than it looks.');
    await clickButton(desk, 'Save pair');
    await expect(desk.getByText('Compatibility saved')).toBeVisible();

    const app = await openApp({ path: '/horoscope' });
    await clickButton(app, 'Compatibility');
    await clickButton(app, 'First sign');
    await clickButton(app.getByRole('dialog'), 'Taurus');
    await clickButton(app, 'Aries 99');
    await expect(app.getByText('Better than it looks.')).toBeVisible();
  });
});
