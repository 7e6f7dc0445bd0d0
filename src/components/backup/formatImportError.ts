import truncate from 'lodash/truncate';
import { t } from '../../i18n';
import { MAX_BACKUP_BYTES } from '../../storage/backup/Backup';
import type { ImportError } from '../../storage/backup/ImportError';
import { MAX_VALUE_BYTES } from '../../storage/createRepository';

const BYTES_PER_MEGABYTE = 1_000_000;
/** Ids and paths come from the file, so their length is unbounded. */
const MAX_QUOTE_LENGTH = 60;

export function formatImportError({ code, details }: ImportError) {
  const { collectionName, eventId, path } = details;
  return {
    title: t(`backup.errors.${code}.title`),
    message: t(`backup.errors.${code}.message`, {
      name: collectionName ? t(`collections.${collectionName}`) : '',
      eventId: truncate(eventId, { length: MAX_QUOTE_LENGTH }),
      maxFileSize: MAX_BACKUP_BYTES / BYTES_PER_MEGABYTE,
      maxCollectionSize: MAX_VALUE_BYTES / BYTES_PER_MEGABYTE,
    }),
    location: path
      ? t('backup.import.location', { path: truncate(path, { length: MAX_QUOTE_LENGTH }) })
      : null,
  };
}
