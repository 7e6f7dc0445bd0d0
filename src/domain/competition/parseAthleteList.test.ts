import fc from 'fast-check';
import Papa from 'papaparse';
import { parseAthleteList } from './parseAthleteList';

function parseFields(text, hasAges = false) {
  return parseAthleteList(text, hasAges).map(({ fields }) => fields);
}

const ATHLETE_A = { name: 'Athlete A', bib: '14', age: '' };

test.each([
  '14,Athlete A',
  'Athlete A, 14',
  '14;Athlete A',
  '１４，Athlete A',
  'Athlete A\t14',
  'Athlete\tA\t14',
  '14 Athlete A',
  '14. Athlete A',
  '14 - Athlete A',
  '• Athlete A (14)',
  '1. Athlete A, #14',
  '"14", "Athlete A"',
  '\uFEFF 14 ,  Athlete\u00A0A ,,\r\n\r\n,,\r\n',
  'Bib,Name\n14,Athlete A',
  'Start list\n\nName;Club;Bib no.\nAthlete A;Harriers;14',
  'First name\tSurname\tNumber\nAthlete\tA\t14',
])('reads %j as one athlete with a bib', (text) => {
  expect(parseFields(text)).toEqual([ATHLETE_A]);
});

test('reads a name without a bib', () => {
  expect(parseFields('Athlete A')).toEqual([{ ...ATHLETE_A, bib: '' }]);
});

test.each(['A, Athlete, 14', '14;A, Athlete', '"A, Athlete",14'])(
  'keeps the comma of the name in %j',
  (text) => {
    expect(parseFields(text)).toEqual([{ ...ATHLETE_A, name: 'A, Athlete' }]);
  },
);

test.each(['14, Athlete A, 52', 'Athlete A, 14, 52', 'Age,Name,Bib\n52,Athlete A,14'])(
  'reads the age in %j',
  (text) => {
    expect(parseFields(text, true)).toEqual([{ ...ATHLETE_A, age: '52' }]);
  },
);

test.each([
  '3, Athlete A, 14',
  '1.024;Athlete A',
  'Athlete A, 14, Harriers',
  'Name,Bib\nA, Athlete,14',
])('reports %j as ambiguous', (text) => {
  expect(parseFields(text)).toEqual([null]);
});

test.each(['Bib\tName\n14, Athlete A', 'Name,Bib\nAthlete A 14'])(
  'reads the line typed below the table in %j',
  (text) => {
    expect(parseFields(text)).toEqual([ATHLETE_A]);
  },
);

test('counts blank lines in line numbers', () => {
  expect(parseAthleteList('\n\nAthlete A', false)[0].lineNumber).toBe(3);
});

test('reads back any list that a spreadsheet writes', () => {
  const nameArbitrary = fc.stringMatching(/^[A-ZÉ][a-zø'";,-]{1,8} [A-Z][a-zß李]{1,8}$/);
  const athleteArbitrary = fc.record({ name: nameArbitrary, bib: fc.nat(9999).map(String) });

  fc.assert(
    fc.property(
      fc.array(athleteArbitrary),
      fc.constantFrom('\t', ',', ';'),
      fc.boolean(),
      (athletes, delimiter, isBibFirst) => {
        const rows = athletes.map(({ name, bib }) => (isBibFirst ? [bib, name] : [name, bib]));

        expect(parseFields(Papa.unparse(rows, { delimiter, quotes: true }))).toMatchObject(
          athletes,
        );
      },
    ),
  );
});
