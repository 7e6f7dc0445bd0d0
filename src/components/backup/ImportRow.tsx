import { useServices } from '../../hooks/useServices';
import { useOpenSheet } from '../../hooks/useSheet';
import { t } from '../../i18n';
import type { PickedFile } from '../../services/Sharing';
import { ImportError } from '../../storage/backup/ImportError';
import { readBackup } from '../../storage/backup/parseBackup';
import { IconBadge } from '../common/Badge';
import { ListRow } from '../common/ListRow';
import { ImportErrorSheet } from './ImportErrorSheet';
import { ImportSheet } from './ImportSheet';
import { usePendingAction } from './usePendingAction';

/** Picks and validates a file, then opens its preview or the reason that it was refused. */
export function ImportRow() {
  const { sharing } = useServices();
  const openSheet = useOpenSheet();
  const [isOpening, startOpening] = usePendingAction(openFile);

  async function openFile() {
    let file: PickedFile | null = null;
    try {
      file = await sharing.pickFile();
      if (!file) return;
      const backup = await readBackup(file);
      openSheet(<ImportSheet backup={backup} fileName={file.name} />);
    } catch (error) {
      openSheet(
        <ImportErrorSheet
          error={error instanceof ImportError ? error : new ImportError('file-unreadable')}
          fileName={file?.name}
          retryLabel={t('backup.import.chooseAnother')}
          onRetry={startOpening}
        />,
      );
    }
  }

  return (
    <ListRow
      testID="import"
      leading={<IconBadge icon="download" color="jumps" />}
      title={t('backup.import.title')}
      subtitle={t(isOpening ? 'backup.import.opening' : 'backup.import.subtitle')}
      disabled={isOpening}
      onPress={startOpening}
    />
  );
}
