import compact from 'lodash/compact';
import { formatEntry } from '../domain/marks/formatMark';
import { findImperialText } from '../domain/marks/imperial';
import { isMeasured, type MarkEntry } from '../domain/marks/types';
import type { UnitSystem } from '../domain/profile';
import type { ScoringParameters } from '../domain/scoring/scoreMark';
import { formatRowName } from './formatEquipment';
import { BLANK_TEXT } from './formatText';
import { t } from '.';

type ScoredEntry = { parameters: ScoringParameters; entry: MarkEntry; points: number | null };

/** Formats one line of shared results: "Long jump: 7.01 / 23′ 0″ (816)". */
export function formatMarkLine(
  { parameters, entry, points }: ScoredEntry,
  units: UnitSystem,
): string {
  const { discipline } = parameters;
  const markTexts = compact([
    formatEntry(entry, discipline.kind),
    isMeasured(entry) && findImperialText(entry, discipline, units),
  ]);
  return t('calculator.share.row', {
    discipline: formatRowName(parameters),
    mark: markTexts.join(' / '),
    points: points ?? BLANK_TEXT,
  });
}
