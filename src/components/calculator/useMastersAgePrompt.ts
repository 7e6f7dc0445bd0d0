import { useEffect, useEffectEvent } from 'react';
import type { CombinedEvent } from '../../domain/events/types';
import { hasEntries } from '../../domain/scorecard/editScorecard';
import { useEnableAgeGrading } from '../grading/useEnableAgeGrading';
import type { ScorecardEntry } from './useScorecardEntry';

/** Turns grading on when a masters event opens with a blank, ungraded draft. */
export function useMastersAgePrompt(event: CombinedEvent, { draft, updateDraft }: ScorecardEntry) {
  const enableAgeGrading = useEnableAgeGrading((ageGrading) => updateDraft(() => ({ ageGrading })));

  const handleOpen = useEffectEvent(() => {
    if (event.category === 'masters' && !draft.ageGrading && !hasEntries(draft)) {
      enableAgeGrading(event, draft.date);
    }
  });
  useEffect(() => handleOpen(), []);
}
