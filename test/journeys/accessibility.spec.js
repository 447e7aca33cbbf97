import { createRequire } from 'node:module';
import { seedAppContent } from '../screens/appContent.js';
import { launchApp } from '../screens/appDriver.js';
import { APP_SCREENS } from '../screens/appScreens.js';
import { expect, test } from '../support/browser/fixtures.js';

// AxeBuilder injects axe before every scan. The page never reloads here, so once is enough.
const AXE_PATH = createRequire(import.meta.url).resolve('axe-core/axe.min.js');
const TIMEOUT_PER_SCREEN_MS = 60_000;

/** Runs in the page. `runOnly` lists the ids of the rules to run, and defaults to all. */
async function listSeriousViolations(runOnly) {
  const { violations } = await window.axe.run({
    runOnly,
    iframes: false,
    preload: false,
    resultTypes: ['violations'],
  });
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

async function scanBothThemes({ page, waitUntilSettled }) {
  const light = await page.evaluate(listSeriousViolations);
  await page.emulateMedia({ colorScheme: 'dark' });
  await waitUntilSettled();
  // The themes differ only in colour.
  const dark = await page.evaluate(listSeriousViolations, ['color-contrast']);
  await page.emulateMedia({ colorScheme: 'light' });
  return { light, dark };
}

for (const [reader, screens] of Object.entries(APP_SCREENS)) {
  test(`axe finds nothing serious on a ${reader}'s screens`, async ({ server, openApp }) => {
    test.setTimeout(screens.length * TIMEOUT_PER_SCREEN_MS);
    const ids = await seedAppContent(server);
    const app = await launchApp({ server, openApp }, { reader, language: 'en', ids });
    await app.page.addScriptTag({ path: AXE_PATH });
    for (const screen of screens) {
      await app.openScreen(screen);
      const violations = await scanBothThemes(app);
      expect.soft(violations, screen.name).toEqual({ light: [], dark: [] });
    }
  });
}
