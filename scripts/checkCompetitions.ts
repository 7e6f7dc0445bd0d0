import * as v from 'valibot';
import { getStandings } from '../src/data/competitions';
import { getEvent, getEventDisciplines } from '../src/data/events';
import { TIE_RULES, type Athlete } from '../src/domain/competition/types';
import { getElement } from '../src/domain/lists';
import { checkPublishedFiles, parsePublishedEntry } from './publishedResults';

const publishedCompetitionSchema = v.object({
  eventId: v.string(),
  tieRule: v.picklist(TIE_RULES),
  entries: v.pipe(
    v.array(
      v.object({
        marks: v.array(v.nullable(v.string())),
        rank: v.nullable(v.number()),
        total: v.optional(v.number()),
      }),
    ),
    v.nonEmpty('entries is empty'),
  ),
});

/** The athlete's id is `entryIndex`. */
function createAthlete(eventId: string, marks: (string | null)[], entryIndex: number): Athlete {
  const disciplines = getEventDisciplines(getEvent(eventId));
  if (marks.length !== disciplines.length) {
    throw new Error(
      `entries[${entryIndex}]: expected ${disciplines.length} marks, got ${marks.length}`,
    );
  }
  const entries = Object.fromEntries(
    disciplines.map((discipline, index) => [
      discipline.id,
      parsePublishedEntry(marks[index] ?? null, discipline),
    ]),
  );
  return { id: String(entryIndex), name: '', bib: '', age: null, entries };
}

checkPublishedFiles((record) => {
  const { eventId, tieRule, entries } = v.parse(publishedCompetitionSchema, record);
  const standings = getStandings({
    id: eventId,
    eventId,
    name: '',
    date: '',
    tieRule,
    editionId: null,
    handTimedDisciplineIds: [],
    expectedMark: null,
    athletes: entries.map(({ marks }, index) => createAthlete(eventId, marks, index)),
  });

  return standings.rows.flatMap((actual) => {
    const expected = getElement(entries, Number(actual.id));
    return (['rank', 'total'] as const)
      .filter((field) => expected[field] !== undefined && expected[field] !== actual[field])
      .map(
        (field) =>
          `${eventId} entries[${actual.id}] ${field}: expected ${expected[field]}, got ${actual[field]}`,
      );
  });
});
