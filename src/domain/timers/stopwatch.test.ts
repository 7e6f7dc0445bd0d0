import fc from 'fast-check';
import sum from 'lodash/sum';
import times from 'lodash/times';
import {
  canRecordLap,
  canStartLane,
  createStopwatch,
  extractRun,
  listLaps,
  MAX_LAP_COUNT,
  recordLap,
  restoreRun,
  saveRun,
  stopLane,
} from './stopwatch';

const [emptyLane, secondLane] = createStopwatch(true).lanes;

function createRun(index, fields = {}) {
  return {
    id: `run-${index}`,
    startedAt: index,
    lanes: [{ laneNumber: 1, lapsMs: [1000] }],
    ...fields,
  };
}

test('laps sum to the total truncated to hundredths', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 10, max: 600_000 })), (gapsMs) => {
      let lane = emptyLane;
      let elapsedMs = 0;
      for (const gapMs of gapsMs) {
        elapsedMs += gapMs;
        lane = recordLap(lane, elapsedMs);
      }

      expect(sum(lane.lapsMs)).toBe(elapsedMs - (elapsedMs % 10));
    }),
  );
});

test('a lap lasts at least one hundredth', () => {
  expect(stopLane(emptyLane, 3).lapsMs).toEqual([10]);
});

test('the last allowed lap is reserved for stopping', () => {
  const lapsMs = times(MAX_LAP_COUNT - 1, () => 1000);

  expect(canRecordLap({ lapsMs, checkpoint: { elapsedMs: 0, wallTimeMs: 1 } })).toBe(false);
});

test('a lane at the lap limit cannot resume', () => {
  expect(canStartLane({ ...emptyLane, lapsMs: times(MAX_LAP_COUNT, () => 1000) })).toBe(false);
});

test('a run omits a lane without laps', () => {
  const stopwatch = {
    run: { id: 'run', startedAt: 0 },
    lanes: [emptyLane, stopLane(secondLane, 5000)],
  };

  expect(extractRun(stopwatch).lanes).toEqual([{ laneNumber: 2, lapsMs: [5000] }]);
});

test('a full history drops the first recorded run, whatever its start time', () => {
  const runs = times(30, (index) => createRun(index + 1));
  const backdatedRun = createRun(0);

  expect(saveRun(runs, backdatedRun)).toEqual([...runs.slice(1), backdatedRun]);
});

test('saving a run again keeps its name', () => {
  const runs = [createRun(1, { name: 'Time trial' })];

  expect(saveRun(runs, createRun(1))).toEqual(runs);
});

test('a restored run returns to its index', () => {
  const runs = restoreRun([createRun(0), createRun(2)], createRun(1), 1);

  expect(runs.map(({ id }) => id)).toEqual(['run-0', 'run-1', 'run-2']);
});

test('restoring a run that exists adds no duplicate', () => {
  expect(restoreRun([createRun(0)], createRun(0), 0)).toHaveLength(1);
});

test('the fastest and slowest laps are labelled', () => {
  expect(listLaps([20, 10, 30]).map(({ extreme }) => extreme)).toEqual([
    null,
    'fastest',
    'slowest',
  ]);
});

test('equal laps are not labelled', () => {
  expect(listLaps([10, 10]).map(({ extreme }) => extreme)).toEqual([null, null]);
});
