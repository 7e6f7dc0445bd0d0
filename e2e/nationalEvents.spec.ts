import { expect, test } from './fixtures';

test.beforeEach(async ({ app }) => {
  await app.launch();
  await app.press('home-tile-calculators');
});

test('scores an event of a country chosen before a reload', async ({ app, page }) => {
  await app.press('category-national', 'choose-country');
  await app.getElement('country-search').pressSequentially('bulg');
  await app.press('country-BG');
  await app.getElement('event-bg-u14-m-tetrathlon').waitFor();

  await page.reload();
  await app.press('home-tile-calculators', 'category-national', 'event-bg-u14-m-tetrathlon');
  await app.pressKeys('790 525 910 23149');

  await expect(app.getElement('total-points')).toHaveText('305');
});

test('shows the first match after searching from a scrolled list', async ({ app }) => {
  await app.getElement('event-indoor-pentathlon-women').scrollIntoViewIfNeeded();

  await app.getElement('event-search').pressSequentially('u 16 vierkampf');

  await expect(app.getElement('event-de-u16-m-tetrathlon')).toBeInViewport();
});
