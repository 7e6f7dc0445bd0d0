import * as v from 'valibot';
import { SEXES } from '../../domain/events/types';
import { DEFAULT_PROFILE, THEME_SETTINGS, UNIT_SYSTEMS, type Profile } from '../../domain/profile';
import { defineCollection } from '../defineCollection';
import { calendarDateSchema, editionIdSchema, eventIdSchema, timestampSchema } from './fields';

export const profileCollections = {
  profile: defineCollection<Profile>({
    schema: v.object({
      isOnboarded: v.boolean(),
      dateOfBirth: v.nullable(calendarDateSchema),
      sex: v.picklist(SEXES),
      units: v.picklist(UNIT_SYSTEMS),
      mainEventId: v.nullable(eventIdSchema),
      theme: v.picklist(THEME_SETTINGS),
      defaultEditionId: editionIdSchema,
      isVoiceOn: v.boolean(),
      countryCode: v.nullable(v.string()),
      lastExportedAt: v.nullable(timestampSchema),
    }),
    emptyValue: DEFAULT_PROFILE,
  }),
};
