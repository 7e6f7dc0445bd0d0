import fc from 'fast-check';
import { disciplines, getDiscipline } from '../../data/disciplines';
import {
  createEntryState,
  pressBackspace,
  pressEnter,
  selectRow,
  typeCharacter,
} from './entryState';
import { formatMark } from './formatMark';

const KEY_ACTIONS = { '⏎': pressEnter, '⌫': pressBackspace };

function createRows(disciplineIds = ['100m', 'long-jump', '1500m'], firstEntry) {
  return disciplineIds.map((id, index) => ({
    discipline: getDiscipline(id),
    entry: index === 0 ? firstEntry : undefined,
  }));
}

function applyKeys(keys, rows = createRows()) {
  let state = createEntryState(0);
  for (const key of keys) {
    const transition = (KEY_ACTIONS[key] ?? typeCharacter)(state, rows, key);
    state = transition.state;
    if (transition.commit) rows[transition.commit.index].entry = transition.commit.entry;
  }
  return { state, rows, firstMark: rows[0].entry?.mark };
}

test.each(['1050', '1050⏎', '10.50⏎', '105⏎'])('%s commits and activates the next row', (keys) => {
  expect(applyKeys(keys)).toMatchObject({ firstMark: 1050, state: { activeIndex: 1 } });
});

test('input with a separator waits for Enter', () => {
  expect(applyKeys('10.50')).toMatchObject({ firstMark: undefined, state: { activeIndex: 0 } });
});

test('ignores a double tap on a separator', () => {
  expect(applyKeys('10..5⏎').firstMark).toBe(1050);
});

test('a second Enter after an automatic advance skips a row', () => {
  expect(applyKeys('1050⏎⏎').state.activeIndex).toBe(2);
});

test('Backspace after an automatic advance edits the previous row', () => {
  expect(applyKeys('1050⌫9').firstMark).toBe(1059);
});

test('typing on a filled row replaces its mark', () => {
  expect(applyKeys('1100', createRows(['100m'], { mark: 1050 })).firstMark).toBe(1100);
});

test('typing replaces a mark status', () => {
  expect(applyKeys('1100', createRows(['100m'], { markStatus: 'DQ' })).rows[0].entry).toEqual({
    mark: 1100,
  });
});

test('deleting a stray digit keeps the committed mark', () => {
  expect(applyKeys('1⌫⏎', createRows(['100m'], { mark: 1050 })).firstMark).toBe(1050);
});

test('deleting every character of a committed mark clears the row', () => {
  expect(applyKeys('⌫⌫⌫⌫⌫⏎', createRows(['100m'], { mark: 1050 })).firstMark).toBeUndefined();
});

test('a digit after the last row changes nothing', () => {
  expect(applyKeys('10501⏎', createRows(['100m'])).firstMark).toBe(1050);
});

test('incomplete input shows no error', () => {
  expect(applyKeys('475', createRows(['1500m'])).state.input.error).toBeNull();
});

test('a digit after an error starts a new input', () => {
  expect(applyKeys('4750043611', createRows(['1500m'])).firstMark).toBe(27611);
});

test('selecting another row first shows the error of invalid input', () => {
  const { state, rows } = applyKeys('4:75', createRows(['1500m', '100m']));

  expect(selectRow(state, rows, 1).state).toMatchObject({
    activeIndex: 0,
    input: { error: 'seconds-overflow' },
  });
});

test('selecting another row discards input whose error is displayed', () => {
  const { state, rows } = applyKeys('4:75⏎', createRows(['1500m', '100m']));

  expect(selectRow(state, rows, 1)).toEqual({ state: createEntryState(1) });
});

test('the digits of every plausible mark commit it without Enter', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...disciplines),
      fc.nat(),
      ({ id, kind, plausibleMin, plausibleMax }, offset) => {
        const mark = plausibleMin + (offset % (plausibleMax - plausibleMin + 1));
        const digits = formatMark(mark, kind).replace(/\D/g, '');

        expect(applyKeys(digits, createRows([id])).firstMark).toBe(mark);
      },
    ),
    { numRuns: 3000 },
  );
});
