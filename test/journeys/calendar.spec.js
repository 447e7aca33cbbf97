import { goOffline } from '../support/browser/app.js';
import { expect, test } from '../support/browser/fixtures.js';

const getDay = (page, bsDate) => page.getByRole('radio', { name: new RegExp(`^${bsDate},`) });
const getDayDetails = (page) => page.getByTestId('day-details');
const clickButton = (page, name) => page.getByRole('button', { name }).click();

async function openDeskTab({ server, openNewsroom }, tabName) {
  const staff = await server.createUser({ role: 'editor' });
  const page = await openNewsroom({ path: '/calendar', staff });
  await page.getByRole('tab', { name: tabName }).click();
  return page;
}

async function goToMonth(page, { yearButton, monthName }) {
  await clickButton(page, 'Go to a month');
  await clickButton(page, yearButton);
  await page.getByRole('radio', { name: monthName, exact: true }).click();
}

async function convertDate(page, direction, parts) {
  await clickButton(page, 'Convert');
  await page.getByRole('radio', { name: direction }).click();
  for (const [name, value] of Object.entries(parts))
    await page.getByRole('textbox', { name }).fill(value);
}

test.describe('Calendar in the app', () => {
  for (const timezoneId of ['Asia/Kathmandu', 'America/Los_Angeles', 'Pacific/Auckland']) {
    test(`the tile shows Nepal's date and the next holiday in ${timezoneId}`, async ({
      openApp,
    }) => {
      const page = await openApp({ path: '/discover', timezoneId });
      await expect(page.getByRole('button', { name: 'Calendar' })).toContainText(
        /^23Poush 2083.*Thursday, 7 January 2027Prithvi Jayanti in 4 days/,
      );
    });
  }

  test('tapping a day lists its events with their scope', async ({ openApp }) => {
    const page = await openApp({ path: '/calendar' });
    await getDay(page, '15 Poush 2083').click();
    await expect(getDayDetails(page)).toContainText(
      /Tamu LhosarPublic holiday · NationwideDura.*The community concerned/,
    );
  });

  test('a swipe shows the next month', async ({ openApp }) => {
    const page = await openApp({ path: '/calendar' });
    await getDay(page, '18 Poush 2083').dragTo(getDay(page, '13 Poush 2083'), { steps: 8 });
    await expect(getDayDetails(page)).toContainText('Maghe Sankranti');
  });

  test('a month that was never opened works offline after a relaunch', async ({ openApp }) => {
    const page = await openApp({ path: '/discover' });
    await page.waitForFunction(() => localStorage.getItem('query-["calendar","year",2082]'));
    await goOffline(page);
    await page.reload();
    await clickButton(page, 'Calendar');
    await goToMonth(page, { yearButton: 'Previous year', monthName: 'Asoj' });
    await getDay(page, '16 Asoj 2082').click();
    await expect(getDayDetails(page)).toContainText('Vijaya Dashami');
  });

  test('the converter takes an AD date in Devanagari digits', async ({ openApp }) => {
    const page = await openApp({ path: '/calendar' });
    await convertDate(page, 'AD to BS', { Year: '२०२५', Month: '६', Day: '३' });
    await clickButton(page, 'Show in calendar');
    await expect(getDay(page, '20 Jestha 2082')).toBeChecked();
  });

  test('the converter explains a date outside the table', async ({ openApp }) => {
    const page = await openApp({ path: '/calendar' });
    await convertDate(page, 'BS to AD', { Year: '2095' });
    await expect(page.getByRole('alert')).toContainText('The calendar covers 2000 to 2090 BS');
  });
});

test.describe('Calendar desk', () => {
  test('a new holiday reaches the app', async ({ server, openNewsroom, openApp }) => {
    const desk = await openDeskTab({ server, openNewsroom }, 'Events');
    await clickButton(desk, '24 Poush 2083');
    await clickButton(desk, 'Add event');
    await desk.getByLabel('Name in English').fill('Valley Day');
    await desk.getByLabel('Public holiday').check();
    await desk.getByLabel('Applies to').selectOption('regional');
    await clickButton(desk, 'Save event');
    await expect(desk.getByText('Event saved')).toBeVisible();

    const app = await openApp({ path: '/calendar' });
    await expect(app.getByRole('button', { name: 'Valley Day' })).toHaveText(
      '24PoushValley DaySome regionsTomorrow',
    );
  });

  test('an edited event moves to its new date', async ({ server, openNewsroom }) => {
    const desk = await openDeskTab({ server, openNewsroom }, 'Events');
    await clickButton(desk, '10 Poush 2083');
    await clickButton(desk, 'Edit Christmas Day');
    await desk.getByLabel('BS date').fill('२०८३-०९-११');
    await clickButton(desk, 'Save event');
    await expect(desk.getByRole('button', { name: '11 Poush 2083, Christmas Day' })).toBeVisible();
  });

  test('a tithi reaches the app', async ({ server, openNewsroom, openApp }) => {
    const desk = await openDeskTab({ server, openNewsroom }, 'Events');
    await desk.getByRole('combobox', { name: 'Tithi' }).selectOption('30');
    await expect(desk.getByText('Tithi saved')).toBeVisible();

    await expect(getDayDetails(await openApp({ path: '/calendar' }))).toContainText('Aunsi');
  });

  test('new weekly days off apply from their date', async ({ server, openNewsroom, openApp }) => {
    const desk = await openDeskTab({ server, openNewsroom }, 'Days off');
    await desk.getByRole('textbox', { name: 'From' }).fill('२० पुस २०८३');
    await desk.getByLabel('Friday').check();
    await clickButton(desk, 'Save days off');
    await expect(desk.getByText('Days off saved')).toBeVisible();

    const app = await openApp({ path: '/calendar' });
    await expect(getDay(app, '24 Poush 2083')).toHaveAccessibleName(/Weekly day off/);
    await expect(getDay(app, '17 Poush 2083')).not.toHaveAccessibleName(/Weekly day off/);
  });

  test('a corrected year replaces the provisional one', async ({
    server,
    openNewsroom,
    openApp,
  }) => {
    const app = await openApp({ path: '/calendar' });
    await goToMonth(app, { yearButton: 'Next year', monthName: 'Asar' });
    await expect(app.getByText('Dates in 2084 are provisional')).toBeVisible();

    const desk = await openDeskTab({ server, openNewsroom }, 'Month lengths');
    await desk.getByRole('combobox', { name: 'Year' }).selectOption('2084');
    await desk.getByRole('textbox', { name: 'Jestha' }).fill('३१');
    await desk.getByRole('textbox', { name: 'Asar' }).fill('32');
    await clickButton(desk, 'Confirm 2084');
    await expect(desk.getByText('Month lengths confirmed')).toBeVisible();

    await app.reload();
    await goToMonth(app, { yearButton: 'Next year', monthName: 'Asar' });
    await expect(getDay(app, '1 Asar 2084')).toHaveAccessibleName(/15 June 2027/);
    await expect(app.getByText('provisional')).toBeHidden();
  });

  test('month lengths with a wrong total are refused', async ({ server, openNewsroom }) => {
    const desk = await openDeskTab({ server, openNewsroom }, 'Month lengths');
    await desk.getByRole('textbox', { name: 'Asar' }).fill('29');
    await clickButton(desk, 'Confirm 2083');
    await expect(desk.getByText('The months must add up to 365 or 366 days.')).toBeVisible();
  });

  test('an imported file reaches the app', async ({ server, openNewsroom, openApp }) => {
    const desk = await openDeskTab({ server, openNewsroom }, 'Import');
    const buffer = Buffer.from('\ufeffDate;Event\r\n2083/9/23;Book fair\r\n');
    await desk
      .locator('input[type=file]')
      .setInputFiles({ name: 'events.csv', mimeType: 'text/csv', buffer });
    await clickButton(desk, 'Import 1 row');
    await expect(desk.getByText('Imported', { exact: true })).toBeVisible();

    await expect(getDayDetails(await openApp({ path: '/calendar' }))).toContainText('Book fair');
  });

  test('pasted cells show each problem by row and column', async ({ server, openNewsroom }) => {
    const desk = await openDeskTab({ server, openNewsroom }, 'Import');
    await desk.getByLabel('Or paste cells').fill('Miti\tEvent\n2083-09-31\tBook fair');
    await expect(desk.getByRole('row', { name: /^2 Miti .*Poush 2083 has 30 days/ })).toBeVisible();
    await expect(desk.getByRole('button', { name: 'Import' })).toBeDisabled();
  });

  test('the template imports as it is', async ({ server, openNewsroom }) => {
    const desk = await openDeskTab({ server, openNewsroom }, 'Import');
    const [download] = await Promise.all([
      desk.waitForEvent('download'),
      desk.getByRole('link', { name: 'Download template' }).click(),
    ]);
    await desk.locator('input[type=file]').setInputFiles(await download.path());
    await expect(desk.getByRole('button', { name: 'Import 2 rows' })).toBeEnabled();
  });
});
