import type { CombinedEvent } from '../../domain/events/types';
import { copyEntriesToTargets } from '../../domain/scorecard/fillTargets';
import type { Entries } from '../../domain/scoring/scoreEntries';
import { useDraft } from '../../hooks/useDraft';
import { t } from '../../i18n';
import { useReplaceTargets } from './useReplaceTargets';

/** Returns a function that makes `entries` the draft's targets. Other rows keep their target. */
export function useCopyToTargets(event: CombinedEvent) {
  const { draft, rowParameters } = useDraft(event);
  const replaceTargets = useReplaceTargets(event);

  return (entries: Entries) => {
    const rowTargets = copyEntriesToTargets(draft, entries, rowParameters);
    replaceTargets({ ...rowTargets, targetTotal: null }, t('calculator.targets.filled'));
  };
}
