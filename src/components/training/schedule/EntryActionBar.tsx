import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { findLaterRepeats, type ResolvedEntry } from '../../../domain/training/schedule';
import { useCollection } from '../../../hooks/useCollection';
import { useCloseSheet, useOpenSheet } from '../../../hooks/useSheet';
import { MenuSheet } from '../../sheets/MenuSheet';
import { ActionBar } from '../ActionBar';
import { formatDay } from './formatCalendar';
import { MoveFormSheet } from './MoveFormSheet';
import { useEntryActions } from './useEntryActions';

/** The secondary actions of `EntrySheet`. Each closes that sheet, whose props would be stale. */
export function EntryActionBar({ entry, session }: ResolvedEntry) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const closeSheet = useCloseSheet();
  const { markNotDone, moveEntry, removeEntries } = useEntryActions({ entry, session });
  const laterRepeats = findLaterRepeats(useCollection('scheduledSessions'), entry);

  function openEditor() {
    closeSheet();
    navigation.navigate('SessionEditor', { session: { ...session, id: entry.sessionId } });
  }

  function openMoveForm() {
    closeSheet();
    openSheet(<MoveFormSheet name={session.name} date={entry.date} onSubmit={moveEntry} />);
  }

  function removeEntry() {
    closeSheet();
    if (laterRepeats.length === 0) {
      removeEntries([entry]);
      return;
    }
    openSheet(
      <MenuSheet
        title={session.name}
        subtitle={formatDay(entry.date)}
        items={[
          {
            testID: 'remove-one',
            icon: 'today-outline',
            title: t('training.schedule.removeOne'),
            isDestructive: true,
            onPress: () => removeEntries([entry]),
          },
          {
            testID: 'remove-later',
            icon: 'repeat',
            title: t('training.schedule.removeLater', { count: laterRepeats.length }),
            isDestructive: true,
            onPress: () => removeEntries([entry, ...laterRepeats]),
          },
        ]}
      />,
    );
  }

  return (
    <ActionBar
      actions={[
        entry.completion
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
          onPress: removeEntry,
        },
      ]}
    />
  );
}
