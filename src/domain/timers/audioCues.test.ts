import fc from 'fast-check';
import { createCircuitPlan, createRepeatPlan } from '../../../test/timerPlans';
import { findNextCue } from './audioCues';
import { LEAD_IN_MS } from './phases';

function listCues(plan, fromMs = 0) {
  const cue = findNextCue(plan, fromMs);
  return cue ? [cue, ...listCues(plan, cue.elapsedMs + 1)] : [];
}

function listTransitionClips(plan) {
  return listCues(plan)
    .filter(({ kind }) => kind === 'transition')
    .map(({ clip }) => clip);
}

test('a countdown fills the last three seconds of a phase', () => {
  const cues = listCues(createRepeatPlan([10], 1));

  expect(cues.map(({ elapsedMs, clip }) => `${elapsedMs / 1000} ${clip}`).join(', ')).toBe(
    '0 get-ready, 2 three, 3 two, 4 one, 5 go, 12 three, 13 two, 14 one, 15 finished',
  );
});

test.each([
  [5, 'go three two one finished'],
  [4, 'go two one finished'],
  [3, 'go one finished'],
  [2, 'go finished'],
])('a phase of %i s has the cues "%s"', (durationS, expectedClips) => {
  const cues = listCues(createRepeatPlan([durationS], 1), LEAD_IN_MS);

  expect(cues.map(({ clip }) => clip).join(' ')).toBe(expectedClips);
});

test('a repeat timer names each interval after the first', () => {
  expect(listTransitionClips(createRepeatPlan([9, 9, 9, 9], 1))).toEqual([
    'go',
    'interval-two',
    'interval-three',
    'interval-four',
  ]);
});

test('a station that follows without a rest is announced as the next station', () => {
  const station = { label: '', workS: 30, restS: 0 };
  const plan = createCircuitPlan({ stations: [station, station] });

  expect(listTransitionClips(plan)).toEqual(['work', 'next-station']);
});

test('a circuit of one station never announces a next station', () => {
  const plan = createCircuitPlan({
    stations: [{ label: '', workS: 30, restS: 30 }],
    roundCount: 3,
  });

  expect(listCues(plan).map(({ clip }) => clip)).not.toContain('next-station');
});

test('cues are at least one second apart, however short the phases', () => {
  const station = fc.record({ workS: fc.integer({ min: 1, max: 8 }), restS: fc.nat(8) });

  fc.assert(
    fc.property(fc.array(station), (stations) => {
      const cues = listCues(createCircuitPlan({ stations, roundCount: 2 }));
      const gapsMs = cues.slice(1).map((cue, index) => cue.elapsedMs - cues[index].elapsedMs);

      expect(Math.min(...gapsMs)).toBeGreaterThanOrEqual(1000);
    }),
  );
});
