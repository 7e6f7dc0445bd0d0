import { CIRCUIT, RUN, WEIGHTS } from '../../../test/trainingSessions';
import { calculateTotals, searchSessions, toCircuitPlan } from './sessions';

test('distance is reps times rep distance', () => {
  expect(calculateTotals(RUN).distanceM).toBe(1800);
});

test('duration covers every round but not the final rest', () => {
  expect(calculateTotals(CIRCUIT).durationS).toBe(3 * (40 + 20 + 45 + 10) - 10);
});

test('a bodyweight exercise adds reps but no load', () => {
  expect(calculateTotals(WEIGHTS)).toMatchObject({ setCount: 7, repCount: 44, loadKg: 2000 });
});

test('a station without a rest has a rest of zero in the timer', () => {
  const { stations } = toCircuitPlan({ ...CIRCUIT, items: [{ label: 'Plank', workS: 40 }] });

  expect(stations).toEqual([{ label: 'Plank', workS: 40, restS: 0 }]);
});

test('search matches a multiplication sign typed as x', () => {
  const session = { ...RUN, name: '6 × 300 m' };

  expect(searchSessions([session, CIRCUIT], '6X300')).toEqual([session]);
});

test('an empty query returns every session sorted by name', () => {
  expect(searchSessions([RUN, WEIGHTS, CIRCUIT], '')).toEqual([CIRCUIT, WEIGHTS, RUN]);
});
