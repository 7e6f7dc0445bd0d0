import fc from 'fast-check';
import sum from 'lodash/sum';
import { rankScores } from './rankScores';
import { TIE_RULES } from './types';

/** Returns the rank of each element of `pointsLists`, in the order given. */
function getRanks(pointsLists, tieRule) {
  const scores = pointsLists.map((rowPoints, id) => ({ id, rowPoints, total: sum(rowPoints) }));
  const rankedScores = rankScores(scores, tieRule);
  return scores.map(({ id }) => rankedScores.find((score) => score.id === id).rank);
}

const MORE_WINS = [710, 710, 680];
const HIGHEST_SCORE = [600, 600, 900];
const HIGHER_TOTAL = [900, 900, 900];

test('skips a rank after a shared one', () => {
  expect(getRanks([[9], [8], [7], [7], [6]], 'shared')).toEqual([1, 2, 3, 3, 5]);
});

describe('countback', () => {
  test('prefers more disciplines won between two athletes', () => {
    expect(getRanks([HIGHEST_SCORE, MORE_WINS], 'countback')).toEqual([2, 1]);
  });

  test('prefers the highest single score after equal wins', () => {
    expect(
      getRanks(
        [
          [700, 700],
          [800, 600],
        ],
        'countback',
      ),
    ).toEqual([2, 1]);
  });

  test('prefers the second highest score after an equal highest', () => {
    expect(
      getRanks(
        [
          [900, 600, 600],
          [900, 700, 500],
        ],
        'countback',
      ),
    ).toEqual([2, 1]);
  });

  test('starts at the highest single score among three athletes', () => {
    expect(getRanks([MORE_WINS, HIGHEST_SCORE, [700, 700, 700]], 'countback')).toEqual([2, 1, 3]);
  });

  test('shares the rank if every score is equal', () => {
    expect(
      getRanks(
        [
          [800, 600],
          [600, 800],
        ],
        'countback',
      ),
    ).toEqual([1, 1]);
  });
});

describe('wma', () => {
  test('breaks a tie for first', () => {
    expect(getRanks([HIGHEST_SCORE, MORE_WINS], 'wma')).toEqual([2, 1]);
  });

  test('shares any other rank', () => {
    expect(getRanks([HIGHER_TOTAL, HIGHEST_SCORE, MORE_WINS], 'wma')).toEqual([1, 2, 2]);
  });
});

describe.each(TIE_RULES)('any field under the %s rule', (tieRule) => {
  const fieldArbitrary = fc.array(fc.array(fc.nat(3), { minLength: 3, maxLength: 3 }));

  test('ranks the same in reverse order', () => {
    fc.assert(
      fc.property(fieldArbitrary, (field) => {
        expect(getRanks(field.toReversed(), tieRule).reverse()).toEqual(getRanks(field, tieRule));
      }),
    );
  });

  test('gives each athlete one more than the count of better ranks', () => {
    fc.assert(
      fc.property(fieldArbitrary, (field) => {
        const ranks = getRanks(field, tieRule);
        expect(ranks).toEqual(
          ranks.map((rank) => 1 + ranks.filter((other) => other < rank).length),
        );
      }),
    );
  });
});
