import { createIndexTokens, tokenizeText } from './tokenizeText';

test.each([
  ['letter case and accents', 'ČTYŘBOJ', ['ctyrboj']],
  ['a decomposed accent', 'Fu\u0308nfkampf', ['funfkampf']],
  ['a straight apostrophe', "men's", ['mens']],
  ['a typographic apostrophe', 'men’s', ['mens']],
  ['an acute accent used as an apostrophe', 'men´s', ['mens']],
  ['punctuation and repeated spaces', ' Block  (sprint/jump) ', ['block', 'sprint', 'jump']],
  ['full-width characters', 'Ｕ１６', ['u16']],
  ['a distance without a space', '400m', ['400', 'm']],
])('normalizes %s', (_description, text, expected) => {
  expect(tokenizeText(text)).toEqual(expected);
});

test.each(['U16', 'u 16', 'U-16', 'under 16', 'Under-16s'])('reads "%s" as u16', (text) => {
  expect(tokenizeText(text)).toEqual(['u16']);
});

test('indexes both ASCII spellings of an umlaut', () => {
  expect(createIndexTokens(['Fünfkampf'])).toEqual(['funfkampf', 'fuenfkampf']);
});
