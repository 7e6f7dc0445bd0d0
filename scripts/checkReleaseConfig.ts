import { findPrivacyViolations, introspectConfig } from './releaseConfig';

const violations = findPrivacyViolations(introspectConfig('release'));

if (violations.length > 0) {
  console.error(violations.join('\n'));
  process.exitCode = 1;
} else {
  console.log('The release requests only VIBRATE and MODIFY_AUDIO_SETTINGS, with backup off.');
}
