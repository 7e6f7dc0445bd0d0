import { useState } from 'react';
import type { CombinedEvent } from '../../domain/events/types';
import { upsertRecord } from '../../domain/lists';
import { findSetToOverwrite, MAX_RESULT_SETS_PER_EVENT } from '../../domain/scorecard/resultSets';
import type { ResultSet, Scorecard } from '../../domain/scorecard/types';
import { useCollection, useCollectionStore } from '../../hooks/useCollection';
import { useDraft } from '../../hooks/useDraft';
import { useServices } from '../../hooks/useServices';
import { useCloseSheet, useOpenSheet } from '../../hooks/useSheet';
import { useShowToast } from '../../hooks/useShowToast';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/formatText';
import { ListCard } from '../common/ListCard';
import { SwitchRow } from '../forms/SwitchRow';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { SetFormSheet } from './SetFormSheet';

type SaveSetSheetProps = { event: CombinedEvent; onSave?: (savedSet: ResultSet) => void };

/** Saves the draft as a result set, or updates the set that it was loaded from. */
export function SaveSetSheet({ event, onSave }: SaveSetSheetProps) {
  const { clock, createId } = useServices();
  const openSheet = useOpenSheet();
  const closeSheet = useCloseSheet();
  const showToast = useShowToast();
  const store = useCollectionStore('resultSets');
  const resultSets = useCollection('resultSets');
  const { draft, updateDraft } = useDraft(event);
  const [loadedSet] = useState(() => resultSets.find(({ id }) => id === draft.resultSetId));
  const [isCopy, setIsCopy] = useState(false);
  const updatedSet = isCopy ? undefined : loadedSet;

  function saveSet(name: string, scorecard: Scorecard, overwrittenSet?: ResultSet): boolean {
    const updatedAt = clock.getWallTimeMs();
    const { id, createdAt } = updatedSet ?? { id: createId(), createdAt: updatedAt };
    const savedSet = { ...scorecard, id, name, createdAt, updatedAt };
    const isSaved = store.update((sets) => {
      const keptSets = sets.filter((set) => set.id !== overwrittenSet?.id);
      return upsertRecord(keptSets, savedSet);
    });
    if (!isSaved) return false;

    updateDraft(() => ({ ...scorecard, resultSetId: id }));
    showToast({
      message: t('calculator.sets.saved', { name }),
      onUndo: updatedSet && (() => store.update((sets) => upsertRecord(sets, updatedSet))),
    });
    onSave?.(savedSet);
    return true;
  }

  function submitSet(name: string, scorecard: Scorecard): boolean {
    const oldestSet = updatedSet ? undefined : findSetToOverwrite(resultSets, event.id);
    if (!oldestSet) return saveSet(name, scorecard);

    openSheet(
      <ConfirmSheet
        title={t('calculator.sets.overwrite.title')}
        message={t('calculator.sets.overwrite.message', {
          max: MAX_RESULT_SETS_PER_EVENT,
          name: oldestSet.name,
          date: formatDate(oldestSet.date),
        })}
        confirmLabel={t('calculator.sets.overwrite.confirm')}
        onConfirm={() => saveSet(name, scorecard, oldestSet) && closeSheet()}
      />,
    );
    return false;
  }

  return (
    <SetFormSheet
      title={t(updatedSet ? 'calculator.sets.update' : 'calculator.sets.save')}
      initialName={loadedSet?.name ?? event.name}
      scorecard={draft}
      onSubmit={submitSet}
    >
      {loadedSet && (
        <ListCard>
          <SwitchRow
            testID="save-as-new"
            title={t('calculator.sets.saveAsNew')}
            subtitle={t('calculator.sets.saveAsNewHint', { name: loadedSet.name })}
            value={isCopy}
            onChange={setIsCopy}
          />
        </ListCard>
      )}
    </SetFormSheet>
  );
}
