import sum from 'lodash/sum';
import * as v from 'valibot';
import { getEvent } from '../src/data/events';
import { resolveScoringParameters } from '../src/data/resolveScoringParameters';
import { scoreEntries } from '../src/domain/scoring/scoreEntries';
import { checkPublishedFiles, parsePublishedEntry } from './publishedResults';

const publishedScorecardSchema = v.object({
  eventId: v.string(),
  marks: v.array(v.nullable(v.string())),
  handTimedIndexes: v.optional(v.array(v.number()), []),
  age: v.optional(v.number()),
  editionId: v.optional(v.string(), 'wma-2023'),
  points: v.optional(v.array(v.nullable(v.number())), []),
  total: v.number(),
});

checkPublishedFiles((record) => {
  const expected = v.parse(publishedScorecardSchema, record);
  const { eventId, marks, handTimedIndexes, age, editionId } = expected;
  const ageGrading = age === undefined ? null : { age, editionId };
  const rowParameters = resolveScoringParameters(getEvent(eventId), ageGrading);
  if (marks.length !== rowParameters.length) {
    return [`${eventId}: expected ${rowParameters.length} marks, got ${marks.length}`];
  }

  const entries = Object.fromEntries(
    rowParameters.map(({ discipline }, index) => [
      discipline.id,
      parsePublishedEntry(marks[index] ?? null, discipline, handTimedIndexes.includes(index)),
    ]),
  );
  const rowPoints = scoreEntries(entries, rowParameters).map((points) => points ?? 0);

  const comparisons = [
    ...rowParameters.map(({ discipline }, index) => ({
      label: `${discipline.id} ${marks[index]}`,
      expectedPoints: expected.points[index] ?? null,
      actualPoints: rowPoints[index],
    })),
    { label: 'total', expectedPoints: expected.total, actualPoints: sum(rowPoints) },
  ];
  return comparisons
    .filter(({ expectedPoints, actualPoints }) => ![null, actualPoints].includes(expectedPoints))
    .map(
      ({ label, expectedPoints, actualPoints }) =>
        `${eventId} ${label}: expected ${expectedPoints}, got ${actualPoints}`,
    );
});
