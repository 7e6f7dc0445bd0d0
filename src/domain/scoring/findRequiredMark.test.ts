import fc from 'fast-check';
import { getParameters } from '../../../test/parameters';
import { getDiscipline } from '../../data/disciplines';
import { events } from '../../data/events';
import { formulas, getFormula } from '../../data/formulas';
import { findRequiredMark, getPointsRange } from './findRequiredMark';
import { scoreMark } from './scoreMark';

function createParameters(formula, ageFactor = null) {
  const baseFormulaId = formula.id.replace('-pre-2023', '');
  const row = events
    .flatMap(({ rows }) => rows)
    .find(({ formulaId }) => formulaId === baseFormulaId);
  return { discipline: getDiscipline(row.disciplineId), formula, ageFactor, equipment: null };
}

test.each([
  ['1500m', 700, {}, 27696],
  ['1500m', 700, { age: 55 }, 32480],
  ['long-jump', 800, {}, 695],
])('%s for %d points with %j requires %d', (disciplineId, points, options, mark) => {
  expect(findRequiredMark(points, getParameters(disciplineId, options))).toEqual({
    kind: 'mark',
    mark,
  });
});

test('a required hand time is a whole tenth', () => {
  expect(findRequiredMark(800, getParameters('100m'), true).mark).toBe(1100);
});

test.each([
  [101, 'unreachable'],
  [10, 'any-mark'],
])('%d points in a table from 10 to 100 is %s', (points, kind) => {
  expect(findRequiredMark(points, createParameters(getFormula('quadkids-pre-start-50m')))).toEqual({
    kind,
  });
});

test.each(formulas)(
  '$id: the required mark reaches the points and the next worse does not',
  (formula) => {
    const ageFactors = fc.option(
      fc.integer({ min: 3000, max: 30000 }).map((factor) => factor / 10_000),
      { freq: 2 },
    );
    fc.assert(
      fc.property(fc.nat(1400), ageFactors, fc.boolean(), (offset, ageFactor, isHandTimed) => {
        const parameters = createParameters(formula, ageFactor);
        const { minPoints, maxPoints } = getPointsRange(parameters, isHandTimed);
        const points = minPoints + 1 + (offset % (maxPoints - minPoints));

        const { mark } = findRequiredMark(points, parameters, isHandTimed);
        const worseMark = parameters.discipline.kind === 'track' ? mark + 1 : mark - 1;

        expect(scoreMark(mark, parameters, isHandTimed)).toBeGreaterThanOrEqual(points);
        expect(scoreMark(worseMark, parameters, isHandTimed)).toBeLessThan(points);
      }),
      { numRuns: 50 },
    );
  },
);
