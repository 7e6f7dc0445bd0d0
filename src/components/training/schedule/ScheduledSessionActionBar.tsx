import { useNavigation } from '@react-navigation/native';
import { findLaterRepeats, type ResolvedScheduledSession } from '../../../domain/training/schedule';
import { useCollection } from '../../../hooks/useCollection';
import { useCloseSheet, useOpenSheet } from '../../../hooks/useSheet';
import { t } from '../../../i18n';
import { MenuSheet } from '../../sheets/MenuSheet';
import { ActionBar } from '../ActionBar';
import { formatDay } from './formatCalendar';
import { MoveFormSheet } from './MoveFormSheet';
import { useScheduledSessionActions } from './useScheduledSessionActions';

/** Each action closes the enclosing `ScheduledSessionSheet`, whose props would be stale. */
export function ScheduledSessionActionBar({ scheduledSession, session }: ResolvedScheduledSession) {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const closeSheet = useCloseSheet();
  const { markNotDone, moveToDate, removeFromSchedule } = useScheduledSessionActions({
    scheduledSession,
    session,
  });
  const laterRepeats = findLaterRepeats(useCollection('scheduledSessions'), scheduledSession);

  function openEditor() {
    closeSheet();
    navigation.navigate('SessionEditor', {
      session: { ...session, id: scheduledSession.sessionId },
    });
  }

  function openMoveForm() {
    closeSheet();
    openSheet(
      <MoveFormSheet name={session.name} date={scheduledSession.date} onSubmit={moveToDate} />,
    );
  }

  function requestRemoval() {
    closeSheet();
    if (laterRepeats.length === 0) {
      removeFromSchedule([scheduledSession]);
      return;
    }
    openSheet(
      <MenuSheet
        title={session.name}
        subtitle={formatDay(scheduledSession.date)}
        items={[
          {
            testID: 'remove-one',
            icon: 'today-outline',
            title: t('training.schedule.removeOne'),
            isDestructive: true,
            onPress: () => removeFromSchedule([scheduledSession]),
          },
          {
            testID: 'remove-later',
            icon: 'repeat',
            title: t('training.schedule.removeLater', { count: laterRepeats.length }),
            isDestructive: true,
            onPress: () => removeFromSchedule([scheduledSession, ...laterRepeats]),
          },
        ]}
      />,
    );
  }

  return (
    <ActionBar
      actions={[
        scheduledSession.completion
          ? {
              testID: 'entry-reopen',
              icon: 'arrow-undo-outline',
              title: t('training.schedule.markNotDone'),
              onPress: () => markNotDone() && closeSheet(),
            }
          : {
              testID: 'entry-edit',
              icon: 'create-outline',
              title: t('common.edit'),
              onPress: openEditor,
            },
        {
          testID: 'entry-move',
          icon: 'calendar-outline',
          title: t('training.schedule.move'),
          onPress: openMoveForm,
        },
        {
          testID: 'entry-remove',
          icon: 'trash-outline',
          title: t('training.schedule.remove'),
          isDestructive: true,
          onPress: requestRemoval,
        },
      ]}
    />
  );
}
