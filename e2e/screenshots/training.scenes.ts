import times from 'lodash/times';
import { expect, test } from '../fixtures';

const LONG_NAME = 'General preparation strength circuit for the second half of the winter block';

test('an empty app', async ({ app }) => {
  await app.launch();
  await app.press('home-tile-training');
  await app.captureScreenshot('training-schedule-empty');
  await app.press('training-sessions');
  await app.captureScreenshot('training-library-empty');
  await app.press('training-tools');
  await app.captureScreenshot('training-tools');
  await app.press('tool-analysis');
  await app.captureScreenshot('training-analysis-empty');
  await app.press('splits-import');
  await app.captureScreenshot('training-analysis-stopwatch-empty');
});

test('the schedule', async ({ app }) => {
  await app.launch('sample');
  await app.getElement('home-tile-training').scrollIntoViewIfNeeded();
  await app.captureScreenshot('training-home');
  await app.press('home-tile-training');
  await app.captureScreenshot('training-schedule');
  await app.press('entry-session-300s');
  await app.captureScreenshot('training-entry');
  await app.press('entry-complete');
  await app.getElement('entry-note').fill('Windy back straight. Held form to the end.');
  await app.captureScreenshot('training-entry-note');
  await app.press('form-submit', 'entry-session-300s');
  await app.captureScreenshot('training-entry-done');
  await app.press('entry-move');
  await app.captureScreenshot('training-entry-move');
  await app.press('sheet-close', 'schedule-add');
  await app.captureScreenshot('training-schedule-picker');
  await app.press('picker-session-strength', 'schedule-repeat');
  await app.captureScreenshot('training-schedule-form');
  await app.press('form-submit');
  await app.pressByName('Dismiss');
  await app.getElement('entry-session-strength').scrollIntoViewIfNeeded();
  await app.captureScreenshot('training-schedule-day');
  await app.press('entry-session-strength', 'entry-remove');
  await app.captureScreenshot('training-entry-remove');
});

test('a competition day', async ({ app, page }) => {
  await app.launch('sample');
  await app.press('home-tile-training');
  const competitionDay = page.getByRole('button', { name: /· Competition$/ }).first();
  if (!(await competitionDay.isVisible())) await app.press('calendar-next');
  await competitionDay.click();
  await app.captureScreenshot('training-schedule-competition');
});

test('the library', async ({ app }) => {
  await app.launch('sample');
  await app.press('home-tile-training', 'training-sessions');
  await app.captureScreenshot('training-library');
  await app.press('library-session-strength');
  await app.captureScreenshot('training-library-session');
  await app.press('session-delete');
  await app.captureScreenshot('training-library-delete');
  await app.press('confirm-cancel', 'sheet-close', 'session-new');
  await app.captureScreenshot('training-library-new');
});

test('a large library', async ({ app }) => {
  await app.launch('large');
  await app.press('home-tile-training', 'training-sessions');
  await app.getElement('session-search').fill('block 12');
  await app.captureScreenshot('training-library-search');
  await app.getElement('session-search').fill('hills');
  await app.captureScreenshot('training-library-no-match');
});

test('the editor of each session type', async ({ app }) => {
  await app.launch('sample');
  await app.press('home-tile-training', 'training-sessions');
  for (const name of ['warm-up', 'acceleration', 'core', 'strength']) {
    await app.press(`library-session-${name}`, 'session-edit');
    await app.captureScreenshot(`training-editor-${name}`);
    await app.press('item-0');
    await app.captureScreenshot(`training-editor-${name}-item`);
    await app.press('sheet-close', 'header-back');
  }
});

test('invalid and long input', async ({ app }) => {
  await app.launch();
  await app.press('home-tile-training', 'schedule-add', 'new-weight', 'session-save');
  await app.captureScreenshot('training-editor-invalid');
  await app.getElement('session-name').fill(LONG_NAME);
  await app.press('item-add');
  await app.getElement('field-loadKg').fill('1,000');
  await app.press('form-submit');
  await app.captureScreenshot('training-editor-invalid-item');
  await app.getElement('field-label').fill(LONG_NAME);
  await app.getElement('field-reps').fill('100');
  await app.getElement('field-loadKg').fill('412.25');
  await app.press('form-submit');
  await app.captureScreenshot('training-long-editor');
  await app.press('header-back');
  await app.captureScreenshot('training-editor-discard');
  await app.press('confirm-cancel', 'session-save', 'form-submit');
  await app.pressByName('Dismiss');
  await app.pressByName(/^General preparation/);
  await app.captureScreenshot('training-long-entry');
});

test('the generator', async ({ app }) => {
  await app.launch();
  await app.press('home-tile-training', 'training-tools', 'tool-generator');
  await app.captureScreenshot('training-generator');
  await app.press('repCount-min');
  await app.pressKeys('11');
  await app.captureScreenshot('training-generator-bound');
  await app.pressKeys('⏎');
  await app.press('totalDistanceM-min');
  await app.pressKeys('7200⏎');
  await app.captureScreenshot('training-generator-pyramid');
  await app.press('repCount-max');
  await app.pressKeys('2⏎');
  await app.captureScreenshot('training-generator-none');
  await app.press('repCount-min');
  await app.pressKeys('10⏎');
  await app.press('totalDistanceM-min');
  await app.pressKeys('10000⏎');
  await app.press('repDistanceM-min');
  await app.pressKeys('1000⏎');
  await app.captureScreenshot('training-generator-straight');
});

test('run analysis', async ({ app }) => {
  await app.launch('sample');
  await app.press('home-tile-training', 'training-tools', 'tool-analysis');
  await app.captureScreenshot('training-analysis');
  await app.press('analysis-menu');
  await app.captureScreenshot('training-analysis-menu');
  await app.press('splits-import');
  await app.captureScreenshot('training-analysis-stopwatch');
  await app.press('sheet-close', 'analysis-menu', 'splits-clear', 'splits-add');
  await app.captureScreenshot('training-analysis-entry-empty');
  await app.press('distance-300');
  await app.pressKeys('5539');
  await app.press('key-done');
  await app.captureScreenshot('training-analysis-one-split');
  await app.press('splits-add', 'distance-400');
  await app.pressKeys('11520 11710 11105 17500');
  await app.captureScreenshot('training-analysis-entry');
  await app.press('key-done');
  await app.getElement('split-3').scrollIntoViewIfNeeded();
  await app.captureScreenshot('training-analysis-splits');
  await app.press('analysis-menu', 'splits-set-distance');
  await app.captureScreenshot('training-analysis-distance');
  await app.press('sheet-close', 'split-3');
  await app.captureScreenshot('training-analysis-edit');
  await app.press('split-delete');
  await app.captureScreenshot('training-analysis-delete');
});

test('a run of 25 laps', async ({ app }) => {
  await app.launch();
  await app.press('home-tile-training', 'training-tools', 'tool-analysis', 'splits-add');
  await app.pressKeys(times(25, (index) => 8200 + index * 9 + (index % 4) * 35).join(''));
  await app.captureScreenshot('training-long-analysis-entry');
  await app.press('key-done');
  await app.captureScreenshot('training-long-analysis');
  await app.press('splits-add');
  await expect(app.getElement('split-input-25')).toBeInViewport();
});
