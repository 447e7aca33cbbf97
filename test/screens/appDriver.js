// Operates the app in either language, by translation key.
import { fileURLToPath } from 'node:url';
import { expect } from '@playwright/test';
import { runnerImport } from 'vite';
import { createActiveMember } from './appContent.js';

// The app's package is not of type "module", so Node cannot import its source directly.
const I18N_PATH = fileURLToPath(new URL('../../frontend/src/i18n/index.js', import.meta.url));
const i18n = (await runnerImport(I18N_PATH)).module.default;

const TIMEOUT_MS = 120_000;

function trackPendingRequests(page) {
  const requests = new Set();
  page.on('request', (request) => {
    // A navigation abandons the previous document's requests without an event.
    if (request.isNavigationRequest() && !request.frame().parentFrame()) requests.clear();
    requests.add(request);
  });
  page.on('requestfinished', (request) => requests.delete(request));
  page.on('requestfailed', (request) => requests.delete(request));
  return requests;
}

/** Runs in the page. */
async function isPageStable() {
  const previousHtml = document.body.innerHTML;
  await new Promise((resolve) => requestAnimationFrame(resolve));
  await new Promise((resolve) => requestIdleCallback(resolve));
  const hasTransition = document.getAnimations().some((item) => item instanceof CSSTransition);
  return !hasTransition && document.body.innerHTML === previousHtml;
}

/** React Navigation remounts its screens for a URL it has not seen, which is faster than a reload. */
function resetNavigation(page, url) {
  return page.evaluate((newUrl) => {
    history.replaceState(null, '', newUrl);
    dispatchEvent(new PopStateEvent('popstate'));
  }, url);
}

/** `ids` holds the value of each `:name` in a screen's path. */
function createAppDriver(page, { server, language, ids }) {
  const t = i18n.getFixedT(language);
  const pendingRequests = trackPendingRequests(page);
  const getControl = (role, key, values) => page.getByRole(role, { name: t(key, values) }).last();

  /** Resolves once nothing is loading and a frame has passed with no transition or DOM change. */
  async function waitUntilSettled() {
    await expect(page.getByRole('progressbar', { name: t('common.loading') })).toHaveCount(0, {
      timeout: TIMEOUT_MS,
    });
    await expect(async () => {
      expect(await page.evaluate(isPageStable)).toBe(true);
      expect(pendingRequests.size).toBe(0);
    }).toPass({ intervals: [50], timeout: TIMEOUT_MS });
  }

  const driver = {
    page,
    server,
    language,
    t,
    getControl,
    waitUntilSettled,
    pressButton: (key) => getControl('button', key).click(),
    fillField: (key, text) => getControl('textbox', key).fill(text),

    /** Opens an entry of APP_SCREENS. */
    async openScreen({ name, path, prepare }) {
      const resolvedPath = path.replace(/:(\w+)/, (match, idName) => ids[idName]);
      await resetNavigation(page, `${resolvedPath}?entry=${name}`);
      await waitUntilSettled();
      if (!prepare) return;
      await prepare(driver);
      await waitUntilSettled();
    },
  };
  return driver;
}

/** Opens the app on a new device and returns its driver. `reader` is a key of APP_SCREENS. */
export async function launchApp({ server, openApp }, { reader, language, ids }) {
  const member =
    reader === 'member' ? await createActiveMember(server, `sita.${language}@example.com`) : null;
  const page = await openApp({ member, preferences: { language } });
  await page.getByRole('tab').first().waitFor({ timeout: TIMEOUT_MS });
  return createAppDriver(page, { server, language, ids });
}
