import type { CalendarDate } from './dates';
import type { Sex } from './events/types';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;

export type Profile = {
  isOnboarded: boolean;
  dateOfBirth: CalendarDate | null;
  sex: Sex;
  units: UnitSystem;
  /** Null until the user chooses one; see `getMainEventId`. */
  mainEventId: string | null;
  theme: (typeof THEME_SETTINGS)[number];
  defaultEditionId: string;
  isVoiceOn: boolean;
  /** The country of the national events list; null until the user chooses one. */
  countryCode: string | null;
  /** Unix milliseconds. */
  lastExportedAt: number | null;
};

export const DEFAULT_PROFILE: Profile = {
  isOnboarded: false,
  dateOfBirth: null,
  sex: 'M',
  units: 'metric',
  mainEventId: null,
  theme: 'system',
  defaultEditionId: 'wma-2023',
  isVoiceOn: true,
  countryCode: null,
  lastExportedAt: null,
};

export function getMainEventId({ mainEventId, sex }: Profile): string {
  return mainEventId ?? (sex === 'M' ? 'decathlon-men' : 'heptathlon-women');
}
