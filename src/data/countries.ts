import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import type { CombinedEvent } from '../domain/events/types';
import { ageGroups } from './ageGroups';
import { events, getEvent } from './events';
import countriesJson from './json/countries.json';

export type Country = {
  /** ISO 3166-1 alpha-2 code. */
  id: string;
  name: string;
  /** The country's own formats, youngest age group first. */
  nationalEvents: CombinedEvent[];
  /** The international formats known to be contested in the country. */
  internationalEvents: CombinedEvent[];
};

const nationalEvents = events.filter((event) => event.category === 'national');
const eventsByCountryCode = groupBy(nationalEvents, 'country');

export const countries: Country[] = countriesJson.map(({ code, name, internationalEventIds }) => ({
  id: code,
  name,
  nationalEvents: sortBy(eventsByCountryCode[code], (event) => ageGroups.indexOf(event.ageGroup)),
  internationalEvents: internationalEventIds.map(getEvent),
}));

export const nationalCoverage = {
  countryCount: countries.length,
  nationalEventCount: nationalEvents.length,
  /** The number of countries that have at least one format of their own. */
  nationalEventCountryCount: Object.keys(eventsByCountryCode).length,
};

export function findCountry(code: string | null | undefined): Country | null {
  return countries.find(({ id }) => id === code) ?? null;
}
