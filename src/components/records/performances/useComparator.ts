import { useMemo } from 'react';
import { createComparator } from '../../../data/records/comparator';
import type { Comparator } from '../../../domain/records/performances';
import { useCollection } from '../../../hooks/useCollection';

export function useComparator(): Comparator {
  const profile = useCollection('profile');
  return useMemo(() => createComparator(profile), [profile]);
}
