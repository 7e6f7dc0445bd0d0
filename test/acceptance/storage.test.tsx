import { screen } from '@testing-library/react-native';
import { MAX_VALUE_BYTES } from '../../src/storage/createRepository';
import { press, pressByName, pressKeys } from '../actions';
import { createFakeServices } from '../fakes/createFakeServices';
import { renderApp } from '../renderApp';
import { createEntries, createResultSet, openCalculator } from '../scorecards';

const queryNotice = () => screen.queryByTestId('storage-notice');

async function restartWithStoredSets(text) {
  const app = await renderApp();
  app.services.keyValueStore.items.set('tallymark/resultSets', text);
  await app.restart();
  return app;
}

describe('after a failed write', () => {
  let app;

  beforeEach(async () => {
    app = await openCalculator();
    app.services.keyValueStore.failingMethods.add('setItem');
    await pressKeys('1050');
  });

  test('keeps the mark and says that it could not be saved', () => {
    expect(screen.getByTestId('total-points')).toHaveTextContent('975');
    expect(queryNotice()).toHaveTextContent(/Could not save: Calculator marks/);
  });

  test('keeps the notice when Retry fails', async () => {
    await pressByName('Retry');

    expect(queryNotice()).toBeOnTheScreen();
  });

  test.each([
    ['Retry', () => pressByName('Retry')],
    ['the next change', () => pressKeys('700')],
    ['an app state change', () => app.setAppState('background')],
  ])('saves the mark on %s', async (_description, triggerRetry) => {
    app.services.keyValueStore.clearFailures();

    await triggerRetry();

    expect(app.readStored('drafts')['decathlon-men'].entries['100m'].mark).toBe(1050);
    expect(queryNotice()).toBeNull();
  });
});

describe('while storage is unreadable', () => {
  let app;

  beforeEach(async () => {
    app = await openCalculator({ draft: { entries: { 'long-jump': { mark: 700 } } } });
    app.services.keyValueStore.failingMethods.add('getItem');
    await app.restart();
    await press('home-tile-calculators', 'event-decathlon-men');
    await pressKeys('1050');
  });

  test('says that the data could not be opened', () => {
    expect(queryNotice()).toHaveTextContent(/Could not open: your data/);
  });

  test('still scores in a calculator', () => {
    expect(screen.getByTestId('total-points')).toHaveTextContent('975');
  });

  test('combines the stored and the new marks on Retry', async () => {
    app.services.keyValueStore.clearFailures();

    await pressByName('Retry');

    expect(app.readStored('drafts')['decathlon-men'].entries).toEqual(createEntries([1050, 700]));
    expect(queryNotice()).toBeNull();
  });
});

test('refuses to save a set while saved sets are unreadable', async () => {
  const services = createFakeServices();
  services.keyValueStore.failingKeys.add('tallymark/resultSets');
  await openCalculator({ services, draft: { entries: createEntries([1050]) } });

  await press('calculator-menu', 'menu-save', 'form-submit');

  expect(screen.getByTestId('toast')).toHaveTextContent(/Not saved. Saved sets cannot be changed/);
});

test('says what to export or delete when a collection is full', async () => {
  const resultSets = [createResultSet(1, { name: 'x'.repeat(MAX_VALUE_BYTES - 600) })];
  await openCalculator({ data: { resultSets }, draft: { entries: createEntries([1050]) } });

  await press('calculator-menu', 'menu-save', 'form-submit');

  expect(queryNotice()).toHaveTextContent(/Saved sets is full. Export your data/);
});

test('asks for an update when a collection is from a newer app', async () => {
  await restartWithStoredSets('{"version":99,"data":[]}');

  expect(queryNotice()).toHaveTextContent(/Saved by a newer Tallymark: Saved sets/);
});

test('names a damaged collection', async () => {
  await restartWithStoredSets('{');

  expect(queryNotice()).toHaveTextContent(/Saved sets could not be read and opened empty/);
});

test('does not repeat a dismissed damage notice after a restart', async () => {
  const app = await restartWithStoredSets('{');

  await pressByName('OK');
  await app.restart();

  expect(queryNotice()).toBeNull();
});
