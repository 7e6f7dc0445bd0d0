import differenceBy from 'lodash/differenceBy';
import omit from 'lodash/omit';
import unionBy from 'lodash/unionBy';
import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '../../../domain/dates';
import {
  completeScheduledSession,
  type ResolvedScheduledSession,
} from '../../../domain/training/schedule';
import type { ScheduledSession } from '../../../domain/training/types';
import { useCollectionSelector, useCollectionStore } from '../../../hooks/useCollection';
import { useRecordActions } from '../../../hooks/useRecordActions';
import { useShowToast } from '../../../hooks/useShowToast';
import { formatDate } from '../../../i18n/formatText';

/** Actions on one scheduled session. Each returns false if it changed nothing. */
export function useScheduledSessionActions({
  scheduledSession,
  session,
}: ResolvedScheduledSession) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const store = useCollectionStore('scheduledSessions');
  const { saveRecord } = useRecordActions(store);
  const isInLibrary = useCollectionSelector('sessions', (sessions) =>
    sessions.some(({ id }) => id === scheduledSession.sessionId),
  );
  const { name } = session;

  function saveWithUndo(changedSession: ScheduledSession, message: string): boolean {
    const isSaved = saveRecord(changedSession);
    if (isSaved) showToast({ message, onUndo: () => saveRecord(scheduledSession) });
    return isSaved;
  }

  function markDone(note: string): boolean {
    return saveRecord(completeScheduledSession({ scheduledSession, session }, note));
  }

  function markNotDone(): boolean {
    if (!isInLibrary) {
      showToast({ message: t('training.schedule.staysDone', { name }), isError: true });
      return false;
    }
    return saveWithUndo(
      omit(scheduledSession, 'completion'),
      t('training.schedule.markedNotDone', { name }),
    );
  }

  function moveToDate(date: CalendarDate): boolean {
    return saveWithUndo(
      { ...scheduledSession, date },
      t('training.schedule.moved', { date: formatDate(date) }),
    );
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
