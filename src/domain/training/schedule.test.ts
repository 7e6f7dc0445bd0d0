import uniqueId from 'lodash/uniqueId';
import {
  CIRCUIT,
  createDoneSession,
  createPlannedSession,
  RUN,
  WARM_UP,
} from '../../../test/trainingSessions';
import {
  createScheduledSessions,
  findLaterRepeats,
  findMainScheduledSession,
  resolveScheduledSessions,
} from './schedule';

test('a weekly repeat keeps its weekday across the end of a year', () => {
  const scheduledSessions = createScheduledSessions(
    'run',
    { date: '2027-12-22', weekCount: 3 },
    uniqueId,
  );

  expect(scheduledSessions.map(({ date }) => date)).toEqual([
    '2027-12-22',
    '2027-12-29',
    '2028-01-05',
  ]);
});

test('later repeats exclude earlier and done sessions', () => {
  const scheduledSessions = [
    createPlannedSession(RUN, '2027-06-02'),
    createPlannedSession(RUN, '2027-06-09'),
    createDoneSession(RUN, '2027-06-16'),
    createPlannedSession(RUN, '2027-06-23'),
  ].map((scheduledSession) => ({ ...scheduledSession, seriesId: 'series' }));

  expect(findLaterRepeats(scheduledSessions, scheduledSessions[1])).toEqual([scheduledSessions[3]]);
});

test('scheduled sessions scheduled separately are not repeats of each other', () => {
  const scheduledSessions = [
    createPlannedSession(RUN, '2027-06-09'),
    createPlannedSession(RUN, '2027-06-16'),
  ];

  expect(findLaterRepeats(scheduledSessions, scheduledSessions[0])).toEqual([]);
});

test('a planned session without a library session is omitted', () => {
  expect(resolveScheduledSessions([createPlannedSession(RUN)], [CIRCUIT])).toEqual([]);
});

test('the main session of a day is not its warm-up', () => {
  const sessions = [WARM_UP, RUN];
  const scheduledSessions = sessions.map((session) => createPlannedSession(session));

  expect(
    findMainScheduledSession(resolveScheduledSessions(scheduledSessions, sessions)).session,
  ).toBe(RUN);
});

test('the main session of a day is one that is still planned', () => {
  const scheduledSessions = [createDoneSession(RUN), createPlannedSession(CIRCUIT)];

  expect(
    findMainScheduledSession(resolveScheduledSessions(scheduledSessions, [RUN, CIRCUIT])).session,
  ).toBe(CIRCUIT);
});
