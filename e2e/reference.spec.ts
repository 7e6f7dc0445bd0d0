import { expect, test } from './fixtures';

test.beforeEach(async ({ app }) => {
  await app.launch();
  await app.press('home-tile-reference');
});

test('scrolls to an age group that was selected on another tab', async ({ app }) => {
  await app.press('tab-Implements', 'reference-age-80', 'tab-Hurdles');

  await expect(app.getElement('reference-age-80')).toBeInViewport();
});

test('scrolls to the last rule', async ({ app, page }) => {
  await app.press('tab-Rules');
  await app.getElement('rule-discipline-rest').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(app.getElement('rule-doping-control')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
