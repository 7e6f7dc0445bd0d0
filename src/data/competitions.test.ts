import { createAthlete, createCompetition, createMedallists } from '../../test/competitions';
import { findCopiedAge, getProgress, getStandings } from './competitions';

function listRanks(athletes, rowIndex?) {
  return getStandings(createCompetition(athletes), rowIndex).rows.map(
    ({ id, rank }) => `${id} ${rank}`,
  );
}

describe('getStandings', () => {
  test('reproduces the 2016 Olympic heptathlon podium', () => {
    expect(getStandings(createCompetition(createMedallists())).rows).toMatchObject([
      { id: 'B', rank: 1, total: 6810, gap: 0 },
      { id: 'C', rank: 2, total: 6775, gap: 35 },
      { id: 'A', rank: 3, total: 6653, gap: 157 },
    ]);
  });

  test('ranks after an earlier discipline', () => {
    expect(listRanks(createMedallists(), 0)).toEqual(['C 1', 'A 2', 'B 3']);
  });

  test('ranks an athlete with NM', () => {
    expect(listRanks([createAthlete('A', [1300, 'NM'])])).toEqual(['A 1']);
  });

  test('lists an athlete with a DNS last, without a rank', () => {
    const athletes = [createAthlete('A', [1300, 'DNS']), createAthlete('B', [2000, 100])];

    expect(listRanks(athletes)).toEqual(['B 1', 'A null']);
  });

  test('ranks an athlete in the standings before their DNS', () => {
    const athletes = [createAthlete('A', [1300, 'DNS']), createAthlete('B', [2000, 100])];

    expect(listRanks(athletes, 0)).toEqual(['A 1', 'B 2']);
  });

  test('removes the rank at once for a DNS in a discipline that has not begun', () => {
    const athletes = [createAthlete('A', [1300, 'DNS']), createAthlete('B', [2000])];

    expect(listRanks(athletes)).toEqual(['B 1', 'A null']);
  });

  test('does not rank an athlete without a mark', () => {
    expect(listRanks([createAthlete('A'), createAthlete('B', [1400])])).toEqual(['B 1', 'A null']);
  });

  test('counts missing marks, except those of a withdrawn athlete', () => {
    const athletes = [
      createAthlete('A', [1300, 170]),
      createAthlete('B', [1400]),
      createAthlete('C', ['DNS']),
    ];

    expect(getStandings(createCompetition(athletes)).missingCount).toBe(1);
  });

  test('corrects the times of a hand-timed discipline', () => {
    const competition = createCompetition([createAthlete('A', [1490])], {
      handTimedDisciplineIds: ['100m-hurdles'],
    });

    expect(getStandings(competition).rows[0].total).toBe(823);
  });

  test.each([
    [53, 681],
    [null, 448],
  ])('scores 100 m 13.12 at age %s as %i', (age, expectedTotal) => {
    const athlete = createAthlete('A', [], { age, entries: { '100m': { mark: 1312 } } });
    const competition = createCompetition([athlete], {
      eventId: 'decathlon-men',
      editionId: 'wma-2023',
    });

    expect(getStandings(competition).rows[0].total).toBe(expectedTotal);
  });
});

describe('getProgress', () => {
  test('continues a partly entered discipline', () => {
    const athletes = [createAthlete('A', [1300, 170]), createAthlete('B', [1400])];

    expect(getProgress(createCompetition(athletes))).toEqual({ latestIndex: 1, nextIndex: 1 });
  });

  test('moves on after a complete discipline', () => {
    expect(getProgress(createCompetition(createMedallists(2))).nextIndex).toBe(2);
  });

  test('returns to a postponed discipline after the last one', () => {
    const athletes = [createAthlete('A', [1356, null, 1491, 2510, 658, 5313, 13654])];

    expect(getProgress(createCompetition(athletes)).nextIndex).toBe(1);
  });
});

describe('findCopiedAge', () => {
  const target = createCompetition([], { editionId: 'wma-2023', date: '2027-06-09' });

  test('adds the full years between the two dates', () => {
    expect(findCopiedAge(49, '2025-05-01', target)).toBe(51);
  });

  test('returns null beyond the grading range', () => {
    expect(findCopiedAge(100, '2025-05-01', target)).toBeNull();
  });
});
