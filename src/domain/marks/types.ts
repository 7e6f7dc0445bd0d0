/** A time in centiseconds or a distance in centimetres; always a positive integer. */
export type Mark = number;

export const MARK_STATUSES = ['NM', 'DNF', 'DQ', 'DNS'] as const;
export type MarkStatus = (typeof MARK_STATUSES)[number];

export type MeasuredEntry = { mark: Mark; isHandTimed?: boolean; enteredInches?: number };
export type MarkEntry = MeasuredEntry | { markStatus: MarkStatus };

export function isMeasured(entry: MarkEntry | undefined): entry is MeasuredEntry {
  return entry !== undefined && 'mark' in entry;
}

export function getMarkStatus(entry: MarkEntry | undefined): MarkStatus | null {
  return entry === undefined || isMeasured(entry) ? null : entry.markStatus;
}
