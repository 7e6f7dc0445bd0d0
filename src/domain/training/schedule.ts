import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import type { CalendarDate } from '../dates';
import { addCalendarWeeks } from './calendar';
import { extractContent } from './sessions';
import type { ScheduledSession, Session, SessionContent } from './types';

/** A scheduled session with its content: its own copy once done, else the library's. */
export type ResolvedScheduledSession = {
  scheduledSession: ScheduledSession;
  session: SessionContent;
};

/** Omits a planned session whose `sessionId` is missing from `sessions`. */
export function resolveScheduledSessions(
  scheduledSessions: ScheduledSession[],
  sessions: Session[],
): ResolvedScheduledSession[] {
  const sessionsById = new Map(sessions.map((session) => [session.id, session]));
  return scheduledSessions.flatMap((scheduledSession) => {
    const session =
      scheduledSession.completion?.session ?? sessionsById.get(scheduledSession.sessionId);
    return session ? [{ scheduledSession, session }] : [];
  });
}

type WeeklyPlan = { date: CalendarDate; weekCount: number };

/** Creates `weekCount` scheduled sessions one week apart, starting on `date`. */
export function createScheduledSessions(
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

export function completeScheduledSession(
  { scheduledSession, session }: ResolvedScheduledSession,
  note: string,
): ScheduledSession {
  return { ...scheduledSession, completion: { note, session: extractContent(session) } };
}

export function findPlannedSessions(scheduledSessions: ScheduledSession[], sessionId: string) {
  return scheduledSessions.filter(
    (scheduledSession) => scheduledSession.sessionId === sessionId && !scheduledSession.completion,
  );
}

/** Returns the planned sessions of the same weekly repeat that follow `scheduledSession`. */
export function findLaterRepeats(
  scheduledSessions: ScheduledSession[],
  scheduledSession: ScheduledSession,
) {
  if (scheduledSession.seriesId === undefined) return [];
  return scheduledSessions.filter(
    ({ seriesId, date, completion }) =>
      seriesId === scheduledSession.seriesId && date > scheduledSession.date && !completion,
  );
}

/** Returns the scheduled session that represents a day: planned before done, and a warm-up last. */
export function findMainScheduledSession(
  daySessions: ResolvedScheduledSession[],
): ResolvedScheduledSession | undefined {
  return sortBy(
    daySessions,
    ({ scheduledSession }) => scheduledSession.completion !== undefined,
    ({ session }) => session.type === 'warmup',
  )[0];
}
