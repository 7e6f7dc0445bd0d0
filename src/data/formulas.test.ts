import uniqBy from 'lodash/uniqBy';
import { evaluateFormula } from '../domain/scoring/formula';
import { getDiscipline } from './disciplines';
import { events } from './events';
import { getFormula } from './formulas';

// The binary search of `findRequiredMark` requires every formula to be monotonic.

function findFailingFormulaIds(predicate) {
  return uniqBy(
    events.flatMap((event) => event.rows),
    'formulaId',
  )
    .filter((row) => !predicate(getFormula(row.formulaId), getDiscipline(row.disciplineId).kind))
    .map((row) => row.formulaId);
}

function getBetterStep(kind) {
  return kind === 'track' ? -1 : 1;
}

test('every lookup table is ordered from the worst mark and the fewest points', () => {
  const failingFormulaIds = findFailingFormulaIds(
    ({ marks = [], points = [] }, kind) =>
      marks.length === points.length &&
      marks
        .slice(1)
        .every(
          (mark, index) =>
            (mark - marks[index]) * getBetterStep(kind) >= 0 && points[index + 1] >= points[index],
        ),
  );

  expect(failingFormulaIds).toEqual([]);
});

test('no segment boundary gives a better mark fewer points', () => {
  const failingFormulaIds = findFailingFormulaIds((formula, kind) =>
    (formula.segments ?? [])
      .flatMap(({ maxMark }) => (maxMark === null ? [] : Math.round(maxMark * 100)))
      .every((mark) => {
        const change =
          evaluateFormula(formula, mark + 1, kind) - evaluateFormula(formula, mark, kind);
        return change * getBetterStep(kind) >= 0;
      }),
  );

  expect(failingFormulaIds).toEqual([]);
});
