import fc from 'fast-check';
import { disciplines } from '../../data/disciplines';
import {
  convertInchesToMark,
  convertMarkToInches,
  createRequiredEntry,
  formatInches,
} from './imperial';

test.each([
  [23 * 12, 701],
  [5 * 12 + 1, 155],
  [25, 64],
])('rounds %d inches to the nearest centimetre', (inches, expected) => {
  expect(convertInchesToMark(inches)).toBe(expected);
});

test.each([
  ['high-jump', 200, '6′ 6¾″'],
  ['pole-vault', 490, '16′ 0¾″'],
  ['long-jump', 895, '29′ 4½″'],
  ['javelin', 9848, '323′ 1″'],
])('converts %s %d to %s', (disciplineId, mark, expected) => {
  expect(formatInches(convertMarkToInches(mark, disciplineId))).toBe(expected);
});

test('a required mark in feet and inches is never shorter than the metric mark', () => {
  const fieldDisciplines = disciplines.filter(({ kind }) => kind !== 'track');
  fc.assert(
    fc.property(
      fc.constantFrom(...fieldDisciplines),
      fc.integer({ min: 1, max: 9900 }),
      (discipline, mark) => {
        const { enteredInches } = createRequiredEntry(mark, discipline, 'imperial');

        expect(convertInchesToMark(enteredInches)).toBeGreaterThanOrEqual(mark);
      },
    ),
  );
});
