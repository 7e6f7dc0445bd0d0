import type { CollectionName, CollectionValues } from '../storage/collections';
import type { CollectionStore, ManagedCollectionStore } from './createCollectionStore';

export type CollectionStores = {
  [Name in CollectionName]: CollectionStore<CollectionValues[Name]>;
};

export type ManagedCollectionStores = {
  [Name in CollectionName]: ManagedCollectionStore<CollectionValues[Name]>;
};
