import deburr from 'lodash/deburr';
import uniq from 'lodash/uniq';

const APOSTROPHE_PATTERN = /['‘’ʼ`´]/g;
const SEPARATOR_PATTERN = /[\s\-‐–—_/&(),.:;!?"“”·]+/g;
const UNDER_AGE_PATTERN = /\b(?:u|under) ?(\d+)s?\b/g;
const DISTANCE_PATTERN = /(\d)m\b/g;
const DECOMPOSED_UMLAUT_PATTERN = /([aou])\u0308/gi;

/**
 * Splits `text` into lower-case tokens without accents or apostrophes.
 * "U 16" and "under-16s" become "u16"; "400m" becomes "400" and "m".
 */
export function tokenizeText(text: string): string[] {
  return deburr(text.replace(APOSTROPHE_PATTERN, '').normalize('NFKD'))
    .toLowerCase()
    .replace(SEPARATOR_PATTERN, ' ')
    .replace(UNDER_AGE_PATTERN, 'u$1')
    .replace(DISTANCE_PATTERN, '$1 m')
    .split(' ')
    .filter((token) => token !== '');
}

/** Tokenizes `texts` for an index, with both ASCII spellings of an umlaut: "funf" and "fuenf". */
export function createIndexTokens(texts: (string | undefined)[]): string[] {
  const text = texts.join(' ').normalize('NFD');
  return uniq([text, text.replace(DECOMPOSED_UMLAUT_PATTERN, '$1e')]).flatMap(tokenizeText);
}
