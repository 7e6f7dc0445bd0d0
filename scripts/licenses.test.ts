import bundledLicenses from '../src/data/json/licenses.json';
import { readLicenses } from './licenses';

test('licenses.json matches the output of scripts/generateLicenses.ts', () => {
  expect(bundledLicenses).toEqual(readLicenses());
});
