import type { CalendarDate } from '../../src/domain/dates';
import type { CollectionValues } from '../../src/storage/collections';

export const SAMPLE_SIZES = ['sample', 'large'] as const;

export type SampleOptions = {
  /** `sample` is one athlete's usual data; `large` is ten times a usual career. */
  size: (typeof SAMPLE_SIZES)[number];
  today: CalendarDate;
};

export type SampleData = Partial<CollectionValues>;
