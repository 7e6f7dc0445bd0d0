import noop from 'lodash/noop';
import type { KeyValueStore } from '../services/KeyValueStore';
import { getRollbackKey, JOURNAL_KEY, ROLLBACK_KEY_PREFIX, type StoredItem } from './keys';

export type TransactionalStore = Pick<KeyValueStore, 'getItem' | 'setItem' | 'getAllKeys'> & {
  /** Writes all of `items` or none, even if the app is killed. No other call may overlap it. */
  setItems: (items: StoredItem[]) => Promise<void>;
  removeAllItems: () => Promise<void>;
};

/**
 * Adds an undo journal to `store`. Every read and write first rolls back an interrupted
 * transaction, and rejects if the rollback fails.
 */
export function createTransactionalStore(store: KeyValueStore): TransactionalStore {
  /** Null while the journal may exist and no rollback is in progress. */
  let rollback: Promise<void> | null = null;

  async function copyItem(sourceKey: string, targetKey: string) {
    const text = await store.getItem(sourceKey);
    if (text !== null) await store.setItem(targetKey, text);
  }

  async function beginTransaction(keys: string[]) {
    await store.multiRemove(keys.map(getRollbackKey));
    for (const key of keys) await copyItem(key, getRollbackKey(key));
    await store.setItem(JOURNAL_KEY, keys.join('\n'));
  }

  async function removeRollbackCopies() {
    const keys = (await store.getAllKeys()).filter((key) => key.startsWith(ROLLBACK_KEY_PREFIX));
    if (keys.length > 0) await store.multiRemove(keys);
  }

  async function rollBackOpenTransaction() {
    const keys = (await store.getItem(JOURNAL_KEY))?.split('\n');
    if (keys) {
      // Removing first frees the space that the previous values need on a full disk.
      await store.multiRemove(keys);
      for (const key of keys) await copyItem(getRollbackKey(key), key);
      await store.removeItem(JOURNAL_KEY);
    }
    // Without a journal the copies are never read, so their removal can wait for the next launch.
    await removeRollbackCopies().catch(noop);
  }

  function ensureConsistency(): Promise<void> {
    rollback ??= rollBackOpenTransaction().catch((error: unknown) => {
      rollback = null;
      throw error;
    });
    return rollback;
  }

  async function setItems(items: StoredItem[]) {
    await ensureConsistency();
    try {
      await beginTransaction(items.map(([key]) => key));
      for (const [key, text] of items) await store.setItem(key, text);
      await store.removeItem(JOURNAL_KEY);
    } finally {
      rollback = null;
      // The next read or write retries a failed rollback.
      await ensureConsistency().catch(noop);
    }
  }

  async function removeAllItems() {
    const keys = await store.getAllKeys();
    if (keys.length > 0) await store.multiRemove(keys);
  }

  return {
    getItem: (key) => ensureConsistency().then(() => store.getItem(key)),
    setItem: (key, text) => ensureConsistency().then(() => store.setItem(key, text)),
    getAllKeys: () => ensureConsistency().then(() => store.getAllKeys()),
    setItems,
    removeAllItems,
  };
}
