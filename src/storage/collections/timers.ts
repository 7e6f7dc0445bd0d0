import * as v from 'valibot';
import { MAX_DURATION_S } from '../../domain/timers/duration';
import { MAX_INTERVAL_COUNT } from '../../domain/timers/settings';
import {
  createStopwatch,
  MAX_LAP_COUNT,
  MAX_RUN_COUNT,
  saveRun,
} from '../../domain/timers/stopwatch';
import type {
  IntervalRun,
  RepeatPreset,
  Stopwatch,
  StopwatchRun,
  TimerSettings,
} from '../../domain/timers/types';
import { defineCollection } from '../defineCollection';
import { createListSchema, idSchema, positiveIntegerSchema, timestampSchema } from './fields';

/** The largest Unix time that a `Date` can hold. */
const MAX_DATE_MS = 8.64e15;
/** Bounds imported rounds, stations and presets. It is above the limit of every form. */
const MAX_COUNT = 500;

const wholeNumberSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const durationSchema = v.pipe(wholeNumberSchema, v.maxValue(MAX_DURATION_S));
const positiveDurationSchema = v.pipe(durationSchema, v.minValue(1));
const roundCountSchema = v.pipe(positiveIntegerSchema, v.maxValue(MAX_COUNT));
const wallTimeSchema = v.pipe(timestampSchema, v.minValue(0), v.maxValue(MAX_DATE_MS));

const checkpointSchema = v.object({
  elapsedMs: wholeNumberSchema,
  wallTimeMs: v.nullable(wallTimeSchema),
});

const runFields = { id: idSchema, startedAt: wallTimeSchema };
const laneNumberSchema = v.picklist([1, 2]);
const lapsSchema = v.pipe(v.array(positiveIntegerSchema), v.maxLength(MAX_LAP_COUNT));

function createLanesSchema<Lane>(laneSchema: v.GenericSchema<unknown, Lane>) {
  return v.pipe(v.array(laneSchema), v.minLength(1), v.maxLength(2));
}

const repeatFields = {
  intervalsS: v.pipe(
    v.array(positiveDurationSchema),
    v.nonEmpty(),
    v.maxLength(MAX_INTERVAL_COUNT),
  ),
  roundCount: roundCountSchema,
};

const circuitFields = {
  stations: v.pipe(
    v.array(v.object({ label: v.string(), workS: durationSchema, restS: durationSchema })),
    v.maxLength(MAX_COUNT),
  ),
  roundCount: roundCountSchema,
};

const planSchema = v.variant('kind', [
  v.object({ kind: v.literal('repeat'), name: v.string(), ...repeatFields }),
  v.object({ kind: v.literal('circuit'), name: v.string(), ...circuitFields }),
]);

export const timerCollections = {
  stopwatch: defineCollection<Stopwatch>({
    schema: v.object({
      run: v.nullable(v.object(runFields)),
      lanes: createLanesSchema(
        v.object({
          laneNumber: laneNumberSchema,
          lapsMs: lapsSchema,
          checkpoint: checkpointSchema,
        }),
      ),
    }),
    emptyValue: createStopwatch(false),
    mergeUnsaved: (stored, unsaved) => (stored.run && !unsaved.run ? stored : unsaved),
  }),
  /** Oldest first. */
  stopwatchRuns: defineCollection<StopwatchRun[]>({
    schema: v.pipe(
      createListSchema(
        v.object({
          ...runFields,
          name: v.optional(v.string()),
          lanes: createLanesSchema(
            v.object({ laneNumber: laneNumberSchema, lapsMs: v.pipe(lapsSchema, v.nonEmpty()) }),
          ),
        }),
      ),
      v.maxLength(MAX_RUN_COUNT),
    ),
    emptyValue: [],
    mergeUnsaved: (storedRuns, unsavedRuns) => unsavedRuns.reduce(saveRun, storedRuns),
  }),
  /** The repeat or circuit timer in progress. There is at most one, so that cues never overlap. */
  intervalRun: defineCollection<IntervalRun | null>({
    schema: v.nullable(v.object({ plan: planSchema, checkpoint: checkpointSchema })),
    emptyValue: null,
    mergeUnsaved: (storedRun, unsavedRun) => unsavedRun ?? storedRun,
  }),
  repeatPresets: defineCollection<RepeatPreset[]>({
    schema: v.pipe(
      createListSchema(v.object({ id: idSchema, name: v.string(), ...repeatFields })),
      v.maxLength(MAX_COUNT),
    ),
    emptyValue: [],
  }),
  /** Holds only the settings that the user has changed. */
  timerSettings: defineCollection<Partial<TimerSettings>>({
    schema: v.partial(
      v.object({
        repeat: v.object(repeatFields),
        circuit: v.object(circuitFields),
        sprintStart: v.object({
          isHandsFree: v.boolean(),
          preparationS: positiveDurationSchema,
          isFlashOn: v.boolean(),
        }),
      }),
    ),
    emptyValue: {},
    mergeUnsaved: (stored, unsaved) => ({ ...stored, ...unsaved }),
  }),
};
