import union from 'lodash/union';
import * as v from 'valibot';
import { canGradeEvent } from '../../data/editions';
import { getEvent } from '../../data/events';
import { mergeDrafts } from '../../domain/scorecard/mergeDrafts';
import type { Draft, ResultSet, Scorecard } from '../../domain/scorecard/types';
import { defineCollection, type Migration } from '../defineCollection';
import {
  calendarDateSchema,
  createListSchema,
  disciplineIdSchema,
  editionIdSchema,
  entriesSchema,
  eventIdSchema,
  gradingAgeSchema,
  idSchema,
  inchesSchema,
  positiveIntegerSchema,
  timestampSchema,
} from './fields';

const scorecardFields = {
  eventId: eventIdSchema,
  date: calendarDateSchema,
  entries: entriesSchema,
  targets: v.record(disciplineIdSchema, positiveIntegerSchema),
  targetInches: v.optional(v.record(disciplineIdSchema, inchesSchema)),
  targetTotal: v.nullable(positiveIntegerSchema),
  ageGrading: v.nullable(v.object({ age: gradingAgeSchema, editionId: editionIdSchema })),
  areSprintsHandTimed: v.boolean(),
};

function hasAgeFactors({ eventId, ageGrading }: Scorecard): boolean {
  return !ageGrading || canGradeEvent(getEvent(eventId), ageGrading);
}

const draftSchema = v.pipe(
  v.object({ ...scorecardFields, resultSetId: v.nullable(idSchema), updatedAt: timestampSchema }),
  v.check((draft) => hasAgeFactors(draft), 'missing age factor'),
);

const resultSetSchema = v.pipe(
  v.object({
    ...scorecardFields,
    id: idSchema,
    name: v.string(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  }),
  v.check((resultSet) => hasAgeFactors(resultSet), 'missing age factor'),
);

const scorecardMigrations: Migration[] = [
  // Version 2 adds the optional `targetInches`.
  (data) => data,
];

export const scorecardCollections = {
  /** Keyed by event id. */
  drafts: defineCollection<Record<string, Draft>>({
    schema: v.pipe(
      v.record(eventIdSchema, draftSchema),
      v.check(
        (drafts) => Object.entries(drafts).every(([key, draft]) => key === draft.eventId),
        'key differs from eventId',
      ),
    ),
    emptyValue: {},
    migrations: scorecardMigrations,
    mergeUnsaved: mergeDrafts,
  }),
  resultSets: defineCollection<ResultSet[]>({
    schema: createListSchema(resultSetSchema),
    emptyValue: [],
    migrations: scorecardMigrations,
  }),
  /** Most recently opened first. */
  recentEventIds: defineCollection({
    schema: v.array(eventIdSchema),
    emptyValue: [],
    mergeUnsaved: (storedIds, unsavedIds) => union(unsavedIds, storedIds),
  }),
};
