import pick from 'lodash/pick';
import range from 'lodash/range';
import { getEvent } from '../../src/data/events';
import { setAthleteEntry } from '../../src/domain/competition/editCompetition';
import type { Athlete, Competition } from '../../src/domain/competition/types';
import { addCalendarDays, type CalendarDate } from '../../src/domain/dates';
import type { SampleData, SampleOptions } from './SampleData';
import { createSampleEntries } from './scorecards';

const DECATHLON_ID = 'decathlon-men';
const HEPTATHLON_ID = 'heptathlon-women';
const THROWS_PENTATHLON_ID = 'throws-pentathlon-men';

/** Returns A to Z, then AA, AB and so on. */
function formatLetters(index: number): string {
  const prefix = index < 26 ? '' : formatLetters(Math.floor(index / 26) - 1);
  return prefix + String.fromCharCode(65 + (index % 26));
}

/** The athlete has a mark in each of the first `markCount` rows. */
function createAthlete(eventId: string, index: number, markCount: number): Athlete {
  const event = getEvent(eventId);
  const meanPoints = (event.category === 'masters' ? 560 : 770) - ((index * 37) % 85);
  const disciplineIds = event.rows.slice(0, markCount).map((row) => row.disciplineId);
  return {
    id: `athlete-${index}`,
    name: `Athlete ${formatLetters(index)}`,
    bib: String(index + 11),
    age: null,
    entries: pick(createSampleEntries(event, meanPoints, index + 1), disciplineIds),
  };
}

function createCompetition(
  fields: Pick<Competition, 'id' | 'eventId' | 'name' | 'date' | 'athletes'> & Partial<Competition>,
): Competition {
  return {
    tieRule: 'shared',
    editionId: null,
    handTimedDisciplineIds: [],
    expectedMark: null,
    ...fields,
  };
}

/** Eight athletes with one discipline left, including one NM and one DNS. */
function createCountyChampionships(date: CalendarDate): Competition {
  const competition = createCompetition({
    id: 'county',
    eventId: HEPTATHLON_ID,
    name: 'County Championships',
    date,
    athletes: range(8).map((index) => createAthlete(HEPTATHLON_ID, index, 6)),
    expectedMark: { athleteId: 'athlete-0', disciplineId: '800m', mark: 14000 },
  });
  const withNoMark = setAthleteEntry(competition, 'athlete-5', 'long-jump', { markStatus: 'NM' });
  return setAthleteEntry(withNoMark, 'athlete-6', 'javelin', { markStatus: 'DNS' });
}

function createUsualCompetitions(today: CalendarDate): Competition[] {
  return [
    createCompetition({
      id: 'masters',
      eventId: THROWS_PENTATHLON_ID,
      name: 'Masters Throws Open',
      date: addCalendarDays(today, -120),
      tieRule: 'wma',
      editionId: 'wma-2023',
      athletes: [41, 53, 47, 62, 58, 50].map((age, index) => ({
        ...createAthlete(THROWS_PENTATHLON_ID, index, 5),
        age,
      })),
    }),
    createCompetition({
      id: 'club',
      eventId: DECATHLON_ID,
      name: 'Club Decathlon',
      date: addCalendarDays(today, -1),
      handTimedDisciplineIds: ['100m', '400m'],
      athletes: range(16).map((index) => createAthlete(DECATHLON_ID, index, index < 6 ? 5 : 4)),
    }),
    createCountyChampionships(today),
  ];
}

function createLargeCompetitions(today: CalendarDate): Competition[] {
  const finishers = range(16).map((index) => createAthlete(DECATHLON_ID, index, 10));
  return [
    ...range(198).map((index) =>
      createCompetition({
        id: `league-${index}`,
        eventId: DECATHLON_ID,
        name: `League match ${198 - index}`,
        date: addCalendarDays(today, -14 * (index + 1)),
        athletes: finishers.slice(0, 8 + (index % 9)),
      }),
    ),
    createCountyChampionships(addCalendarDays(today, -1)),
    createCompetition({
      id: 'schools',
      eventId: HEPTATHLON_ID,
      name: 'Schools Championships',
      date: today,
      athletes: range(100).map((index) => createAthlete(HEPTATHLON_ID, index, 6)),
    }),
  ];
}

export function createCompetitionSamples({ size, today }: SampleOptions): SampleData {
  return {
    competitions:
      size === 'large' ? createLargeCompetitions(today) : createUsualCompetitions(today),
  };
}
