import sortBy from 'lodash/sortBy';
import type { AthleteDetails } from './types';

export const MAX_BIB_LENGTH = 6;

type AthleteWithBib = Pick<AthleteDetails, 'bib'>;

/** Bibs that differ only in case, leading zeros or a leading "#" are the same bib. */
function normalizeBib(bib: string): string {
  return bib
    .trim()
    .toUpperCase()
    .replace(/^[#0]+(?=.)/, '');
}

/** The keypad has no letters, so a search compares digits alone. */
function extractDigits(bib: string): string {
  return normalizeBib(bib.replace(/\D/g, ''));
}

/** An empty `bib` matches no athlete. */
export function findAthletesByBib<T extends AthleteWithBib>(athletes: T[], bib: string): T[] {
  const normalizedBib = normalizeBib(bib);
  if (normalizedBib === '') return [];
  return athletes.filter((athlete) => normalizeBib(athlete.bib) === normalizedBib);
}

export function isBibRepeated(athletes: AthleteWithBib[], bib: string): boolean {
  return findAthletesByBib(athletes, bib).length > 1;
}

/** Returns each bib that more than one of `athletes` has, once. */
export function findRepeatedBibs(athletes: AthleteWithBib[]): string[] {
  const bibs = athletes.map(({ bib }) => normalizeBib(bib));
  return [...new Set(bibs.filter((bib, index) => bib !== '' && bibs.indexOf(bib) !== index))];
}

export type BibSearch<T> = {
  /** The athletes whose bib starts with the query, lowest bib first. */
  matches: T[];
  /** The only exact match, or else the only match; null if the query is ambiguous. */
  uniqueMatch: T | null;
};

export function searchBibs<T extends AthleteWithBib>(athletes: T[], digits: string): BibSearch<T> {
  const query = extractDigits(digits);
  const matches = athletes.filter(
    ({ bib }) => query !== '' && extractDigits(bib).startsWith(query),
  );
  const exactMatches = matches.filter(({ bib }) => extractDigits(bib) === query);
  const [bestMatch = null, ...otherMatches] = exactMatches.length > 0 ? exactMatches : matches;
  return {
    matches: sortBy(matches, ({ bib }) => Number(extractDigits(bib))),
    uniqueMatch: otherMatches.length === 0 ? bestMatch : null,
  };
}
