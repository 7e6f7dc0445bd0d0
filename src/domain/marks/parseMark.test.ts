import fc from 'fast-check';
import { disciplines, getDiscipline } from '../../data/disciplines';
import { formatMark } from './formatMark';
import { parseMark } from './parseMark';

const parseText = (disciplineId, text) => parseMark(text, getDiscipline(disciplineId));

test.each([
  ['100m', '1055', 1055],
  ['long-jump', '780', 780],
  ['1500m', '43611', 27611],
  ['400m', '6235', 6235],
  ['high-jump', '95', 95],
  ['10000m', '1020340', 372340],
])('reads %s digits %s as hundredths', (disciplineId, text, mark) => {
  expect(parseText(disciplineId, text)).toEqual({ kind: 'mark', mark });
});

test.each([
  ['100m', '11', 1100],
  ['1500m', '430', 27000],
  ['long-jump', '7', 700],
  ['javelin', '950', 950],
])('pads %s digits %s on the right', (disciplineId, text, mark) => {
  expect(parseText(disciplineId, text)).toEqual({ kind: 'mark', mark });
});

test.each([
  ['long-jump', '7.5', 750],
  ['100m', ' 12,5 ', 1250],
  ['1500m', '4:5.3', 24530],
  ['1500m', '4.30.00', 27000],
  ['1500m', '4:30', 27000],
  ['10000m', '1:02:03.4', 372340],
  ['600m', '85.20', 8520],
])('reads %s "%s" literally', (disciplineId, text, mark) => {
  expect(parseText(disciplineId, text)).toEqual({ kind: 'mark', mark });
});

test.each([
  ['436.11', 27611],
  ['4.36', 27600],
])('restores the colon of 1500 m %s', (text, mark) => {
  expect(parseText('1500m', text)).toEqual({ kind: 'mark', mark });
});

test('rounds a time with a third decimal up', () => {
  expect(parseText('100m', '10.551').mark).toBe(1056);
});

test('rounds a distance with a third decimal down', () => {
  expect(parseText('long-jump', '7.809').mark).toBe(780);
});

test.each(['', '000', '.', '0:00.00'])('reads "%s" as blank', (text) => {
  expect(parseText('1500m', text)).toEqual({ kind: 'blank' });
});

test.each([
  ['1500m', '47500', 'seconds-overflow'],
  ['1500m', '4:75', 'seconds-overflow'],
  ['10000m', '1:75:00', 'minutes-overflow'],
  ['long-jump', '7.8.0', 'malformed'],
  ['100m', '-10.5', 'malformed'],
  ['100m', '1'.repeat(12), 'malformed'],
])('rejects %s "%s" as %s', (disciplineId, text, error) => {
  expect(parseText(disciplineId, text)).toEqual({ kind: 'error', error });
});

test('reads back every formatted plausible mark', () => {
  fc.assert(
    fc.property(fc.constantFrom(...disciplines), fc.nat(), (discipline, offset) => {
      const mark =
        discipline.plausibleMin + (offset % (discipline.plausibleMax - discipline.plausibleMin));

      expect(parseMark(formatMark(mark, discipline.kind), discipline).mark).toBe(mark);
    }),
    { numRuns: 2000 },
  );
});

test('never returns a mark that is not a positive integer', () => {
  const keypadText = fc.string({ unit: fc.constantFrom(...'0123456789.:,') });
  fc.assert(
    fc.property(fc.constantFrom(...disciplines), keypadText, (discipline, text) => {
      const { kind, mark } = parseMark(text, discipline);
      fc.pre(kind === 'mark');

      expect(Number.isSafeInteger(mark) && mark > 0).toBe(true);
    }),
    { numRuns: 2000 },
  );
});
