import { getParameters, getRowParameters } from '../../test/parameters';

test('applies no factor below the edition’s minimum age', () => {
  expect(getParameters('100m', { age: 32 }).ageFactor).toBeNull();
});

test('throws for a missing factor instead of substituting 1', () => {
  const options = { eventId: 'icosathlon-men', age: 90, editionId: 'wma-2006' };

  expect(() => getRowParameters(options)).toThrow('no factor for "400m-hurdles" at age 90');
});

test('uses the hammer formula of the edition', () => {
  const options = { eventId: 'throws-pentathlon-men', age: 50, editionId: 'wma-2014' };

  expect(getParameters('hammer', options).formula.id).toBe('wa-m-hammer-pre-2023');
});

test.each([
  [34, { distanceM: 110, heightM: 1.067 }],
  [35, { distanceM: 110, heightM: 0.991 }],
  [70, { distanceM: 80, heightM: 0.762 }],
])('selects the hurdle race for age %d', (age, expected) => {
  expect(getParameters('110m-hurdles', { age }).equipment).toMatchObject(expected);
});

test.each([
  ['icosathlon-men', 2000],
  ['icosathlon-women', 3000],
])('the steeplechase of %s at age 60 is %d m', (eventId, expected) => {
  expect(getParameters('3000m-steeplechase', { eventId, age: 60 }).equipment.distanceM).toBe(
    expected,
  );
});
