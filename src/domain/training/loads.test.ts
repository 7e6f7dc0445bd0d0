import fc from 'fast-check';
import { UNIT_SYSTEMS } from '../profile';
import { fromKilograms, toKilograms } from './loads';

test('converts pounds to kilograms', () => {
  expect(toKilograms(225, 'imperial')).toBe(102.0583);
});

test.each(UNIT_SYSTEMS)('any %s load with two decimals reads back as typed', (units) => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 220_400 }), (hundredths) => {
      const load = hundredths / 100;

      expect(fromKilograms(toKilograms(load, units), units)).toBe(load);
    }),
  );
});
