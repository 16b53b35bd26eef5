/** Resolves and bundles a release with made-up settings, and checks what would ship. */
import { execSync } from 'node:child_process';
import { join } from 'node:path';
import { checkBundle } from './bundle';
import { checkLicences } from './licences';
import { checkNativeConfig } from './nativeConfig';

const env = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  HITOHI_VARIANT: 'release',
  HITOHI_API_URL: 'https://hitohi.invalid',
  GOOGLE_MAPS_ANDROID_KEY: 'not-a-key',
  GOOGLE_MAPS_IOS_KEY: 'not-a-key',
};

checkNativeConfig(execSync('expo config --type introspect --json', { env, encoding: 'utf8' }));
console.log('Native config: foreground location and notifications, no cleartext, no backup.');

execSync('npm run build', { env, stdio: 'inherit' });
const bundled = ['android', 'ios'].flatMap((platform) => {
  const { megabytes, sources } = checkBundle(join('dist/_expo/static/js', platform));
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of bytecode, and nothing from dev/.`);
  return sources;
});

checkLicences(bundled);
console.log('Licences: the app shows one for each package in the bundles.');
