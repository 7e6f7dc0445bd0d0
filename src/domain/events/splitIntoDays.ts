import sum from 'lodash/sum';
import type { CombinedEvent } from './types';

export type Day<T> = { dayNumber: number; firstIndex: number; rows: T[] };

/** Splits `rows`, which has one element per row of `event`, into the event's days. */
export function splitIntoDays<T>({ rowCountsByDay }: CombinedEvent, rows: T[]): Day<T>[] {
  return rowCountsByDay.map((rowCount, dayIndex) => {
    const firstIndex = sum(rowCountsByDay.slice(0, dayIndex));
    return {
      dayNumber: dayIndex + 1,
      firstIndex,
      rows: rows.slice(firstIndex, firstIndex + rowCount),
    };
  });
}
