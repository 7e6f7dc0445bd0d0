import { test } from '../fixtures';

const TABS = ['Bests', 'Setups', 'Cues', 'Medications', 'Schedule', 'History', 'Progression'];
const LONG_NAME = 'Northern Counties Combined Events and Masters Championships, second weekend';

test('empty tabs and invalid forms', async ({ app }) => {
  await app.launch();
  await app.press('home-tile-records');
  for (const tab of TABS) {
    await app.press(`tab-${tab}`);
    await app.captureScreenshot(`records-empty-${tab.toLowerCase()}`);
    if (tab === 'Progression') continue;
    await app.press('record-add-first', 'form-submit');
    await app.captureScreenshot(`records-invalid-${tab.toLowerCase()}`);
    await app.press('sheet-close');
  }
});

test('filled tabs', async ({ app }) => {
  await app.launch('sample');
  await app.captureScreenshot('records-home');
  await app.press('home-tile-records');
  for (const tab of TABS) {
    await app.press(`tab-${tab}`);
    await app.captureScreenshot(`records-tab-${tab.toLowerCase()}`);
  }
});

test('bests', async ({ app }) => {
  await app.launch('sample');
  await app.press('home-tile-records');
  for (const type of ['SB', 'CE', 'training']) {
    await app.press(`best-type-${type}`);
    await app.captureScreenshot(`records-bests-${type.toLowerCase()}`);
  }
  await app.pressByName(/^Shot put/);
  await app.captureScreenshot('records-bests-edit');
  await app.press('record-age-group');
  await app.captureScreenshot('records-bests-age-group');
  await app.press('option-50', 'record-discipline');
  await app.captureScreenshot('records-bests-discipline');
  await app.press('sheet-close', 'record-mark');
  await app.captureScreenshot('records-bests-keypad');
  await app.pressKeys('1310⏎');
  await app.press('form-submit', 'performance', 'form-delete');
  await app.captureScreenshot('records-bests-deleted');
});

test('medications', async ({ app }) => {
  await app.launch('sample');
  await app.press('home-tile-records', 'tab-Medications', 'declaration-open');
  await app.captureScreenshot('records-medications-declaration');
  await app.press('sheet-close');
  await app.pressByName(/^Ibuprofen/);
  await app.captureScreenshot('records-medications-edit');
});

test('a finished medication', async ({ app }) => {
  await app.launch();
  await app.press('home-tile-records', 'tab-Medications', 'record-add');
  await app.getElement('record-name').fill('Ibuprofen');
  await app.pickDate('medication-end', '2024-05-28');
  await app.press('form-submit');
  await app.captureScreenshot('records-medications-invalid-dates');
  await app.pickDate('medication-start', '2024-05-20');
  await app.press('form-submit', 'declaration-open');
  await app.captureScreenshot('records-medications-declaration-empty');
});

test('long names', async ({ app }) => {
  await app.launch();
  await app.press('home-tile-records', 'tab-Schedule', 'record-add');
  await app.getElement('record-name').fill(LONG_NAME);
  await app.getElement('schedule-location').fill(LONG_NAME);
  await app.press('form-submit');
  await app.captureScreenshot('records-long-schedule');
  await app.press('tab-History', 'record-add', 'kind-total', 'record-total');
  await app.pressKeys('6420⏎');
  await app.press('record-age-group', 'option-50');
  await app.getElement('result-competition').fill(LONG_NAME);
  await app.captureScreenshot('records-history-total-form');
  await app.press('form-submit');
  await app.captureScreenshot('records-long-history');
  await app.press('tab-Progression');
  await app.captureScreenshot('records-progression-one-year');
});

test('history filters', async ({ app }) => {
  await app.launch('sample');
  await app.press('home-tile-records', 'tab-History', 'history-subject');
  await app.captureScreenshot('records-history-subjects');
  await app.press('option-110m-hurdles');
  await app.captureScreenshot('records-history-filtered');
  await app.press('history-subject', 'option-decathlon-u20-men', 'history-year');
  await app.captureScreenshot('records-history-years');
  await app.pressByName(/^\d{4}$/, 'radio');
  await app.captureScreenshot('records-history-no-match');
});

test('progression', async ({ app }) => {
  await app.launch('sample');
  await app.press('home-tile-records', 'tab-Progression', 'subject-shot-put');
  await app.captureScreenshot('records-progression-implements');
  await app.press('subject-1500m');
  await app.captureScreenshot('records-progression-time');
  await app.launch('large');
  await app.press('home-tile-records', 'tab-Progression', 'subject-long-jump');
  await app.captureScreenshot('records-progression-large');
  await app.press('header-back', 'home-tile-profile');
  await app.pressByName('Feet and inches', 'radio');
  await app.press('header-back', 'home-tile-records', 'tab-Progression', 'subject-long-jump');
  await app.captureScreenshot('records-progression-imperial');
});

test('records in the calculator', async ({ app }) => {
  await app.launch('sample');
  await app.press('home-resume', 'row-110m-hurdles');
  await app.captureScreenshot('records-calculator');
  await app.press('notes-long-jump');
  await app.captureScreenshot('records-calculator-notes');
  await app.press('sheet-close', 'notes-discus');
  await app.captureScreenshot('records-calculator-notes-empty');
  await app.press('sheet-close', 'mode-targets', 'fill-targets');
  await app.captureScreenshot('records-calculator-targets');
  await app.press('sheet-close', 'calculator-menu', 'menu-sets');
  await app.pressByName('Actions for National Championships');
  await app.captureScreenshot('records-calculator-set-menu');
  await app.press('set-add-to-records');
  await app.captureScreenshot('records-calculator-set-added');
  await app.press('merge-done');
  await app.pressByName('Actions for National Championships');
  await app.press('set-add-to-records');
  await app.captureScreenshot('records-calculator-set-repeated');
});
