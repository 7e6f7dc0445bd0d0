import {
  COLLECTION_NAMES,
  collections,
  type CollectionName,
  type CollectionValues,
} from '../collections';
import { getSchemaVersion } from '../defineCollection';
import type { Envelope } from '../envelope';

/** Returns the name and stored form of each collection in `values`, in registry order. */
export function createEnvelopes(values: Partial<CollectionValues>): [CollectionName, Envelope][] {
  return COLLECTION_NAMES.filter((name) => values[name] !== undefined).map((name) => [
    name,
    { version: getSchemaVersion(collections[name]), data: values[name] },
  ]);
}
