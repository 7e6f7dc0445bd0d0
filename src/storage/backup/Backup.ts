import type { CollectionName, CollectionValues } from '../collections';
import type { RecoveryValue } from '../recovery';

export const BACKUP_FORMAT = 'tallymark';
/** The version of the file's outer structure. Each collection has its own schema version. */
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_BYTES = 20_000_000;

export type BackupPartName = CollectionName | 'recovery';

/** All of the app's data at one moment. */
export type Snapshot = {
  /** Omits a collection that was unreadable; an import leaves that collection unchanged. */
  values: Partial<CollectionValues>;
  recovery: RecoveryValue[];
  /** The parts that are omitted, or that hold only some of their records. */
  incomplete: BackupPartName[];
};

/** `exportedAt` is in Unix milliseconds. */
export type Backup = Snapshot & { exportedAt: number };
