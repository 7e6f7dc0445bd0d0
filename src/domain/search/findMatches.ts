import sumBy from 'lodash/sumBy';

export type IndexEntry = {
  /** Match anywhere in the token, as compound words and scripts without spaces require. */
  nameTokens?: string[];
  /** Match only from the start of the token, so "men" does not match "women". */
  keywordTokens: string[];
  /** Match like `keywordTokens`, but rank below every other match. */
  relatedTokens?: string[];
};

const MATCH_COSTS = { exact: 0, prefix: 1, substring: 2, related: 3, none: Infinity };

/** One or two Latin letters occur inside too many words to be a useful substring. */
const SHORT_TERM_PATTERN = /^[a-z]{1,2}$/;

function getMatchCost(
  { nameTokens = [], keywordTokens, relatedTokens = [] }: IndexEntry,
  term: string,
) {
  const hasPrefix = (token: string) => token.startsWith(term);
  const hasSubstring = (token: string) => token.includes(term);

  if (nameTokens.includes(term) || keywordTokens.includes(term)) return MATCH_COSTS.exact;
  if (nameTokens.some(hasPrefix) || keywordTokens.some(hasPrefix)) return MATCH_COSTS.prefix;
  if (!SHORT_TERM_PATTERN.test(term) && nameTokens.some(hasSubstring)) return MATCH_COSTS.substring;
  return relatedTokens.some(hasPrefix) ? MATCH_COSTS.related : MATCH_COSTS.none;
}

/** Returns the entries of `index` that match all `terms`. A lower `cost` is a closer match. */
export function findMatches<T extends IndexEntry>(index: T[], terms: string[]) {
  return index.flatMap((entry) => {
    const cost = sumBy(terms, (term) => getMatchCost(entry, term));
    return cost === MATCH_COSTS.none ? [] : { ...entry, cost };
  });
}
