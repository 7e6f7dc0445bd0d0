import type { Identified } from '../domain/lists';

/** Indexes `records` by id. `get` throws on an unknown id, naming it as `idName`. */
export function createLookup<T extends Identified>(idName: string, records: T[]) {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  return {
    has: (id: string): boolean => recordsById.has(id),
    get: (id: string): T => {
      const record = recordsById.get(id);
      if (!record) throw new Error(`Unknown ${idName} "${id}"`);
      return record;
    },
  };
}
