import { getButton } from '../support/browser/controls.js';
import { expect, test } from '../support/browser/fixtures.js';
import { TEST_DATE } from '../support/clock.js';
import { buildBankBody, publishRates, uploadRates } from '../support/rates.js';

const YESTERDAY = { date: '2027-01-06' };
const CURRENCIES = [
  { code: 'USD', buy: '152.39', sell: '152.99' },
  { code: 'INR', buy: '160.00', sell: '160.15' },
];
const GOLD = { code: 'fine_gold', price: '305200' };

const getRow = (page, title) => page.getByRole('radio', { name: new RegExp(`^${title},`) });

let editor;

test.beforeEach(async ({ server }) => {
  editor = await server.createUser({ role: 'editor' });
});

test.describe('the desk', () => {
  test('a published price appears in the app', async ({ openApp, openNewsroom }) => {
    await publishRates(editor, [GOLD], YESTERDAY);
    const desk = await openNewsroom({ path: '/rates?kind=metal', staff: editor });
    await expect(desk.getByLabel('Fine gold price')).toHaveValue('3,05,200');
    await desk.getByLabel('Fine gold price').fill('३०६८००');
    await desk.keyboard.press('Enter');
    await expect(desk.getByLabel('Fine gold price')).toHaveValue('3,06,800');

    const app = await openApp({ path: '/discover' });
    await app.getByRole('button', { name: /^Gold & Silver/ }).click();
    await expect(getRow(app, 'Fine gold')).toHaveAccessibleName(/Per tola 3,06,800, Up 1,600/);
    await expect(getRow(app, 'Tejabi gold')).toContainText('Not published');
  });

  test('"No change" clears the stale notice', async ({ openApp, openNewsroom }) => {
    await publishRates(editor, [{ code: 'petrol', price: '200' }], { date: '2026-10-01' });
    const app = await openApp({ path: '/rates/fuel' });
    await expect(app.getByRole('note')).toContainText('Last updated 1 October 2026');

    const desk = await openNewsroom({ path: '/rates?kind=fuel', staff: editor });
    await getButton(desk, 'No change').click();
    await expect(desk.getByRole('tab', { name: 'Fuel confirmed' })).toBeVisible();

    await getButton(app, 'Refresh').click();
    await expect(app.getByRole('note')).toBeHidden();
    await expect(getRow(app, 'Petrol')).toContainText('since 15 Asoj');
  });

  test('a jump is questioned before it is published', async ({ openNewsroom }) => {
    await publishRates(editor, [GOLD], YESTERDAY);
    const desk = await openNewsroom({ path: '/rates?kind=metal', staff: editor });
    await desk.getByLabel('Fine gold price').fill('366240');
    await getButton(desk, 'Publish').click();
    await expect(desk.getByRole('dialog')).toContainText('20% above the last price');
    await getButton(desk, 'Publish anyway').click();
    await expect(desk.getByRole('tab', { name: 'Gold & Silver confirmed' })).toBeVisible();
  });

  test('typed prices survive a change of tab', async ({ openNewsroom }) => {
    const desk = await openNewsroom({ path: '/rates', staff: editor });
    await desk.getByLabel('US dollar buy').fill('152.39');
    await desk.getByRole('tab', { name: /^Fuel/ }).click();
    await desk.getByRole('tab', { name: /^Forex/ }).click();
    await desk.getByLabel('US dollar sell').fill('152.99');
    await getButton(desk, 'Publish').click();
    await expect(desk.getByRole('tab', { name: 'Forex confirmed' })).toBeVisible();
  });

  test('a held reading warns readers until it is accepted', async ({ openApp, openNewsroom }) => {
    await publishRates(editor, CURRENCIES, YESTERDAY);
    await uploadRates(editor, buildBankBody({ [TEST_DATE]: { USD: ['182.39', '182.99'] } }));
    const app = await openApp({ path: '/rates/forex' });
    await expect(app.getByText('could not be confirmed')).toBeVisible();

    const desk = await openNewsroom({ path: '/rates', staff: editor });
    await getButton(desk, 'Accept').click();
    await expect(desk.getByLabel('US dollar sell')).toHaveValue('182.99');

    await getButton(app, 'Refresh').click();
    await expect(getRow(app, 'USD')).toContainText('182.99');
    await expect(app.getByText('could not be confirmed')).toBeHidden();
  });

  test('pasted cells are imported', async ({ openNewsroom }) => {
    const desk = await openNewsroom({ path: '/rates?kind=metal', staff: editor });
    await getButton(desk, 'Import').click();
    await desk.getByLabel('Or paste cells').fill('Item\tPrice\nSilver\tRs 4,770');
    await getButton(desk, 'Import 1 row').click();
    await expect(desk.getByLabel('Silver price')).toHaveValue('4,770');
  });

  test('allowing unusual prices previews the pasted cells again', async ({ openNewsroom }) => {
    const desk = await openNewsroom({ path: '/rates', staff: editor });
    await getButton(desk, 'Import').click();
    await desk.getByLabel('Or paste cells').fill('Item\tBuy\tSell\nJPY\t9.70\t9.60');
    await expect(desk.getByRole('region', { name: 'Problems' })).toContainText('above sell');
    await desk.getByLabel('Allow unusual prices').check();
    await getButton(desk, 'Import 1 row').click();
    await expect(desk.getByLabel('Japanese yen buy')).toHaveValue('9.70');
  });

  test("a source's file is uploaded", async ({ openNewsroom }) => {
    const json = JSON.stringify(buildBankBody({ [TEST_DATE]: { JPY: ['9.57', '9.60'] } }));
    const desk = await openNewsroom({ path: '/rates', staff: editor });
    await getButton(desk, 'Import').click();
    await desk.locator('input[accept=".json"]').setInputFiles({
      name: 'bank.json',
      mimeType: 'application/json',
      buffer: Buffer.from(json),
    });
    await expect(desk.getByLabel('Japanese yen sell')).toHaveValue('9.60');
  });
});

test.describe('the app', () => {
  test.beforeEach(() => publishRates(editor, [...CURRENCIES, GOLD]));

  test('converts a currency quoted per 100 both ways', async ({ openApp }) => {
    const app = await openApp({ path: '/rates/forex' });
    await getRow(app, 'INR').click();
    await app.getByLabel('Amount in INR').fill('२,५००');
    await expect(app.getByRole('status')).toHaveText('Rs 4,000');
    await getButton(app, 'Convert the other way').click();
    await app.getByLabel('Amount in NPR').fill('1601.50');
    await expect(app.getByRole('status')).toHaveText('1,000 INR');
  });

  test('converts gold by the gram', async ({ openApp }) => {
    const app = await openApp({ path: '/rates/metal' });
    await app.getByRole('radio', { name: 'gram', exact: true }).click();
    await app.getByLabel('Amount in gram').fill('5');
    await expect(app.getByRole('status')).toHaveText('Rs 1,30,830');
  });

  test('keeps a pinned currency first after a relaunch', async ({ openApp }) => {
    const app = await openApp({ path: '/rates/forex' });
    await getRow(app, 'INR').click();
    await app.getByRole('checkbox', { name: 'Pin Indian rupee' }).check();
    await app.reload();
    await expect(app.getByRole('radio').first()).toHaveAccessibleName(/^INR.*Pinned$/);
  });

  test('keeps cached rates, with a warning, when the server fails', async ({ openApp }) => {
    const app = await openApp({ path: '/rates/forex' });
    await expect(getRow(app, 'USD')).toBeVisible();
    await app.route('**/rates?kind=*', (route) =>
      route.fulfill({ status: 500, json: { error: { code: 'internal_error' } } }),
    );
    await getButton(app, 'Refresh').click();
    await expect(app.getByText('could not be confirmed')).toBeVisible();
    await expect(getRow(app, 'USD')).toBeVisible();
  });

  test('says "Rates unavailable" when a kind has no prices', async ({ openApp }) => {
    const app = await openApp({ path: '/rates/fuel' });
    await expect(app.getByText('Rates unavailable')).toBeVisible();
  });
});
