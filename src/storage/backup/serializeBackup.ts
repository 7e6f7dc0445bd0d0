import { BACKUP_FORMAT, BACKUP_VERSION, type Backup } from './Backup';
import { createEnvelopes } from './createEnvelopes';

export function serializeBackup({ exportedAt, values, recovery, incomplete }: Backup): string {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: new Date(exportedAt).toISOString(),
    incomplete,
    collections: Object.fromEntries(createEnvelopes(values)),
    recovery,
  });
}
