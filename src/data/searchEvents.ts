import intersection from 'lodash/intersection';
import once from 'lodash/once';
import sortBy from 'lodash/sortBy';
import { SEXES, type CombinedEvent, type Sex } from '../domain/events/types';
import { findMatches } from '../domain/search/findMatches';
import { createIndexTokens, tokenizeText } from '../domain/search/tokenizeText';
import { countries } from './countries';
import { EVENT_CATEGORIES } from './eventCategories';
import { events } from './events';
import { getCountryTokens } from './searchCountries';
import { searchKeywords } from './searchKeywords';

/** Matches "m50" and "w35", and their prefixes "m5" and "w3". */
const MASTERS_GROUP_PATTERN = /^[mw][3-9]\d?$/;

function createIndexEntry(event: CombinedEvent) {
  const { name, localName, sex, ageGroup, venue } = event;
  return {
    event,
    titleTokens: tokenizeText(name),
    nameTokens: createIndexTokens([name, localName, ageGroup]),
    keywordTokens: [
      ...createIndexTokens([
        event.country ? undefined : searchKeywords.names[name],
        searchKeywords.sexes[sex],
        searchKeywords.venues[venue],
        searchKeywords.ageGroups[ageGroup],
        /^U\d/.test(ageGroup) ? 'under' : undefined,
      ]),
      ...countries.filter(({ id }) => id === event.country).flatMap(getCountryTokens),
    ],
    relatedTokens: countries
      .filter(({ internationalEvents }) => internationalEvents.includes(event))
      .flatMap(getCountryTokens),
  };
}

const getIndex = once(() => events.map(createIndexEntry));

function expandMastersGroup(term: string): string[] {
  if (!MASTERS_GROUP_PATTERN.test(term)) return [term];
  return ['masters', term.startsWith('m') ? 'men' : 'women'];
}

function findRequestedSex(terms: string[]): Sex | undefined {
  return SEXES.find(
    (sex) => intersection(terms, tokenizeText(searchKeywords.sexes[sex])).length > 0,
  );
}

/**
 * Returns the events that match every word of `query` by English name, local name, sex, age group,
 * venue or country. The closest match is first; `preferences` break ties.
 */
export function searchEvents(
  query: string,
  preferences: { sex?: Sex; countryCode?: string } = {},
): CombinedEvent[] {
  const terms = tokenizeText(query).flatMap(expandMastersGroup);
  const phrase = terms.join(' ');
  const isMatched = (token: string) => terms.some((term) => token.startsWith(term));

  const rankedEvents = sortBy(findMatches(getIndex(), terms), [
    ({ cost }) => cost,
    ({ event }) => EVENT_CATEGORIES.indexOf(event.category),
    ({ event }) => event.country !== preferences.countryCode,
    ({ titleTokens }) => !titleTokens.every(isMatched),
    ({ titleTokens }) => !titleTokens.join(' ').includes(phrase),
    ({ event }) => event.sex !== preferences.sex,
  ]).map(({ event }) => event);

  // A sex word filters by sex unless it can only be part of a name: "men's order" is for women.
  const requestedSex = findRequestedSex(terms);
  const eventsOfSex = rankedEvents.filter((event) => event.sex === requestedSex);
  return eventsOfSex.length > 0 ? eventsOfSex : rankedEvents;
}
