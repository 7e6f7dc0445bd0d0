import { COLLECTION_NAMES, collections } from '../../src/storage/collections';
import { getSchemaVersion } from '../../src/storage/defineCollection';
import { getCollectionKey } from '../../src/storage/keys';
import type { SampleData } from './SampleData';

/** Returns the key-value pairs that the app would store for `values`. */
export function serializeData(values: SampleData): [key: string, text: string][] {
  return COLLECTION_NAMES.filter((name) => name in values).map((name) => [
    getCollectionKey(name),
    JSON.stringify({ version: getSchemaVersion(collections[name]), data: values[name] }),
  ]);
}
