import isEqual from 'lodash/isEqual';
import isObject from 'lodash/isObject';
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
