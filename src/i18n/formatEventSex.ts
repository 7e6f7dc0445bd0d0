import { isYouthAgeGroup } from '../data/ageGroups';
import type { CombinedEvent } from '../domain/events/types';
import { t } from '.';

/** Returns "Men" or "Women", or "Boys" or "Girls" for a youth event. */
export function formatEventSex({ sex, ageGroup }: CombinedEvent): string {
  return t(isYouthAgeGroup(ageGroup) ? `events.youthSexes.${sex}` : `events.sexes.${sex}`);
}
