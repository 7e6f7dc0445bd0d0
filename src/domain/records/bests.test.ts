import { comparator, createBest, createResult } from '../../../test/records';
import { findNewBestTypes, partitionBests } from './bests';

describe('partitionBests', () => {
  test('supersedes the slower of two times', () => {
    const [slower, faster] = [createBest('100m', 1100), createBest('100m', 1090)];

    expect(partitionBests([slower, faster], comparator)).toEqual({
      current: [faster],
      superseded: [slower],
    });
  });

  test('keeps the earlier of two equal marks current', () => {
    const later = createBest('high-jump', 200);
    const earlier = createBest('high-jump', 200, { date: '2024-05-01' });

    expect(partitionBests([later, earlier], comparator).current).toEqual([earlier]);
  });
});

describe('findNewBestTypes', () => {
  const findTypes = (bests, history = []) =>
    findNewBestTypes(createResult('shot-put', 1400), bests, history, comparator);

  test('makes a first mark every competition best', () => {
    expect(findTypes([])).toEqual(['PB', 'SB', 'CE']);
  });

  test('does not replace an equalled best', () => {
    expect(findTypes([createBest('shot-put', 1400)])).toEqual(['SB', 'CE']);
  });

  test("ignores another year's season's best", () => {
    expect(findTypes([createBest('shot-put', 1500, { type: 'SB', date: '2025-12-31' })])).toContain(
      'SB',
    );
  });

  test("sets no season's best below a personal best of the same year", () => {
    expect(findTypes([createBest('shot-put', 1500)])).toEqual(['CE']);
  });

  test('sets no first personal best below a result in the history', () => {
    expect(findTypes([], [createResult('shot-put', 1500)])).not.toContain('PB');
  });

  test('ignores a training best', () => {
    expect(findTypes([createBest('shot-put', 1500, { type: 'training' })])).toContain('PB');
  });

  test('ignores a best with another implement', () => {
    expect(findTypes([createBest('shot-put', 1700, { ageGroup: 'U18' })])).toContain('PB');
  });
});
