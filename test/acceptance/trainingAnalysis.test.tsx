import { screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { press, pressByName, pressKeys } from '../actions';
import { openTraining } from '../training';

const SPLITS = [6000, 5900, 6400, 6300].map((time) => ({ distanceM: 400, time }));

function createStopwatchRun(...laneLapsMs) {
  const lanes = laneLapsMs.map((lapsMs, index) => ({ laneNumber: index + 1, lapsMs }));
  return { id: 'run', startedAt: 0, lanes };
}

async function openAnalysis(collections = {}) {
  const app = await openTraining(collections);
  await press('training-tools', 'tool-analysis');
  return app;
}

function readTimes(app) {
  return app.readStored('runSplits').map(({ time }) => time);
}

test('typed splits give the mean, fade, fastest and slowest', async () => {
  await openAnalysis();

  await press('splits-add');
  await pressKeys('6000 5900 6400 6300');
  await press('key-done');

  expect(screen.getByTestId('analysis-mean')).toHaveTextContent(/1:01\.50/);
  expect(screen.getByTestId('analysis-fade')).toHaveTextContent(/\+5\.0%/);
  expect(screen.getByTestId('analysis-fastest')).toHaveTextContent(/59\.00.*Split 2/);
  expect(screen.getByTestId('analysis-slowest')).toHaveTextContent(/1:04\.00.*Split 3/);
});

test('splits of different distances are compared by pace', async () => {
  await openAnalysis();

  await press('splits-add', 'distance-300');
  await pressKeys('5400');
  await press('distance-400');
  await pressKeys('7200');
  await press('key-done');

  expect(screen.getByTestId('analysis-fade')).toHaveTextContent(/0\.0%.*Finished level/);
});

test('the chart has a text equivalent', async () => {
  await openAnalysis({ runSplits: SPLITS });

  expect(screen.getByTestId('pace-chart')).toHaveAccessibleName(
    'Pace of each split: 1:00.00, 59.00, 1:04.00, 1:03.00',
  );
});

test.each(['6250', '6250⏎', '62.5⏎', '1:02.5⏎', '⏎⏎6250', '0⏎6250'])(
  'the keys %s add one split of 62.50',
  async (keys) => {
    const app = await openAnalysis();
    await press('splits-add');

    await pressKeys(keys);

    expect(readTimes(app)).toEqual([6250]);
    expect(screen.getByTestId('split-input-1')).toBeSelected();
  },
);

test('closing the sheet commits the time being typed', async () => {
  const app = await openAnalysis();
  await press('splits-add');
  await pressKeys('62');

  await press('sheet-close');

  expect(readTimes(app)).toEqual([6200]);
});

test('an invalid time shows its error and is not stored', async () => {
  const app = await openAnalysis();
  await press('splits-add');

  await pressKeys('1:75⏎');

  expect(screen.getByText('Seconds must be under 60')).toBeOnTheScreen();
  expect(readTimes(app)).toEqual([]);
});

test('a split can be retyped', async () => {
  const app = await openAnalysis({ runSplits: SPLITS });

  await press('split-1');
  await pressKeys('6100');

  expect(readTimes(app)).toEqual([6000, 6100, 6400, 6300]);
});

test('a split can take any distance', async () => {
  const app = await openAnalysis({ runSplits: SPLITS });

  await press('split-0', 'distance-other');
  await pressKeys('409⏎');

  expect(app.readStored('runSplits')[0]).toEqual({ distanceM: 409, time: 6000 });
});

test('a split can be deleted', async () => {
  const app = await openAnalysis({ runSplits: SPLITS });

  await press('split-1', 'split-delete', 'confirm-accept');

  expect(readTimes(app)).toEqual([6000, 6400, 6300]);
});

test('erasing and retyping a split leaves the next one unchanged', async () => {
  const app = await openAnalysis({ runSplits: SPLITS });
  await press('split-1');

  await pressKeys('⌫⌫⌫⌫⌫ 6150');

  expect(readTimes(app)).toEqual([6000, 6150, 6400, 6300]);
});

test('Enter on the empty row keeps it active', async () => {
  await openAnalysis({ runSplits: SPLITS });

  await press('splits-add', 'key-enter');

  expect(screen.getByTestId('split-input-4')).toBeSelected();
});

test('one distance can be set for all splits', async () => {
  await openAnalysis({ runSplits: SPLITS });

  await press('analysis-menu', 'splits-set-distance');
  await pressKeys('300⏎');

  expect(screen.getByText('1200 m · 4:06.00')).toBeOnTheScreen();
});

test('entry stops at the split limit', async () => {
  const app = await openAnalysis({ runSplits: times(99, () => SPLITS[0]) });
  await press('splits-add');

  await pressKeys('6100 6200');

  expect(readTimes(app)).toHaveLength(100);
});

test('Undo restores cleared splits', async () => {
  const app = await openAnalysis({ runSplits: SPLITS });
  await press('analysis-menu', 'splits-clear');

  await pressByName('Undo');

  expect(app.readStored('runSplits')).toEqual(SPLITS);
});

test('an empty stopwatch history leads to the stopwatch', async () => {
  await openAnalysis();
  await press('splits-import');

  await pressByName('Open the stopwatch');

  expect(screen.getByTestId('tab-Stopwatch')).toBeSelected();
});

test('either lane of a stopwatch run can be analysed', async () => {
  await openAnalysis({ stopwatchRuns: [createStopwatchRun([28_000, 28_500], [30_000, 33_000])] });

  await press('splits-import', 'lane-run-2');
  await pressKeys('200⏎');

  expect(screen.getByTestId('analysis-mean')).toHaveTextContent(/31\.50.*Per 200 m/);
});

test('the recoveries of a stopwatch run can be omitted', async () => {
  const app = await openAnalysis({
    stopwatchRuns: [createStopwatchRun([60_000, 180_000, 62_000])],
  });

  await press('splits-import', 'skip-recoveries', 'lane-run-1');
  await pressKeys('⏎');

  expect(readTimes(app)).toEqual([6000, 6200]);
});

test('a stopwatch run past the split limit is truncated with a message', async () => {
  const app = await openAnalysis({ stopwatchRuns: [createStopwatchRun(times(101, () => 60_000))] });

  await press('splits-import', 'lane-run-1');
  await pressKeys('⏎');

  expect(readTimes(app)).toHaveLength(100);
  expect(screen.getByTestId('toast')).toHaveTextContent(/Only the first 100 laps/);
});
