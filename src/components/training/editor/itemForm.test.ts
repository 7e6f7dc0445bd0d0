import fc from 'fast-check';
import * as v from 'valibot';
import { WEIGHTS } from '../../../../test/trainingSessions';
import { collections } from '../../../storage/collections';
import { createItemSchema, toFormValues } from './itemForm';

function parseLift(values, units = 'metric') {
  const [item] = WEIGHTS.items;
  return v.safeParse(createItemSchema('weight', item, units), {
    ...toFormValues(item, units),
    ...values,
  });
}

test.each(['62.5', '62,5', ' 62.50 '])('reads the load "%s" as 62.5', (loadKg) => {
  expect(parseLift({ loadKg }).output.loadKg).toBe(62.5);
});

test.each(['1,000', '-5', '.', '1e2', '1001'])('rejects the load "%s"', (loadKg) => {
  expect(parseLift({ loadKg }).issues[0].message).toMatch(/up to 1000/);
});

test.each(['0', '2.5', '0x10', '1000'])('rejects "%s" reps', (reps) => {
  expect(parseLift({ reps }).issues[0].message).toBe('Enter a whole number from 1 to 999.');
});

test.each(['', '0'])('omits the load "%s"', (loadKg) => {
  expect(parseLift({ loadKg }).output).toEqual({ label: 'Back squat', sets: 4, reps: 5 });
});

test('an unchanged load keeps its stored value in the other unit system', () => {
  expect(parseLift({ reps: '3' }, 'imperial').output.loadKg).toBe(100);
});

test('every accepted load passes the stored schema', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'0123456789., '), maxLength: 6 });
  fc.assert(
    fc.property(textArbitrary, fc.constantFrom('metric', 'imperial'), (loadKg, units) => {
      const { success, output } = parseLift({ loadKg }, units);
      fc.pre(success);

      expect(v.is(collections.sessions.schema, [{ ...WEIGHTS, items: [output] }])).toBe(true);
    }),
  );
});
