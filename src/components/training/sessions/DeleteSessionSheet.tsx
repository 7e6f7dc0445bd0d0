import difference from 'lodash/difference';
import { useState } from 'react';
import { removeRecord } from '../../../domain/lists';
import { findPlannedSessions } from '../../../domain/training/schedule';
import type { Session } from '../../../domain/training/types';
import { useCollectionStore } from '../../../hooks/useCollection';
import { t } from '../../../i18n';
import { ConfirmSheet } from '../../sheets/ConfirmSheet';

type DeleteSessionSheetProps = { session: Session; onDeleted: () => void };

/** Asks before deleting `session` and those of its scheduled sessions that are not done. */
export function DeleteSessionSheet({ session, onDeleted }: DeleteSessionSheetProps) {
  const sessionStore = useCollectionStore('sessions');
  const scheduleStore = useCollectionStore('scheduledSessions');
  const [plannedSessions] = useState(() =>
    findPlannedSessions(scheduleStore.getState().value, session.id),
  );

  function deleteSession() {
    const isDeleted =
      scheduleStore.update((scheduledSessions) => difference(scheduledSessions, plannedSessions)) &&
      sessionStore.update((sessions) => removeRecord(sessions, session.id));
    if (isDeleted) onDeleted();
  }

  return (
    <ConfirmSheet
      title={t('training.library.delete.title', { name: session.name })}
      message={t('training.library.delete.message', { count: plannedSessions.length })}
      confirmLabel={t('common.delete')}
      onConfirm={deleteSession}
    />
  );
}
