import sumBy from 'lodash/sumBy';
import { createSampleEntries } from '../../../dev/sampleData/scorecards';
import { DEFAULT_PROFILE } from '../../domain/profile';
import { createDraft } from '../../domain/scorecard/editScorecard';
import { canGradeEvent } from '../editions';
import { events, getEvent } from '../events';
import { extractSetResults, getScorecardAgeGroup } from './fromSets';
import { findMarkPoints } from './scoring';

const DECATHLON = getEvent('decathlon-men');

function extractResults(event, entries = {}, ageGrading = null) {
  const resultSet = {
    ...createDraft(event.id, '2026-06-01'),
    id: 'set',
    name: 'Open',
    entries: { ...createSampleEntries(event, 500, 1), ...entries },
    ageGrading,
  };
  return extractSetResults(resultSet, null);
}

test.each([
  ['ungraded', null],
  ['graded', { age: 62, editionId: DEFAULT_PROFILE.defaultEditionId }],
])('gives marks whose points sum to the total in every %s event', (_name, ageGrading) => {
  const mismatchedEvents = events
    .filter((event) => !ageGrading || canGradeEvent(event, ageGrading))
    .filter((event) => {
      const { marks, total } = extractResults(event, {}, ageGrading);
      return sumBy(marks, (mark) => findMarkPoints(mark, DEFAULT_PROFILE)) !== total.total;
    });

  expect(mismatchedEvents.map(({ id }) => id)).toEqual([]);
});

test('omits a row with a mark status', () => {
  expect(extractResults(DECATHLON, { discus: { markStatus: 'NM' } }).marks).toHaveLength(9);
});

test('omits the marks after a DNS', () => {
  const { marks } = extractResults(DECATHLON, { 'long-jump': { markStatus: 'DNS' } });

  expect(marks.map(({ disciplineId }) => disciplineId)).toEqual(['100m']);
});

test('keeps the total of an event with a no mark', () => {
  expect(extractResults(DECATHLON, { discus: { markStatus: 'NM' } }).total).not.toBeNull();
});

test.each([
  ['blank', undefined],
  ['DNS', { markStatus: 'DNS' }],
])('omits the total of an event with a %s row', (_name, entry) => {
  expect(extractResults(DECATHLON, { '1500m': entry }).total).toBeNull();
});

test("treats a master's ungraded senior event as senior", () => {
  expect(getScorecardAgeGroup(createDraft(DECATHLON.id, '2026-06-01'), '1973-01-01')).toBe(
    'Senior',
  );
});
