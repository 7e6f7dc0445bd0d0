import deburr from 'lodash/deburr';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { getElement } from '../lists';
import type { IntervalPlan } from '../timers/types';
import type { Session, SessionContent, SessionItem } from './types';

export type SessionTotals = {
  setCount: number;
  repCount: number;
  distanceM: number;
  /** Work and rest over all rounds, without the rest after the final item. */
  durationS: number;
  /** The sum of sets × reps × load. */
  loadKg: number;
};

function countReps({ sets = 1, reps = 1 }: SessionItem): number {
  return sets * reps;
}

export function calculateTotals({ roundCount, items }: SessionContent): SessionTotals {
  const roundDurationS = sumBy(items, (item) => (item.workS ?? 0) + (item.restS ?? 0));
  return {
    setCount: sumBy(items, (item) => item.sets ?? 1),
    repCount: sumBy(items, countReps),
    distanceM: sumBy(items, (item) => countReps(item) * (item.distanceM ?? 0)),
    durationS: roundCount * roundDurationS - (items.at(-1)?.restS ?? 0),
    loadKg: sumBy(items, (item) => countReps(item) * (item.loadKg ?? 0)),
  };
}

export function extractContent({ type, name, roundCount, items }: SessionContent): SessionContent {
  return { type, name, roundCount, items };
}

export function findEqualSession(
  sessions: Session[],
  content: SessionContent,
): Session | undefined {
  return sessions.find((session) => isEqual(extractContent(session), content));
}

/** Ignores case, accents and spaces, and reads "×" as "x", so that "6x300" matches "6 × 300 m". */
function normalizeName(name: string): string {
  return deburr(name).toLowerCase().replaceAll('×', 'x').replace(/\s/g, '');
}

/** Returns the sessions whose name contains `query`, sorted by name. */
export function searchSessions(sessions: Session[], query: string): Session[] {
  const normalizedQuery = normalizeName(query);
  const matches = sessions.filter(({ name }) => normalizeName(name).includes(normalizedQuery));
  return sortBy(matches, ({ name }) => normalizeName(name));
}

/** Returns a copy of `items` with the elements at `index` and `index + 1` exchanged. */
export function swapWithNext(items: SessionItem[], index: number): SessionItem[] {
  return [
    ...items.slice(0, index),
    getElement(items, index + 1),
    getElement(items, index),
    ...items.slice(index + 2),
  ];
}

/** Converts a circuit session to the input of the circuit timer. */
export function toCircuitPlan({ name, roundCount, items }: SessionContent): IntervalPlan {
  const stations = items.map(({ label, workS = 0, restS = 0 }) => ({ label, workS, restS }));
  return { kind: 'circuit', name, roundCount, stations };
}
