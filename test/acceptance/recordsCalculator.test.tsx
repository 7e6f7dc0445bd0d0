import { screen } from '@testing-library/react-native';
import { getCollectionKey } from '../../src/storage/keys';
import { press, pressByName, pressKeys, typeText } from '../actions';
import { createFakeServices } from '../fakes/createFakeServices';
import { createBest } from '../records';
import { expectRows } from '../recordScreens';
import { createResultSet, DECATHLON_MARKS, openCalculator } from '../scorecards';

describe('notes', () => {
  test("shows only a row's own run-ups and cues after one tap", async () => {
    const setups = [
      { id: 'a', disciplineId: 'long-jump', kind: 'runup', value: '38.40 m', notes: '' },
    ];
    const techniqueCues = [
      { id: 'b', disciplineId: 'long-jump', kind: 'cue', text: 'Tall hips' },
      { id: 'c', disciplineId: 'discus', kind: 'cue', text: 'Long arm' },
    ];
    await openCalculator({ data: { setups, techniqueCues } });

    await press('notes-long-jump');

    expectRows('note', [/38\.40 m/, /Tall hips/]);
  });

  test("adds a run-up to the row's discipline", async () => {
    const app = await openCalculator();

    await press('notes-javelin', 'notes-add-setup');
    await typeText('setup-value', '24.50 m');
    await press('form-submit');

    expect(app.readStored('setups')).toMatchObject([
      { disciplineId: 'javelin', kind: 'runup', value: '24.50 m' },
    ]);
  });

  test('keeps a half-typed mark while the notes are open', async () => {
    await openCalculator();

    await pressKeys('10');
    await press('notes-discus', 'sheet-close');
    await pressKeys('50');

    expect(screen.getByTestId('points-100m')).toHaveTextContent('975');
  });
});

test("fills targets from the bests made with the event's implements", async () => {
  const bests = [createBest('shot-put', 1400), createBest('shot-put', 1350, { ageGroup: 'U20' })];
  await openCalculator({ eventId: 'decathlon-u20-men', data: { bests } });

  await press('mode-targets', 'fill-targets', 'fill-from-PB');

  expect(screen.getByTestId('mark-shot-put')).toHaveTextContent('13.50');
});

describe('adding a saved set', () => {
  const twoMarkSet = createResultSet(1, {
    entries: { '100m': { mark: 1100 }, 'long-jump': { mark: 700 } },
  });

  async function pressAddSet() {
    await pressByName('Actions for Set 1');
    await press('set-add-to-records');
  }

  async function addSet({ resultSet = createResultSet(1), data = {}, ...options } = {}) {
    const app = await openCalculator({ ...options, data: { resultSets: [resultSet], ...data } });
    await press('calculator-menu', 'menu-sets');
    await pressAddSet();
    return app;
  }

  const readRecords = (app) => [app.readStored('historyResults'), app.readStored('bests')];

  test('stores its total and marks in the history', async () => {
    const app = await addSet();

    const values = app.readStored('historyResults').map(({ total, mark }) => total ?? mark);
    expect(values).toEqual([9126, ...DECATHLON_MARKS]);
  });

  test('says which bests it beats', async () => {
    const bests = [createBest('100m', 1090, { date: '2024-06-01' }), createBest('long-jump', 690)];

    await addSet({ resultSet: twoMarkSet, data: { bests } });

    expectRows('performance', [
      /^100 mSeason · Combined/,
      /^Long jumpPersonal · Season · Combined/,
    ]);
  });

  test('adds nothing the second time', async () => {
    const app = await addSet();
    const expectedRecords = readRecords(app);
    await app.restart();
    await press(
      'home-tile-calculators',
      'recent-event-decathlon-men',
      'calculator-menu',
      'menu-sets',
    );

    await pressAddSet();

    expect(screen.getByText('Nothing new to add')).toBeOnTheScreen();
    expect(readRecords(app)).toEqual(expectedRecords);
  });

  test('keeps a best that was edited since the first time', async () => {
    const app = await addSet({
      resultSet: createResultSet(1, { entries: { '100m': { mark: 1100 } } }),
    });
    await app.restart();
    await press('home-tile-records', 'performance', 'record-mark');
    await pressKeys('1080⏎');
    await press('form-submit', 'bests-as-targets', 'calculator-menu', 'menu-sets');

    await pressAddSet();

    expect(app.readStored('bests').filter(({ type }) => type === 'PB')).toMatchObject([
      { mark: 1080 },
    ]);
  });

  test('is reverted by Undo', async () => {
    const app = await addSet();

    await press('merge-undo');

    expect(readRecords(app)).toEqual([[], []]);
  });

  test('leaves the history unchanged if the bests are read-only', async () => {
    const services = createFakeServices();
    services.keyValueStore.items.set(getCollectionKey('bests'), '{"version":99,"data":[]}');

    const app = await addSet({ services });

    expect(app.readStored('historyResults')).toEqual([]);
  });
});
