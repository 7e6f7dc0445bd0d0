import { test } from '../fixtures';

test('a render error', async ({ app, page }) => {
  await app.launch();
  await page.evaluate(() => {
    // The reverse calculator formats the current date while rendering, which throws for NaN.
    Date.now = () => NaN;
  });
  await app.press('home-tile-reverse');
  await page.getByText('Something went wrong').waitFor();
  await app.captureScreenshot('app-crash');
});

test('a pending storage read', async ({ app, page }) => {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    // `browserKeyValueStore.getItem` is async, so it adopts the promise that never settles.
    Object.assign(Storage.prototype, {
      getItem: (key: string) =>
        key === 'tallymark/historyResults'
          ? new Promise(() => {})
          : getItem.call(localStorage, key),
    });
  });
  await app.launch('sample');
  await app.press('home-tile-records');
  await page.getByRole('progressbar').waitFor();
  await app.captureScreenshot('app-loading');
});
