import { getEvent } from '../../../data/events';
import { useOpenSheet } from '../../../hooks/useSheet';
import { t } from '../../../i18n';
import { formatEventTitle } from '../../../i18n/formatText';
import { EventPickerSheet } from '../../events/EventPickerSheet';
import { PickerField } from '../../forms/PickerField';

type EventFieldProps = {
  value: string | null;
  onChange: (eventId: string) => void;
  /** Makes the field optional. */
  onClear?: () => void;
};

export function EventField({ value, onChange, onClear }: EventFieldProps) {
  const openSheet = useOpenSheet();
  return (
    <PickerField
      testID="record-event"
      label={t('records.fields.event')}
      placeholder={t('events.chooseEvent')}
      isOptional={onClear !== undefined}
      valueText={value && formatEventTitle(getEvent(value))}
      onPress={() => openSheet(<EventPickerSheet onSelect={({ id }) => onChange(id)} />)}
      onClear={onClear}
    />
  );
}
