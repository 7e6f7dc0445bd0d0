import difference from 'lodash/difference';
import uniq from 'lodash/uniq';
import * as v from 'valibot';
import type { PickedFile } from '../../services/Sharing';
import { COLLECTION_NAMES, collections, type CollectionName } from '../collections';
import { BACKUP_FORMAT, BACKUP_VERSION, MAX_BACKUP_BYTES, type Backup } from './Backup';
import { ImportError } from './ImportError';
import { parseCollection } from './parseCollection';
import { parseJsonFile } from './parseJsonFile';

const MAX_RECOVERY_VALUE_COUNT = 200;

const formatSchema = v.object({ format: v.literal(BACKUP_FORMAT) });
const newerVersionSchema = v.object({ version: v.pipe(v.number(), v.gtValue(BACKUP_VERSION)) });

const recoveryValueSchema = v.object({
  collection: v.pipe(v.string(), v.regex(/^\w{1,64}$/)),
  text: v.string(),
});

const fileSchema = v.object({
  version: v.literal(BACKUP_VERSION),
  exportedAt: v.pipe(
    v.string(),
    v.isoTimestamp(),
    v.transform(Date.parse),
    v.finite(),
    v.minValue(0),
    v.maxValue(Date.UTC(9999, 0)),
  ),
  incomplete: v.array(v.picklist([...COLLECTION_NAMES, 'recovery'])),
  collections: v.record(v.string(), v.unknown()),
  recovery: v.pipe(v.array(recoveryValueSchema), v.maxLength(MAX_RECOVERY_VALUE_COUNT)),
});

type BackupFile = v.InferOutput<typeof fileSchema>;

function parseStructure(json: unknown): BackupFile {
  if (!v.is(formatSchema, json)) throw new ImportError('foreign');
  if (v.is(newerVersionSchema, json)) throw new ImportError('newer-version');

  const { success, output, issues } = v.safeParse(fileSchema, json, { abortEarly: true });
  if (!success) {
    throw new ImportError('invalid-structure', { path: v.getDotPath(issues[0]) ?? undefined });
  }

  const [unknownName] = difference(Object.keys(output.collections), COLLECTION_NAMES);
  if (unknownName !== undefined) throw new ImportError('newer-version', { path: unknownName });
  return output;
}

function parseValue(file: BackupFile, name: CollectionName) {
  if (name in file.collections) return parseCollection(name, file.collections[name]);
  if (file.incomplete.includes(name)) return undefined;
  // Every export has a profile. Any other collection may have been added to the app since.
  if (name === 'profile') throw new ImportError('invalid-structure', { path: name });
  return collections[name].emptyValue;
}

/** Migrates and validates a whole export. Throws `ImportError`. */
export function parseBackup(bytes: Uint8Array): Backup {
  const file = parseStructure(parseJsonFile(bytes));
  const { exportedAt, recovery, incomplete } = file;
  const values: Backup['values'] = Object.fromEntries(
    COLLECTION_NAMES.map((name) => [name, parseValue(file, name)]),
  );
  // The exported profile holds the time of the export before this one.
  const profile = values.profile && { ...values.profile, lastExportedAt: exportedAt };
  return { exportedAt, values: { ...values, profile }, recovery, incomplete: uniq(incomplete) };
}

/** Parses `file`. One over `MAX_BACKUP_BYTES` is refused without being read. */
export async function readBackup(file: PickedFile): Promise<Backup> {
  if (file.byteCount > MAX_BACKUP_BYTES) throw new ImportError('file-too-large');
  return parseBackup(await file.readBytes());
}
