import { createDraft } from '../domain/scorecard/editScorecard';
import { setScorecardDate } from './scorecards';

function getAgeAfterRedating(age, date = '2026-06-09') {
  const draft = {
    ...createDraft('decathlon-men', '2027-06-09'),
    ageGrading: { age, editionId: 'wma-2023' },
  };
  return setScorecardDate(draft, date, '1977-01-01').ageGrading?.age;
}

test('a new date recalculates an age that came from the date of birth', () => {
  expect(getAgeAfterRedating(50)).toBe(49);
});

test('a new date keeps a typed age', () => {
  expect(getAgeAfterRedating(61)).toBe(61);
});

test('a date before the age of 30 turns grading off', () => {
  expect(getAgeAfterRedating(50, '2002-06-09')).toBeUndefined();
});
