import * as v from 'valibot';
import { createCircuitPlan, createRepeatPlan } from '../../../test/timerPlans';
import { MAX_DURATION_S } from '../../domain/timers/duration';
import { MAX_ROUND_COUNT } from '../../domain/timers/settings';
import { createStopwatch } from '../../domain/timers/stopwatch';
import { MAX_ITEM_COUNT } from '../../domain/training/limits';
import { timerCollections } from './timers';

const checkpoint = { elapsedMs: 0, wallTimeMs: 1 };
const run = { id: 'run', startedAt: 1, lanes: [{ laneNumber: 1, lapsMs: [1000] }] };

test.each([
  ['stopwatch', 'no lanes', { run: null, lanes: [] }],
  ['stopwatchRuns', 'an invalid start time', [{ ...run, startedAt: 1e300 }]],
  ['stopwatchRuns', 'a lane without laps', [{ ...run, lanes: [{ laneNumber: 1, lapsMs: [] }] }]],
  ['intervalRun', 'five intervals', { plan: createRepeatPlan([1, 2, 3, 4, 5], 1), checkpoint }],
  [
    'intervalRun',
    'an interval that overflows a timeout',
    { plan: createRepeatPlan([1e9], 1), checkpoint },
  ],
  ['timerSettings', 'zero rounds', { repeat: { intervalsS: [30], roundCount: 0 } }],
])('%s rejects %s', (name, _description, value) => {
  expect(v.is(timerCollections[name].schema, value)).toBe(false);
});

test('intervalRun accepts the largest circuit session', () => {
  const station = { label: '', workS: MAX_DURATION_S, restS: MAX_DURATION_S };
  const plan = createCircuitPlan({
    stations: Array(MAX_ITEM_COUNT).fill(station),
    roundCount: MAX_ROUND_COUNT,
  });

  expect(v.is(timerCollections.intervalRun.schema, { plan, checkpoint })).toBe(true);
});

test('runs recorded while storage was unreadable follow the stored ones', () => {
  const unsavedRun = { ...run, id: 'unsaved' };

  expect(timerCollections.stopwatchRuns.mergeUnsaved([run], [unsavedRun])).toEqual([
    run,
    unsavedRun,
  ]);
});

test('an idle stopwatch does not replace a stored one that has started', () => {
  const stored = { ...createStopwatch(false), run: { id: 'run', startedAt: 1 } };

  expect(timerCollections.stopwatch.mergeUnsaved(stored, createStopwatch(true))).toBe(stored);
});
