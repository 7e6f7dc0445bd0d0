import { t } from '../../i18n';
import type { BackupPartName } from '../../storage/backup/Backup';

const MAX_LISTED_NAME_COUNT = 3;

/** Lists the display names of `names`, or summarizes a list too long for a notice. */
export function formatPartNames(names: BackupPartName[]): string {
  if (names.length > MAX_LISTED_NAME_COUNT) return t('storage.yourData');
  return names
    .map((name) => (name === 'recovery' ? t('storage.recovery') : t(`collections.${name}`)))
    .join(', ');
}
