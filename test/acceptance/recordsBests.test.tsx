import { screen } from '@testing-library/react-native';
import { press, pressByName, pressKeys, typeText } from '../actions';
import { createBest, createTotal } from '../records';
import { expectRows, openRecords } from '../recordScreens';
import { createEntries, DECATHLON_MARKS } from '../scorecards';

const decathlonBests = Object.entries(createEntries(DECATHLON_MARKS)).map(
  ([disciplineId, { mark }]) => createBest(disciplineId, mark),
);

const openBests = (bests, profile = {}) => openRecords('Bests', { profile, data: { bests } });

test('keeps an added best with its date, venue and points after a restart', async () => {
  const app = await openBests([]);
  await press('record-add-first', 'record-discipline', 'option-long-jump', 'record-mark');
  await pressKeys('700⏎');
  await app.pickDate('record-date', '2026-06-13');
  await typeText('best-venue', ' Bedford ');
  await press('form-submit');

  await app.restart();
  await press('home-tile-records');

  expectRows('performance', ['Long jump13 Jun 2026 · Bedford7.00814 pts']);
});

test('refuses a best without a mark', async () => {
  await openBests([]);

  await press('record-add', 'form-submit');

  expect(screen.getByRole('alert')).toHaveTextContent('Fill this in to save.');
});

test('clears a time when the discipline becomes a throw', async () => {
  await openBests([createBest('100m', 1100)]);

  await press('performance', 'record-discipline', 'option-shot-put');

  expect(screen.getByTestId('record-mark')).toHaveTextContent(/Enter the mark/);
});

test('labels and scores a best edited to hand timing', async () => {
  await openBests([createBest('100m', 1100)]);

  await press('performance', 'record-hand-timed', 'form-submit');

  expectRows('performance', [/11\.0h808 pts/]);
});

test('scores a best edited to electronic timing', async () => {
  await openBests([createBest('100m', 1100, { isHandTimed: true })]);

  await press('performance', 'record-hand-timed', 'form-submit');

  expectRows('performance', [/11\.00861 pts/]);
});

test('asks before discarding a changed mark', async () => {
  await openBests([createBest('100m', 1100)]);

  await press('performance', 'record-hand-timed', 'sheet-close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('restores a deleted best with Undo', async () => {
  await openBests([createBest('100m', 1100)]);
  await press('performance', 'form-delete');
  expectRows('performance', []);

  await pressByName('Undo');

  expectRows('performance', [/11\.00/]);
});

test('says where a worse mark was saved', async () => {
  await openBests(decathlonBests);

  await press('record-add', 'record-mark');
  await pressKeys('1120⏎');
  await press('form-submit');

  expect(screen.getByTestId('toast')).toHaveTextContent(/under Earlier bests/);
});

test("lists a season's best only under its year", async () => {
  await openBests([
    createBest('100m', 1090, { type: 'SB', date: '2025-07-01' }),
    createBest('100m', 1110, { type: 'SB' }),
  ]);

  await press('best-type-SB');
  await pressByName('2025', 'radio');

  expectRows('performance', [/10\.90/]);
});

test("uses the implement of the athlete's age on the chosen date", async () => {
  const app = await openBests([], { dateOfBirth: '2001-04-18' });

  await press('record-add', 'record-discipline', 'option-shot-put', 'record-mark');
  await pressKeys('1500⏎');
  await app.pickDate('record-date', '2018-06-01');
  await press('form-submit');

  expectRows('performance', [/Shot put \(5 kg\)/]);
});

test('shows feet and inches for an imperial profile', async () => {
  await openBests([createBest('high-jump', 200)], { units: 'imperial' });

  expectRows('performance', [/6′ 6¾″/]);
});

test('totals the bests in the main event', async () => {
  await openBests(decathlonBests);

  expect(screen.getByTestId('bests-total')).toHaveTextContent('9126');
});

test('names a few missing disciplines in full', async () => {
  await openBests(decathlonBests.slice(2));

  expect(screen.getByText('Missing: 100 m, Long jump')).toBeOnTheScreen();
});

test('abbreviates a long list of missing disciplines', async () => {
  await openBests(decathlonBests.slice(5));

  expect(screen.getByText('Missing: 100, LJ, SP, HJ, 400')).toBeOnTheScreen();
});

test('leaves a lighter implement out of the total', async () => {
  await openBests([...decathlonBests, createBest('shot-put', 1900, { ageGroup: 'U18' })]);

  expect(screen.getByTestId('bests-total')).toHaveTextContent('9126');
});

test("totals a master's bests with age grading", async () => {
  await openBests([createBest('100m', 1312, { ageGroup: 50 })], { dateOfBirth: '1975-01-01' });

  expect(screen.getByTestId('bests-total')).toHaveTextContent('681');
});

test('opens the calculator with the bests as targets', async () => {
  await openBests(decathlonBests);

  await press('bests-as-targets', 'mode-targets');

  expect(screen.getByTestId('mark-javelin')).toHaveTextContent('71.90');
});

test('lists the best total among the combined events bests', async () => {
  await openRecords('Bests', { data: { historyResults: [createTotal(7100), createTotal(7400)] } });

  await press('best-type-CE');

  expectRows('performance', [/Decathlon.*7400/]);
});
