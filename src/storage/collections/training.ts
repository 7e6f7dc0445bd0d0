import * as v from 'valibot';
import { MAX_DURATION_S } from '../../domain/timers/duration';
import { MAX_ROUND_COUNT } from '../../domain/timers/settings';
import {
  MAX_DISTANCE_M,
  MAX_ITEM_COUNT,
  MAX_LOAD_KG,
  MAX_REP_COUNT,
  MAX_SET_COUNT,
  MAX_SPLIT_COUNT,
} from '../../domain/training/limits';
import {
  RECOVERY_TYPES,
  SESSION_TYPES,
  type RunSplit,
  type ScheduledSession,
  type Session,
  type SessionContent,
} from '../../domain/training/types';
import { defineCollection } from '../defineCollection';
import { calendarDateSchema, createListSchema, idSchema, positiveIntegerSchema } from './fields';

function createIntegerSchema(max: number) {
  return v.pipe(positiveIntegerSchema, v.maxValue(max));
}

const itemSchema = v.object({
  label: v.string(),
  sets: v.optional(createIntegerSchema(MAX_SET_COUNT)),
  reps: v.optional(createIntegerSchema(MAX_REP_COUNT)),
  distanceM: v.optional(createIntegerSchema(MAX_DISTANCE_M)),
  workS: v.optional(createIntegerSchema(MAX_DURATION_S)),
  restS: v.optional(createIntegerSchema(MAX_DURATION_S)),
  loadKg: v.optional(v.pipe(v.number(), v.gtValue(0), v.maxValue(MAX_LOAD_KG))),
  recoveryType: v.optional(v.picklist(RECOVERY_TYPES)),
});

const contentFields = {
  type: v.picklist(SESSION_TYPES),
  name: v.string(),
  roundCount: createIntegerSchema(MAX_ROUND_COUNT),
  items: v.pipe(v.array(itemSchema), v.nonEmpty(), v.maxLength(MAX_ITEM_COUNT)),
};

/** The circuit timer cannot run a station that has no `workS`. */
function hasStationDurations({ type, items }: SessionContent): boolean {
  return type !== 'circuit' || items.every((item) => item.workS !== undefined);
}

const sessionSchema = v.pipe(
  v.object({ id: idSchema, ...contentFields }),
  v.check((session) => hasStationDurations(session), 'station without workS'),
);

const scheduledSessionSchema = v.object({
  id: idSchema,
  date: calendarDateSchema,
  sessionId: idSchema,
  seriesId: v.optional(idSchema),
  completion: v.optional(v.object({ note: v.string(), session: v.object(contentFields) })),
});

export const trainingCollections = {
  sessions: defineCollection<Session[]>({
    schema: createListSchema(sessionSchema),
    emptyValue: [],
  }),
  scheduledSessions: defineCollection<ScheduledSession[]>({
    schema: createListSchema(scheduledSessionSchema),
    emptyValue: [],
  }),
  /** The splits of the run being analysed, in running order. */
  runSplits: defineCollection<RunSplit[]>({
    schema: v.pipe(
      v.array(
        v.object({ distanceM: createIntegerSchema(MAX_DISTANCE_M), time: positiveIntegerSchema }),
      ),
      v.maxLength(MAX_SPLIT_COUNT),
    ),
    emptyValue: [],
  }),
};
