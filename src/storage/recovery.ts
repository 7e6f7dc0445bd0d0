import type { TransactionalStore } from './createTransactionalStore';
import { getRecoveryKey, RECOVERY_KEY_PREFIX, type StoredItem } from './keys';

/** Text of the named collection that the app cannot load, kept verbatim for manual repair. */
export type RecoveryValue = { collection: string; text: string };

/** Assigns each of `values` a recovery key that is not in `usedKeys`. */
export function assignRecoveryKeys(
  values: RecoveryValue[],
  usedKeys: readonly string[],
): StoredItem[] {
  const keys = new Set(usedKeys);
  return values.map(({ collection, text }) => {
    const key = findUnusedRecoveryKey(collection, keys);
    keys.add(key);
    return [key, text];
  });
}

export function findUnusedRecoveryKey(collectionName: string, usedKeys: Set<string>): string {
  let index = 0;
  while (usedKeys.has(getRecoveryKey(collectionName, index))) index += 1;
  return getRecoveryKey(collectionName, index);
}

export async function readRecoveryValues(store: TransactionalStore): Promise<RecoveryValue[]> {
  const keys = (await store.getAllKeys()).filter((key) => key.startsWith(RECOVERY_KEY_PREFIX));
  return Promise.all(
    keys.sort().map(async (key) => ({
      collection: key.slice(RECOVERY_KEY_PREFIX.length, key.lastIndexOf('/')),
      text: (await store.getItem(key)) ?? '',
    })),
  );
}
