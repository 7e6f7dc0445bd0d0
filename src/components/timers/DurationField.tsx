import { formatDuration } from '../../domain/timers/duration';
import { useOpenSheet } from '../../hooks/useSheet';
import type { FieldProps } from '../forms/Field';
import { PickerField } from '../forms/PickerField';
import { DurationSheet, type DurationSheetProps } from './DurationSheet';

type DurationFieldProps = FieldProps &
  Pick<DurationSheetProps, 'min' | 'max' | 'onClear'> & {
    value: number | null;
    onChange: (durationS: number) => void;
    placeholder?: string;
    testID?: string;
  };

/** A form field whose value, in whole seconds, is entered with the app's keypad. */
export function DurationField({ value, min, max, onChange, ...fieldProps }: DurationFieldProps) {
  const openSheet = useOpenSheet();
  return (
    <PickerField
      {...fieldProps}
      icon="keypad-outline"
      valueText={value === null ? null : formatDuration(value)}
      onPress={() =>
        openSheet(
          <DurationSheet
            title={fieldProps.label}
            initialValue={value}
            min={min}
            max={max}
            onSubmit={onChange}
            onClear={fieldProps.onClear}
          />,
        )
      }
    />
  );
}
