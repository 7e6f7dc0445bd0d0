import round from 'lodash/round';
import { SEXES } from '../domain/events/types';
import { getHurdlePositions } from '../domain/reference/getHurdlePositions';
import { REFERENCE_AGES } from '../domain/reference/referenceGroup';
import { specifications } from './equipment';
import { listHurdleRaces, listImplements, listSteeplechaseRaces } from './reference';

const groups = SEXES.flatMap((sex) => REFERENCE_AGES.map((age) => ({ sex, age })));

test('every hurdle layout sums to its race distance', () => {
  const invalidRaces = specifications.hurdles.filter(
    (race) => round(getHurdlePositions(race).at(-1) + race.finishOffsetM, 2) !== race.distanceM,
  );

  expect(invalidRaces).toEqual([]);
});

test.each([
  ['sprint hurdles', ['100m-hurdles', '110m-hurdles']],
  ['indoor hurdles', ['60m-hurdles']],
  ['long hurdles', ['400m-hurdles']],
  ['shot', ['shot-put']],
  ['discus', ['discus']],
  ['hammer', ['hammer']],
  ['javelin', ['javelin']],
])('every age group has exactly one %s specification', (_name, disciplineIds) => {
  const countSpecifications = (group) =>
    [...listHurdleRaces(group), ...listImplements(group)].filter(({ disciplineId }) =>
      disciplineIds.includes(disciplineId),
    ).length;

  expect(groups.filter((group) => countSpecifications(group) !== 1)).toEqual([]);
});

test('every age group has a steeplechase', () => {
  expect(groups.filter((group) => listSteeplechaseRaces(group).length === 0)).toEqual([]);
});

test('every masters specification starts at a selectable age group', () => {
  const minAges = [
    ...specifications.hurdles,
    ...specifications.steeplechase,
    ...specifications.implements,
  ].flatMap((specification) => (specification.ageGroup === 'Masters' ? specification.minAge : []));

  expect(REFERENCE_AGES).toEqual(expect.arrayContaining(minAges));
});
