import * as v from 'valibot';
import { canGradeAges, getDistinctAges } from '../../data/competitions';
import { MAX_ATHLETE_COUNT, TIE_RULES, type Competition } from '../../domain/competition/types';
import { defineCollection } from '../defineCollection';
import {
  calendarDateSchema,
  createListSchema,
  disciplineIdSchema,
  editionIdSchema,
  entriesSchema,
  eventIdSchema,
  gradingAgeSchema,
  idSchema,
  positiveIntegerSchema,
} from './fields';

const athleteSchema = v.object({
  id: idSchema,
  name: v.string(),
  bib: v.string(),
  age: v.nullable(gradingAgeSchema),
  entries: entriesSchema,
});

const competitionSchema = v.pipe(
  v.object({
    id: idSchema,
    eventId: eventIdSchema,
    name: v.string(),
    date: calendarDateSchema,
    tieRule: v.picklist(TIE_RULES),
    editionId: v.nullable(editionIdSchema),
    handTimedDisciplineIds: v.array(disciplineIdSchema),
    expectedMark: v.nullable(
      v.object({
        athleteId: idSchema,
        disciplineId: disciplineIdSchema,
        mark: positiveIntegerSchema,
      }),
    ),
    athletes: v.pipe(
      createListSchema(athleteSchema),
      v.maxLength(MAX_ATHLETE_COUNT, 'too many athletes'),
    ),
  }),
  v.check(
    (competition) => canGradeAges(competition, getDistinctAges(competition.athletes)),
    'missing age factor',
  ),
);

export const competitionCollections = {
  competitions: defineCollection<Competition[]>({
    schema: createListSchema(competitionSchema),
    emptyValue: [],
  }),
};
