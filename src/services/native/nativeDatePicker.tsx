import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { parseCalendarDate, toCalendarDate } from '../../domain/dates';
import type { DatePicker, DatePickerProps } from '../DatePicker';

function toNativeProps({ value, minimumDate, maximumDate, onChange }: DatePickerProps) {
  return {
    value: parseCalendarDate(value),
    minimumDate: parseCalendarDate(minimumDate),
    maximumDate: parseCalendarDate(maximumDate),
    onValueChange: (_event: unknown, date: Date) => onChange(toCalendarDate(date)),
  };
}

function openAndroidDialog(props: DatePickerProps) {
  DateTimePickerAndroid.open({ ...toNativeProps(props), startOnYearSelection: props.isYearFirst });
}

function IosPickerView(props: DatePickerProps) {
  return (
    <DateTimePicker
      {...toNativeProps(props)}
      mode="date"
      display={props.isYearFirst ? 'spinner' : 'inline'}
      themeVariant={props.colorScheme}
      accentColor={props.accentColor}
    />
  );
}

export const nativeDatePicker: DatePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', openDialog: openAndroidDialog }
    : { presentation: 'view', PickerView: IosPickerView };
