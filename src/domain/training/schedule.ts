import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import type { CalendarDate } from '../dates';
import { addCalendarWeeks } from './calendar';
import { extractContent } from './sessions';
import type { ScheduledSession, Session, SessionContent } from './types';

/** A schedule entry with its session: the entry's own copy once done, else the library's. */
export type ResolvedEntry = { entry: ScheduledSession; session: SessionContent };

/** Omits a planned entry whose session is missing from `sessions`. */
export function resolveEntries(entries: ScheduledSession[], sessions: Session[]): ResolvedEntry[] {
  const sessionsById = new Map(sessions.map((session) => [session.id, session]));
  return entries.flatMap((entry) => {
    const session = entry.completion?.session ?? sessionsById.get(entry.sessionId);
    return session ? [{ entry, session }] : [];
  });
}

type WeeklyPlan = { date: CalendarDate; weekCount: number };

/** Creates `weekCount` entries one week apart, starting on `date`. */
export function createEntries(
  sessionId: string,
  { date, weekCount }: WeeklyPlan,
  createId: () => string,
): ScheduledSession[] {
  const series = weekCount > 1 && { seriesId: createId() };
  return range(weekCount).map((weekIndex) => ({
    id: createId(),
    date: addCalendarWeeks(date, weekIndex),
    sessionId,
    ...series,
  }));
}

export function completeEntry({ entry, session }: ResolvedEntry, note: string): ScheduledSession {
  return { ...entry, completion: { note, session: extractContent(session) } };
}

export function findPlannedEntries(entries: ScheduledSession[], sessionId: string) {
  return entries.filter((entry) => entry.sessionId === sessionId && !entry.completion);
}

/** Returns the entries of the same weekly repeat that follow `entry` and are not done. */
export function findLaterRepeats(entries: ScheduledSession[], entry: ScheduledSession) {
  if (entry.seriesId === undefined) return [];
  return entries.filter(
    ({ seriesId, date, completion }) =>
      seriesId === entry.seriesId && date > entry.date && !completion,
  );
}

/** Returns the entry that represents a day: planned before done, and a warm-up last. */
export function findMainEntry(dayEntries: ResolvedEntry[]): ResolvedEntry | undefined {
  return sortBy(
    dayEntries,
    ({ entry }) => entry.completion !== undefined,
    ({ session }) => session.type === 'warmup',
  )[0];
}
