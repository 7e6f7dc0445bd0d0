import upperFirst from 'lodash/upperFirst';
import { findCountry } from '../../data/countries';
import { getEventDisciplines } from '../../data/events';
import type { CombinedEvent } from '../../domain/events/types';
import { formatEventSex } from '../../i18n/formatEventSex';
import { joinDetails } from '../../i18n/formatText';

/** Formats "Men · Senior · detail". A national event adds its country, and takes two lines. */
export function formatEventSubtitle(event: CombinedEvent, detail: string): string {
  const country = findCountry(event.country);
  const division = joinDetails(country?.name, formatEventSex(event), event.ageGroup);
  return country ? `${division}\n${upperFirst(detail)}` : joinDetails(division, detail);
}

/** Formats the disciplines of `event` as "60H, HJ, SP, LJ, 800". */
export function formatDisciplineList(event: CombinedEvent): string {
  return getEventDisciplines(event)
    .map(({ shortName }) => shortName)
    .join(', ');
}

/** Returns null if `localName` is absent or only repeats the English name and age group. */
export function findDistinctLocalName({ name, localName, ageGroup }: CombinedEvent): string | null {
  if (!localName) return null;
  return `${ageGroup} ${name}`.toLowerCase().includes(localName.toLowerCase()) ? null : localName;
}
