import { useMemo } from 'react';
import useLatestCallback from 'use-latest-callback';
import { resolveScoringParameters } from '../data/resolveScoringParameters';
import { findDefaultAgeGrading } from '../data/scorecards';
import type { CombinedEvent } from '../domain/events/types';
import { createDraft } from '../domain/scorecard/editScorecard';
import { summarizeScorecard } from '../domain/scorecard/summarizeScorecard';
import type { Draft } from '../domain/scorecard/types';
import { useCollection, useCollectionSelector, useCollectionStore } from './useCollection';
import { useServices } from './useServices';
import { useToday } from './useToday';

/** Returns the draft of `event`, scored. A blank draft is not stored until it is changed. */
export function useDraft(event: CombinedEvent) {
  const { clock } = useServices();
  const store = useCollectionStore('drafts');
  const storedDraft = useCollectionSelector('drafts', (drafts) => drafts[event.id]);
  const profile = useCollection('profile');
  const today = useToday();

  const blankDraft = useMemo(
    () => ({
      ...createDraft(event.id, today),
      ageGrading: findDefaultAgeGrading(event, profile, today),
    }),
    [event, profile, today],
  );
  const draft = storedDraft ?? blankDraft;

  const rowParameters = useMemo(
    () => resolveScoringParameters(event, draft.ageGrading),
    [event, draft.ageGrading],
  );
  const summary = useMemo(() => summarizeScorecard(draft, rowParameters), [draft, rowParameters]);

  const updateDraft = useLatestCallback((getChanges: (current: Draft) => Partial<Draft>) => {
    store.update((drafts) => {
      const current = drafts[event.id] ?? blankDraft;
      const next = { ...current, ...getChanges(current), updatedAt: clock.getWallTimeMs() };
      return { ...drafts, [event.id]: next };
    });
  });

  return { draft, rowParameters, summary, updateDraft };
}
