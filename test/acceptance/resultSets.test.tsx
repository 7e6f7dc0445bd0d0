import { screen } from '@testing-library/react-native';
import range from 'lodash/range';
import { press, pressByName, pressKeys, typeText } from '../actions';
import { createResultSet, openCalculator } from '../scorecards';

const draft = { entries: { '100m': { mark: 1050 } } };
const oneSet = { resultSets: [createResultSet(1)] };
const tenSets = { resultSets: range(10).map((index) => createResultSet(index)) };

const readSetNames = (app) => app.readStored('resultSets').map(({ name }) => name);

async function saveSet(name) {
  await press('calculator-menu', 'menu-save');
  await typeText('set-name', name);
  await press('form-submit');
}

test('saves the draft with a name and a date', async () => {
  const app = await openCalculator({ draft });

  await press('calculator-menu', 'menu-save');
  await typeText('set-name', ' Spring Open ');
  await app.pickDate('set-date', '2027-05-01');
  await press('form-submit');

  expect(app.readStored('resultSets')).toMatchObject([
    { ...draft, name: 'Spring Open', date: '2027-05-01' },
  ]);
});

test('an eleventh heptathlon set overwrites the oldest after a prompt that names it', async () => {
  const resultSets = range(10).map((index) =>
    createResultSet(index, { eventId: 'heptathlon-women', entries: {} }),
  );
  const app = await openCalculator({ eventId: 'heptathlon-women', data: { resultSets } });
  await pressKeys('1356');

  await saveSet('Newest');
  expect(screen.getByText(/replaces “Set 0”/)).toBeOnTheScreen();
  await press('confirm-accept');

  expect(readSetNames(app)).toEqual([...range(1, 10).map((index) => `Set ${index}`), 'Newest']);
});

test('declining the overwrite prompt keeps all ten sets', async () => {
  const app = await openCalculator({ draft, data: tenSets });

  await saveSet('Newest');
  await press('confirm-cancel');

  expect(app.readStored('resultSets')).toEqual(tenSets.resultSets);
});

test('loading restores marks, statuses, targets, timing, age and edition', async () => {
  const fields = {
    entries: { '100m': { mark: 1310, isHandTimed: true }, 'long-jump': { markStatus: 'NM' } },
    targets: { 'shot-put': 1200 },
    targetTotal: 6000,
    ageGrading: { age: 61, editionId: 'wma-2014' },
    areSprintsHandTimed: true,
  };
  const app = await openCalculator({
    profile: { dateOfBirth: '1950-01-01' },
    data: { resultSets: [createResultSet(1, fields)] },
  });

  await press('calculator-menu', 'menu-sets', 'result-set');

  expect(app.readStored('drafts')['decathlon-men']).toMatchObject(fields);
});

test('saving a loaded set updates it', async () => {
  const app = await openCalculator({ data: oneSet });
  await press('calculator-menu', 'menu-sets', 'result-set', 'row-100m');
  await pressKeys('1100');

  await press('calculator-menu', 'menu-save', 'form-submit');

  expect(app.readStored('resultSets')).toMatchObject([
    { id: 'set-1', entries: { '100m': { mark: 1100 } } },
  ]);
});

test('a loaded set can be saved as a new one', async () => {
  const app = await openCalculator({ data: oneSet });
  await press('calculator-menu', 'menu-sets', 'result-set');

  await press('calculator-menu', 'menu-save', 'save-as-new', 'form-submit');

  expect(app.readStored('resultSets')).toHaveLength(2);
});

test('loading over an unsaved draft offers to save it first', async () => {
  const app = await openCalculator({ draft, data: oneSet });

  await press('calculator-menu', 'menu-sets', 'result-set', 'load-save-first', 'form-submit');

  expect(app.readStored('resultSets')[1]).toMatchObject(draft);
  expect(screen.getByTestId('total-points')).toHaveTextContent('9126');
});

test('reloading a set after saving its changes shows those changes', async () => {
  await openCalculator({ draft: { ...draft, resultSetId: 'set-1' }, data: oneSet });

  await press('calculator-menu', 'menu-sets', 'result-set', 'load-save-first', 'form-submit');

  expect(screen.getByTestId('total-points')).toHaveTextContent('975');
});

test('an update of a set can be undone', async () => {
  const app = await openCalculator({ draft: { ...draft, resultSetId: 'set-1' }, data: oneSet });
  await saveSet('Another competition');

  await pressByName('Undo');

  expect(app.readStored('resultSets')).toEqual(oneSet.resultSets);
});

test('a new date of the loaded set also applies to the draft', async () => {
  const app = await openCalculator({ draft: { ...draft, resultSetId: 'set-1' }, data: oneSet });
  await press('calculator-menu', 'menu-sets');
  await pressByName('Actions for Set 1');

  await press('set-rename');
  await app.pickDate('set-date', '2025-05-01');
  await press('form-submit');

  expect(app.readStored('drafts')['decathlon-men'].date).toBe('2025-05-01');
});

describe('the menu of a saved set', () => {
  async function openSetMenu() {
    const app = await openCalculator({ data: oneSet });
    await press('calculator-menu', 'menu-sets');
    await pressByName('Actions for Set 1');
    return app;
  }

  test('renames it', async () => {
    const app = await openSetMenu();

    await press('set-rename');
    await typeText('set-name', 'Talence');
    await press('form-submit');

    expect(readSetNames(app)).toEqual(['Talence']);
  });

  test('deletes it after confirmation', async () => {
    const app = await openSetMenu();

    await press('set-delete', 'confirm-accept');

    expect(readSetNames(app)).toEqual([]);
  });

  test('shares it as text', async () => {
    const app = await openSetMenu();

    await press('set-share');

    expect(app.services.sharing.shareText).toHaveBeenCalledWith(
      expect.stringMatching(
        /^Set 1\nDecathlon · Men · 1 Jun 2026\n\n100 m: 10.55 \(963\)\n.*\nTotal: 9126$/s,
      ),
    );
  });
});
