import fc from 'fast-check';
import {
  formatDuration,
  formatDurationDigits,
  formatElapsedTime,
  formatRemainingTime,
  parseDurationDigits,
} from './duration';

test.each([
  [0, '0:00'],
  [65, '1:05'],
  [3599, '59:59'],
  [3661, '1:01:01'],
])('formats %i s as %s', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

test.each([
  ['', '0:00'],
  ['5', '0:05'],
  ['1230', '12:30'],
])('displays the digits "%s" as %s', (digits, expected) => {
  expect(formatDurationDigits(digits)).toBe(expected);
});

test('reads two digits as seconds, even above 59', () => {
  expect(parseDurationDigits('90')).toBe(90);
});

test('rejects 60 seconds after minutes', () => {
  expect(parseDurationDigits('160')).toBeNull();
});

test('parses the digits of every formatted duration under an hour', () => {
  fc.assert(
    fc.property(fc.nat(3599), (durationS) => {
      expect(parseDurationDigits(formatDuration(durationS).replace(':', ''))).toBe(durationS);
    }),
  );
});

test('rounds elapsed time down', () => {
  expect(formatElapsedTime(1999)).toBe('0:01');
});

test('rounds remaining time up', () => {
  expect(formatRemainingTime(1)).toBe('0:01');
});
