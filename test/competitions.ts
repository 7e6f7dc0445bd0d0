import { getEvent } from '../src/data/events';

export const HEPTATHLON_ID = 'heptathlon-women';

/** The medallists of the 2016 Olympic heptathlon: 6810, 6775 and 6653. */
export const GOLD_MARKS = [1356, 198, 1491, 2510, 658, 5313, 13654];
export const SILVER_MARKS = [1284, 189, 1386, 2349, 634, 4606, 12907];
export const BRONZE_MARKS = [1318, 186, 1345, 2418, 648, 4736, 12950];

/** Creates "Athlete A" with bib 1 for `id` "A". An element of `marks` is a mark, a status or null. */
export function createAthlete(id, marks = [], fields = {}) {
  const { rows } = getEvent(HEPTATHLON_ID);
  const entries = {};
  marks.forEach((mark, index) => {
    if (mark === null) return;
    entries[rows[index].disciplineId] = typeof mark === 'number' ? { mark } : { markStatus: mark };
  });
  const bib = String(id.charCodeAt(0) - 64);
  return { id, name: `Athlete ${id}`, bib, age: null, entries, ...fields };
}

export function createCompetition(athletes = [], fields = {}) {
  return {
    id: 'county',
    eventId: HEPTATHLON_ID,
    name: 'County Championships',
    date: '2027-06-09',
    tieRule: 'shared',
    editionId: null,
    handTimedDisciplineIds: [],
    expectedMark: null,
    athletes,
    ...fields,
  };
}

/** Athletes A (bronze), B (gold) and C (silver), each with `markCount` marks. */
export function createMedallists(markCount = 7) {
  return [
    createAthlete('A', BRONZE_MARKS.slice(0, markCount)),
    createAthlete('B', GOLD_MARKS.slice(0, markCount)),
    createAthlete('C', SILVER_MARKS.slice(0, markCount)),
  ];
}

/** Athletes without marks, whose ids and bibs run from 1 to `athleteCount`. */
export function createField(athleteCount) {
  return Array.from({ length: athleteCount }, (_element, index) =>
    createAthlete(String(index + 1), [], { bib: String(index + 1) }),
  );
}
