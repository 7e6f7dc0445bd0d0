import type { Mark } from '../marks/types';
import { scoreMark, type ScoringParameters } from './scoreMark';

export type RequiredMark =
  { kind: 'mark'; mark: Mark } | { kind: 'unreachable' } | { kind: 'any-mark' };

/** Above this many points, a required mark is reported as not realistic. */
export const MAX_REALISTIC_POINTS = 1400;

function getSearchBounds({ discipline }: ScoringParameters) {
  const largestMark = discipline.plausibleMax * 10;
  return discipline.kind === 'track'
    ? { bestMark: 1, worstMark: largestMark }
    : { bestMark: largestMark, worstMark: 1 };
}

/** Returns the points that every mark reaches, and the most that any mark reaches. */
export function getPointsRange(parameters: ScoringParameters, isHandTimed = false) {
  const { bestMark, worstMark } = getSearchBounds(parameters);
  return {
    minPoints: scoreMark(worstMark, parameters, isHandTimed),
    maxPoints: scoreMark(bestMark, parameters, isHandTimed),
  };
}

/**
 * Finds the worst mark that scores at least `points`, between 0.01 and ten times `plausibleMax`.
 * Every formula is monotonic, so one binary search over `scoreMark` inverts all models.
 */
export function findRequiredMark(
  points: number,
  parameters: ScoringParameters,
  isHandTimed = false,
): RequiredMark {
  const { minPoints, maxPoints } = getPointsRange(parameters, isHandTimed);
  if (points > maxPoints) return { kind: 'unreachable' };
  if (points <= minPoints) return { kind: 'any-mark' };

  let { bestMark: sufficientMark, worstMark: insufficientMark } = getSearchBounds(parameters);
  while (Math.abs(sufficientMark - insufficientMark) > 1) {
    const middleMark = Math.floor((sufficientMark + insufficientMark) / 2);
    if (scoreMark(middleMark, parameters, isHandTimed) >= points) sufficientMark = middleMark;
    else insufficientMark = middleMark;
  }
  return { kind: 'mark', mark: sufficientMark };
}
