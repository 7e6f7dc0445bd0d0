import { test } from '../fixtures';

test('onboarding', async ({ app, page }) => {
  await page.goto('/');
  await app.getElement('onboarding-submit').waitFor();
  await app.captureScreenshot('home-onboarding');
  await app.press('onboarding-submit');
  await app.captureScreenshot('home-empty');
  await app.press('home-tile-profile', 'main-event', 'category-masters');
  await app.press('event-ultraweight-pentathlon-men', 'header-back');
  await app.getElement('home-main-event').scrollIntoViewIfNeeded();
  await app.captureScreenshot('home-long-event');
});

test('home with an event in progress', async ({ app }) => {
  await app.launch('sample');
  await app.captureScreenshot('home');
  await app.press('home-tile-calculators');
  await app.captureScreenshot('home-calculator-list');
  await app.press('header-back', 'home-tile-profile');
  await app.captureScreenshot('home-profile');
  await app.press('date-of-birth');
  await app.captureScreenshot('home-profile-date');
  await app.press('sheet-close', 'default-edition');
  await app.captureScreenshot('home-profile-edition');
});

test('a failed write', async ({ app, page }) => {
  await app.launch('sample');
  await app.press('home-resume');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('setItem failed');
    };
  });
  await app.pressKeys('43611');
  await app.captureScreenshot('storage-write-failed');
});

test('a corrupt collection', async ({ app, page }) => {
  await app.launch('sample');
  await page.evaluate(() => localStorage.setItem('tallymark/resultSets', '{'));
  await page.reload();
  await app.getElement('storage-notice').waitFor();
  await app.captureScreenshot('storage-corrupt');
});
