import mapValues from 'lodash/mapValues';
import { replaceProfileAge } from '../../data/scorecards';
import type { CalendarDate } from '../../domain/dates';
import type { Draft } from '../../domain/scorecard/types';
import { findGradingAge } from '../../domain/scoring/ageGrading';
import { useCollectionStore } from '../../hooks/useCollection';
import { useProfile, useUpdateProfile } from '../../hooks/useProfile';

/** Returns a setter that also corrects the age of each unsaved draft graded by the previous date. */
export function useSetDateOfBirth() {
  const previousDate = useProfile((profile) => profile.dateOfBirth);
  const updateProfile = useUpdateProfile();
  const draftStore = useCollectionStore('drafts');

  return (dateOfBirth: CalendarDate) => {
    function correctAge(draft: Draft): Draft {
      if (draft.resultSetId !== null) return draft;
      const previousAge = findGradingAge(previousDate, draft.date);
      return replaceProfileAge(draft, previousAge, findGradingAge(dateOfBirth, draft.date));
    }

    if (updateProfile({ dateOfBirth }))
      draftStore.update((drafts) => mapValues(drafts, correctAge));
  };
}
