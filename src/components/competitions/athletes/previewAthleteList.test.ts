import { createCompetition, createField } from '../../../../test/competitions';
import { previewAthleteList } from './previewAthleteList';

test.each([
  ['14', 'Line 1: needs a name of up to 80 characters.'],
  ['1234567, Athlete A', 'Line 1: a bib can have up to 6 characters.'],
  ['14, Athlete A, 1975', 'Line 1: check the age. Enter a number from 30 to 100.'],
])('names the cause of refusing %j', (text, expectedError) => {
  const competition = createCompetition([], { editionId: 'wma-2023' });

  expect(previewAthleteList(text, competition).invalidLines[0].error).toBe(expectedError);
});

test('queries a line above the first bib', () => {
  const preview = previewAthleteList('Start list\n14, Athlete A', createCompetition());

  expect(preview.invalidLines[0].error).toMatch(/Line 1: is this a heading/);
});

test('accepts a later line without a bib', () => {
  const preview = previewAthleteList('14, Athlete A\nAthlete B', createCompetition());

  expect(preview.validLines).toHaveLength(2);
});

test('accepts the 200th athlete', () => {
  expect(
    previewAthleteList('Athlete A', createCompetition(createField(199))).validLines,
  ).toHaveLength(1);
});

test('refuses a list that would exceed 200 athletes', () => {
  const preview = previewAthleteList('Athlete A\nAthlete B', createCompetition(createField(199)));

  expect(preview.error).toMatch(/room for 1 more/);
});

test('refuses text far longer than any start list', () => {
  expect(previewAthleteList('a'.repeat(1_000_000), createCompetition()).error).toMatch(
    /too much text/,
  );
});
