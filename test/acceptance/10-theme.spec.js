import { openTab } from '../support/browser/app.js';
import { expect, test } from '../support/browser/fixtures.js';

const DARK_THEME_TEXT_COLOR = 'rgb(236, 239, 243)';

test('10. Theme: Dark in Settings still applies after a relaunch', async ({ openApp, appUrl }) => {
  const page = await openApp({ colorScheme: 'light' });
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();

  await page.goto(appUrl);

  await expect(page.getByText('Sarsarti', { exact: true })).toHaveCSS(
    'color',
    DARK_THEME_TEXT_COLOR,
  );
});
