import fc from 'fast-check';
import { createCircuitPlan, createRepeatPlan } from '../../../test/timerPlans';
import { findPhase, getFinishMs, getPlanDurationMs, LEAD_IN_MS, listRoundSteps } from './phases';

test('a plan begins with the lead-in', () => {
  expect(findPhase(createCircuitPlan(), LEAD_IN_MS - 1).kind).toBe('ready');
});

test('a boundary belongs to the later phase', () => {
  expect(findPhase(createCircuitPlan(), LEAD_IN_MS + 20_000)).toMatchObject({
    kind: 'rest',
    index: 0,
  });
});

test('a circuit omits only the rest after its last round', () => {
  expect(getPlanDurationMs(createCircuitPlan({ roundCount: 3 }))).toBe(290_000);
});

test('a repeat timer runs every interval of its last round', () => {
  expect(getPlanDurationMs(createRepeatPlan([20, 10], 8))).toBe(240_000);
});

test('a rest of zero is not a step', () => {
  const plan = createCircuitPlan({ stations: [{ label: '', workS: 30, restS: 0 }] });

  expect(listRoundSteps(plan).map(({ kind }) => kind)).toEqual(['work']);
});

test('phases are contiguous from zero to the finish', () => {
  const station = fc.record({ workS: fc.nat(90), restS: fc.nat(90) });
  const circuit = fc.record({
    stations: fc.array(station),
    roundCount: fc.integer({ min: 1, max: 5 }),
  });

  fc.assert(
    fc.property(circuit.map(createCircuitPlan), (plan) => {
      let elapsedMs = 0;
      for (let phase = findPhase(plan, 0); phase; phase = findPhase(plan, elapsedMs)) {
        expect(phase.startMs).toBe(elapsedMs);
        elapsedMs = phase.endMs;
      }
      expect(elapsedMs).toBe(getFinishMs(plan));
    }),
  );
});
