import { test } from '../fixtures';

async function chooseCountry(app, name, code) {
  await app.press('choose-country');
  await app.getElement('country-search').fill(name);
  await app.press(`country-${code}`);
}

test('categories and search', async ({ app }) => {
  await app.launch('sample');
  await app.press('home-tile-calculators');
  await app.captureScreenshot('events-international');
  await app.press('category-masters');
  await app.captureScreenshot('events-masters');
  await app.getElement('event-search').fill('funfkampf');
  await app.captureScreenshot('events-search');
  await app.getElement('event-search').fill('marathon');
  await app.captureScreenshot('events-no-match');
});

test('national events', async ({ app }) => {
  await app.launch('sample');
  await app.press('home-tile-calculators', 'category-national');
  await app.captureScreenshot('events-national');
  await chooseCountry(app, 'czech', 'CZ');
  await app.captureScreenshot('events-national-long-names');
  await chooseCountry(app, 'jamaica', 'JM');
  await app.captureScreenshot('events-national-international-only');
  await app.press('choose-country');
  await app.captureScreenshot('events-country-picker');
  await app.getElement('country-search').fill('atlantis');
  await app.captureScreenshot('events-country-no-match');
});

test('a national calculator', async ({ app }) => {
  await app.launch();
  await app.press('home-tile-calculators');
  await app.getElement('event-search').fill('firekamp 13');
  await app.press('event-no-13-m-indoor-tetrathlon');
  await app.pressKeys('1052 476 9.47⏎');
  await app.captureScreenshot('events-national-calculator');
  await app.press('header-back');
  await app.getElement('event-search').fill('');
  await app.captureScreenshot('events-national-recent');
});

test('the order of a long event', async ({ app }) => {
  await app.launch();
  await app.press('home-tile-calculators', 'category-other', 'event-icosathlon-men');
  await app.press('calculator-menu', 'menu-about');
  await app.page.getByRole('dialog').getByText('10,000 m').scrollIntoViewIfNeeded();
  await app.captureScreenshot('events-order-long');
});

test('the event picker', async ({ app }) => {
  await app.launch('sample');
  await app.press('home-tile-reverse', 'reverse-event');
  await app.captureScreenshot('events-picker');
  await app.getElement('event-search').fill('quadkids primary');
  await app.press('event-gb-m-quadkids-primary');
  await app.pressKeys('101');
  await app.captureScreenshot('events-end-of-table');
});

test.describe('in an unlisted region', () => {
  test.use({ locale: 'en-KE' });

  test('no country', async ({ app }) => {
    await app.launch();
    await app.press('home-tile-calculators', 'category-national');
    await app.captureScreenshot('events-national-no-country');
  });
});
