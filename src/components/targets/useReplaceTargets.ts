import type { CombinedEvent } from '../../domain/events/types';
import type { Scorecard } from '../../domain/scorecard/types';
import { useDraft } from '../../hooks/useDraft';
import { useShowToast } from '../../hooks/useShowToast';

/** Returns a function that replaces the draft's targets and shows `message` with Undo. */
export function useReplaceTargets(event: CombinedEvent) {
  const showToast = useShowToast();
  const { draft, updateDraft } = useDraft(event);
  const previous = { targets: draft.targets, targetTotal: draft.targetTotal };

  return (next: Pick<Scorecard, 'targets' | 'targetTotal'>, message: string) => {
    updateDraft(() => next);
    showToast({ message, onUndo: () => updateDraft(() => previous) });
  };
}
