import range from 'lodash/range';
import { getEvent, getEventDisciplines } from '../../src/data/events';
import { createComparator } from '../../src/data/records/comparator';
import { extractSetResults } from '../../src/data/records/fromSets';
import { addCalendarDays, getYear, type CalendarDate } from '../../src/domain/dates';
import { getElement } from '../../src/domain/lists';
import { DEFAULT_PROFILE } from '../../src/domain/profile';
import { createBest } from '../../src/domain/records/mergeSetResults';
import { calculateProgressions } from '../../src/domain/records/progression';
import {
  isTotal,
  type Best,
  type BestType,
  type HistoryMark,
  type HistoryResult,
} from '../../src/domain/records/types';
import { createDraft } from '../../src/domain/scorecard/editScorecard';
import type { Entries } from '../../src/domain/scoring/scoreEntries';
import { createNoteSamples } from './recordNotes';
import type { SampleData, SampleOptions } from './SampleData';

const LARGE_RESULT_COUNT = 5000;
const LARGE_COPY_COUNT = 10;

/** In the decathlon's order. */
const PEAK_MARKS = [1078, 738, 1420, 204, 4870, 1440, 4380, 480, 5960, 27150];

/** A decathlete's career, with one season missed. `deficit` is the fraction lost from a peak mark. */
const SEASONS = [
  { yearsAgo: 8, eventId: 'decathlon-u20-men', deficit: 0.13 },
  { yearsAgo: 7, eventId: 'decathlon-u20-men', deficit: 0.09 },
  { yearsAgo: 6, eventId: 'decathlon-men', deficit: 0.1 },
  { yearsAgo: 5, eventId: 'decathlon-men', deficit: 0.06 },
  { yearsAgo: 3, eventId: 'decathlon-men', deficit: 0.07 },
  { yearsAgo: 2, eventId: 'decathlon-men', deficit: 0.052 },
  { yearsAgo: 1, eventId: 'decathlon-men', deficit: 0.04 },
];

const COMPETITIONS = [
  { name: 'Spring Open', venue: 'Oxford', monthAndDay: '05-16' },
  { name: 'Area Champs', venue: 'Bedford', monthAndDay: '06-27' },
];

const TRAINING_MARKS = [
  { disciplineId: '100m', mark: 1070, isHandTimed: true },
  { disciplineId: 'shot-put', mark: 1465 },
  { disciplineId: 'standing-long-jump', mark: 312 },
];

/** `seed` varies the strong rows. A time varies by half as much as a distance. */
function createEntries(eventId: string, deficit: number, seed: number): Entries {
  const entries = getEventDisciplines(getEvent(eventId)).map(({ id, kind }, index) => {
    const rowDeficit = deficit + 0.025 * Math.sin(seed + index * 2.3);
    const factor = kind === 'track' ? 1 + rowDeficit / 2 : 1 - rowDeficit;
    return [id, { mark: Math.round(getElement(PEAK_MARKS, index) * factor) }] as const;
  });
  return Object.fromEntries(entries);
}

function createHistory(today: CalendarDate): HistoryResult[] {
  return SEASONS.flatMap(({ yearsAgo, eventId, deficit }) =>
    COMPETITIONS.flatMap(({ name, monthAndDay }, index) => {
      const date = `${getYear(today) - yearsAgo}-${monthAndDay}`;
      const entries = createEntries(eventId, deficit, yearsAgo + index * 2);
      const resultSet = { ...createDraft(eventId, date), id: date, name, entries, createdAt: 0 };
      const { marks, total } = extractSetResults(resultSet, null);
      return total ? [total, ...marks] : marks;
    }),
  );
}

/** Repeats `history` at earlier dates until it has `LARGE_RESULT_COUNT` results. */
function extendHistory(history: HistoryResult[]): HistoryResult[] {
  return range(LARGE_RESULT_COUNT).map((index) => {
    const { resultSetId: _resultSetId, ...result } = getElement(history, index % history.length);
    const copyIndex = Math.floor(index / history.length);
    return { ...result, id: `r${index}`, date: addCalendarDays(result.date, -copyIndex * 140) };
  });
}

function createSampleBest(mark: HistoryMark, type: BestType): Best {
  const venue = COMPETITIONS.find(({ name }) => name === mark.competition)?.venue ?? '';
  return { ...createBest(mark, type, `${mark.id}:${type}`), venue };
}

function createBests(history: HistoryResult[], today: CalendarDate): Best[] {
  const marks = history.flatMap((result) => (isTotal(result) ? [] : result));
  const competitionBests = calculateProgressions(marks, createComparator(DEFAULT_PROFILE)).flatMap(
    ({ best, yearBests }) => [
      createSampleBest(best, 'PB'),
      createSampleBest(best, 'CE'),
      ...yearBests.map((mark) => createSampleBest(mark, 'SB')),
    ],
  );
  const trainingBests = TRAINING_MARKS.map((mark, index): Best => ({
    ...mark,
    id: `training-${index}`,
    type: 'training',
    date: addCalendarDays(today, -20 * (index + 1)),
    venue: 'Club track',
    ageGroup: 'Senior',
    eventId: null,
  }));
  return [...competitionBests, ...trainingBests];
}

export function createRecordSamples({ size, today }: SampleOptions): SampleData {
  const isLarge = size === 'large';
  const historyResults = isLarge ? extendHistory(createHistory(today)) : createHistory(today);
  const copies = range(isLarge ? LARGE_COPY_COUNT : 1).map((index) =>
    createNoteSamples(today, index),
  );

  return {
    historyResults,
    bests: createBests(historyResults, today),
    setups: copies.flatMap((copy) => copy.setups),
    techniqueCues: copies.flatMap((copy) => copy.techniqueCues),
    medications: copies.flatMap((copy) => copy.medications),
    scheduledCompetitions: copies.flatMap((copy) => copy.scheduledCompetitions),
  };
}
