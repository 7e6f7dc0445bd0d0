import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import type { Draft } from './types';

type DraftsByEventId = Record<string, Draft>;

function mergeDraft(stored: Draft | undefined, unsaved: Draft): Draft {
  if (!stored) return unsaved;
  return {
    ...unsaved,
    entries: { ...stored.entries, ...unsaved.entries },
    targets: { ...stored.targets, ...unsaved.targets },
    targetInches: {
      ...omit(stored.targetInches, Object.keys(unsaved.targets)),
      ...unsaved.targetInches,
    },
    targetTotal: unsaved.targetTotal ?? stored.targetTotal,
    ageGrading: unsaved.ageGrading ?? stored.ageGrading,
  };
}

/** Combines drafts row by row; where both have a value, `unsaved` takes precedence. */
export function mergeDrafts(stored: DraftsByEventId, unsaved: DraftsByEventId): DraftsByEventId {
  return { ...stored, ...mapValues(unsaved, (draft) => mergeDraft(stored[draft.eventId], draft)) };
}
