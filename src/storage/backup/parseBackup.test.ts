import fc from 'fast-check';
import isObject from 'lodash/isObject';
import isPlainObject from 'lodash/isPlainObject';
import { createExportText, FIXTURE_VALUES } from '../../../test/backups';
import { createPickedFile } from '../../../test/fakes/createFakeSharing';
import exportV1 from '../../../test/fixtures/export-v1.json';
import { COLLECTION_NAMES } from '../collections';
import { countAllRecords } from '../countRecords';
import { MAX_VALUE_BYTES } from '../createRepository';
import { MAX_BACKUP_BYTES } from './Backup';
import { ImportError } from './ImportError';
import { parseBackup, readBackup } from './parseBackup';

const exportText = createExportText();
const parseText = (text) => parseBackup(Buffer.from(text));

/** Returns the `ImportError` for `content`, or null if it is accepted. Rethrows any other error. */
function findImportError(content) {
  try {
    parseText(content);
    return null;
  } catch (error) {
    if (error instanceof ImportError) return error;
    throw error;
  }
}

function reverseKeys(_key, value) {
  return isPlainObject(value) ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

function listPaths(value, prefix = '') {
  if (!isObject(value)) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    prefix + key,
    ...listPaths(child, `${prefix}${key}.`),
  ]);
}

describe('the version 1 fixture', () => {
  test.each(COLLECTION_NAMES)('has records in %s', (name) => {
    expect(countAllRecords(parseText(exportText).values)[name]).toBeGreaterThan(0);
  });

  test('parses without losing a field', () => {
    expect(parseText(exportText)).toEqual({
      exportedAt: Date.UTC(2027, 5, 1, 12),
      values: FIXTURE_VALUES,
      recovery: exportV1.recovery,
      incomplete: [],
    });
  });
});

test.each([
  ['a byte order mark', `\uFEFF${exportText}`],
  ['CRLF line endings', JSON.stringify(exportV1, null, 2).replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(exportV1, null, '\t')],
  ['surrounding blank lines', `\n\n${exportText}\r\n`],
  ['reversed key order', JSON.stringify(exportV1, reverseKeys)],
  ['escaped non-ASCII characters', exportText.replaceAll('ö', '\\u00f6')],
])('parses an export with %s like the original', (_description, text) => {
  expect(parseText(text)).toEqual(parseText(exportText));
});

test('sets lastExportedAt to the time of the export', () => {
  const text = createExportText({ 'collections.profile.data.lastExportedAt': null });

  expect(parseText(text).values.profile.lastExportedAt).toBe(Date.parse(exportV1.exportedAt));
});

test('treats a collection that the export predates as empty', () => {
  expect(parseText(createExportText({ 'collections.bests': undefined })).values.bests).toEqual([]);
});

test('gives no value to a collection that was unreadable at export', () => {
  const text = createExportText({ 'collections.bests': undefined, incomplete: ['bests'] });

  expect(parseText(text).values.bests).toBeUndefined();
});

test.each([
  ['an empty file', 'empty', ''],
  ['whitespace', 'empty', '\uFEFF \r\n'],
  ['CSV', 'foreign', 'name,mark\nAthlete A,10.50'],
  ['other JSON', 'foreign', '{"version":1,"workouts":[]}'],
  ['null', 'foreign', 'null'],
  ['an export after a comment line', 'malformed', `// Backup\n${exportText}`],
  ['a JPEG', 'not-utf8', [0xff, 0xd8, 0xff, 0xe0]],
  ['Latin-1 text', 'not-utf8', Buffer.from(exportText, 'latin1')],
  ['100,000 nested arrays', 'too-deep', '['.repeat(100_000) + ']'.repeat(100_000)],
])('refuses %s as %s', (_description, expectedCode, content) => {
  expect(findImportError(content).code).toBe(expectedCode);
});

test.each([
  ['version', 2, 'newer-version'],
  ['collections.bests.version', 99, 'newer-version'],
  ['collections.videos', { version: 1, data: [] }, 'newer-version'],
  ['version', 0, 'invalid-structure'],
  ['version', '1', 'invalid-structure'],
  ['exportedAt', 'yesterday', 'invalid-structure'],
  ['exportedAt', '2027-06-01T12:00:00+02', 'invalid-structure'],
  ['collections', [], 'invalid-structure'],
  ['collections.profile', undefined, 'invalid-structure'],
  ['recovery.0.collection', 'bests\nprofile', 'invalid-structure'],
  ['collections.resultSets.data.1.id', 'set-1', 'duplicate-id'],
  ['collections.competitions.data.0.athletes.1.id', 'athlete-1', 'duplicate-id'],
  ['collections.resultSets.data.0.eventId', 'centathlon', 'unknown-event'],
  ['collections.historyResults.data.1.eventId', 'centathlon', 'unknown-event'],
  ['collections.bests.data.0.mark', 7.01, 'invalid-record'],
  ['collections.bests', null, 'invalid-record'],
])('refuses %s = %j as %s', (path, value, expectedCode) => {
  expect(findImportError(createExportText({ [path]: value })).code).toBe(expectedCode);
});

test('does not count brackets in a note as nesting', () => {
  const notes = `\\"${'['.repeat(100)}`;

  const { values } = parseText(createExportText({ 'collections.setups.data.0.notes': notes }));

  expect(values.setups[0].notes).toBe(notes);
});

test('names the collection and path of an invalid value', () => {
  const text = createExportText({ 'collections.medications.data.1.endDate': '2027-02-30' });

  expect(findImportError(text).details).toEqual({
    collectionName: 'medications',
    path: 'medications.1.endDate',
  });
});

test('refuses a collection over the stored value limit', () => {
  const text = createExportText({ 'collections.bests.data.0.venue': 'x'.repeat(MAX_VALUE_BYTES) });

  expect(findImportError(text).code).toBe('collection-too-large');
});

test('refuses an oversized file without reading it', async () => {
  const file = { ...createPickedFile(exportText), byteCount: MAX_BACKUP_BYTES + 1 };

  await expect(readBackup(file)).rejects.toMatchObject({ code: 'file-too-large' });
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('refuses an export cut at any byte as malformed', () => {
  const bytes = Buffer.from(exportText);
  const insideCharacterIndex = bytes.indexOf('ö') + 1;

  fc.assert(
    fc.property(fc.integer({ min: 1, max: bytes.length - 1 }), (byteCount) => {
      expect(findImportError(bytes.subarray(0, byteCount)).code).toBe('malformed');
    }),
    { examples: [[insideCharacterIndex]] },
  );
});

test('throws only ImportError when any value is replaced', () => {
  fc.assert(
    fc.property(fc.constantFrom(...listPaths(exportV1)), fc.jsonValue(), (path, value) => {
      expect(() => findImportError(createExportText({ [path]: value }))).not.toThrow();
    }),
    { numRuns: 500 },
  );
});
