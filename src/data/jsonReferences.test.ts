import difference from 'lodash/difference';
import uniq from 'lodash/uniq';
import sources from '../../docs/sources.json';
import { countries } from './countries';
import { disciplines } from './disciplines';
import { editions } from './editions';
import { specifications } from './equipment';
import { events } from './events';
import { formulas } from './formulas';
import countriesJson from './json/countries.json';
import referenceJson from './json/reference.json';
import { searchKeywords } from './searchKeywords';

const getIds = (records) => records.map(({ id }) => id);

const rows = events.flatMap((event) => event.rows);
const ruleIds = referenceJson.ruleSections.flatMap((section) => getIds(section.rules));
const ageFactorIds = editions.flatMap(({ factors }) => Object.keys({ ...factors.M, ...factors.F }));

test.each([
  ['country', getIds(countries)],
  ['discipline', getIds(disciplines)],
  ['edition', getIds(editions)],
  ['event', getIds(events)],
  ['formula', getIds(formulas)],
  ['rule', ruleIds],
])('every %s id is unique', (_name, ids) => {
  expect(ids).toEqual(uniq(ids));
});

test.each([
  ['discipline of an event', rows.map((row) => row.disciplineId), getIds(disciplines)],
  ['formula of an event', rows.map((row) => row.formulaId), getIds(formulas)],
  ['country of an event', events.flatMap((event) => event.country ?? []), getIds(countries)],
  ['country with synonyms', Object.keys(searchKeywords.countries), getIds(countries)],
  [
    'event of a country',
    countriesJson.flatMap((country) => country.internationalEventIds),
    getIds(events),
  ],
  ['event of the reference section', referenceJson.mainEventIds, getIds(events)],
  ['age factor row', disciplines.flatMap(({ ageFactorId }) => ageFactorId ?? []), ageFactorIds],
  [
    'formula override',
    editions.flatMap((edition) => Object.entries(edition.formulaOverrides).flat()),
    getIds(formulas),
  ],
  [
    'discipline of an implement',
    specifications.implements.map(({ disciplineId }) => disciplineId),
    getIds(disciplines),
  ],
  [
    'discipline of a hurdle race',
    specifications.hurdles.map(({ disciplineId }) => disciplineId),
    // No event scores the 300 m hurdles; it appears only in the reference section.
    [...getIds(disciplines), '300m-hurdles'],
  ],
])('every %s resolves', (_description, referencedIds, definedIds) => {
  expect(difference(referencedIds, definedIds)).toEqual([]);
});

test.each([
  ['events', events],
  ['formulas', formulas],
  ['ageFactors', editions],
])('docs/sources.json lists exactly the bundled %s', (key, records) => {
  expect(Object.keys(sources[key]).sort()).toEqual(getIds(records).sort());
});

test('docs/sources.json lists every country that has international events', () => {
  const countryCodes = getIds(
    countries.filter((country) => country.internationalEvents.length > 0),
  );

  expect(difference(countryCodes, Object.keys(sources.countries))).toEqual([]);
});
