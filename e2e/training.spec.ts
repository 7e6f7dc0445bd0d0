import { expect, test } from './fixtures';

test('a new session is scheduled, done and kept after a reload', async ({ app, page }) => {
  await app.launch();
  await app.press('home-tile-training', 'schedule-add', 'new-run');
  await app.getElement('session-name').fill('Speed endurance');
  await app.press('item-add');
  await app.getElement('field-reps').fill('6');
  await app.getElement('field-distanceM').fill('300');
  await app.press('form-submit', 'session-save', 'schedule-repeat', 'form-submit');
  await page.getByRole('checkbox', { name: 'Speed endurance done' }).click();
  await app.press('header-back');

  await page.reload();

  await expect(app.getElement('home-tile-training')).toContainText('Done today: Speed endurance');
});

test('a generated run is saved to the library', async ({ app, page }) => {
  await app.launch();
  await app.press('home-tile-training', 'training-tools', 'tool-generator', 'generate-again');
  const name = await app.getElement('generated-name').innerText();

  await app.press('generated-save', 'header-back', 'training-sessions');

  await expect(page.getByRole('button', { name })).toBeVisible();
});

test('typed splits are analysed', async ({ app }) => {
  await app.launch();
  await app.press('home-tile-training', 'training-tools', 'tool-analysis', 'splits-add');

  await app.pressKeys('6000 6150 6300');
  await app.press('key-done');

  await expect(app.getElement('analysis-fade')).toContainText('+5.0%');
  await expect(app.getElement('pace-chart').locator('circle')).toHaveCount(3);
});
