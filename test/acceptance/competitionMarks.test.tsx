import { screen } from '@testing-library/react-native';
import * as scoring from '../../src/domain/scoring/scoreEntries';
import { press, pressKeys } from '../actions';
import { createAthlete, createCompetition, createField, createMedallists } from '../competitions';
import { openCompetition } from '../openCompetition';

async function openMarks(athletes) {
  const app = await openCompetition(createCompetition(athletes));
  await press('enter-next-marks');
  const readEntries = (disciplineId) =>
    app.readCompetition().athletes.map(({ entries }) => entries[disciplineId]);
  return { ...app, readEntries };
}

test('stores each mark down the list as it is entered', async () => {
  const app = await openMarks(createField(3));

  await pressKeys('1356 1284');

  expect(app.readEntries('100m-hurdles')).toEqual([{ mark: 1356 }, { mark: 1284 }, undefined]);
});

test.each(['discipline-high-jump', 'competition-tab-standings', 'competition-edit', 'header-back'])(
  'stores pending input when %s is pressed',
  async (testId) => {
    const app = await openMarks(createField(1));

    await pressKeys('14');
    await press(testId);

    expect(app.readCompetition().athletes[0].entries).toEqual({ '100m-hurdles': { mark: 1400 } });
  },
);

test('enters the mark of the athlete whose bib is typed', async () => {
  const app = await openMarks(createField(100));

  await press('bib-search');
  await pressKeys('87⏎ 1356');

  expect(app.readEntries('100m-hurdles')[86]).toEqual({ mark: 1356 });
});

test('names a bib that nobody has', async () => {
  await openMarks(createField(3));

  await press('bib-search');
  await pressKeys('9⏎');

  expect(screen.getByText('Nobody in this discipline has bib 9.')).toBeOnTheScreen();
});

test('skips an athlete in the disciplines after a DNS', async () => {
  const app = await openMarks(createField(2));

  await press('key-status', 'status-DNS', 'discipline-high-jump');
  await pressKeys('170');

  expect(app.readEntries('high-jump')).toEqual([undefined, { mark: 170 }]);
});

test('rescores a race when it is switched to hand timing', async () => {
  await openMarks([createAthlete('A', [1490]), createAthlete('B')]);

  await press('hand-time');

  expect(screen.getByTestId('row-A')).toHaveTextContent(/14\.9h823/);
});

test('takes a distance in feet and inches', async () => {
  await openMarks(createMedallists(2));

  await press('key-imperial');
  await pressKeys('36 0⏎');

  expect(screen.getByTestId('row-A')).toHaveTextContent(/36′ 0″10\.97593/);
});

test('updates the standings from an athlete’s scorecard', async () => {
  await openCompetition(createCompetition(createMedallists(6)));

  await press('standing-B');
  await pressKeys('21654');
  await press('header-back');

  expect(screen.getByTestId('standing-B')).toHaveTextContent(/6810/);
});

describe('a mark in a field of 100', () => {
  const athletes = [createAthlete('A', [1400]), ...createField(99)];
  const scoreEntries = jest.spyOn(scoring, 'scoreEntries');

  test.each(['enter-next-marks', 'standing-A'])('scores one athlete after %s', async (testId) => {
    await openCompetition(createCompetition(athletes));
    await press(testId);
    scoreEntries.mockClear();

    await pressKeys('15⏎');

    expect(scoreEntries).toHaveBeenCalledTimes(1);
  });
});
