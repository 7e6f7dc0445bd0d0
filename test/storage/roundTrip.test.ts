import fc from 'fast-check';
import cloneDeepWith from 'lodash/cloneDeepWith';
import mapValues from 'lodash/mapValues';
import { createSampleData } from '../../dev/sampleData/createSampleData';
import { readBackup } from '../../src/storage/backup/parseBackup';
import { serializeBackup } from '../../src/storage/backup/serializeBackup';
import { COLLECTION_NAMES, collections } from '../../src/storage/collections';
import { countAllRecords } from '../../src/storage/countRecords';
import { FIXTURE_VALUES } from '../backups';
import { createPickedFile } from '../fakes/createFakeSharing';
import { createStorage, launchPersistence, loadValues } from '../launchPersistence';

const FREE_TEXT_KEYS = ['name', 'notes', 'note', 'text', 'label', 'venue', 'dose', 'bib'];
const exportedAt = FIXTURE_VALUES.profile.lastExportedAt;

function createSamples(size) {
  const samples = createSampleData({ size, today: '2027-06-09' });
  const profile = { ...samples.profile, lastExportedAt: exportedAt };
  return { ...mapValues(collections, 'emptyValue'), ...samples, profile };
}

function replaceFreeText(value, text) {
  return cloneDeepWith(value, (_child, key) => (FREE_TEXT_KEYS.includes(key) ? text : undefined));
}

/** Generates a subset of the records in one of `sources`, with arbitrary Unicode as free text. */
function createValueArbitrary(sources) {
  const subsets = sources.map((value) =>
    Array.isArray(value) ? fc.shuffledSubarray(value) : fc.constant(value),
  );
  return fc
    .tuple(fc.oneof(...subsets), fc.string({ unit: 'binary' }))
    .map(([value, text]) => replaceFreeText(value, text));
}

const samples = createSamples('sample');
const valuesArbitrary = fc.record(
  mapValues(FIXTURE_VALUES, (value, name) => createValueArbitrary([value, samples[name]])),
);

/** Exports `values`, deletes all data, imports the file and relaunches. */
async function runRoundTrip(values) {
  const storage = createStorage(values);
  const app = await launchPersistence(storage);
  const text = serializeBackup({ ...(await app.createSnapshot()), exportedAt });

  await app.deleteAllData();
  expect(storage.items.size).toBe(0);

  await app.restoreSnapshot(await readBackup(createPickedFile(text)));
  return loadValues(storage);
}

test('the generated data includes records in every collection', () => {
  const runCounts = fc.sample(valuesArbitrary, 100).map(countAllRecords);

  const omittedNames = COLLECTION_NAMES.filter((name) => !runCounts.some((counts) => counts[name]));

  expect(omittedNames).toEqual([]);
});

test('export, delete all and import restore every record of every collection', async () => {
  await fc.assert(
    fc.asyncProperty(valuesArbitrary, async (values) => {
      expect(await runRoundTrip(values)).toEqual(values);
    }),
  );
});

test('the large sample data survives a round trip', async () => {
  const values = createSamples('large');

  expect(await runRoundTrip(values)).toEqual(values);
});
