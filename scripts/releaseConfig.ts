import { execSync } from 'node:child_process';
import difference from 'lodash/difference';
import * as v from 'valibot';

const EXPECTED_PERMISSIONS = [
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.VIBRATE',
];

const xmlElementSchema = v.object({ $: v.record(v.string(), v.string()) });

const nativeConfigSchema = v.object({
  android: v.object({
    manifest: v.object({
      manifest: v.object({
        'uses-permission': v.array(xmlElementSchema),
        application: v.strictTuple([xmlElementSchema]),
      }),
    }),
  }),
  ios: v.object({ infoPlist: v.record(v.string(), v.unknown()) }),
});

const introspectionSchema = v.object({ _internal: v.object({ modResults: nativeConfigSchema }) });

type NativeConfig = v.InferOutput<typeof nativeConfigSchema>;

/** Returns the Android manifest and Info.plist that Expo generates for `appVariant`. */
export function introspectConfig(appVariant: 'release' | 'development'): NativeConfig {
  const output = execSync('npx expo config --type introspect --json', {
    encoding: 'utf8',
    env: { ...process.env, APP_VARIANT: appVariant },
  });
  return v.parse(introspectionSchema, JSON.parse(output))._internal.modResults;
}

export function findPrivacyViolations({ android, ios }: NativeConfig): string[] {
  const { manifest } = android.manifest;
  const permissions = manifest['uses-permission']
    .filter((element) => element.$['tools:node'] !== 'remove')
    .map((element) => element.$['android:name']);
  const iosPermissions = Object.keys(ios.infoPlist).filter((key) =>
    key.endsWith('UsageDescription'),
  );

  const violations = [
    ...difference(permissions, EXPECTED_PERMISSIONS).map((name) => `Unexpected permission ${name}`),
    ...difference(EXPECTED_PERMISSIONS, permissions).map((name) => `Missing permission ${name}`),
    ...iosPermissions.map((key) => `Unexpected permission ${key}`),
  ];
  if (manifest.application[0].$['android:allowBackup'] !== 'false') {
    violations.push('Expected android:allowBackup to be false');
  }
  if (ios.infoPlist.RCTAsyncStorageExcludeFromBackup !== true) {
    violations.push('Expected RCTAsyncStorageExcludeFromBackup to be true');
  }
  return violations;
}
