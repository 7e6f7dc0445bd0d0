export const RECOVERY_KEY_PREFIX = 'tallymark/recovery/';
export const ROLLBACK_KEY_PREFIX = 'tallymark/rollback/';
/** Exists only during a transaction, and lists the keys that it changes, one per line. */
export const JOURNAL_KEY = 'tallymark/transaction/journal';

export type StoredItem = [key: string, text: string];

export function getCollectionKey(collectionName: string): string {
  return `tallymark/${collectionName}`;
}

export function getRecoveryKey(collectionName: string, index: number): string {
  return `${RECOVERY_KEY_PREFIX}${collectionName}/${index}`;
}

export function getRollbackKey(key: string): string {
  return `${ROLLBACK_KEY_PREFIX}${key}`;
}
