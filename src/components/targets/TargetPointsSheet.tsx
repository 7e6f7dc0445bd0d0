import type { Mark } from '../../domain/marks/types';
import {
  findRequiredMark,
  getPointsRange,
  MAX_REALISTIC_POINTS,
} from '../../domain/scoring/findRequiredMark';
import type { ScoringParameters } from '../../domain/scoring/scoreMark';
import { t } from '../../i18n';
import { formatRowName } from '../../i18n/formatEquipment';
import { NumberSheet } from '../keypad/NumberSheet';

type TargetPointsSheetProps = { parameters: ScoringParameters; onSubmit: (mark: Mark) => void };

/** Asks for a row's target in points, and submits the mark that reaches them. */
export function TargetPointsSheet({ parameters, onSubmit }: TargetPointsSheetProps) {
  const { minPoints, maxPoints } = getPointsRange(parameters);

  function submitPoints(points: number) {
    const required = findRequiredMark(points, parameters);
    if (required.kind === 'mark') onSubmit(required.mark);
  }

  return (
    <NumberSheet
      title={t('calculator.targets.pointsTitle', { discipline: formatRowName(parameters) })}
      unit={t('calculator.columns.points')}
      hint={t('calculator.targets.pointsHint')}
      initialValue={null}
      min={minPoints + 1}
      max={Math.min(maxPoints, MAX_REALISTIC_POINTS)}
      onSubmit={submitPoints}
    />
  );
}
