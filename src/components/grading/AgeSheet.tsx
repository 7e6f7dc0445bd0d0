import { MAX_GRADING_AGE, MIN_GRADING_AGE } from '../../domain/scoring/ageGrading';
import { t } from '../../i18n';
import { NumberSheet } from '../keypad/NumberSheet';

type AgeSheetProps = { initialAge: number | null; onSubmit: (age: number) => void };

export function AgeSheet({ initialAge, onSubmit }: AgeSheetProps) {
  return (
    <NumberSheet
      title={t('grading.age')}
      unit={t('grading.ageUnit')}
      hint={t('grading.ageHint')}
      initialValue={initialAge}
      min={MIN_GRADING_AGE}
      max={MAX_GRADING_AGE}
      onSubmit={onSubmit}
    />
  );
}
