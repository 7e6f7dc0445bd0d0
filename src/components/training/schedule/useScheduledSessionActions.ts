import differenceBy from 'lodash/differenceBy';
import omit from 'lodash/omit';
import unionBy from 'lodash/unionBy';
import type { CalendarDate } from '../../../domain/dates';
import {
  completeScheduledSession,
  type ResolvedScheduledSession,
} from '../../../domain/training/schedule';
import type { ScheduledSession } from '../../../domain/training/types';
import { useCollectionSelector, useCollectionStore } from '../../../hooks/useCollection';
import { useRecordActions } from '../../../hooks/useRecordActions';
import { useShowToast } from '../../../hooks/useShowToast';
import { t } from '../../../i18n';
import { formatDate } from '../../../i18n/formatText';

/** Actions on one scheduled session. Each returns false if it changed nothing. */
export function useScheduledSessionActions({
  scheduledSession,
  session,
}: ResolvedScheduledSession) {
  const showToast = useShowToast();
  const store = useCollectionStore('scheduledSessions');
  const { saveRecord } = useRecordActions(store);
  const isInLibrary = useCollectionSelector('sessions', (sessions) =>
    sessions.some(({ id }) => id === scheduledSession.sessionId),
  );
  const { name } = session;

  /** Passes the stored record to `update`, because it can change before an Undo. */
  function updateRecord(update: (current: ScheduledSession) => ScheduledSession): boolean {
    return store.update((records) =>
      records.map((record) => (record.id === scheduledSession.id ? update(record) : record)),
    );
  }

  function restoreDate() {
    updateRecord((current) => ({ ...current, date: scheduledSession.date }));
  }

  /** Keeps a newer completion that has a note. */
  function restoreCompletion() {
    const { completion } = scheduledSession;
    updateRecord((current) => (current.completion?.note ? current : { ...current, completion }));
  }

  function markDone(note: string): boolean {
    return saveRecord(completeScheduledSession({ scheduledSession, session }, note));
  }

  function markNotDone(): boolean {
    if (!isInLibrary) {
      showToast({ message: t('training.schedule.staysDone', { name }), isError: true });
      return false;
    }
    const isSaved = updateRecord((current) => omit(current, 'completion'));
    const message = t('training.schedule.markedNotDone', { name });
    if (isSaved) showToast({ message, onUndo: restoreCompletion });
    return isSaved;
  }

  function moveToDate(date: CalendarDate): boolean {
    const isSaved = updateRecord((current) => ({ ...current, date }));
    const message = t('training.schedule.moved', { date: formatDate(date) });
    if (isSaved) showToast({ message, onUndo: restoreDate });
    return isSaved;
  }

  function removeFromSchedule(removedSessions: ScheduledSession[]): boolean {
    const isRemoved = store.update((scheduledSessions) =>
      differenceBy(scheduledSessions, removedSessions, 'id'),
    );
    if (isRemoved) {
      showToast({
        message: t('training.schedule.removed', { name, count: removedSessions.length }),
        onUndo: () =>
          store.update((scheduledSessions) => unionBy(scheduledSessions, removedSessions, 'id')),
      });
    }
    return isRemoved;
  }

  return { markDone, markNotDone, moveToDate, removeFromSchedule };
}
