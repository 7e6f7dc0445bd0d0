import type { Sex } from '../events/types';
import type { Mark } from '../marks/types';
import { gradeMark, type ScoringParameters } from './scoreMark';

/** Compares the graded value of `mark` with the discipline's world record, if it has one. */
export function isBeyondWorldRecord(
  mark: Mark,
  parameters: ScoringParameters,
  sex: Sex,
  isHandTimed = false,
): boolean {
  const { worldRecord, kind } = parameters.discipline;
  const recordMark = worldRecord[sex];
  if (recordMark === undefined) return false;

  const gradedMark = gradeMark(mark, parameters, isHandTimed);
  return kind === 'track' ? gradedMark < recordMark : gradedMark > recordMark;
}
