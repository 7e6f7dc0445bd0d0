import * as v from 'valibot';
import { OPEN_AGE_GROUPS } from '../../domain/events/equipment';
import type { Identified } from '../../domain/lists';
import {
  BEST_TYPES,
  CUE_KINDS,
  MEDICATION_KINDS,
  SETUP_KINDS,
  type Best,
  type HistoryResult,
  type Medication,
  type ScheduledCompetition,
  type Setup,
  type TechniqueCue,
} from '../../domain/records/types';
import { defineCollection } from '../defineCollection';
import {
  calendarDateSchema,
  createListSchema,
  disciplineIdSchema,
  eventIdSchema,
  gradingAgeSchema,
  idSchema,
  measuredEntryFields,
  positiveIntegerSchema,
} from './fields';

const performanceFields = {
  id: idSchema,
  date: calendarDateSchema,
  ageGroup: v.nullable(v.union([v.picklist(OPEN_AGE_GROUPS), gradingAgeSchema])),
  resultSetId: v.optional(idSchema),
};

const markFields = {
  ...performanceFields,
  ...measuredEntryFields,
  disciplineId: disciplineIdSchema,
  eventId: v.nullable(eventIdSchema),
};

const totalFields = {
  ...performanceFields,
  eventId: eventIdSchema,
  total: positiveIntegerSchema,
  isAgeGraded: v.boolean(),
};

function defineList<T extends Identified>(recordSchema: v.GenericSchema<unknown, T>) {
  return defineCollection<T[]>({ schema: createListSchema(recordSchema), emptyValue: [] });
}

export const recordCollections = {
  bests: defineList<Best>(
    v.object({ ...markFields, type: v.picklist(BEST_TYPES), venue: v.string() }),
  ),
  setups: defineList<Setup>(
    v.object({
      id: idSchema,
      disciplineId: disciplineIdSchema,
      kind: v.picklist(SETUP_KINDS),
      value: v.string(),
      notes: v.string(),
    }),
  ),
  techniqueCues: defineList<TechniqueCue>(
    v.object({
      id: idSchema,
      disciplineId: disciplineIdSchema,
      kind: v.picklist(CUE_KINDS),
      text: v.string(),
    }),
  ),
  medications: defineList<Medication>(
    v.object({
      id: idSchema,
      kind: v.picklist(MEDICATION_KINDS),
      name: v.string(),
      dose: v.string(),
      startDate: calendarDateSchema,
      endDate: v.nullable(calendarDateSchema),
      notes: v.string(),
    }),
  ),
  scheduledCompetitions: defineList<ScheduledCompetition>(
    v.object({
      id: idSchema,
      name: v.string(),
      date: calendarDateSchema,
      eventId: v.nullable(eventIdSchema),
      location: v.string(),
    }),
  ),
  historyResults: defineList<HistoryResult>(
    v.union([
      v.object({ ...markFields, competition: v.string() }),
      v.object({ ...totalFields, competition: v.string() }),
    ]),
  ),
};
