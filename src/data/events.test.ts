import fc from 'fast-check';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import { createDraft } from '../domain/scorecard/editScorecard';
import { distributeTargetTotal } from '../domain/scorecard/fillTargets';
import { findRequiredMark, getPointsRange } from '../domain/scoring/findRequiredMark';
import { scoreMark } from '../domain/scoring/scoreMark';
import { events, getEventDisciplines } from './events';
import { resolveScoringParameters } from './resolveScoringParameters';
import { scoreScorecard } from './scorecards';

/** Returns a mark near the better end of the plausible range, which every table scores. */
function getScoringMark({ kind, plausibleMin, plausibleMax }) {
  return Math.round(kind === 'track' ? plausibleMin * 1.4 : plausibleMax * 0.6);
}

function findFailingEventIds(predicate) {
  return events.filter((event) => !predicate(event)).map(({ id }) => id);
}

test('the days of every event add up to its rows', () => {
  expect(
    findFailingEventIds(({ rowCountsByDay, rows }) => sum(rowCountsByDay) === rows.length),
  ).toEqual([]);
});

test('no event repeats a discipline', () => {
  expect(
    findFailingEventIds(({ rows }) => uniqBy(rows, 'disciplineId').length === rows.length),
  ).toEqual([]);
});

test('every event scores each row of a full scorecard', () => {
  const failingEventIds = findFailingEventIds((event) => {
    const entries = Object.fromEntries(
      getEventDisciplines(event).map((discipline) => [
        discipline.id,
        { mark: getScoringMark(discipline) },
      ]),
    );
    const { rows } = scoreScorecard({ ...createDraft(event.id, '2027-06-09'), entries });
    return rows.every(({ points }) => Number.isInteger(points) && points > 0);
  });

  expect(failingEventIds).toEqual([]);
});

test('every row of every event finds a required mark that scores the requested points', () => {
  const failingEventIds = findFailingEventIds((event) =>
    resolveScoringParameters(event, null).every((parameters) => {
      const points = scoreMark(getScoringMark(parameters.discipline), parameters);
      const required = findRequiredMark(points, parameters);
      return required.kind === 'mark' && scoreMark(required.mark, parameters) === points;
    }),
  );

  expect(failingEventIds).toEqual([]);
});

test('a reachable target total is met by its row targets on any scale', () => {
  fc.assert(
    fc.property(fc.constantFrom(...events), fc.integer({ min: 1, max: 100 }), (event, percent) => {
      const rowParameters = resolveScoringParameters(event, null);
      const maxTotal = sumBy(rowParameters, (row) => Math.min(getPointsRange(row).maxPoints, 1000));
      const targetTotal = Math.round((maxTotal * percent) / 100);

      const targets = distributeTargetTotal(targetTotal, rowParameters, []);

      const total = sumBy(rowParameters, (row) => scoreMark(targets[row.discipline.id], row));
      expect(total).toBeGreaterThanOrEqual(targetTotal);
    }),
    { numRuns: 500 },
  );
});
