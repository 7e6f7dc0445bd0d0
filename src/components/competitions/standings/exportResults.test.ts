import Papa from 'papaparse';
import { createAthlete, createCompetition, createMedallists } from '../../../../test/competitions';
import { getStandings } from '../../../data/competitions';
import { createResultsCsvFile, createResultsTextFile, formatResultsMessage } from './exportResults';

const finished = createCompetition([...createMedallists(), createAthlete('D', [1521, 165, 'DNS'])]);

function formatMessage(competition) {
  return formatResultsMessage(competition, getStandings(competition));
}

function createCsvFile(competition) {
  return createResultsCsvFile(competition, getStandings(competition));
}

function parseCsvRows(competition) {
  return Papa.parse(createCsvFile(competition).content, { header: true }).data;
}

describe('message', () => {
  test('has one line per athlete', () => {
    expect(formatMessage(finished).split('\n')).toEqual([
      'County Championships',
      'Heptathlon · Women · 9 Jun 2027',
      'Final results',
      '',
      '1. Athlete B (bib 2) · 6810',
      '2. Athlete C (bib 3) · 6775 · −35',
      '3. Athlete A (bib 1) · 6653 · −157',
      '– Athlete D (bib 4) · DNF · did not start shot put',
    ]);
  });

  test('calls a partly entered discipline provisional', () => {
    const competition = createCompetition([
      createAthlete('A', [1300, 170]),
      createAthlete('B', [1400]),
    ]);

    expect(formatMessage(competition)).toContain('Provisional standings after high jump (2 of 7)');
  });

  test('names the hand-timed races', () => {
    expect(formatMessage({ ...finished, handTimedDisciplineIds: ['200m'] })).toContain(
      'Hand timed: 200 m',
    );
  });

  test('identifies an ungraded athlete in a graded competition', () => {
    expect(formatMessage({ ...finished, editionId: 'wma-2023' })).toContain(
      'Athlete B (bib 2, no age, so ungraded)',
    );
  });
});

test('the text file lists each mark with its points', () => {
  expect(createResultsTextFile(finished, getStandings(finished), 'metric').content).toContain(
    '1. Athlete B (bib 2) · 6810\n   100 m hurdles: 13.56 (1041)\n   High jump: 1.98 (1211)',
  );
});

test('the text file of an imperial profile adds feet and inches to field marks', () => {
  expect(createResultsTextFile(finished, getStandings(finished), 'imperial').content).toContain(
    '100 m hurdles: 13.56 (1041)\n   High jump: 1.98 / 6′ 6″ (1211)',
  );
});

describe('CSV', () => {
  test('has the rank, marks, points and total of an athlete', () => {
    expect(parseCsvRows(finished)[1]).toMatchObject({
      Place: '2',
      Name: 'Athlete C',
      '800 m': '2:09.07',
      '800 m points': '978',
      Total: '6775',
      'Points behind': '35',
    });
  });

  test('gives a withdrawn athlete no rank or total', () => {
    expect(parseCsvRows(finished)[3]).toMatchObject({ Place: '', Total: '', Status: 'DNF' });
  });

  test.each(['=1+1', '+1', '-1+1', '@SUM(A1)', ' =1+1', '=1+1\nA'])(
    'escapes the formula %j',
    (text) => {
      const competition = createCompetition([
        createAthlete('A', [1300], { name: text, bib: text }),
      ]);

      expect(parseCsvRows(competition)[0]).toMatchObject({ Name: `'${text}`, Bib: `'${text}` });
    },
  );

  test('preserves quotes, commas and accents in a name', () => {
    const name = 'Å, "Athlete"';

    expect(parseCsvRows(createCompetition([createAthlete('A', [1300], { name })]))[0].Name).toBe(
      name,
    );
  });

  test.each([
    ['../North/South: final?', 'north-south-final-2027-06-09.csv'],
    ['???', 'results-2027-06-09.csv'],
  ])('names the file of %j as %s', (name, expectedName) => {
    expect(createCsvFile({ ...finished, name }).name).toBe(expectedName);
  });
});
