import * as v from 'valibot';
import { createAthlete, createCompetition, createField } from '../../../test/competitions';
import { competitionCollections } from './competitions';

const { schema } = competitionCollections.competitions;
const gradedAthletes = [createAthlete('A', [], { age: 96 })];

test.each([
  ['too many athletes', createCompetition(createField(201))],
  ['duplicate id', createCompetition([createAthlete('A'), createAthlete('A')])],
  [
    'missing age factor',
    createCompetition(gradedAthletes, { eventId: 'decathlon-women', editionId: 'wma-2006' }),
  ],
])('rejects a competition with the issue "%s"', (expectedMessage, competition) => {
  expect(() => v.parse(schema, [competition])).toThrow(expectedMessage);
});
