import type { KeyValueStore } from '../services/KeyValueStore';
import type { Collection } from './defineCollection';
import { createEnvelope, NewerVersionError, parseEnvelope } from './envelope';
import { getCollectionKey, getRecoveryKey } from './keys';

/** Android writes a value over about 2 MB and then cannot read it. */
export const MAX_VALUE_BYTES = 1_900_000;

export type ReadError = 'corrupt' | 'read-failed' | 'newer-version';
export type WriteError = 'write-failed' | 'too-large';

/** Reads and writes one collection. Neither method rejects. */
export type Repository<T> = {
  read: () => Promise<{ value: T; error: ReadError | null }>;
  write: (value: T) => Promise<WriteError | null>;
};

export function createRepository<T>(
  name: string,
  collection: Collection<T>,
  keyValueStore: KeyValueStore,
): Repository<T> {
  const key = getCollectionKey(name);
  /** The stored text that failed to parse, until it is copied to a recovery key. */
  let corruptText: string | null = null;

  function parseText(text: string): { value: T; error: ReadError | null } {
    try {
      return { value: parseEnvelope(collection, JSON.parse(text)), error: null };
    } catch (error) {
      if (error instanceof NewerVersionError) {
        return { value: collection.emptyValue, error: 'newer-version' };
      }
      corruptText = text;
      return { value: collection.emptyValue, error: 'corrupt' };
    }
  }

  async function copyToRecoveryKey(text: string) {
    const usedKeys = await keyValueStore.getAllKeys();
    let index = 0;
    while (usedKeys.includes(getRecoveryKey(name, index))) index += 1;
    await keyValueStore.setItem(getRecoveryKey(name, index), text);
  }

  return {
    async read() {
      try {
        const text = await keyValueStore.getItem(key);
        corruptText = null;
        return text === null ? { value: collection.emptyValue, error: null } : parseText(text);
      } catch {
        return { value: collection.emptyValue, error: 'read-failed' };
      }
    },

    async write(value) {
      const text = JSON.stringify(createEnvelope(collection, value));
      if (new TextEncoder().encode(text).length > MAX_VALUE_BYTES) return 'too-large';
      try {
        if (corruptText !== null) await copyToRecoveryKey(corruptText);
        corruptText = null;
        await keyValueStore.setItem(key, text);
        return null;
      } catch {
        return 'write-failed';
      }
    },
  };
}
