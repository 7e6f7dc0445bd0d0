import type { CombinedEvent } from '../../domain/events/types';
import type { RowTargets, Scorecard } from '../../domain/scorecard/types';
import { useDraft } from '../../hooks/useDraft';
import { useShowToast } from '../../hooks/useShowToast';

type AllTargets = RowTargets & Pick<Scorecard, 'targetTotal'>;

/** Returns a function that replaces the draft's targets and shows `message` with Undo. */
export function useReplaceTargets(event: CombinedEvent) {
  const showToast = useShowToast();
  const { draft, updateDraft } = useDraft(event);

  function storeTargets({ targets, targetInches, targetTotal }: AllTargets) {
    updateDraft(() => ({ targets, targetInches, targetTotal }));
  }

  return (next: AllTargets, message: string) => {
    storeTargets(next);
    showToast({ message, onUndo: () => storeTargets(draft) });
  };
}
