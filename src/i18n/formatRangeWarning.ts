import type { Discipline } from '../domain/events/types';
import { formatMark } from '../domain/marks/formatMark';
import { isPlausibleMark } from '../domain/marks/parseMark';
import type { Mark } from '../domain/marks/types';
import { t } from '.';

/** Returns null if `mark` is within the plausible range of `discipline`. */
export function formatRangeWarning(mark: Mark, discipline: Discipline): string | null {
  if (isPlausibleMark(mark, discipline)) return null;
  return t('marks.implausible', {
    min: formatMark(discipline.plausibleMin, discipline.kind),
    max: formatMark(discipline.plausibleMax, discipline.kind),
  });
}
