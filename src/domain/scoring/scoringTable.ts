import type { Mark } from '../marks/types';
import { findRequiredMark } from './findRequiredMark';
import { scoreMark, type ScoringParameters } from './scoreMark';

export type ScoringTableRow = { mark: Mark; points: number };

/**
 * Lists `centerMark` and up to `radius` marks on each side at which the points change, best first.
 * `centerMark` must be a result of `findRequiredMark`.
 */
export function buildScoringTable(
  centerMark: Mark,
  radius: number,
  parameters: ScoringParameters,
  isHandTimed = false,
): ScoringTableRow[] {
  const getPoints = (mark: Mark) => scoreMark(mark, parameters, isHandTimed);
  const worseStep = parameters.discipline.kind === 'track' ? 1 : -1;

  function collectMarks(getNextPoints: (mark: Mark) => number): Mark[] {
    const marks: Mark[] = [];
    while (marks.length < radius) {
      const nextPoints = getNextPoints(marks.at(-1) ?? centerMark);
      const required = findRequiredMark(nextPoints, parameters, isHandTimed);
      if (required.kind !== 'mark') break;
      marks.push(required.mark);
    }
    return marks;
  }

  const betterMarks = collectMarks((mark) => getPoints(mark) + 1);
  const worseMarks = collectMarks((mark) => getPoints(mark + worseStep));
  return [...betterMarks.reverse(), centerMark, ...worseMarks].map((mark) => ({
    mark,
    points: getPoints(mark),
  }));
}
