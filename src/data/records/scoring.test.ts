import { createResult } from '../../../test/records';
import { DEFAULT_PROFILE } from '../../domain/profile';
import { findMarkPoints } from './scoring';

test("scores with the main event's tables", () => {
  expect(findMarkPoints(createResult('long-jump', 700), DEFAULT_PROFILE)).toBe(814);
});

test('scores a discipline outside the main event with the standard tables', () => {
  expect(findMarkPoints(createResult('60m', 700), DEFAULT_PROFILE)).toBe(882);
});

test('gives no points without a standard table', () => {
  expect(findMarkPoints(createResult('standing-long-jump', 300), DEFAULT_PROFILE)).toBeUndefined();
});

test('grades a masters mark', () => {
  expect(findMarkPoints(createResult('100m', 1312, { ageGroup: 50 }), DEFAULT_PROFILE)).toBe(681);
});

test("grades at the age on the mark's date in a one-year edition", () => {
  const profile = {
    ...DEFAULT_PROFILE,
    dateOfBirth: '1973-01-01',
    defaultEditionId: 'wma-2023-one-year',
  };

  expect(findMarkPoints(createResult('100m', 1312, { ageGroup: 50 }), profile)).toBe(730);
});
