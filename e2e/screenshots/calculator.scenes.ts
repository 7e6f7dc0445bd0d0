import { DECATHLON_KEYS } from '../../test/keys';
import { test } from '../fixtures';

test('a new decathlon', async ({ app }) => {
  await app.launch();
  await app.press('home-tile-calculators', 'event-decathlon-men');
  await app.captureScreenshot('calculator-empty');
  await app.press('calculator-stats');
  await app.captureScreenshot('calculator-stats-empty');
  await app.press('sheet-close', 'calculator-menu', 'menu-sets');
  await app.captureScreenshot('calculator-sets-empty');
  await app.press('sheet-close');
  await app.pressKeys(`${DECATHLON_KEYS} ⏎`);
  await app.captureScreenshot('calculator-finished');
  await app.press('row-javelin');
  await app.pressKeys('7.19⏎ 47500');
  await app.captureScreenshot('calculator-invalid');
  await app.press('calculator-menu', 'menu-clear');
  await app.captureScreenshot('calculator-cleared');
});

test('the last discipline with a target', async ({ app }) => {
  await app.launch('sample');
  await app.press('home-resume');
  await app.captureScreenshot('calculator-required-mark');
  await app.press('requirement');
  await app.captureScreenshot('calculator-splits');
  await app.press('sheet-close', 'calculator-stats');
  await app.captureScreenshot('calculator-stats');
  await app.press('sheet-close', 'key-status');
  await app.captureScreenshot('calculator-statuses');
  await app.press('sheet-close', 'calculator-menu');
  await app.captureScreenshot('calculator-menu');
  await app.press('menu-about');
  await app.captureScreenshot('calculator-about');
  await app.press('sheet-close', 'calculator-menu', 'menu-timing', 'hand-time-400m');
  await app.captureScreenshot('calculator-hand-timing');
});

test('targets', async ({ app }) => {
  await app.launch('sample');
  await app.press('home-resume', 'mode-targets', 'row-long-jump');
  await app.captureScreenshot('targets');
  await app.press('key-points');
  await app.pressKeys('9000⏎');
  await app.captureScreenshot('targets-points-invalid');
  await app.press('sheet-close', 'target-total');
  await app.captureScreenshot('targets-total');
  await app.press('sheet-close', 'fill-targets');
  await app.captureScreenshot('targets-fill');
  await app.press('sheet-close');
  for (const [name, total] of Object.entries({ reached: 7000, record: 8600, unrealistic: 9000 })) {
    await app.press('mode-targets', 'target-total');
    await app.pressKeys(`${total}⏎`);
    await app.press('mode-results');
    await app.captureScreenshot(`targets-${name}`);
  }
});

test('saved sets', async ({ app }) => {
  await app.launch('large');
  await app.press('home-resume', 'calculator-menu', 'menu-sets');
  await app.captureScreenshot('sets');
  await app.pressByName('Actions for National Championships');
  await app.captureScreenshot('sets-menu');
  await app.press('set-load');
  await app.captureScreenshot('sets-unsaved');
  await app.press('load-save-first');
  await app.getElement('set-name').fill('');
  await app.press('form-submit');
  await app.captureScreenshot('sets-save-invalid');
  await app.getElement('set-name').fill('County Championships');
  await app.press('form-submit');
  await app.captureScreenshot('sets-overwrite');
});

test('editing a saved set', async ({ app }) => {
  await app.launch('sample');
  await app.press('home-resume', 'calculator-menu', 'menu-save');
  await app.captureScreenshot('sets-save');
  await app.press('form-submit');
  await app.pressByName('Dismiss');
  await app.press('calculator-menu', 'menu-save');
  await app.captureScreenshot('sets-update');
  await app.press('sheet-close', 'calculator-menu', 'menu-sets');
  await app.pressByName('Actions for National Championships');
  await app.press('set-rename');
  await app.captureScreenshot('sets-rename');
  await app.press('sheet-close');
  await app.pressByName('Actions for National Championships');
  await app.press('set-delete');
  await app.captureScreenshot('sets-delete');
});

test('feet and inches with hand times', async ({ app, page }) => {
  await page.goto('/');
  await app.pressByName('Women', 'radio');
  await app.pressByName('Feet and inches', 'radio');
  await app.press(
    'onboarding-submit',
    'home-tile-calculators',
    'event-heptathlon-women',
    'hand-time',
  );
  await app.pressKeys('149⏎ 166');
  await app.press('key-imperial');
  await app.pressKeys('36');
  await app.captureScreenshot('calculator-converter');
  await app.pressKeys('⏎ 25');
  await app.captureScreenshot('calculator-imperial');
});

test('age grading', async ({ app }) => {
  await app.launch();
  await app.press('home-tile-calculators');
  await app.pressByName('Masters', 'radio');
  await app.press('event-masters-decathlon-men');
  await app.page.getByRole('dialog').waitFor();
  await app.pressKeys('53');
  await app.captureScreenshot('grading-age');
  await app.pressKeys('⏎ 1312 520 1105 155 6235');
  await app.captureScreenshot('grading-calculator');
  await app.press('age-grading');
  await app.captureScreenshot('grading-settings');
  await app.press('sheet-close', 'header-back', 'event-ultraweight-pentathlon-women');
  await app.page.getByRole('dialog').waitFor();
  await app.pressKeys('62⏎ 1210 745');
  await app.captureScreenshot('grading-ultraweight');
});

test('reverse calculator', async ({ app }) => {
  await app.launch();
  await app.press('home-tile-reverse');
  await app.captureScreenshot('reverse-empty');
  await app.pressKeys('9000');
  await app.captureScreenshot('reverse-unreachable');
  await app.press('discipline-long-jump');
  await app.pressKeys('700⏎');
  await app.captureScreenshot('reverse-field');
  await app.press('discipline-1500m');
  await app.captureScreenshot('reverse-distance');
  await app.press('show-scoring-table');
  await app.captureScreenshot('reverse-table');
});
