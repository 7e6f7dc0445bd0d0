import fc from 'fast-check';
import uniq from 'lodash/uniq';
import { findCountry } from './countries';
import { events } from './events';
import { searchEvents } from './searchEvents';

function searchEventIds(query, preferences = {}) {
  return searchEvents(query, preferences).map(({ id }) => id);
}

test.each([
  ['funfkampf', 'de-u20-m-pentathlon'],
  ['fuenfkampf', 'de-u20-m-pentathlon'],
  ['Fu\u0308nfkampf', 'de-u20-m-pentathlon'],
  ['ctyrboj', 'cz-u16-m-school-tetrathlon-high-jump-shot-put'],
  ['四種', 'jp-f-junior-high-tetrathlon'],
  ['5종', 'kr-middle-school-m-pentathlon'],
  ['ПЕТОБОЙ', 'bg-u16-m-indoor-pentathlon'],
  ['meerkamp', 'nl-u12-m-tetrathlon'],
  ['quad kids', 'gb-m-quadkids-club'],
  ['u 16', 'pl-u16-m-pentathlon'],
  ['UK', 'gb-u17-m-decathlon'],
  ['Österreich', 'at-u16-m-heptathlon'],
])('"%s" finds %s', (query, eventId) => {
  expect(searchEventIds(query)).toContain(eventId);
});

test.each([
  ['dec', 'decathlon-men'],
  ['zehnkampf', 'decathlon-men'],
  ['decathalon', 'decathlon-men'],
  ['double decathlon', 'icosathlon-men'],
  ['double heptathlon', 'tetradecathlon-women'],
  ['weight pentathlon', 'throws-pentathlon-men'],
  ['high school', 'id-high-school-m-pentathlon'],
  ['hept', 'heptathlon-women'],
  ['women’s decathlon', 'decathlon-women'],
  ['mens heptathlon', 'indoor-heptathlon-men'],
  ["decathlon men's order", 'decathlon-mens-order-women'],
  ['runners decathlon', 'runners-decathlon-men'],
  ['decathlon under 20', 'decathlon-u20-men'],
  ['W50 heptathlon', 'masters-heptathlon-women'],
  ['tetradecathlon', 'tetradecathlon-women'],
  ['triathlon 400m', 'indoor-triathlon-400m-men'],
  ['germany u 14 girls vierkampf', 'de-u14-f-tetrathlon'],
])('"%s" ranks %s first', (query, eventId) => {
  expect(searchEventIds(query, { sex: 'M' })[0]).toBe(eventId);
});

test.each([
  ['men', 'M'],
  ["men's", 'M'],
  ['male', 'M'],
  ['boys', 'M'],
  ['women', 'F'],
  ['girls', 'F'],
])('"%s" finds only events of sex %s', (query, expected) => {
  expect(uniq(searchEvents(query).map(({ sex }) => sex))).toEqual([expected]);
});

test('ranks the preferred sex first among equal matches', () => {
  expect(searchEventIds('throws', { sex: 'F' })[0]).toBe('throws-pentathlon-women');
});

test('ranks the preferred country first among equal matches', () => {
  expect(searchEvents('funfkampf', { countryCode: 'DE' })[0].country).toBe('DE');
});

test('ranks the formats of a country above the international ones contested there', () => {
  const { nationalEvents, internationalEvents } = findCountry('TT');

  expect(searchEvents('trinidad')).toEqual([...nationalEvents, ...internationalEvents]);
});

test('requires every word to match', () => {
  expect(searchEvents('decathlon marathon')).toEqual([]);
});

test('keeps an event in the results after each key press of its description', () => {
  fc.assert(
    fc.property(fc.constantFrom(...events), (event) => {
      const { name, localName, ageGroup, country } = event;
      const text = [name, localName, ageGroup, findCountry(country)?.name].join(' ');
      return [...text].every((_, index) => searchEvents(text.slice(0, index + 1)).includes(event));
    }),
    { numRuns: 40 },
  );
});

test('returns the same events for any text in composed and decomposed form', () => {
  const localNames = events.flatMap(({ localName }) => localName ?? []);
  fc.assert(
    fc.property(
      fc.oneof(fc.constantFrom(...localNames), fc.string({ unit: 'grapheme' })),
      (text) => {
        expect(searchEventIds(text.normalize('NFD'))).toEqual(
          searchEventIds(text.normalize('NFC')),
        );
      },
    ),
  );
});
