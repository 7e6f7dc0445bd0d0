import type { ComponentType } from 'react';
import type { CalendarDate } from '../domain/dates';

export type DatePickerProps = {
  value: CalendarDate;
  minimumDate: CalendarDate;
  maximumDate: CalendarDate;
  /** Starts with the year, for a date that is far from `value`, such as a date of birth. */
  isYearFirst: boolean;
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange: (date: CalendarDate) => void;
};

/** Android's picker is a dialog of its own; iOS's is a view that the app puts in a sheet. */
export type DatePicker =
  | { presentation: 'dialog'; openDialog: (props: DatePickerProps) => void }
  | { presentation: 'view'; PickerView: ComponentType<DatePickerProps> };
