// Gestures and locators for the app's pages.

export const getCurrentPage = (page) =>
  page.getByTestId('pager').locator('visible=true').last().locator(':scope > div > [data-current]');
export const getCurrentTitle = (page) => getCurrentPage(page).getByTestId('card-title');
export const getReaction = (page, name) =>
  page.getByRole('checkbox', { name: new RegExp(`^${name},`) });
export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

async function dragPager(page, distance) {
  const box = await page.getByTestId('pager').locator('visible=true').last().boundingBox();
  const x = box.x + box.width / 2;
  const startY = box.y + box.height / 2 - distance / 2;
  await page.mouse.move(x, startY);
  await page.mouse.down();
  await page.mouse.move(x, startY + distance, { steps: 5 });
  await page.mouse.up();
}

export const swipeToNextCard = (page) => dragPager(page, -200);
/** On the first card, this pulls to refresh. */
export const swipeToPreviousCard = (page) => dragPager(page, 200);

/** Airplane mode. The app's own files stay available, as on a phone, so `page.reload()` works. */
export async function goOffline(page) {
  await page.route(`${new URL(page.url()).origin}/**`, async (route) => {
    const response = await fetch(route.request().url());
    await route.fulfill({
      contentType: response.headers.get('content-type'),
      body: Buffer.from(await response.arrayBuffer()),
    });
  });
  await page.context().setOffline(true);
}

export const goOnline = (page) => page.context().setOffline(false);

export async function advanceCards(page, count) {
  for (let step = 0; step < count; step += 1) await page.keyboard.press('ArrowDown');
}

export const countCachedImages = (page) =>
  page.evaluate(async () => (await (await caches.open('offline-images')).keys()).length);
