import { findGradableAge } from '../../../data/competitions';
import {
  getRemainingCapacity,
  insertAthletes,
  removeAthlete,
  updateAthlete,
} from '../../../domain/competition/editCompetition';
import type { Athlete, AthleteDetails } from '../../../domain/competition/types';
import { useCollectionStore } from '../../../hooks/useCollection';
import { useServices } from '../../../hooks/useServices';
import { useShowToast } from '../../../hooks/useShowToast';
import { t } from '../../../i18n';
import { formatAthleteLimit } from '../formatCompetition';
import { useUpdateCompetition } from '../useCompetitions';

/** Each action returns false if it changed nothing. */
export function useAthleteActions(competitionId: string) {
  const { createId } = useServices();
  const showToast = useShowToast();
  const store = useCollectionStore('competitions');
  const updateCompetition = useUpdateCompetition(competitionId);

  /** Reads the store when called, because the field or the edition can change before an Undo. */
  function insertWithinLimit(athletes: Athlete[], index?: number): boolean {
    const competition = store.getState().value.find(({ id }) => id === competitionId);
    if (!competition) return false;
    if (athletes.length > getRemainingCapacity(competition)) {
      showToast({ message: formatAthleteLimit(competition), isError: true });
      return false;
    }
    const gradableAthletes = athletes.map((athlete) => ({
      ...athlete,
      age: findGradableAge(competition, athlete.age),
    }));
    return updateCompetition((current) => insertAthletes(current, gradableAthletes, index));
  }

  function addAthletes(detailsList: AthleteDetails[]): boolean {
    return insertWithinLimit(
      detailsList.map((details) => ({ ...details, id: createId(), entries: {} })),
    );
  }

  function editAthlete(athleteId: string, details: AthleteDetails): boolean {
    return updateCompetition((current) => updateAthlete(current, athleteId, () => details));
  }

  /** Undo restores `athlete` at `index`. */
  function deleteAthlete(athlete: Athlete, index: number): boolean {
    if (!updateCompetition((current) => removeAthlete(current, athlete.id))) return false;
    showToast({
      message: t('competitions.athletes.deleted', { name: athlete.name }),
      onUndo: () => insertWithinLimit([athlete], index),
    });
    return true;
  }

  return { addAthletes, editAthlete, deleteAthlete };
}
