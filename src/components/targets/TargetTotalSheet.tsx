import sumBy from 'lodash/sumBy';
import type { CombinedEvent } from '../../domain/events/types';
import { getPointsRange } from '../../domain/scoring/findRequiredMark';
import { useDraft } from '../../hooks/useDraft';
import { t } from '../../i18n';
import { NumberSheet } from '../keypad/NumberSheet';

const MAX_POINTS_PER_ROW = 2000;

type TargetTotalSheetProps = {
  event: CombinedEvent;
  hint: string;
  onSubmit: (targetTotal: number) => void;
  onClear?: () => void;
};

/** Accepts only a total that the event's tables can reach. */
export function TargetTotalSheet({ event, ...sheetProps }: TargetTotalSheetProps) {
  const { summary, rowParameters } = useDraft(event);
  return (
    <NumberSheet
      {...sheetProps}
      title={t('calculator.targets.total')}
      unit={t('calculator.columns.points')}
      initialValue={summary.targetTotal}
      min={1}
      max={sumBy(rowParameters, (row) =>
        Math.min(getPointsRange(row).maxPoints, MAX_POINTS_PER_ROW),
      )}
    />
  );
}
