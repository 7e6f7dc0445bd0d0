import type { TransactionalStore } from './createTransactionalStore';
import type { Collection } from './defineCollection';
import { NewerVersionError, parseEnvelope, serializeEnvelope } from './envelope';
import { getCollectionKey } from './keys';
import { findUnusedRecoveryKey } from './recovery';

/** Android writes a value over about 2 MB and then cannot read it. */
export const MAX_VALUE_BYTES = 1_900_000;

export type ReadError = 'corrupt' | 'read-failed' | 'newer-version';
export type WriteError = 'write-failed' | 'too-large';

/** Reads and writes one collection. No method rejects. */
export type Repository<T> = {
  read: () => Promise<{ value: T; error: ReadError | null }>;
  write: (value: T) => Promise<WriteError | null>;
  /** Returns the stored text that failed to parse, until it is copied to a recovery key. */
  getUnparsedText: () => string | null;
  /** Call after the stored value has been replaced or removed without `write`. */
  clearUnparsedText: () => void;
};

export function exceedsValueLimit(text: string): boolean {
  return new TextEncoder().encode(text).length > MAX_VALUE_BYTES;
}

export function createRepository<T>(
  name: string,
  collection: Collection<T>,
  store: TransactionalStore,
): Repository<T> {
  const key = getCollectionKey(name);
  let unparsedText: string | null = null;

  function parseText(text: string): { value: T; error: ReadError | null } {
    try {
      return { value: parseEnvelope(collection, JSON.parse(text)), error: null };
    } catch (error) {
      unparsedText = text;
      return {
        value: collection.emptyValue,
        error: error instanceof NewerVersionError ? 'newer-version' : 'corrupt',
      };
    }
  }

  async function copyToRecoveryKey(text: string) {
    const usedKeys = new Set(await store.getAllKeys());
    await store.setItem(findUnusedRecoveryKey(name, usedKeys), text);
  }

  return {
    async read() {
      try {
        const text = await store.getItem(key);
        unparsedText = null;
        return text === null ? { value: collection.emptyValue, error: null } : parseText(text);
      } catch {
        return { value: collection.emptyValue, error: 'read-failed' };
      }
    },

    async write(value) {
      try {
        const text = serializeEnvelope(collection, value);
        if (exceedsValueLimit(text)) return 'too-large';
        if (unparsedText !== null) await copyToRecoveryKey(unparsedText);
        unparsedText = null;
        await store.setItem(key, text);
        return null;
      } catch {
        return 'write-failed';
      }
    },

    getUnparsedText: () => unparsedText,

    clearUnparsedText() {
      unparsedText = null;
    },
  };
}
