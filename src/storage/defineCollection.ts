import type { GenericSchema } from 'valibot';

export type Migration = (data: unknown) => unknown;

export type Collection<T> = {
  /** Checks structure and ids only. Limits on what a user may type belong in the form's schema. */
  schema: GenericSchema<unknown, T>;
  emptyValue: NoInfer<T>;
  /** `migrations[n]` converts data of version `n + 1` to version `n + 2`. */
  migrations?: Migration[];
  /**
   * A collection that defines this accepts changes in memory while its stored value is unreadable.
   * The function combines those changes with the stored value once a read succeeds.
   */
  mergeUnsaved?: (storedValue: NoInfer<T>, unsavedValue: NoInfer<T>) => NoInfer<T>;
};

/** Infers the value type from `collection.schema`. */
export function defineCollection<T>(collection: Collection<T>): Collection<T> {
  return collection;
}

export function getSchemaVersion({ migrations = [] }: { migrations?: Migration[] }): number {
  return migrations.length + 1;
}
