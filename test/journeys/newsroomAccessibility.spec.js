import { AxeBuilder } from '@axe-core/playwright';
import {
  applyColorScheme,
  DEVICES,
  insertDemoContent,
  NEWSROOM_SCREENS,
  visitScreens,
} from '../screens/newsroomScreens.js';
import { expect, test } from '../support/browser/fixtures.js';

const SERIOUS_IMPACTS = ['serious', 'critical'];
const MIN_TOUCH_TARGET_PX = 44;
const CONTROL_SELECTOR = 'a, button, select, textarea, input';

test.describe.configure({ timeout: 900_000 });

async function listSeriousViolations(axe) {
  const { violations } = await axe.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** A control is large enough when it or one of its labels is. A link within text is exempt. */
function listSmallControls(page) {
  const controls = page.locator(CONTROL_SELECTOR).filter({ visible: true });
  return controls.evaluateAll((elements, minSize) => {
    const isSmall = (element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize;
    return elements
      .filter((element) => getComputedStyle(element).display !== 'inline')
      .filter((element) => [element, ...(element.labels ?? [])].every(isSmall))
      .map(
        ({ ariaLabel, textContent, type, offsetWidth, offsetHeight }) =>
          `${ariaLabel || textContent || type}: ${offsetWidth}x${offsetHeight}`,
      );
  }, MIN_TOUCH_TARGET_PX);
}

function listClippedLabels(page) {
  return page
    .locator('.mantine-Button-label, .mantine-Badge-label')
    .evaluateAll((labels) =>
      labels
        .filter((label) => label.scrollWidth > label.clientWidth)
        .map((label) => label.textContent),
    );
}

const measureOverflowPx = (page) =>
  page.evaluate(() => document.documentElement.scrollWidth - window.innerWidth);

async function checkScreen(page, name, { hasTouch }) {
  await applyColorScheme(page, 'light');
  expect.soft(await listSeriousViolations(new AxeBuilder({ page })), name).toEqual([]);

  await applyColorScheme(page, 'dark');
  const contrastAxe = new AxeBuilder({ page }).withRules('color-contrast');
  expect.soft(await listSeriousViolations(contrastAxe), `${name}, dark`).toEqual([]);

  expect.soft(await measureOverflowPx(page), `${name}, overflow`).toBeLessThanOrEqual(0);
  expect.soft(await listClippedLabels(page), `${name}, clipped labels`).toEqual([]);
  if (hasTouch) expect.soft(await listSmallControls(page), `${name}, touch targets`).toEqual([]);
}

for (const [device, contextOptions] of Object.entries(DEVICES)) {
  test(`every screen is accessible on a ${device}`, async ({ server, openNewsroom }) => {
    await insertDemoContent(server);
    await visitScreens({ server, openNewsroom, device, screens: NEWSROOM_SCREENS }, (page, name) =>
      checkScreen(page, name, contextOptions),
    );
  });
}

test('every screen is accessible on an empty database', async ({ server, openNewsroom }) => {
  const screens = NEWSROOM_SCREENS.filter((screen) => !screen.click);
  await visitScreens({ server, openNewsroom, device: 'phone', screens }, (page, name) =>
    checkScreen(page, name, DEVICES.phone),
  );
});
