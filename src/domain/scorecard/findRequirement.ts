import type { Sex } from '../events/types';
import {
  findRequiredMark,
  MAX_REALISTIC_POINTS,
  type RequiredMark,
} from '../scoring/findRequiredMark';
import type { ScoringParameters } from '../scoring/scoreMark';
import { isRowHandTimed } from './editScorecard';
import type { ScorecardSummary } from './summarizeScorecard';
import type { Scorecard } from './types';

/** What the one blank row must score for the total to reach `targetTotal`. */
export type Requirement = {
  parameters: ScoringParameters;
  isHandTimed: boolean;
  targetTotal: number;
  points: number;
  outcome: RequiredMark | { kind: 'reached' } | { kind: 'unrealistic' };
};

function findOutcome(
  points: number,
  parameters: ScoringParameters,
  isHandTimed: boolean,
  sex: Sex,
): Requirement['outcome'] {
  if (points <= 0) return { kind: 'reached' };
  if (points > MAX_REALISTIC_POINTS) return { kind: 'unrealistic' };
  const required = findRequiredMark(points, parameters, isHandTimed);
  const { kind, plausibleMin, plausibleMax, worldRecord } = parameters.discipline;
  if (required.kind !== 'mark' || worldRecord[sex] !== undefined) return required;

  // Without a world record to compare with, the plausible range bounds what is realistic.
  const isTooGood = kind === 'track' ? required.mark < plausibleMin : required.mark > plausibleMax;
  return isTooGood ? { kind: 'unrealistic' } : required;
}

/** Returns null unless there is a target total and exactly one row remains. */
export function findRequirement(
  scorecard: Scorecard,
  { remainingRows, targetTotal, total }: ScorecardSummary,
  sex: Sex,
): Requirement | null {
  const [row] = remainingRows;
  if (!row || remainingRows.length > 1 || targetTotal === null) return null;

  const { parameters } = row;
  const isHandTimed = isRowHandTimed(scorecard, parameters.discipline);
  const points = targetTotal - total;
  const outcome = findOutcome(points, parameters, isHandTimed, sex);
  return { parameters, isHandTimed, targetTotal, points, outcome };
}
