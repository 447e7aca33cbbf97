import path from 'node:path';
import { test } from '../support/browser/fixtures.js';
import {
  applyColorScheme,
  COLOR_SCHEMES,
  DEVICES,
  insertDemoContent,
  NEWSROOM_SCREENS,
  visitScreens,
} from './newsroomScreens.js';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots/newsroom');

async function saveScreenshots(page, name) {
  const fullPage = !(await page.getByRole('dialog').isVisible());
  for (const colorScheme of COLOR_SCHEMES) {
    await applyColorScheme(page, colorScheme);
    const filePath = path.join(OUTPUT_DIRECTORY, `${name}-${colorScheme}.png`);
    await page.screenshot({ path: filePath, fullPage });
  }
}

for (const device of Object.keys(DEVICES)) {
  test(`the newsroom on a ${device}`, async ({ server, openNewsroom }) => {
    await insertDemoContent(server);
    await visitScreens({ server, openNewsroom, device, screens: NEWSROOM_SCREENS }, (page, name) =>
      saveScreenshots(page, `${name}-${device}`),
    );
  });
}
