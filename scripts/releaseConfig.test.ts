import cloneDeep from 'lodash/cloneDeep';
import set from 'lodash/set';
import { version } from '../package.json';
import { findPrivacyViolations, introspectConfig } from './releaseConfig';

const releaseConfig = introspectConfig('release');

function findViolationsWith(path, value) {
  return findPrivacyViolations(set(cloneDeep(releaseConfig), path, value));
}

test('accepts the release configuration', () => {
  expect(findPrivacyViolations(releaseConfig)).toEqual([]);
});

test('takes the release version from package.json', () => {
  expect(releaseConfig.ios.infoPlist.CFBundleShortVersionString).toBe(version);
});

test('rejects the INTERNET permission of a development build', () => {
  expect(findPrivacyViolations(introspectConfig('development'))).toEqual([
    'Unexpected permission android.permission.INTERNET',
  ]);
});

test('rejects the microphone permission on iOS', () => {
  expect(findViolationsWith('ios.infoPlist.NSMicrophoneUsageDescription', 'Record')).toEqual([
    'Unexpected permission NSMicrophoneUsageDescription',
  ]);
});

test('rejects Android backup', () => {
  const path = 'android.manifest.manifest.application.0.$.android:allowBackup';

  expect(findViolationsWith(path, 'true')).toEqual(['Expected android:allowBackup to be false']);
});

test('rejects iCloud backup', () => {
  expect(findViolationsWith('ios.infoPlist.RCTAsyncStorageExcludeFromBackup', false)).toEqual([
    'Expected RCTAsyncStorageExcludeFromBackup to be true',
  ]);
});
