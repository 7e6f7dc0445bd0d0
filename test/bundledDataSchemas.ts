import * as v from 'valibot';
import { ageGroups } from '../src/data/ageGroups';
import { DISCIPLINE_GROUPS, SEXES } from '../src/domain/events/types';

const text = v.pipe(v.string(), v.nonEmpty());
const id = v.pipe(v.string(), v.slug());
const countryCode = v.pipe(v.string(), v.regex(/^[A-Z]{2}$/));
const positiveNumber = v.pipe(v.number(), v.gtValue(0));
const count = v.pipe(v.number(), v.integer(), v.minValue(0));
const sex = v.picklist(SEXES);

export const disciplineSchema = v.strictObject({
  id,
  name: text,
  shortName: text,
  kind: v.picklist(['track', 'jump', 'throw']),
  group: v.picklist(DISCIPLINE_GROUPS),
  distanceM: v.optional(positiveNumber),
  plausibleMin: positiveNumber,
  plausibleMax: positiveNumber,
  worldRecord: v.optional(v.record(sex, positiveNumber)),
  ageFactorId: v.optional(id),
});

const eventFields = {
  id,
  name: text,
  sex,
  ageGroup: v.picklist(ageGroups),
  venue: v.picklist(['outdoor', 'indoor']),
  ageGradable: v.boolean(),
  scoringStatus: v.picklist(['verified', 'unconfirmed', 'estimated']),
  rowCountsByDay: v.array(count),
  rows: v.pipe(
    v.array(v.strictObject({ disciplineId: id, formulaId: id, equipmentLabel: v.optional(text) })),
    v.minLength(2),
  ),
};

export const eventSchema = v.strictObject({
  ...eventFields,
  category: v.picklist(['intl', 'masters', 'other']),
});

export const nationalEventSchema = v.strictObject({
  ...eventFields,
  category: v.literal('national'),
  country: countryCode,
  localName: v.optional(text),
});

export const countrySchema = v.strictObject({
  code: countryCode,
  name: text,
  internationalEventIds: v.array(id),
});

const constants = { A: v.number(), B: v.number(), C: positiveNumber };
const segments = v.array(
  v.strictObject({
    maxMark: v.nullable(positiveNumber),
    referenceMark: v.number(),
    referencePoints: v.number(),
    slope: v.number(),
  }),
);

function createModelSchema(model: string, fields: v.ObjectEntries) {
  return v.strictObject({
    ...fields,
    id,
    model: v.literal(model),
    markFactor: v.optional(positiveNumber),
    handTimingOffset: v.optional(v.number()),
  });
}

export const formulaSchema = v.variant('model', [
  createModelSchema('power', {
    ...constants,
    unit: v.picklist(['s', 'm', 'cm']),
    bonus: v.optional(count),
  }),
  createModelSchema('reciprocal', constants),
  createModelSchema('square-root', { ...constants, segments: v.optional(segments) }),
  createModelSchema('linear', {
    segments,
    minPoints: v.optional(count),
    maxPoints: v.optional(count),
  }),
  createModelSchema('lookup', { marks: v.array(count), points: v.array(count) }),
]);

export const editionSchema = v.strictObject({
  id,
  name: text,
  minAge: count,
  ageStep: v.picklist([1, 5]),
  formulaOverrides: v.record(id, id),
  factors: v.strictObject(
    v.entriesFromList(SEXES, v.record(id, v.array(v.nullable(positiveNumber)))),
  ),
});

const ageRange = { minAge: count, maxAge: v.nullable(count) };

function createGroupedListSchema(fields: v.ObjectEntries) {
  return v.array(
    v.variant('ageGroup', [
      v.strictObject({ ...fields, sex, ageGroup: v.picklist(['U18', 'U20', 'Senior']) }),
      v.strictObject({ ...fields, ...ageRange, sex, ageGroup: v.literal('Masters') }),
    ]),
  );
}

const raceFields = { distanceM: positiveNumber, heightM: positiveNumber, hurdleCount: count };

export const specificationsSchema = v.strictObject({
  hurdles: createGroupedListSchema({
    ...raceFields,
    disciplineId: id,
    startOffsetM: positiveNumber,
    hurdleSpacingM: positiveNumber,
    finishOffsetM: positiveNumber,
  }),
  steeplechase: createGroupedListSchema({ ...raceFields, waterJumpCount: count }),
  implements: createGroupedListSchema({ disciplineId: id, weightKg: positiveNumber }),
  ultraweights: v.array(
    v.strictObject({
      ...ageRange,
      sex,
      weightsLb: v.pipe(v.array(positiveNumber), v.length(5)),
      isConfirmed: v.boolean(),
    }),
  ),
});

export const referenceSchema = v.strictObject({
  mainEventIds: v.array(id),
  ruleEdition: text,
  ruleSections: v.array(
    v.strictObject({
      title: text,
      rules: v.array(v.strictObject({ id, title: text, figure: v.optional(text), text })),
    }),
  ),
});

export const ageGroupsSchema = v.strictObject({ youth: v.array(text), adult: v.array(text) });

export const searchKeywordsSchema = v.strictObject({
  sexes: v.strictObject({ M: text, F: text }),
  venues: v.strictObject({ outdoor: text, indoor: text }),
  names: v.record(text, text),
  ageGroups: v.record(v.picklist(ageGroups), text),
  countries: v.record(countryCode, text),
});
