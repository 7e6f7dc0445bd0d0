import type { CombinedEvent } from '../../domain/events/types';
import { useDraft } from '../../hooks/useDraft';
import { useOpenSheet } from '../../hooks/useSheet';
import { t } from '../../i18n';
import { Chip } from '../common/Chip';
import { FillTargetsSheet } from './FillTargetsSheet';
import { TargetTotalSheet } from './TargetTotalSheet';

export function TargetChips({ event }: { event: CombinedEvent }) {
  const openSheet = useOpenSheet();
  const { summary, updateDraft } = useDraft(event);
  const { targetTotal } = summary;

  const totalSheet = (
    <TargetTotalSheet
      event={event}
      hint={t('calculator.targets.totalHint')}
      onSubmit={(value) => updateDraft(() => ({ targetTotal: value }))}
      onClear={() => updateDraft(() => ({ targetTotal: null }))}
    />
  );

  return (
    <>
      <Chip
        testID="target-total"
        role="button"
        label={
          targetTotal === null
            ? t('calculator.targets.total')
            : t('calculator.targets.chip', { targetTotal })
        }
        isSelected={targetTotal !== null}
        onPress={() => openSheet(totalSheet)}
      />
      <Chip
        testID="fill-targets"
        role="button"
        label={t('calculator.targets.fill')}
        isSelected={false}
        onPress={() => openSheet(<FillTargetsSheet event={event} />)}
      />
    </>
  );
}
