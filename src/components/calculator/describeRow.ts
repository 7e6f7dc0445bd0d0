import { formatMark } from '../../domain/marks/formatMark';
import { findImperialText } from '../../domain/marks/imperial';
import { isMeasured, type MarkEntry } from '../../domain/marks/types';
import type { UnitSystem } from '../../domain/profile';
import { correctMark, gradeMark, type ScoringParameters } from '../../domain/scoring/scoreMark';
import { t } from '../../i18n';
import { formatEquipment } from '../../i18n/formatEquipment';
import { joinDetails } from '../../i18n/formatText';

function formatScoringSteps(
  entry: MarkEntry | undefined,
  parameters: ScoringParameters,
): string | null {
  const { kind } = parameters.discipline;
  const factor = parameters.ageFactor?.toFixed(4);
  if (!isMeasured(entry)) return factor ? t('calculator.row.factor', { factor }) : null;

  const correctedMark = correctMark(entry.mark, parameters, entry.isHandTimed);
  const corrected = correctedMark === entry.mark ? '' : formatMark(correctedMark, kind);
  if (!factor) return corrected ? t('calculator.row.scoredAs', { corrected }) : null;

  const graded = formatMark(gradeMark(entry.mark, parameters, entry.isHandTimed), kind);
  return t('calculator.row.graded', { corrected, factor, graded }).trimStart();
}

/** Lists what an athlete needs to trace a score: feet and inches, equipment and each adjustment. */
export function describeRow(
  entry: MarkEntry | undefined,
  parameters: ScoringParameters,
  units: UnitSystem,
): string {
  return joinDetails(
    isMeasured(entry) && findImperialText(entry, parameters.discipline, units),
    parameters.equipment && formatEquipment(parameters.equipment, units),
    formatScoringSteps(entry, parameters),
  );
}
