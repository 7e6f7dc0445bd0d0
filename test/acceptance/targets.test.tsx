import { screen } from '@testing-library/react-native';
import { press, pressByName, pressKeys } from '../actions';
import { createEntries, createResultSet, DECATHLON_MARKS, openCalculator } from '../scorecards';

/** Scores 7314. */
const nineEntries = createEntries([1084, 731, 1392, 201, 4895, 1452, 4130, 470, 5820]);

test('the banner gives the 1500 m time that the reverse calculator gives', async () => {
  await openCalculator({ draft: { entries: nineEntries } });

  await press('mode-targets', 'target-total');
  await pressKeys('8000⏎');
  await press('mode-results');
  expect(screen.getByTestId('requirement')).toHaveTextContent(/Run 4:39\.17 for 8000686 points/);

  await press('header-back', 'header-back', 'home-tile-reverse', 'discipline-1500m');
  await pressKeys('686');
  expect(screen.getByTestId('reverse-mark')).toHaveTextContent('4:39.17');
});

test.each([
  [7314, /Target reached/],
  [7314 + 1400, /beats the world record/],
  [7314 + 1401, /not realistic/],
])('with a target total of %d the banner matches %s', async (targetTotal, expected) => {
  await openCalculator({ draft: { entries: nineEntries, targetTotal } });

  expect(screen.getByTestId('requirement')).toHaveTextContent(expected);
});

test('the banner is hidden while two rows are blank', async () => {
  await openCalculator({
    draft: { entries: createEntries(DECATHLON_MARKS.slice(0, 8)), targetTotal: 9000 },
  });

  expect(screen.queryByTestId('requirement')).toBeNull();
});

test('the banner of a distance race opens its splits', async () => {
  await openCalculator({ draft: { entries: nineEntries, targetTotal: 8000 } });

  await press('requirement');

  expect(screen.getAllByTestId('split').at(-1)).toHaveTextContent(/1500 m.*4:39\.17/);
});

test('a row shows its target points and the delta', async () => {
  await openCalculator();

  await press('mode-targets');
  await pressKeys('1100');
  await press('mode-results');
  await pressKeys('1050');

  expect(screen.getByTestId('row-100m')).toHaveTextContent(/975\+114861/);
});

test('a target entered as points becomes the required mark', async () => {
  await openCalculator();

  await press('mode-targets', 'row-long-jump', 'key-points');
  await pressKeys('800⏎');

  expect(screen.getByTestId('mark-long-jump')).toHaveTextContent('6.95');
});

test('the projection counts the blank rows without a target', async () => {
  await openCalculator({ draft: { targets: { '100m': 1050 } } });

  expect(screen.getByText(/leaves out 9 disciplines/)).toBeOnTheScreen();
});

test('fills all targets from a target total', async () => {
  await openCalculator();

  await press('mode-targets', 'fill-targets', 'fill-from-total');
  await pressKeys('7000⏎');

  expect(screen.getByTestId('projected-total')).toHaveTextContent('7000');
});

test('fills all targets from a saved set', async () => {
  await openCalculator({ data: { resultSets: [createResultSet(1)] } });

  await press('mode-targets', 'fill-targets');
  await pressByName(/^Set 1/);

  expect(screen.getByText('Target 9126')).toBeOnTheScreen();
});

test('the stats sheet summarizes the rows that are done', async () => {
  await openCalculator({ draft: { entries: nineEntries } });

  await press('calculator-stats');

  expect(screen.getByTestId('stats-mean')).toHaveTextContent('812.7');
  expect(screen.getByTestId('stats-median')).toHaveTextContent('819');
  expect(screen.getByTestId('stats-standardDeviation')).toHaveTextContent('80.1');
  expect(screen.getByTestId('stats-sprints')).toHaveTextContent(/2669 · 36%/);
  expect(screen.getByTestId('stats-distance')).toHaveTextContent(/Not scored yet/);
});

test('a mark beyond the plausible range is not realistic where no world record exists', async () => {
  const eventId = 'de-u12-m-triathlon';
  await openCalculator({
    eventId,
    draft: { entries: createEntries([800, 400], eventId), targetTotal: 1700 },
  });

  expect(screen.getByTestId('requirement')).toHaveTextContent(/not realistic/);
});
