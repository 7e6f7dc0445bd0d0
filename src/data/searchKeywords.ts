import type { Sex, Venue } from '../domain/events/types';
import searchKeywordsJson from './json/search-keywords.json';

type SearchKeywords = {
  sexes: Record<Sex, string>;
  venues: Record<Venue, string>;
  /** Other names, translations and common misspellings of the events that have no country. */
  names: Partial<Record<string, string>>;
  ageGroups: Partial<Record<string, string>>;
  countries: Partial<Record<string, string>>;
};

/** Space-separated synonyms that a search accepts but no screen displays. */
export const searchKeywords: SearchKeywords = searchKeywordsJson;
