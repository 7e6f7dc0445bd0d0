import type { Competition } from '../../domain/competition/types';
import { useCollectionSelector, useCollectionStore } from '../../hooks/useCollection';

/** Returns the current version of `competition` to a sheet, whose props are fixed. */
export function useStoredCompetition(competition: Competition): Competition {
  return useCollectionSelector(
    'competitions',
    (competitions) => competitions.find(({ id }) => id === competition.id) ?? competition,
  );
}

/** The returned function returns false if the collection is read-only. */
export function useUpdateCompetition(competitionId: string) {
  const store = useCollectionStore('competitions');
  return (getChanges: (current: Competition) => Partial<Competition>) =>
    store.update((competitions) =>
      competitions.map((current) =>
        current.id === competitionId ? { ...current, ...getChanges(current) } : current,
      ),
    );
}
