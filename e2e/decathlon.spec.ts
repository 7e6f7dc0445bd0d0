import { DECATHLON_KEYS, FIRST_NINE_DECATHLON_KEYS } from '../test/keys';
import { expect, test } from './fixtures';

test.beforeEach(async ({ app }) => {
  await app.launch();
  await app.press('home-tile-calculators', 'event-decathlon-men');
});

test('keeps a decathlon entered in 38 taps after a reload', async ({ app, page }) => {
  await app.pressKeys(DECATHLON_KEYS);
  await expect(app.getElement('total-points')).toHaveText('9126');

  await page.reload();
  await app.press('home-resume');

  await expect(app.getElement('total-points')).toHaveText('9126');
});

test('keeps the active row in view on a small phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });

  await app.pressKeys(FIRST_NINE_DECATHLON_KEYS);

  await expect(app.getElement('row-1500m')).toBeInViewport({ ratio: 1 });
});

test('keeps the active row clear of a toast', async ({ app, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.pressKeys(FIRST_NINE_DECATHLON_KEYS);
  await app.press('calculator-menu', 'menu-save');
  await app.getElement('set-name').fill('Day 2');

  await app.press('form-submit');

  const toast = await app.getElement('toast').boundingBox();
  await expect(app.getElement('row-1500m')).toBeInViewport({ ratio: 1 });
  const row = await app.getElement('row-1500m').boundingBox();
  expect(row.y + row.height).toBeLessThanOrEqual(toast.y);
});

test('closes a sheet when its backdrop is pressed', async ({ app, page }) => {
  await app.press('calculator-stats');
  await app.getElement('sheet-close').hover();

  await page.mouse.click(195, 100);

  await expect(page.getByText('Score analysis')).toHaveCount(0);
});

test('a key dims only while it is held', async ({ app, page }) => {
  const key = app.getElement('key-5');
  await key.hover();

  await page.mouse.down();
  await expect(key).toHaveCSS('opacity', '0.6');

  await page.mouse.up();
  await expect(key).toHaveCSS('opacity', '1');
});
