import differenceBy from 'lodash/differenceBy';
import omit from 'lodash/omit';
import unionBy from 'lodash/unionBy';
import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '../../../domain/dates';
import { completeEntry, type ResolvedEntry } from '../../../domain/training/schedule';
import type { ScheduledSession } from '../../../domain/training/types';
import { useCollectionSelector, useCollectionStore } from '../../../hooks/useCollection';
import { useRecordActions } from '../../../hooks/useRecordActions';
import { useShowToast } from '../../../hooks/useShowToast';
import { formatDate } from '../../../i18n/formatText';

/** Actions on one scheduled session. Each returns false if it changed nothing. */
export function useEntryActions({ entry, session }: ResolvedEntry) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const store = useCollectionStore('scheduledSessions');
  const { saveRecord } = useRecordActions(store);
  const isInLibrary = useCollectionSelector('sessions', (sessions) =>
    sessions.some(({ id }) => id === entry.sessionId),
  );
  const { name } = session;

  function saveWithUndo(changedEntry: ScheduledSession, message: string): boolean {
    const isSaved = saveRecord(changedEntry);
    if (isSaved) showToast({ message, onUndo: () => saveRecord(entry) });
    return isSaved;
  }

  function markDone(note: string): boolean {
    return saveRecord(completeEntry({ entry, session }, note));
  }

  function markNotDone(): boolean {
    if (!isInLibrary) {
      showToast({ message: t('training.schedule.staysDone', { name }), isError: true });
      return false;
    }
    return saveWithUndo(omit(entry, 'completion'), t('training.schedule.markedNotDone', { name }));
  }

  function moveEntry(date: CalendarDate): boolean {
    return saveWithUndo(
      { ...entry, date },
      t('training.schedule.moved', { date: formatDate(date) }),
    );
  }

  function removeEntries(removedEntries: ScheduledSession[]): boolean {
    const isRemoved = store.update((entries) => differenceBy(entries, removedEntries, 'id'));
    if (isRemoved) {
      showToast({
        message: t('training.schedule.removed', { name, count: removedEntries.length }),
        onUndo: () => store.update((entries) => unionBy(entries, removedEntries, 'id')),
      });
    }
    return isRemoved;
  }

  return { markDone, markNotDone, moveEntry, removeEntries };
}
