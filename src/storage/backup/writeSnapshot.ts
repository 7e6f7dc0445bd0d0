import differenceWith from 'lodash/differenceWith';
import isEqual from 'lodash/isEqual';
import uniqWith from 'lodash/uniqWith';
import { exceedsValueLimit } from '../createRepository';
import type { TransactionalStore } from '../createTransactionalStore';
import { getCollectionKey, type StoredItem } from '../keys';
import { assignRecoveryKeys, readRecoveryValues } from '../recovery';
import type { Snapshot } from './Backup';
import { createEnvelopes } from './createEnvelopes';

/**
 * In one transaction, replaces the collections in `values` and adds `recovery` to the stored
 * recovery values. A recovery value that is too large to store remains only in its export file.
 */
export async function writeSnapshot(store: TransactionalStore, { values, recovery }: Snapshot) {
  const collectionItems = createEnvelopes(values).map(([name, envelope]): StoredItem => [
    getCollectionKey(name),
    JSON.stringify(envelope),
  ]);

  const storableValues = uniqWith(recovery, isEqual).filter(({ text }) => !exceedsValueLimit(text));
  const addedValues = differenceWith(storableValues, await readRecoveryValues(store), isEqual);
  const recoveryItems = assignRecoveryKeys(addedValues, await store.getAllKeys());

  await store.setItems([...collectionItems, ...recoveryItems]);
}
