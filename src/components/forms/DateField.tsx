import { useState, type ComponentType } from 'react';
import { useTheme } from 'styled-components/native';
import type { CalendarDate } from '../../domain/dates';
import { useServices } from '../../hooks/useServices';
import { useCloseSheet, useOpenSheet } from '../../hooks/useSheet';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/formatText';
import type { DatePickerProps } from '../../services/DatePicker';
import { Button } from '../common/Button';
import { Stack } from '../common/Layout';
import { Sheet } from '../sheets/Sheet';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

type DateSheetProps = DatePickerProps & {
  title: string;
  PickerView: ComponentType<DatePickerProps>;
};

function DateSheet({ title, PickerView, value, onChange, ...pickerProps }: DateSheetProps) {
  const closeSheet = useCloseSheet();
  const [date, setDate] = useState(value);

  function submitDate() {
    closeSheet();
    onChange(date);
  }

  return (
    <Sheet
      title={title}
      footer={<Button testID="date-submit" label={t('common.done')} onPress={submitDate} />}
    >
      <Stack $align="center">
        <PickerView {...pickerProps} value={date} onChange={setDate} />
      </Stack>
    </Sheet>
  );
}

type DateFieldProps = FieldProps &
  Partial<Pick<DatePickerProps, 'minimumDate' | 'maximumDate' | 'isYearFirst'>> & {
    value: CalendarDate | null;
    onChange: (date: CalendarDate) => void;
    onClear?: () => void;
    placeholder?: string;
    testID?: string;
  };

export function DateField({
  value,
  onChange,
  minimumDate = '1900-01-01',
  maximumDate = '2100-12-31',
  isYearFirst = false,
  ...fieldProps
}: DateFieldProps) {
  const { datePicker } = useServices();
  const { scheme, colors } = useTheme();
  const openSheet = useOpenSheet();
  const today = useToday();

  function openPicker() {
    const pickerProps: DatePickerProps = {
      value: value ?? (today < minimumDate ? minimumDate : today),
      minimumDate,
      maximumDate,
      isYearFirst,
      colorScheme: scheme,
      accentColor: colors.accentText,
      onChange,
    };
    if (datePicker.presentation === 'dialog') {
      datePicker.openDialog(pickerProps);
    } else {
      openSheet(
        <DateSheet title={fieldProps.label} PickerView={datePicker.PickerView} {...pickerProps} />,
      );
    }
  }

  return (
    <PickerField
      {...fieldProps}
      icon="calendar-outline"
      valueText={value && formatDate(value)}
      onPress={openPicker}
    />
  );
}
