import { memo } from 'react';
import { resolveScoringParameters } from '../../data/resolveScoringParameters';
import type { CombinedEvent } from '../../domain/events/types';
import type { Scorecard } from '../../domain/scorecard/types';
import { useOpenSheet } from '../../hooks/useSheet';
import { t } from '../../i18n';
import { formatRowName } from '../../i18n/formatEquipment';
import { formatEventTitle } from '../../i18n/formatText';
import { ChipGroup } from '../common/ChipGroup';
import { Stack } from '../common/Layout';
import { EventPickerSheet } from '../events/EventPickerSheet';
import { PickerButton } from '../forms/PickerField';

type DisciplinePickerProps = Pick<Scorecard, 'ageGrading'> & {
  event: CombinedEvent;
  rowIndex: number;
  onEventChange: (event: CombinedEvent) => void;
  onRowChange: (rowIndex: number) => void;
};

/** Pass stable callbacks, so that typing does not re-render it. */
export const DisciplinePicker = memo(function DisciplinePicker({
  event,
  ageGrading,
  rowIndex,
  onEventChange,
  onRowChange,
}: DisciplinePickerProps) {
  const openSheet = useOpenSheet();
  return (
    <Stack $gap="xs">
      <PickerButton
        testID="reverse-event"
        label={t('reverse.event')}
        valueText={formatEventTitle(event)}
        onPress={() => openSheet(<EventPickerSheet onSelect={onEventChange} />)}
      />
      <ChipGroup
        key={event.id}
        label={t('calculator.columns.discipline')}
        options={resolveScoringParameters(event, ageGrading).map((row, value) => ({
          value,
          label: formatRowName(row),
          testID: `discipline-${row.discipline.id}`,
        }))}
        value={rowIndex}
        onChange={onRowChange}
      />
    </Stack>
  );
});
