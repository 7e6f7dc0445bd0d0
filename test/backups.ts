import cloneDeep from 'lodash/cloneDeep';
import mapValues from 'lodash/mapValues';
import set from 'lodash/set';
import exportV1 from './fixtures/export-v1.json';

/** The value of every collection in the version 1 fixture. */
export const FIXTURE_VALUES = mapValues(exportV1.collections, 'data');

/** Returns the fixture's text with each dot path in `changes` set to its value. */
export function createExportText(changes = {}) {
  const file = cloneDeep(exportV1);
  Object.entries(changes).forEach(([path, value]) => set(file, path, value));
  return JSON.stringify(file);
}
