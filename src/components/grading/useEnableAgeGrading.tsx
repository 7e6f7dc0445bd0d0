import { canGradeEvent } from '../../data/editions';
import type { CalendarDate } from '../../domain/dates';
import type { CombinedEvent } from '../../domain/events/types';
import { findGradingAge, type AgeGrading } from '../../domain/scoring/ageGrading';
import { useProfile } from '../../hooks/useProfile';
import { useOpenSheet } from '../../hooks/useSheet';
import { AgeGradingSheet } from './AgeGradingSheet';
import { AgeSheet } from './AgeSheet';

/**
 * Returns a function that turns grading on with the profile's age on `date` and default edition.
 * It asks for an age if the profile gives none, and for an edition if the default lacks a factor.
 */
export function useEnableAgeGrading(onChange: (ageGrading: AgeGrading | null) => void) {
  const openSheet = useOpenSheet();
  const dateOfBirth = useProfile((profile) => profile.dateOfBirth);
  const editionId = useProfile((profile) => profile.defaultEditionId);

  return (event: CombinedEvent, date: CalendarDate) => {
    function applyAge(age: number) {
      const ageGrading = { age, editionId };
      if (canGradeEvent(event, ageGrading)) onChange(ageGrading);
      else
        openSheet(<AgeGradingSheet event={event} initialValue={ageGrading} onSubmit={onChange} />);
    }

    const profileAge = findGradingAge(dateOfBirth, date);
    if (profileAge === null) openSheet(<AgeSheet initialAge={null} onSubmit={applyAge} />);
    else applyAge(profileAge);
  };
}
