import { MAX_DISTANCE_M } from '../../../domain/training/limits';
import { t } from '../../../i18n';
import { NumberSheet } from '../../keypad/NumberSheet';

type DistanceSheetProps = {
  title: string;
  initialValue: number;
  onSubmit: (distanceM: number) => void;
};

export function DistanceSheet(props: DistanceSheetProps) {
  return (
    <NumberSheet unit={t('training.fields.distanceM')} min={1} max={MAX_DISTANCE_M} {...props} />
  );
}
