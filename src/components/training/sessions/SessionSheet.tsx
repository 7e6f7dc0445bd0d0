import { useNavigation } from '@react-navigation/native';
import type { Session } from '../../../domain/training/types';
import { useServices } from '../../../hooks/useServices';
import { useCloseSheet, useOpenSheet } from '../../../hooks/useSheet';
import { t } from '../../../i18n';
import { Button } from '../../common/Button';
import { Sheet } from '../../sheets/Sheet';
import { ActionBar } from '../ActionBar';
import { AddToScheduleSheet } from '../schedule/AddToScheduleSheet';
import { DeleteSessionSheet } from './DeleteSessionSheet';
import { SessionDetails } from './SessionDetails';

/** A library session and its actions. */
export function SessionSheet({ session }: { session: Session }) {
  const navigation = useNavigation();
  const { createId } = useServices();
  const openSheet = useOpenSheet();
  const closeSheet = useCloseSheet();

  function openEditor(editedSession: Session) {
    closeSheet();
    navigation.navigate('SessionEditor', { session: editedSession });
  }

  function duplicateSession() {
    const name = t('training.library.copyName', { name: session.name });
    openEditor({ ...session, id: createId(), name });
  }

  function openScheduleForm() {
    closeSheet();
    openSheet(<AddToScheduleSheet session={session} />);
  }

  const actionBar = (
    <ActionBar
      actions={[
        {
          testID: 'session-edit',
          icon: 'create-outline',
          title: t('common.edit'),
          onPress: () => openEditor(session),
        },
        {
          testID: 'session-duplicate',
          icon: 'copy-outline',
          title: t('training.library.duplicate'),
          onPress: duplicateSession,
        },
        {
          testID: 'session-delete',
          icon: 'trash-outline',
          title: t('common.delete'),
          isDestructive: true,
          onPress: () => openSheet(<DeleteSessionSheet session={session} onDeleted={closeSheet} />),
        },
      ]}
    />
  );

  return (
    <Sheet
      title={session.name}
      subtitle={t(`training.types.${session.type}`)}
      footer={
        <>
          {actionBar}
          <Button
            testID="session-schedule"
            icon="calendar-outline"
            label={t('training.library.schedule')}
            onPress={openScheduleForm}
          />
        </>
      }
    >
      <SessionDetails session={session} />
    </Sheet>
  );
}
