import { toCalendarDate } from '../../domain/dates';
import { useUpdateProfile } from '../../hooks/useProfile';
import { useServices } from '../../hooks/useServices';
import { useCloseSheet, useOpenSheet } from '../../hooks/useSheet';
import { useShowToast } from '../../hooks/useShowToast';
import { useStores } from '../../hooks/useStores';
import { t } from '../../i18n';
import { serializeBackup } from '../../storage/backup/serializeBackup';
import { isReadOnly } from '../../stores/createCollectionStore';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { Sheet } from '../sheets/Sheet';
import { ExportWarnings } from './ExportWarnings';
import { formatPartNames } from './formatPartNames';
import { PhoneCountTable } from './PhoneCountTable';
import { usePendingAction } from './usePendingAction';

export function ExportSheet() {
  const { clock, sharing } = useServices();
  const { collections, createSnapshot } = useStores();
  const openSheet = useOpenSheet();
  const closeSheet = useCloseSheet();
  const showToast = useShowToast();
  const updateProfile = useUpdateProfile();

  function recordExport(lastExportedAt: number) {
    if (!isReadOnly(collections.profile.getState())) updateProfile({ lastExportedAt });
  }

  const [isExporting, startExport] = usePendingAction(async () => {
    const snapshot = await createSnapshot();
    const exportedAt = clock.getWallTimeMs();
    try {
      await sharing.shareFile({
        name: `tallymark-${toCalendarDate(exportedAt)}.json`,
        mimeType: 'application/json',
        content: serializeBackup({ ...snapshot, exportedAt }),
      });
    } catch {
      showToast({ message: t('backup.export.failed'), isError: true });
      return;
    }

    if (snapshot.incomplete.length > 0) {
      const names = formatPartNames(snapshot.incomplete);
      showToast({ message: t('backup.incomplete', { names }), isError: true });
    }
    closeSheet();
    // `shareFile` also resolves if the share sheet is cancelled, and reports no outcome.
    openSheet(
      <ConfirmSheet
        title={t('backup.export.outcome.title')}
        message={t('backup.export.outcome.message')}
        confirmLabel={t('backup.export.outcome.confirm')}
        cancelLabel={t('backup.export.outcome.cancel')}
        isDestructive={false}
        onConfirm={() => recordExport(exportedAt)}
      />,
    );
  });

  return (
    <Sheet
      title={t('backup.export.title')}
      subtitle={t('backup.export.subtitle')}
      footer={
        <Button
          testID="export-confirm"
          icon="share-outline"
          label={t(isExporting ? 'backup.export.pending' : 'backup.export.confirm')}
          disabled={isExporting}
          onPress={startExport}
        />
      }
    >
      <Notice severity="warning" message={t('backup.export.privacy')} />
      <ExportWarnings />
      <PhoneCountTable />
    </Sheet>
  );
}
