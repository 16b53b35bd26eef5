import assert from 'node:assert/strict';
import * as v from 'valibot';
import { version } from '../../package.json';

/** expo-notifications adds its own two, to post and to restore reminders, when Gradle builds. */
const ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
];

const IOS_PROMPTS = ['NSLocationWhenInUseUsageDescription', 'NSMotionUsageDescription'];

const Entries = v.record(v.string(), v.unknown());
const Element = v.object({ $: v.record(v.string(), v.string()) });

/** What we read of `expo config --type introspect`. */
const Introspection = v.object({
  locales: v.object({ en: v.object({ ios: Entries }), ja: v.object({ ios: Entries }) }),
  _internal: v.object({
    modResults: v.object({
      android: v.object({
        manifest: v.object({
          manifest: v.object({
            'uses-permission': v.array(Element),
            application: v.tuple([v.object({ ...Element.entries, 'meta-data': v.array(Element) })]),
          }),
        }),
      }),
      ios: v.object({ infoPlist: Entries, entitlements: Entries }),
    }),
  }),
});
type Introspection = v.InferOutput<typeof Introspection>;

function checkAndroid({ _internal: { modResults } }: Introspection): void {
  const { manifest } = modResults.android.manifest;
  const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  assert.deepEqual(asked.map(({ $ }) => $['android:name']).sort(), ANDROID_PERMISSIONS);

  const [{ $: application, 'meta-data': metaData }] = manifest.application;
  assert.notEqual(application['android:usesCleartextTraffic'], 'true', 'Android allows cleartext.');
  assert.equal(application['android:allowBackup'], 'false', 'Android allows backups.');
  assert.equal(
    application['android:dataExtractionRules'],
    '@xml/secure_store_data_extraction_rules',
    'Android would copy the token to a new phone.',
  );
  assert(
    metaData.some(({ $ }) => $['android:name'] === 'com.google.android.geo.API_KEY'),
    'Android has no Maps key.',
  );
}

function checkIos({ locales, _internal: { modResults } }: Introspection): void {
  const { infoPlist, entitlements } = modResults.ios;
  for (const texts of [infoPlist, locales.en.ios, locales.ja.ios]) {
    const prompts = Object.keys(texts).filter((key) => key.endsWith('UsageDescription'));
    assert.deepEqual(prompts.sort(), IOS_PROMPTS);
  }
  assert.deepEqual(entitlements, { 'aps-environment': 'production' });
  assert.deepEqual(infoPlist.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
  assert.equal(infoPlist.UIBackgroundModes, undefined, 'iOS lets the app run in the background.');
  assert.equal(infoPlist.CFBundleShortVersionString, version);
  assert(infoPlist.GMSApiKey, 'iOS has no Maps key.');
}

/** Throws unless the app asks for foreground location and notifications only, and keeps its secrets. */
export function checkNativeConfig(introspectionJson: string): void {
  const introspection = v.parse(
    v.pipe(v.string(), v.parseJson(), Introspection),
    introspectionJson,
  );
  checkAndroid(introspection);
  checkIos(introspection);
}
