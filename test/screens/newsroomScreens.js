// Every screen of the newsroom, for the accessibility test and the screenshots.
import { seedDemoContent } from '../../dev/demo/index.js';
import { startSourceServer } from '../../dev/standIns/sourceServer.js';
import { DESKTOP, expect, SMALL_PHONE } from '../support/browser/fixtures.js';

export const DEVICES = {
  desktop: { viewport: DESKTOP },
  phone: { viewport: SMALL_PHONE, hasTouch: true },
};
export const COLOR_SCHEMES = ['light', 'dark'];

/** `click` is the `[role, name]` of a control that leads from `path` to the screen. */
export const NEWSROOM_SCREENS = [
  { name: 'today', path: '/today' },
  { name: 'wire', path: '/wire' },
  { name: 'wire-import', path: '/wire', click: ['button', 'Import a feed file'] },
  { name: 'stories', path: '/stories' },
  { name: 'story-edit', path: '/stories', click: ['link', /Published/] },
  { name: 'story-new', path: '/stories/new' },
  { name: 'pack', path: '/pack' },
  { name: 'matches', path: '/matches' },
  { name: 'match-new', path: '/matches', click: ['button', 'New match'] },
  { name: 'match-entry', path: '/matches', click: ['button', 'Quick entry'] },
  { name: 'match-scorer', path: '/matches', click: ['link', 'Scorer'] },
  { name: 'polls', path: '/polls' },
  { name: 'horoscopes', path: '/horoscopes' },
  { name: 'horoscopes-import', path: '/horoscopes', click: ['tab', 'Import'] },
  { name: 'horoscopes-compatibility', path: '/horoscopes', click: ['tab', 'Compatibility'] },
  { name: 'rates-forex', path: '/rates' },
  { name: 'rates-metal', path: '/rates?kind=metal' },
  { name: 'rates-fuel', path: '/rates?kind=fuel' },
  { name: 'rates-import', path: '/rates?kind=fuel', click: ['button', 'Import'] },
  { name: 'calendar', path: '/calendar' },
  { name: 'calendar-days-off', path: '/calendar', click: ['tab', 'Days off'] },
  { name: 'calendar-month-lengths', path: '/calendar', click: ['tab', 'Month lengths'] },
  { name: 'calendar-import', path: '/calendar', click: ['tab', 'Import'] },
  { name: 'memes', path: '/memes' },
  { name: 'moderation', path: '/moderation' },
  { name: 'moderation-words', path: '/moderation', click: ['tab', 'Word list'] },
  { name: 'members', path: '/members' },
  { name: 'sources', path: '/sources' },
  { name: 'source-new', path: '/sources', click: ['button', 'Add a source'] },
  { name: 'staff', path: '/staff' },
  { name: 'staff-new', path: '/staff', click: ['button', 'Add someone'] },
  { name: 'audit', path: '/audit' },
];

export async function insertDemoContent(server) {
  const sourceServer = await startSourceServer(server.clock);
  server.services.settings.allowedPrivateOrigins = [sourceServer.origin];
  await seedDemoContent(server.services, sourceServer);
  await server.runQueuedJobs();
  sourceServer.stop();
}

async function waitForContent(page) {
  await page.locator('h1').waitFor();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

async function showScreen(page, serverUrl, { path, click }) {
  await page.goto(`${serverUrl}/newsroom${path}`);
  await waitForContent(page);
  if (!click) return;

  const [role, name] = click;
  const control = page.getByRole('main').getByRole(role, { name }).first();
  await control.click();
  if (role === 'button') await page.getByRole('dialog').waitFor();
  if (role === 'link') await control.waitFor({ state: 'detached' });
  await waitForContent(page);
}

/** Calls `inspectPage(page, name)` on the sign-in screen and then, as an admin, on `screens`. */
export async function visitScreens({ server, openNewsroom, device, screens }, inspectPage) {
  const signInPage = await openNewsroom(DEVICES[device]);
  await waitForContent(signInPage);
  await inspectPage(signInPage, 'sign-in');

  const address = `${device}.admin@example.com`;
  const staff = await server.createUser({ role: 'admin', displayName: 'Sita Rai', address });
  const page = await openNewsroom({ staff, ...DEVICES[device] });
  for (const screen of screens) {
    await showScreen(page, server.url, screen);
    await inspectPage(page, screen.name);
  }
}

export async function applyColorScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator('html')).toHaveAttribute('data-mantine-color-scheme', colorScheme);
  await page.waitForFunction(() =>
    document.getAnimations().every((animation) => !(animation instanceof CSSTransition)),
  );
}
