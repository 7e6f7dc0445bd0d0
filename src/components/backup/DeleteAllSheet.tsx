import noop from 'lodash/noop';
import { useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { useCloseSheet } from '../../hooks/useSheet';
import { useShowToast } from '../../hooks/useShowToast';
import { useStores } from '../../hooks/useStores';
import { t } from '../../i18n';
import { Button } from '../common/Button';
import { ListCard } from '../common/ListCard';
import { Text } from '../common/Text';
import { SwitchRow } from '../forms/SwitchRow';
import { Sheet } from '../sheets/Sheet';
import { ExportFirstButton } from './ExportFirstButton';
import { LastExportCard } from './LastExportCard';
import { usePendingAction } from './usePendingAction';

export function DeleteAllSheet() {
  const { sharing } = useServices();
  const { deleteAllData } = useStores();
  const closeSheet = useCloseSheet();
  const showToast = useShowToast();
  // The delete button can open under the user's finger, where a double tap would press it.
  const [isAcknowledged, setIsAcknowledged] = useState(false);

  const [isDeleting, startDeletion] = usePendingAction(async () => {
    try {
      await deleteAllData();
    } catch {
      showToast({ message: t('backup.delete.failed'), isError: true });
      return;
    }

    closeSheet();
    try {
      await sharing.clearCachedFiles();
      showToast({ message: t('backup.delete.done') });
    } catch {
      showToast({ message: t('backup.delete.cacheFailed'), isError: true });
    }
  });

  return (
    <Sheet
      title={t('backup.delete.question')}
      onDismiss={isDeleting ? noop : closeSheet}
      footer={
        <>
          <ListCard>
            <SwitchRow
              testID="delete-all-acknowledge"
              title={t('backup.delete.acknowledge')}
              value={isAcknowledged}
              onChange={setIsAcknowledged}
            />
          </ListCard>
          <Button
            testID="delete-all-confirm"
            variant="destructive"
            label={t(isDeleting ? 'backup.delete.pending' : 'backup.delete.confirm')}
            disabled={isDeleting || !isAcknowledged}
            onPress={startDeletion}
          />
          <Button
            testID="delete-all-cancel"
            variant="secondary"
            label={t('common.cancel')}
            disabled={isDeleting}
            onPress={closeSheet}
          />
        </>
      }
    >
      <Text color="muted">{t('backup.delete.message')}</Text>
      <LastExportCard>
        <ExportFirstButton disabled={isDeleting} />
      </LastExportCard>
    </Sheet>
  );
}
