import union from 'lodash/union';
import { useEffect } from 'react';
import { useCollectionStore } from './useCollection';

const MAX_RECENT_EVENT_COUNT = 3;

/** Moves `eventId` to the front of the recent events. */
export function useRecentEvent(eventId: string) {
  const store = useCollectionStore('recentEventIds');
  useEffect(() => {
    store.update((eventIds) => union([eventId], eventIds).slice(0, MAX_RECENT_EVENT_COUNT));
  }, [store, eventId]);
}
