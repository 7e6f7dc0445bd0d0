import type { CollectionName } from '../collections';

export type ImportErrorCode =
  | 'file-unreadable'
  | 'file-too-large'
  | 'not-utf8'
  | 'empty'
  | 'malformed'
  | 'too-deep'
  | 'foreign'
  | 'newer-version'
  | 'invalid-structure'
  | 'collection-too-large'
  | 'duplicate-id'
  | 'unknown-event'
  | 'invalid-record'
  | 'storage-unreadable'
  | 'write-failed';

type ImportErrorDetails = {
  collectionName?: CollectionName;
  /** The dot path of the invalid value in the file. */
  path?: string;
  eventId?: string;
};

/** The reason that an import was refused. No data has changed when it is thrown. */
export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    readonly details: ImportErrorDetails = {},
  ) {
    super(`Import refused with code ${code}: ${JSON.stringify(details)}`);
  }
}
