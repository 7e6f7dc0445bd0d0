import { useMemo } from 'react';
import useLatestCallback from 'use-latest-callback';
import { resolveScoringParameters } from '../data/resolveScoringParameters';
import { getCurrentDraft } from '../data/scorecards';
import type { CombinedEvent } from '../domain/events/types';
import { summarizeScorecard } from '../domain/scorecard/summarizeScorecard';
import type { Draft } from '../domain/scorecard/types';
import { useCollection, useCollectionSelector } from './useCollection';
import { useServices } from './useServices';
import { useStores } from './useStores';
import { useToday } from './useToday';

export type UpdateDraft = (getChanges: (current: Draft) => Partial<Draft>) => void;

/** Returns the draft of `event`, scored. A blank draft is not stored until it is changed. */
export function useDraft(event: CombinedEvent) {
  const { clock } = useServices();
  const { collections, toast } = useStores();
  const storedDraft = useCollectionSelector('drafts', (drafts) => drafts[event.id]);
  const profile = useCollection('profile');
  const today = useToday();

  const draft = useMemo(
    () => getCurrentDraft(storedDraft, event, profile, today),
    [storedDraft, event, profile, today],
  );
  const rowParameters = useMemo(
    () => resolveScoringParameters(event, draft.ageGrading),
    [event, draft.ageGrading],
  );
  const summary = useMemo(() => summarizeScorecard(draft, rowParameters), [draft, rowParameters]);

  const updateDraft = useLatestCallback<UpdateDraft>((getChanges) => {
    // A pending Undo would discard this change.
    toast.hideToast();
    collections.drafts.update((drafts) => {
      const current = getCurrentDraft(drafts[event.id], event, profile, today);
      const next = { ...current, ...getChanges(current), updatedAt: clock.getWallTimeMs() };
      return { ...drafts, [event.id]: next };
    });
  });

  return { draft, rowParameters, summary, updateDraft };
}
