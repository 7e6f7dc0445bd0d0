import clamp from 'lodash/clamp';
import compact from 'lodash/compact';
import mean from 'lodash/mean';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { isMeasured } from '../marks/types';
import { findRequiredMark, getPointsRange } from '../scoring/findRequiredMark';
import type { Entries } from '../scoring/scoreEntries';
import { correctHandTime, scoreMark, type ScoringParameters } from '../scoring/scoreMark';
import { setTarget } from './editScorecard';
import type { RowTargets, Targets } from './types';

/**
 * Makes each mark of `entries` its row's target; other rows keep their target in `current`.
 * A hand time becomes its electronic equivalent.
 */
export function copyEntriesToTargets(
  current: RowTargets,
  entries: Entries,
  rowParameters: ScoringParameters[],
): RowTargets {
  let rowTargets = current;
  for (const parameters of rowParameters) {
    const entry = entries[parameters.discipline.id];
    if (!isMeasured(entry)) continue;
    rowTargets = setTarget(rowTargets, parameters.discipline.id, {
      mark: correctHandTime(entry.mark, parameters, entry.isHandTimed),
      enteredInches: entry.enteredInches,
    });
  }
  return rowTargets;
}

/**
 * Finds row targets that sum to at least `targetTotal`, in proportion to `weights`. A null or zero
 * weight is replaced by the mean of the others. No row exceeds the end of its table.
 */
export function distributeTargetTotal(
  targetTotal: number,
  rowParameters: ScoringParameters[],
  weights: (number | null)[],
): Targets {
  const defaultWeight = mean(compact(weights)) || 1;
  const rows = rowParameters.map((parameters, index) => ({
    parameters,
    weight: weights[index] || defaultWeight,
    ...getPointsRange(parameters),
  }));
  // Races have the finest steps, so they go last and absorb the rounding of the field marks.
  const orderedRows = sortBy(rows, (row) => row.parameters.discipline.distanceM ?? 0);

  const targets: Targets = {};
  let remainingPoints = targetTotal;
  for (const [index, { parameters, weight, minPoints, maxPoints }] of orderedRows.entries()) {
    const laterRows = orderedRows.slice(index + 1);
    const share = Math.round((remainingPoints * weight) / (weight + sumBy(laterRows, 'weight')));
    const shortfall = remainingPoints - sumBy(laterRows, 'maxPoints');
    const points = clamp(Math.max(share, shortfall), minPoints + 1, maxPoints);

    const required = findRequiredMark(points, parameters);
    if (required.kind !== 'mark') continue;
    targets[parameters.discipline.id] = required.mark;
    remainingPoints -= scoreMark(required.mark, parameters);
  }
  return targets;
}
