import { test } from '../fixtures';

const LONG_NAME = 'Athlete With A Remarkably Long Double-Barrelled Family Name';

async function openCompetitions(app, data?) {
  await app.launch(data);
  await app.press('home-tile-calculators', 'open-competitions');
}

test('the entry points', async ({ app }) => {
  await app.launch();
  await app.press('home-tile-calculators');
  await app.captureScreenshot('competitions-entry-list');
  await app.press('event-decathlon-men', 'calculator-menu');
  await app.captureScreenshot('competitions-entry-menu');
});

test('a first competition', async ({ app }) => {
  await openCompetitions(app);
  await app.captureScreenshot('competitions-list-empty');
  await app.press('competition-create', 'form-submit');
  await app.captureScreenshot('competitions-form-invalid');
  await app.getElement('competition-name').fill('Northern Counties Combined Events Championships');
  await app.press('hand-time-100m', 'form-submit');
  await app.captureScreenshot('competitions-athletes-empty');

  await app.press('athletes-add');
  await app.getElement('athlete-name').fill('Athlete A');
  await app.getElement('athlete-bib').fill('14');
  await app.press('form-submit');
  await app.getElement('athlete-name').fill('Athlete B');
  await app.getElement('athlete-bib').fill('14');
  await app.captureScreenshot('competitions-athletes-add');
  await app.press('form-submit', 'sheet-close', 'athletes-paste');
  await app.captureScreenshot('competitions-paste-empty');
  await app.getElement('athlete-list').fill('7, Athlete C\n8, Athlete D, 9\n14, Athlete E');
  await app.captureScreenshot('competitions-paste-invalid');
  await app.getElement('athlete-list').fill(`7, Athlete C\n${LONG_NAME}; A1024\nAthlete E`);
  await app.captureScreenshot('competitions-paste');
  await app.press('athletes-submit');
  await app.pressByName('Dismiss');
  await app.captureScreenshot('competitions-athletes');

  await app.press('competition-tab-standings');
  await app.captureScreenshot('competitions-standings-empty');
  await app.press('enter-next-marks');
  await app.pressKeys('1120 1120 8.5⏎ 1190 1:75⏎');
  await app.captureScreenshot('competitions-marks-invalid');
  await app.press('competition-tab-standings');
  await app.pressByName('Dismiss');
  await app.captureScreenshot('competitions-standings-tied');
});

test('one discipline left', async ({ app }) => {
  await openCompetitions(app, 'sample');
  await app.captureScreenshot('competitions-list');
  await app.press('competition-row-county');
  await app.captureScreenshot('competitions-standings');
  await app.press('leader-mark');
  await app.captureScreenshot('competitions-leader-mark');
  await app.press('sheet-close', 'competition-share');
  await app.captureScreenshot('competitions-share');
  await app.press('sheet-close', 'standing-athlete-0');
  await app.captureScreenshot('competitions-scorecard');
  await app.press('header-back', 'enter-next-marks');
  await app.pressKeys('22150 218');
  await app.captureScreenshot('competitions-marks');
  await app.press('keypad-hide', 'discipline-javelin');
  await app.captureScreenshot('competitions-marks-complete');
  await app.press('competition-edit', 'competition-event', 'event-outdoor-pentathlon-men');
  await app.captureScreenshot('competitions-form-event-change');
});

test('a discipline in progress', async ({ app }) => {
  await openCompetitions(app, 'sample');
  await app.press('competition-row-club');
  await app.captureScreenshot('competitions-standings-provisional');
  await app.press('enter-next-marks', 'bib-search', 'key-2');
  await app.captureScreenshot('competitions-bib-search');
  await app.press('key-5');
  await app.captureScreenshot('competitions-bib-match');
  await app.press('key-5');
  await app.captureScreenshot('competitions-bib-unknown');
  await app.press('sheet-close', 'competition-tab-athletes', 'athletes-copy');
  await app.captureScreenshot('competitions-copy-source');
  await app.press('competition-row-county', 'copy-athlete-1');
  await app.captureScreenshot('competitions-copy');
  await app.press('sheet-close', 'competition-edit', 'form-delete');
  await app.captureScreenshot('competitions-delete');
});

test('an age-graded competition', async ({ app }) => {
  await openCompetitions(app, 'sample');
  await app.press('competition-row-masters');
  await app.captureScreenshot('competitions-standings-final');
  await app.press('competition-tab-marks');
  await app.captureScreenshot('competitions-marks-graded');
  await app.press('competition-tab-athletes');
  await app.pressByName('Edit Athlete A');
  await app.getElement('athlete-age').fill('17');
  await app.press('form-submit');
  await app.captureScreenshot('competitions-athlete-invalid');
  await app.press('form-delete');
  await app.captureScreenshot('competitions-athlete-deleted');
  await app.pressByName('Dismiss');
  await app.press('competition-edit', 'edition-wma-2014');
  await app.captureScreenshot('competitions-form-grading');
});

test('a field of 100', async ({ app }) => {
  await openCompetitions(app, 'large');
  await app.press('competition-row-schools');
  await app.captureScreenshot('competitions-standings-estimated');
  await app.press('enter-next-marks', 'bib-search');
  await app.pressKeys('104⏎ 22150 218');
  await app.captureScreenshot('competitions-marks-large');
});
