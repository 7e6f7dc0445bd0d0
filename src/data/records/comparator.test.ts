import { comparator, createResult, createTotal } from '../../../test/records';

const { getSeriesKey, getRating } = comparator;

function getKey(disciplineId, ageGroup, eventId) {
  return getSeriesKey(createResult(disciplineId, 1000, { ageGroup, eventId }));
}

test.each([
  ['long-jump', 'U18', 50, 'decathlon-men'],
  ['shot-put', 'Senior', 45, 'decathlon-men'],
  ['javelin', 'U20', 'Senior', 'decathlon-men'],
  ['100m-hurdles', 'Senior', 35, 'heptathlon-women'],
])('compares %s marks of groups %s and %s', (disciplineId, first, second, eventId) => {
  expect(getKey(disciplineId, first, eventId)).toBe(getKey(disciplineId, second, eventId));
});

test.each([
  ['shot-put', 'U18', 'Senior'],
  ['shot-put', 'Senior', 50],
  ['110m-hurdles', 'U18', 50],
  ['ultraweight-1', 50, 60],
])('separates %s marks of groups %s and %s', (disciplineId, first, second) => {
  expect(getKey(disciplineId, first, null)).not.toBe(getKey(disciplineId, second, null));
});

test("compares a national event's 4 kg shot with any other 4 kg shot", () => {
  expect(getKey('shot-put', null, 'ch-u16-m-hexathlon')).toBe(getKey('shot-put', 70, null));
});

test('separates totals made with different equipment', () => {
  expect(getSeriesKey(createTotal(6000, { ageGroup: 50 }))).not.toBe(
    getSeriesKey(createTotal(6000)),
  );
});

test('separates graded from ungraded totals', () => {
  expect(getSeriesKey(createTotal(6000, { isAgeGraded: true }))).not.toBe(
    getSeriesKey(createTotal(6000)),
  );
});

test.each([
  ['100m', 'Senior', 1080, 1104],
  ['400m', 'Senior', 5000, 5014],
  ['1500m', 'Senior', 27001, 27010],
  ['400m-hurdles', 60, 5000, 5024],
])(
  'rates a hand-timed %s of group %s in %i as %i',
  (disciplineId, ageGroup, mark, expectedMark) => {
    expect(getRating(createResult(disciplineId, mark, { ageGroup, isHandTimed: true }))).toBe(
      -expectedMark,
    );
  },
);

test("rates a hand time with the correction of its event's formula", () => {
  const fields = { eventId: 'no-13-m-hexathlon', ageGroup: null, isHandTimed: true };

  expect(getRating(createResult('60m', 780, fields))).toBe(-800);
});
