import { useMemo } from 'react';
import { getEventResultSets } from '../domain/scorecard/resultSets';
import type { ResultSet } from '../domain/scorecard/types';
import { useCollection } from './useCollection';

/** Returns the saved sets of `eventId`, latest first. */
export function useResultSets(eventId: string): ResultSet[] {
  const resultSets = useCollection('resultSets');
  return useMemo(() => getEventResultSets(resultSets, eventId), [resultSets, eventId]);
}
