import { screen } from '@testing-library/react-native';
import mapValues from 'lodash/mapValues';
import { press, pressByName } from '../actions';
import { createExportText, FIXTURE_VALUES } from '../backups';
import { createFakeServices } from '../fakes/createFakeServices';
import { createPickedFile } from '../fakes/createFakeSharing';
import exportV1 from '../fixtures/export-v1.json';
import { renderApp } from '../renderApp';
import { createResultSet } from '../scorecards';

const resultSets = [createResultSet(1)];

async function openProfile(options?) {
  const app = await renderApp(options);
  const { sharing, keyValueStore } = app.services;
  await press('home-tile-profile');
  return {
    ...app,
    sharing,
    keyValueStore,
    getSharedExport: () => JSON.parse(sharing.shareFile.mock.lastCall[0].content),
    async pickFile(text) {
      sharing.pickFile.mockResolvedValueOnce(createPickedFile(text));
      await press('import');
    },
  };
}

describe('export', () => {
  test('warns of medications and the date of birth before sharing', async () => {
    const { sharing } = await openProfile();

    await press('export');

    expect(screen.getByText(/holds your medications and date of birth/)).toBeOnTheScreen();
    expect(sharing.shareFile).not.toHaveBeenCalled();
  });

  test('shares every collection with its version in one dated file', async () => {
    const app = await openProfile({ data: FIXTURE_VALUES });

    await press('export', 'export-confirm');

    expect(app.sharing.shareFile.mock.lastCall[0].name).toBe('tallymark-2027-06-09.json');
    expect(app.getSharedExport().collections).toEqual({
      ...exportV1.collections,
      drafts: { version: 2, data: FIXTURE_VALUES.drafts },
      resultSets: { version: 2, data: FIXTURE_VALUES.resultSets },
    });
  });

  test('records the time of an export that was saved or sent', async () => {
    await openProfile();

    await press('export', 'export-confirm', 'confirm-accept');

    expect(screen.getByTestId('last-export')).toHaveTextContent(/Today9 Jun 2027 · 12:00/);
  });

  test.each(['confirm-cancel', 'sheet-close'])(
    'does not record an export after %s',
    async (testId) => {
      const app = await openProfile();

      await press('export', 'export-confirm', testId);

      expect(app.readStored('profile').lastExportedAt).toBeNull();
    },
  );

  test.each([
    ['Never', null],
    ['Yesterday', new Date(2027, 5, 8, 23).getTime()],
    ['30 days ago', new Date(2027, 4, 10).getTime()],
  ])('shows the last export as "%s"', async (expectedText, lastExportedAt) => {
    await openProfile({ profile: { lastExportedAt } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('does not record an export that failed', async () => {
    const app = await openProfile();
    app.sharing.shareFile.mockRejectedValue(new Error('disk full'));

    await press('export', 'export-confirm');

    expect(screen.getByTestId('toast')).toHaveTextContent(/could not be made/);
    expect(app.readStored('profile').lastExportedAt).toBeNull();
  });

  test('names an unreadable collection before exporting', async () => {
    const services = createFakeServices();
    services.keyValueStore.failingKeys.add('tallymark/medications');
    await openProfile({ services });

    await press('export');

    expect(screen.getByTestId('export-warning')).toHaveTextContent(/Could not open: Medications/);
  });
});

describe('import', () => {
  test('shows the date of the file and its counts beside the current ones', async () => {
    const app = await openProfile({ data: { resultSets } });

    await app.pickFile(createExportText({ exportedAt: new Date(2027, 5, 1, 18, 5) }));

    expect(screen.getByTestId('import-file')).toHaveTextContent(/1 Jun 2027 · 18:05/);
    expect(screen.getByLabelText('Saved sets, Now 1, In file 2')).toBeOnTheScreen();
  });

  test('warns when the file has fewer records than the phone', async () => {
    const app = await openProfile({ data: { resultSets } });

    await app.pickFile(createExportText({ 'collections.resultSets.data': [] }));

    expect(screen.getByText(/At least 1 entry on this phone is not in the file/)).toBeOnTheScreen();
  });

  test('changes nothing without confirmation', async () => {
    const app = await openProfile({ data: { resultSets } });
    await app.pickFile(createExportText());

    await press('sheet-close');

    expect(app.readStored('resultSets')).toEqual(resultSets);
  });

  test('offers to export the current data before replacing it', async () => {
    const app = await openProfile({ data: { resultSets } });
    await app.pickFile(createExportText());

    await press('export-first', 'export-confirm', 'confirm-accept', 'import-confirm');

    expect(app.getSharedExport().collections.resultSets.data).toEqual(resultSets);
    expect(app.readStored('resultSets')).toEqual(FIXTURE_VALUES.resultSets);
  });

  test('restores every collection on a new phone after onboarding', async () => {
    const app = await renderApp({ profile: { isOnboarded: false } });
    app.services.sharing.pickFile.mockResolvedValue(createPickedFile(createExportText()));

    await press('onboarding-submit', 'home-tile-profile', 'import', 'import-confirm');

    const storedValues = mapValues(FIXTURE_VALUES, (_value, name) => app.readStored(name));
    expect(storedValues).toEqual(FIXTURE_VALUES);
  });

  test('shows that a collection missing from the file is kept', async () => {
    const app = await openProfile({ data: { resultSets } });
    const changes = { 'collections.resultSets': undefined, incomplete: ['resultSets'] };

    await app.pickFile(createExportText(changes));

    expect(screen.getByTestId('import-warning')).toHaveTextContent(/in this file: Saved sets/);
    expect(screen.getByLabelText('Saved sets, Now 1, In file Keep')).toBeOnTheScreen();
  });

  test('opens no sheet when the picker is cancelled', async () => {
    await openProfile();

    await press('import');

    expect(screen.queryByTestId('sheet-close')).toBeNull();
  });

  test.each([
    [/The file is empty/, ''],
    [/cut short/, createExportText().slice(0, 500)],
    [/not a Tallymark export/, '{"workouts":[]}'],
    [/newer Tallymark/, createExportText({ version: 2 })],
    [/up to 20 MB/, ' '.repeat(20_000_001)],
    [/nested too deeply/, '['.repeat(1000) + ']'.repeat(1000)],
    [/“Bests” have the same id/, createExportText({ 'collections.bests.data.1.id': 'best-1' })],
    [/“Bests” has an entry for “x”/, createExportText({ 'collections.bests.data.1.eventId': 'x' })],
  ])('refuses a file with the message %s and changes nothing', async (expectedMessage, text) => {
    const app = await openProfile({ data: { resultSets } });
    const previousItems = new Map(app.keyValueStore.items);

    await app.pickFile(text);

    expect(screen.getByTestId('import-error')).toHaveTextContent(expectedMessage);
    expect(app.keyValueStore.items).toEqual(previousItems);
  });

  test('offers another file when the picker fails', async () => {
    const { sharing } = await openProfile();
    sharing.pickFile.mockRejectedValueOnce(new Error('copy failed'));
    sharing.pickFile.mockResolvedValueOnce(createPickedFile(createExportText()));
    await press('import');

    await pressByName('Choose another file');

    expect(screen.getByText('Import this file?')).toBeOnTheScreen();
  });

  test('imports on Retry after a failed write', async () => {
    const app = await openProfile({ data: { resultSets } });
    await app.pickFile(createExportText());
    app.keyValueStore.failingMethods.add('setItem');
    await press('import-confirm');
    expect(screen.getByTestId('import-error')).toHaveTextContent(/could not save it/);

    app.keyValueStore.clearFailures();
    await press('import-retry');

    expect(app.readStored('resultSets')).toEqual(FIXTURE_VALUES.resultSets);
  });
});
