import isEmpty from 'lodash/isEmpty';
import omit from 'lodash/omit';
import type { CalendarDate } from '../dates';
import type { Discipline, DisciplineId } from '../events/types';
import { isMeasured, type MarkEntry, type MeasuredEntry } from '../marks/types';
import type { Draft, RowTargets, Scorecard } from './types';

export function createDraft(eventId: string, date: CalendarDate): Draft {
  return {
    eventId,
    date,
    entries: {},
    targets: {},
    targetTotal: null,
    ageGrading: null,
    areSprintsHandTimed: false,
    resultSetId: null,
    updatedAt: 0,
  };
}

export function hasEntries({ entries }: Scorecard): boolean {
  return !isEmpty(entries);
}

export function hasTargets({ targets, targetTotal }: Scorecard): boolean {
  return !isEmpty(targets) || targetTotal !== null;
}

export function isRowHandTimed(scorecard: Scorecard, discipline: Discipline): boolean {
  const entry = scorecard.entries[discipline.id];
  if (isMeasured(entry)) return entry.isHandTimed ?? false;
  return scorecard.areSprintsHandTimed && discipline.group === 'sprints';
}

/** A new mark takes the row's timing. An undefined `entry` clears the row. */
export function setEntry(
  draft: Draft,
  discipline: Discipline,
  entry: MarkEntry | undefined,
): Draft {
  if (!entry) return { ...draft, entries: omit(draft.entries, [discipline.id]) };

  const isHandTimed = isMeasured(entry) && isRowHandTimed(draft, discipline);
  const timedEntry = isHandTimed ? { ...entry, isHandTimed } : entry;
  return { ...draft, entries: { ...draft.entries, [discipline.id]: timedEntry } };
}

/** An undefined `target` clears the row's target. */
export function setTarget(
  current: RowTargets,
  disciplineId: DisciplineId,
  target: MeasuredEntry | undefined,
): RowTargets {
  const otherTargets = omit(current.targets, [disciplineId]);
  const otherInches = omit(current.targetInches, [disciplineId]);
  const { mark, enteredInches } = target ?? {};
  return {
    targets: mark ? { ...otherTargets, [disciplineId]: mark } : otherTargets,
    targetInches: enteredInches ? { ...otherInches, [disciplineId]: enteredInches } : otherInches,
  };
}

export function findTargetEntry(
  { targets, targetInches }: RowTargets,
  disciplineId: DisciplineId,
): MeasuredEntry | undefined {
  const mark = targets[disciplineId];
  return mark === undefined ? undefined : { mark, enteredInches: targetInches?.[disciplineId] };
}

/** Has no effect on a row without a mark. */
export function setRowHandTimed(
  draft: Draft,
  disciplineId: DisciplineId,
  isHandTimed: boolean,
): Draft {
  const entry = draft.entries[disciplineId];
  if (!isMeasured(entry)) return draft;
  const timedEntry = isHandTimed ? { mark: entry.mark, isHandTimed } : { mark: entry.mark };
  return { ...draft, entries: { ...draft.entries, [disciplineId]: timedEntry } };
}

export function setSprintsHandTimed(
  draft: Draft,
  disciplines: Discipline[],
  areSprintsHandTimed: boolean,
): Draft {
  return disciplines
    .filter(({ group }) => group === 'sprints')
    .reduce((current, { id }) => setRowHandTimed(current, id, areSprintsHandTimed), {
      ...draft,
      areSprintsHandTimed,
    });
}

/** Keeps the targets and the age grading, which usually carry over to the next competition. */
export function clearEntries(draft: Draft): Draft {
  return { ...draft, entries: {}, areSprintsHandTimed: false, resultSetId: null };
}
