import {
  COLLECTION_NAMES,
  collections,
  type CollectionName,
  type CollectionValues,
} from '../collections';
import { createEnvelope, type Envelope } from '../envelope';

/** Returns the name and stored form of each collection in `values`, in registry order. */
export function createEnvelopes(values: Partial<CollectionValues>): [CollectionName, Envelope][] {
  return COLLECTION_NAMES.flatMap(<Name extends CollectionName>(name: Name) => {
    const data: CollectionValues[Name] | undefined = values[name];
    return data === undefined ? [] : [[name, createEnvelope(collections[name], data)]];
  });
}
