import { test } from '../fixtures';

test('a senior man in metric units', async ({ app }) => {
  await app.launch('sample');
  await app.press('home-tile-reference');
  await app.captureScreenshot('reference-hurdles');
  await app.getElement('steeplechase-3000').scrollIntoViewIfNeeded();
  await app.captureScreenshot('reference-steeplechase');
  await app.press('tab-Implements');
  await app.captureScreenshot('reference-implements');
  await app.press('implement-shot-put');
  await app.captureScreenshot('reference-implement-table');
  await app.press('sheet-close', 'tab-EventOrder');
  await app.captureScreenshot('reference-order');
  await app.press('tab-Rules');
  await app.captureScreenshot('reference-rules');
});

test('a masters woman in imperial units', async ({ app, page }) => {
  await page.goto('/');
  await app.pressByName('Feet and inches', 'radio');
  await app.press('onboarding-submit', 'home-tile-reference', 'tab-Implements');
  await app.press('reference-sex-F', 'reference-age-60');
  await app.captureScreenshot('reference-implements-imperial');
  await app.getElement('ultraweight').last().scrollIntoViewIfNeeded();
  await app.captureScreenshot('reference-ultraweights');
  await app.press('tab-Hurdles');
  await app.captureScreenshot('reference-hurdles-imperial');
});
