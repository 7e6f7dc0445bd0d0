import fc from 'fast-check';
import {
  createAthlete,
  createCompetition,
  createMedallists,
  GOLD_MARKS,
} from '../../../test/competitions';
import { getStandings } from '../../data/competitions';
import { setAthleteEntry } from './editCompetition';
import { findLeaderProjection, findPassingMark } from './passingMarks';

const JAVELIN_INDEX = 5;
const afterJavelin = createCompetition(createMedallists(6));

function projectLeader(competition) {
  return findLeaderProjection(getStandings(competition, JAVELIN_INDEX), competition);
}

function findAthletePassingMark(competition, athleteId) {
  const standing = getStandings(competition, JAVELIN_INDEX).rows.find(({ id }) => id === athleteId);
  return findPassingMark(standing, projectLeader(competition));
}

test('projects nothing with two disciplines left', () => {
  expect(projectLeader(createCompetition(createMedallists(5)))).toBeNull();
});

test('projects nothing once every athlete has finished', () => {
  expect(projectLeader(createCompetition(createMedallists(7)))).toBeNull();
});

test('estimates the leader at their mean score', () => {
  expect(projectLeader(afterJavelin)).toMatchObject({
    source: 'estimated',
    finalTotal: 5939 + 990,
  });
});

test('uses the expected mark of the leader', () => {
  const expectedMark = { athleteId: 'B', disciplineId: '800m', mark: 13654 };

  expect(projectLeader({ ...afterJavelin, expectedMark }).finalTotal).toBe(6810);
});

test('ignores the expected mark of a former leader', () => {
  const expectedMark = { athleteId: 'A', disciplineId: '800m', mark: 13654 };

  expect(projectLeader({ ...afterJavelin, expectedMark }).source).toBe('estimated');
});

test('uses the result of the leader once it is entered', () => {
  const competition = setAthleteEntry(afterJavelin, 'B', '800m', { mark: 13654 });

  expect(projectLeader(competition)).toMatchObject({ source: 'entered', finalTotal: 6810 });
});

test('replaces a leader who does not start', () => {
  const competition = setAthleteEntry(afterJavelin, 'B', '800m', { markStatus: 'DNS' });

  expect(projectLeader(competition).leader.id).toBe('C');
});

test('gives a withdrawn athlete no passing mark', () => {
  const competition = setAthleteEntry(afterJavelin, 'A', 'javelin', { markStatus: 'DNS' });

  expect(findAthletePassingMark(competition, 'A')).toBeNull();
});

test('reports more than 1400 points as unreachable', () => {
  const competition = createCompetition([
    createAthlete('A', GOLD_MARKS.slice(0, 6)),
    createAthlete('B', [...GOLD_MARKS.slice(0, 5), 'NM']),
  ]);

  expect(findAthletePassingMark(competition, 'B')).toEqual({ kind: 'unreachable' });
});

test('finds the slowest time that wins outright, for any leader time and timing', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 12500, max: 18000 }),
      fc.subarray(['800m']),
      (leaderMark, handTimedDisciplineIds) => {
        const competition = setAthleteEntry(
          { ...afterJavelin, handTimedDisciplineIds },
          'B',
          '800m',
          { mark: leaderMark },
        );
        const getLeaderRank = (mark) =>
          getStandings(setAthleteEntry(competition, 'C', '800m', { mark })).rows.find(
            ({ id }) => id === 'B',
          ).rank;

        const { mark } = findAthletePassingMark(competition, 'C');

        expect([getLeaderRank(mark), getLeaderRank(mark + 1)]).toEqual([2, 1]);
      },
    ),
  );
});
