import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { CollectionName } from '../storage/collections';
import type { Stores } from '../stores/createStores';
import { useAppStateListener } from './useAppStateListener';
import { useStores } from './useStores';

/** Home and the calculators depend on these, and their size does not grow with use. */
const LAUNCH_COLLECTION_NAMES: CollectionName[] = [
  'profile',
  'drafts',
  'recentEventIds',
  'stopwatch',
  'intervalRun',
];

/**
 * Loads the collections that the first screen needs, and returns true once they are loaded.
 * Also synchronizes storage on each app state change.
 */
export function usePersistence({ loadCollections, synchronizeStorage }: Stores): boolean {
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    void loadCollections(LAUNCH_COLLECTION_NAMES).then(() => setIsLoaded(true));
  }, [loadCollections]);

  useAppStateListener(() => void synchronizeStorage());

  return isLoaded;
}

export function useIsFirstLoadComplete(): boolean {
  return useStore(useStores().firstLoad, (state) => state.isComplete);
}
