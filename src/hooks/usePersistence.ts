import { useEffect, useState } from 'react';
import type { Stores } from '../stores/createStores';
import { useAppStateListener } from './useAppStateListener';

/** Synchronizes storage at launch and on each app state change. Returns true once loaded. */
export function usePersistence({ synchronize }: Stores): boolean {
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    void synchronize().then(() => setIsLoaded(true));
  }, [synchronize]);

  useAppStateListener(() => void synchronize());

  return isLoaded;
}
