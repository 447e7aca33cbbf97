import { goOffline, openTab } from '../support/browser/app.js';
import { expect, test } from '../support/browser/fixtures.js';
import { publishRates } from '../support/rates.js';

test('7. Offline rates: cached forex shows with the offline banner', async ({
  server,
  openApp,
}) => {
  const editor = await server.createUser({ role: 'editor' });
  await publishRates(editor, [{ code: 'USD', buy: '152.39', sell: '152.99' }]);
  const page = await openApp();
  await openTab(page, 'Discover');
  await expect(page.getByRole('button', { name: /^Forex/ })).toContainText('Rs 152.99');

  await goOffline(page);
  await page.reload();
  await page.getByRole('button', { name: /^Forex/ }).click();

  await expect(
    page.getByRole('radio', { name: 'USD, US dollar, Buy 152.39, Sell 152.99' }),
  ).toBeVisible();
  await expect(page.getByText('Offline — showing saved content').last()).toBeVisible();
});
