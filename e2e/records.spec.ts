import { expect, test } from './fixtures';

test('turns a typed best into a target', async ({ app }) => {
  await app.launch();
  await app.press('home-tile-records', 'record-add-first', 'record-mark');
  await app.pressKeys('1050⏎');
  await app.pickDate('record-date', '2024-06-12');
  await app.press('form-submit');
  await expect(app.getElement('bests-total')).toHaveText('975');

  await app.press('bests-as-targets', 'mode-targets');

  await expect(app.getElement('mark-100m')).toHaveText('10.50');
});

test("keeps a cue added from the calculator's row after a reload", async ({ app, page }) => {
  await app.launch();
  await app.press(
    'home-tile-calculators',
    'event-decathlon-men',
    'notes-long-jump',
    'notes-add-cue',
  );
  await app.getElement('cue-text').fill('Tall hips');
  await app.press('form-submit', 'sheet-close');

  await page.reload();
  await app.press('home-tile-records', 'tab-Cues');

  await expect(app.getElement('note')).toContainText('Tall hips');
});

test('charts the total of an added set', async ({ app }) => {
  await app.launch('sample');
  await app.press('home-resume', 'calculator-menu', 'menu-sets');
  await app.pressByName('Actions for National Championships');
  await app.press('set-add-to-records', 'merge-done', 'sheet-close', 'header-back');

  await app.press('home-tile-records', 'tab-Progression');

  await expect(app.getElement('progression-best')).toHaveText('7841');
});
