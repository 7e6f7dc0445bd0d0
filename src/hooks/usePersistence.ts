import { useEffect, useState } from 'react';
import type { CollectionName } from '../storage/collections';
import type { Stores } from '../stores/createStores';
import { useAppStateListener } from './useAppStateListener';

/** Home's layout depends on these, and their size does not grow with use. */
const LAUNCH_COLLECTION_NAMES: CollectionName[] = ['profile', 'drafts', 'stopwatch', 'intervalRun'];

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
