import uniqueId from 'lodash/uniqueId';
import {
  CIRCUIT,
  createDoneEntry,
  createPlannedEntry,
  RUN,
  WARM_UP,
} from '../../../test/trainingSessions';
import { createEntries, findLaterRepeats, findMainEntry, resolveEntries } from './schedule';

test('a weekly repeat keeps its weekday across the end of a year', () => {
  const entries = createEntries('run', { date: '2027-12-22', weekCount: 3 }, uniqueId);

  expect(entries.map(({ date }) => date)).toEqual(['2027-12-22', '2027-12-29', '2028-01-05']);
});

test('later repeats exclude earlier and done entries', () => {
  const entries = [
    createPlannedEntry(RUN, '2027-06-02'),
    createPlannedEntry(RUN, '2027-06-09'),
    createDoneEntry(RUN, '2027-06-16'),
    createPlannedEntry(RUN, '2027-06-23'),
  ].map((entry) => ({ ...entry, seriesId: 'series' }));

  expect(findLaterRepeats(entries, entries[1])).toEqual([entries[3]]);
});

test('entries scheduled separately are not repeats of each other', () => {
  const entries = [createPlannedEntry(RUN, '2027-06-09'), createPlannedEntry(RUN, '2027-06-16')];

  expect(findLaterRepeats(entries, entries[0])).toEqual([]);
});

test('a planned entry without a library session is omitted', () => {
  expect(resolveEntries([createPlannedEntry(RUN)], [CIRCUIT])).toEqual([]);
});

test('the main entry of a day is not its warm-up', () => {
  const sessions = [WARM_UP, RUN];
  const entries = sessions.map((session) => createPlannedEntry(session));

  expect(findMainEntry(resolveEntries(entries, sessions)).session).toBe(RUN);
});

test('the main entry of a day is one that is still planned', () => {
  const entries = [createDoneEntry(RUN), createPlannedEntry(CIRCUIT)];

  expect(findMainEntry(resolveEntries(entries, [RUN, CIRCUIT])).session).toBe(CIRCUIT);
});
