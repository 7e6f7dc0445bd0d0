import * as v from 'valibot';
import { isDisciplineId } from '../../data/disciplines';
import { isEditionId } from '../../data/editions';
import { isEventId } from '../../data/events';
import { isCalendarDate } from '../../domain/dates';
import type { Identified } from '../../domain/lists';
import { MARK_STATUSES } from '../../domain/marks/types';
import { isGradingAge } from '../../domain/scoring/ageGrading';

export const idSchema = v.pipe(v.string(), v.nonEmpty());
export const positiveIntegerSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(1));
/** Unix milliseconds. */
export const timestampSchema = v.pipe(v.number(), v.finite());
export const calendarDateSchema = v.pipe(v.string(), v.check(isCalendarDate, 'invalid date'));
export const eventIdSchema = v.pipe(v.string(), v.check(isEventId, 'unknown eventId'));
export const editionIdSchema = v.pipe(v.string(), v.check(isEditionId, 'unknown editionId'));
export const disciplineIdSchema = v.pipe(
  v.string(),
  v.check(isDisciplineId, 'unknown disciplineId'),
);
export const gradingAgeSchema = v.pipe(v.number(), v.check(isGradingAge, 'age out of range'));

export const inchesSchema = v.pipe(v.number(), v.finite(), v.minValue(0));

export const measuredEntryFields = {
  mark: positiveIntegerSchema,
  isHandTimed: v.optional(v.boolean()),
  enteredInches: v.optional(inchesSchema),
};

const markEntrySchema = v.union([
  v.object(measuredEntryFields),
  v.object({ markStatus: v.picklist(MARK_STATUSES) }),
]);

export const entriesSchema = v.record(disciplineIdSchema, markEntrySchema);

function hasUniqueIds(records: Identified[]): boolean {
  return new Set(records.map(({ id }) => id)).size === records.length;
}

export function createListSchema<T extends Identified>(recordSchema: v.GenericSchema<unknown, T>) {
  return v.pipe(v.array(recordSchema), v.check<T[], string>(hasUniqueIds, 'duplicate id'));
}
