import type { Discipline } from '../events/types';
import { isCompleteInput } from './digitInput';
import { formatMark } from './formatMark';
import { MAX_INPUT_LENGTH, parseMark, type MarkError } from './parseMark';
import { isMeasured, type MarkEntry, type MeasuredEntry } from './types';

/** Matches a double tap on the decimal point or the colon. */
const REPEATED_SEPARATOR_PATTERN = /\.\.|::/;

/** One row that the keypad fills: a discipline of a scorecard, or an athlete of a competition. */
export type EntryRow = { discipline: Discipline; entry: MarkEntry | undefined };

/** Uncommitted text of the active row. */
export type MarkInput = {
  text: string;
  error: MarkError | null;
  /** True if `text` began as the row's committed mark, so that deleting all of it clears the row. */
  isEditingEntry: boolean;
};

export type EntryState = {
  /** Null after the last row. */
  activeIndex: number | null;
  input: MarkInput | null;
  /** The row and text that the previous key completed, if it advanced automatically. */
  autoAdvance: { index: number; text: string } | null;
};

/** The next state, and the entry to store, if any. An undefined `entry` clears the row. */
export type EntryTransition = {
  state: EntryState;
  commit?: { index: number; entry: MarkEntry | undefined };
};

export function createEntryState(activeIndex: number | null): EntryState {
  return { activeIndex, input: null, autoAdvance: null };
}

export function findFirstBlankIndex(rows: EntryRow[]): number | null {
  const index = rows.findIndex((row) => row.entry === undefined);
  return index === -1 ? null : index;
}

export function getRowInput({ activeIndex, input }: EntryState, index: number): MarkInput | null {
  return activeIndex === index ? input : null;
}

/** Returns the entry that committing `input` would store, if any. */
export function previewEntry(input: MarkInput, discipline: Discipline): MeasuredEntry | undefined {
  const parsed = parseMark(input.text, discipline);
  return parsed.kind === 'mark' ? { mark: parsed.mark } : undefined;
}

function getActiveRow({ activeIndex }: EntryState, rows: EntryRow[]) {
  if (activeIndex === null) return null;
  const row = rows[activeIndex];
  const nextIndex = activeIndex + 1 < rows.length ? activeIndex + 1 : null;
  return row ? { ...row, index: activeIndex, nextIndex } : null;
}

function setInputText(index: number, text: string, isEditingEntry: boolean): EntryTransition {
  const input = text !== '' || isEditingEntry ? { text, error: null, isEditingEntry } : null;
  return { state: { ...createEntryState(index), input } };
}

/** Commits the input and activates `nextIndex`. Invalid input stays active with its error. */
export function commitInput(
  state: EntryState,
  rows: EntryRow[],
  nextIndex: number | null,
): EntryTransition {
  const row = getActiveRow(state, rows);
  if (!row || !state.input) return { state: createEntryState(nextIndex) };

  const parsed = parseMark(state.input.text, row.discipline);
  if (parsed.kind === 'error') {
    return { state: { ...state, input: { ...state.input, error: parsed.error } } };
  }
  const entry = parsed.kind === 'mark' ? { mark: parsed.mark } : undefined;
  return { state: createEntryState(nextIndex), commit: { index: row.index, entry } };
}

/** Activates `index`. Input whose error is already displayed is discarded. */
export function selectRow(
  state: EntryState,
  rows: EntryRow[],
  index: number | null,
): EntryTransition {
  return state.input?.error ? { state: createEntryState(index) } : commitInput(state, rows, index);
}

/** Appends a digit or separator. After an error, `character` starts a new input. */
export function typeCharacter(
  state: EntryState,
  rows: EntryRow[],
  character: string,
): EntryTransition {
  const row = getActiveRow(state, rows);
  const previousInput = state.input?.error ? null : state.input;
  const text = (previousInput?.text ?? '') + character;
  if (!row || text.length > MAX_INPUT_LENGTH || REPEATED_SEPARATOR_PATTERN.test(text))
    return { state };

  const typed = setInputText(row.index, text, previousInput?.isEditingEntry ?? false);
  if (!isCompleteInput(text, row.discipline)) return typed;

  const committed = commitInput(typed.state, rows, row.nextIndex);
  if (!committed.commit) return committed;
  return { ...committed, state: { ...committed.state, autoAdvance: { index: row.index, text } } };
}

export function pressEnter(state: EntryState, rows: EntryRow[]): EntryTransition {
  if (state.autoAdvance) return { state: createEntryState(state.activeIndex) };
  return commitInput(state, rows, getActiveRow(state, rows)?.nextIndex ?? null);
}

export function pressBackspace(state: EntryState, rows: EntryRow[]): EntryTransition {
  const { autoAdvance, input } = state;
  if (autoAdvance) return setInputText(autoAdvance.index, autoAdvance.text.slice(0, -1), true);

  const row = getActiveRow(state, rows);
  if (!row) return { state };
  if (input) return setInputText(row.index, input.text.slice(0, -1), input.isEditingEntry);
  if (!row.entry) return { state };

  const entryText = isMeasured(row.entry) ? formatMark(row.entry.mark, row.discipline.kind) : '';
  return setInputText(row.index, entryText.slice(0, -1), true);
}

/** Stores `entry` in the active row instead of its input, and advances unless it clears the row. */
export function commitEntry(
  state: EntryState,
  rows: EntryRow[],
  entry: MarkEntry | undefined,
): EntryTransition {
  const row = getActiveRow(state, rows);
  if (!row) return { state };
  return {
    state: createEntryState(entry ? row.nextIndex : row.index),
    commit: { index: row.index, entry },
  };
}
