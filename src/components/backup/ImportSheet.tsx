import noop from 'lodash/noop';
import { useCloseSheet, useOpenSheet } from '../../hooks/useSheet';
import { useShowToast } from '../../hooks/useShowToast';
import { useStores } from '../../hooks/useStores';
import { t } from '../../i18n';
import type { Backup } from '../../storage/backup/Backup';
import { ImportError } from '../../storage/backup/ImportError';
import { COLLECTION_NAMES } from '../../storage/collections';
import { countAllRecords, countLostRecords } from '../../storage/countRecords';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Text } from '../common/Text';
import { Sheet } from '../sheets/Sheet';
import { CountTable } from './CountTable';
import { ExportFirstButton } from './ExportFirstButton';
import { formatExportDate } from './formatExportDate';
import { formatPartNames } from './formatPartNames';
import { ImportErrorSheet } from './ImportErrorSheet';
import { SummaryCard } from './SummaryCard';
import { usePendingAction } from './usePendingAction';
import { useRecordCounts } from './useRecordCounts';

/** Compares a validated `backup` with the current data, and restores it on confirmation. */
export function ImportSheet({ backup, fileName }: { backup: Backup; fileName: string }) {
  const { restoreSnapshot } = useStores();
  const openSheet = useOpenSheet();
  const closeSheet = useCloseSheet();
  const showToast = useShowToast();
  const phoneCounts = useRecordCounts();
  const fileCounts = countAllRecords(backup.values);
  const lostCount = countLostRecords(phoneCounts, fileCounts);
  const hasRecords = COLLECTION_NAMES.some((name) => name !== 'profile' && phoneCounts[name] !== 0);
  const confirmLabel = t(hasRecords ? 'backup.import.replace' : 'backup.import.confirm');
  const [isImporting, startImport] = usePendingAction(importBackup);

  async function importBackup() {
    try {
      await restoreSnapshot(backup);
      closeSheet();
      showToast({ message: t('backup.import.done') });
    } catch (error) {
      openSheet(
        <ImportErrorSheet
          error={error instanceof ImportError ? error : new ImportError('write-failed')}
          fileName={fileName}
          retryLabel={t('common.retry')}
          onRetry={startImport}
        />,
      );
    }
  }

  return (
    <Sheet
      title={t('backup.import.question')}
      onDismiss={isImporting ? noop : closeSheet}
      footer={
        <>
          <ExportFirstButton disabled={isImporting} />
          <Button
            testID="import-confirm"
            variant={hasRecords ? 'destructive' : 'primary'}
            label={isImporting ? t('backup.import.pending') : confirmLabel}
            disabled={isImporting}
            onPress={startImport}
          />
        </>
      }
    >
      <Text color="muted">
        {t(hasRecords ? 'backup.import.replaceMessage' : 'backup.import.emptyPhoneMessage')}
      </Text>
      {lostCount > 0 && (
        <Notice severity="error" message={t('backup.import.loss', { count: lostCount })} />
      )}
      {backup.incomplete.length > 0 && (
        <Notice
          testID="import-warning"
          severity="warning"
          message={t('backup.incomplete', { names: formatPartNames(backup.incomplete) })}
        />
      )}
      <SummaryCard
        testID="import-file"
        icon="document-text"
        label={t('backup.import.exported')}
        value={formatExportDate(backup.exportedAt)}
        detail={fileName}
      />
      <CountTable
        columns={[
          {
            label: t('backup.table.phone'),
            counts: phoneCounts,
            unknownText: t('backup.table.unknown'),
          },
          {
            label: t('backup.table.file'),
            counts: fileCounts,
            unknownText: t('backup.table.kept'),
          },
        ]}
      />
    </Sheet>
  );
}
