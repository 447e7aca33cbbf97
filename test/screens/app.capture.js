// Saves each of APP_SCREENS in both languages, both themes and two phone sizes.
import { fileURLToPath } from 'node:url';
import { LANGUAGES } from '@sarsarti/rules/schemas/common.js';
import { LARGE_PHONE, SMALL_PHONE, test } from '../support/browser/fixtures.js';
import { seedAppContent } from './appContent.js';
import { launchApp } from './appDriver.js';
import { APP_SCREENS } from './appScreens.js';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots/app', import.meta.url));

async function captureVariants({ page, waitUntilSettled }, baseName) {
  for (const viewport of [LARGE_PHONE, SMALL_PHONE]) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await waitUntilSettled();
      const path = `${OUTPUT_DIRECTORY}/${baseName}-${colorScheme}-${viewport.width}.png`;
      await page.screenshot({ path });
    }
  }
}

async function captureScreens(app, screens) {
  for (const screen of screens) {
    await app.openScreen(screen);
    await captureVariants(app, `${screen.name}-${app.language}`);
  }
}

test('captures every screen of the app', async ({ server, openApp }) => {
  const ids = await seedAppContent(server);
  const captures = Object.entries(APP_SCREENS).flatMap(([reader, screens]) =>
    LANGUAGES.map(async (language) => {
      const app = await launchApp({ server, openApp }, { reader, language, ids });
      await captureScreens(app, screens);
    }),
  );
  await Promise.all(captures);
});
