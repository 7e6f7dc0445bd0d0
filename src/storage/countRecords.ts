import isEqual from 'lodash/isEqual';
import isObject from 'lodash/isObject';
import sumBy from 'lodash/sumBy';
import {
  COLLECTION_NAMES,
  collections,
  type CollectionName,
  type CollectionValues,
} from './collections';

export type RecordCounts = Partial<Record<CollectionName, number>>;

/**
 * Counts the elements of a list, or the keys of a map, whose `emptyValue` is `{}`. Any other value
 * is one record, or none while it equals `emptyValue`.
 */
export function countRecords(value: unknown, emptyValue: unknown): number {
  if (Array.isArray(value)) return value.length;
  if (isObject(value) && isEqual(emptyValue, {})) return Object.keys(value).length;
  return isEqual(value, emptyValue) ? 0 : 1;
}

/** A collection that is absent from `values` has no count. */
export function countAllRecords(values: Partial<CollectionValues>): RecordCounts {
  const names = COLLECTION_NAMES.filter((name) => values[name] !== undefined);
  return Object.fromEntries(
    names.map((name) => [name, countRecords(values[name], collections[name].emptyValue)]),
  );
}

/** Returns a lower bound on the records that are lost when `next` replaces `current`. */
export function countLostRecords(current: RecordCounts, next: RecordCounts): number {
  return sumBy(COLLECTION_NAMES, (name) => {
    const currentCount = current[name] ?? 0;
    return Math.max(currentCount - (next[name] ?? currentCount), 0);
  });
}
