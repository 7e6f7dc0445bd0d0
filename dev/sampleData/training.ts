import { getISODay } from 'date-fns/getISODay';
import omit from 'lodash/omit';
import range from 'lodash/range';
import { addCalendarDays, parseCalendarDate, type CalendarDate } from '../../src/domain/dates';
import type { ScheduledSession, Session } from '../../src/domain/training/types';
import type { SampleData, SampleOptions } from './SampleData';

const WARM_UP: Session = {
  id: 'session-warm-up',
  type: 'warmup',
  name: 'Track warm-up',
  roundCount: 1,
  items: [
    { label: 'Easy jog', distanceM: 800, workS: 300 },
    { label: 'Mobility', workS: 480 },
    { label: 'Sprint drills', workS: 420 },
    { label: 'Strides', reps: 3, distanceM: 80 },
  ],
};

const SPEED_ENDURANCE: Session = {
  id: 'session-300s',
  type: 'run',
  name: '6 × 300 m',
  roundCount: 1,
  items: [{ label: 'In 46 to 48', reps: 6, distanceM: 300, restS: 180, recoveryType: 'walk' }],
};

const ACCELERATION: Session = {
  id: 'session-acceleration',
  type: 'run',
  name: 'Acceleration',
  roundCount: 1,
  items: [
    { label: 'From blocks', reps: 4, distanceM: 30, restS: 180, recoveryType: 'rest' },
    { label: 'Rolling start', reps: 3, distanceM: 60, restS: 300, recoveryType: 'rest' },
  ],
};

const CORE_CIRCUIT: Session = {
  id: 'session-core',
  type: 'circuit',
  name: 'Core circuit',
  roundCount: 3,
  items: [
    'Front plank',
    'V-sits',
    'Side plank',
    'Medicine ball throws',
    'Back raises',
    'Burpees',
  ].map((label) => ({ label, workS: 40, restS: 20 })),
};

const STRENGTH: Session = {
  id: 'session-strength',
  type: 'weight',
  name: 'Max strength',
  roundCount: 1,
  items: [
    { label: 'Power clean', sets: 5, reps: 3, loadKg: 92.5, restS: 180 },
    { label: 'Back squat', sets: 4, reps: 5, loadKg: 130, restS: 180 },
    { label: 'Bench press', sets: 4, reps: 5, loadKg: 95, restS: 150 },
    { label: 'Pull-ups', sets: 3, reps: 8 },
  ],
};

const SESSIONS = [WARM_UP, SPEED_ENDURANCE, ACCELERATION, CORE_CIRCUIT, STRENGTH];

/** Keyed by ISO weekday: Monday is 1. */
const WEEKLY_PLAN: Partial<Record<number, Session[]>> = {
  1: [STRENGTH],
  2: [WARM_UP, ACCELERATION],
  4: [CORE_CIRCUIT],
  6: [WARM_UP, SPEED_ENDURANCE],
};
const TODAY_PLAN = [WARM_UP, SPEED_ENDURANCE, CORE_CIRCUIT];

const PAST_DAY_COUNTS = { sample: 56, large: 3465 };
const FUTURE_DAY_COUNT = 35;
const LARGE_COPY_COUNT = 40;

function createDaySchedule(today: CalendarDate, dayOffset: number): ScheduledSession[] {
  const date = addCalendarDays(today, dayOffset);
  const weekday = getISODay(parseCalendarDate(date));
  const sessions = dayOffset === 0 ? TODAY_PLAN : (WEEKLY_PLAN[weekday] ?? []);

  return sessions.map((session, index) => {
    const isDone = dayOffset < 0 || (dayOffset === 0 && index === 0);
    const note = session === SPEED_ENDURANCE ? 'Windy back straight. Held form to the end.' : '';
    return {
      id: `${date}-${index}`,
      date,
      sessionId: session.id,
      seriesId: `${session.id}-${weekday}`,
      ...(isDone && { completion: { note, session: omit(session, 'id') } }),
    };
  });
}

function copySessions(copyCount: number): Session[] {
  return range(1, copyCount + 1).flatMap((copyNumber) =>
    SESSIONS.map((session) => ({
      ...session,
      id: `${session.id}-${copyNumber}`,
      name: `${session.name}, block ${copyNumber}`,
    })),
  );
}

export function createTrainingSamples({ size, today }: SampleOptions): SampleData {
  return {
    sessions: size === 'large' ? [...SESSIONS, ...copySessions(LARGE_COPY_COUNT)] : SESSIONS,
    scheduledSessions: range(-PAST_DAY_COUNTS[size], FUTURE_DAY_COUNT).flatMap((dayOffset) =>
      createDaySchedule(today, dayOffset),
    ),
    runSplits: [4620, 4585, 4660, 4712, 4839, 4795].map((time) => ({ distanceM: 300, time })),
  };
}
