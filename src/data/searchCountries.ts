import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import { findMatches } from '../domain/search/findMatches';
import { createIndexTokens, tokenizeText } from '../domain/search/tokenizeText';
import { countries, type Country } from './countries';
import { searchKeywords } from './searchKeywords';

export const getCountryTokens = memoize(({ id, name }: Country) =>
  createIndexTokens([name, searchKeywords.countries[id]]),
);

/** Returns the countries whose name, synonym or code matches `query`, closest match first. */
export function searchCountries(query: string): Country[] {
  const index = countries.map((country) => ({
    country,
    keywordTokens: getCountryTokens(country),
    relatedTokens: [country.id.toLowerCase()],
  }));
  return sortBy(findMatches(index, tokenizeText(query)), 'cost').map(({ country }) => country);
}
