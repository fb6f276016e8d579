import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';
import { existsSync, readFileSync } from 'node:fs';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { linkedPackages, prebuild } from './testing/prebuild';

const MAIN = 'android/app/src/main';
const WIDGETS = ['Suggestion', 'LastDose', 'QuickTimer'];
const ICONS = ['Brass', 'Night', 'Mint'];
const SOUNDS = ['tea_ready.wav', 'tea_reminder.wav'];

let project, linked;

beforeAll(async () => {
  project = prebuild({
    EXPO_PUBLIC_SERVER_URL: 'https://tea.example.com/',
    APPLE_BUNDLE_ID: 'ae.example.tea',
    ANDROID_PACKAGE: 'ae.example.tea',
    ANDROID_MAPS_KEY: 'maps-key',
  });
  linked = { ios: await linkedPackages('ios'), android: await linkedPackages('android') };
}, 300_000);

afterAll(() => project.remove());

const nameOf = (element) => element.$['android:name'];

test('autolinking finds our native libraries, and keeps two off the system that they would break', () => {
  const onBoth = [
    'expo-alternate-app-icons',
    'expo-audio',
    'expo-dev-client',
    'expo-notifications',
    'expo-sqlite',
    'react-native-maps',
    'react-native-reanimated',
    'react-native-share',
  ];
  expect(linked.ios).toEqual(
    expect.arrayContaining([...onBoth, 'tea-alarm', 'expo-widgets', '@expo/ui']),
  );
  expect(linked.android).toEqual(
    expect.arrayContaining([...onBoth, 'react-native-notify-kit', 'react-native-android-widget']),
  );
  expect(linked.ios).not.toContain('react-native-notify-kit');
  expect(linked.android).not.toContain('expo-widgets');
});

describe('Android', () => {
  let manifest, application;

  beforeAll(async () => {
    ({ manifest } = await project.readXml(`${MAIN}/AndroidManifest.xml`));
    [application] = manifest.application;
  });

  test('has exactly the permissions that we use, once the libraries’ manifests are merged in', async () => {
    const libraries = await Promise.all(
      linked.android
        .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
        .filter((file) => existsSync(file))
        .map(async (file) => (await XML.parseXMLAsync(readFileSync(file, 'utf8'))).manifest),
    );
    const declared = [manifest, ...libraries].flatMap((each) => each['uses-permission'] ?? []);
    const removed = declared.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
    const merged = new Set(declared.map(nameOf).filter((name) => !removed.includes(name)));
    expect([...merged].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test('keeps data out of cloud backup, and starts right to left', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:supportsRtl': 'true',
    });
    expect(project.read(`${MAIN}/res/values/strings.xml`)).toMatch(/forcesRTL"[^>]*>true</);
  });

  test('has the sounds, the notification icon, the Maps key and Instagram as a query', () => {
    for (const sound of SOUNDS) expect(project.files).toContain(`${MAIN}/res/raw/${sound}`);
    expect(project.files).toContain(`${MAIN}/res/drawable-xhdpi/notification_icon.png`);
    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'maps-key' },
    });
    expect(manifest.queries[0].package.map(nameOf)).toEqual(['com.instagram.android']);
  });

  test('has a receiver for each widget', () => {
    expect(application.receiver.map(nameOf)).toEqual(WIDGETS.map((name) => `.widget.${name}`));
    for (const name of WIDGETS)
      expect(project.files).toContain(`${MAIN}/java/ae/example/tea/widget/${name}.java`);
  });

  test('opens our links under every icon', () => {
    const aliases = application['activity-alias'];
    expect(aliases.map(nameOf)).toEqual(ICONS.map((name) => `.MainActivity${name}`));
    for (const entry of [...application.activity, ...aliases]) {
      const filters = entry['intent-filter'];
      expect(filters.flatMap(({ data = [] }) => data)).toContainEqual({
        $: { 'android:scheme': 'teacompanion' },
      });
      expect(filters.find(({ $ }) => $?.['android:autoVerify']).data).toEqual([
        {
          $: { 'android:scheme': 'https', 'android:host': 'tea.example.com', 'android:path': '/d' },
        },
      ]);
    }
  });
});

describe('iOS', () => {
  const readFile = (pattern: RegExp) =>
    project.read(project.files.find((file) => pattern.test(file)));
  const readPlist = (pattern: RegExp) => plist.parse(readFile(pattern));
  const info = () => readPlist(/^ios\/(?!ExpoWidgets)\w+\/Info\.plist$/);

  test('gives a reason in Arabic for exactly what we ask', () => {
    // The dev launcher's own, which it strips from release builds.
    const { NSLocalNetworkUsageDescription, ...keys } = info();
    const reasons = Object.entries(keys).filter(([key]) => key.endsWith('UsageDescription'));
    expect(reasons.map(([key]) => key)).toEqual([
      'NSAlarmKitUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
    ]);
    for (const [, reason] of reasons) expect(reason).toMatch(/^[\u0600-\u06ff .]{20,}$/);
    expect(keys).not.toHaveProperty('UIBackgroundModes');
  });

  test('is Arabic and right to left, with Live Activities, coarse location and our links', () => {
    expect(info()).toMatchObject({
      CFBundleLocalizations: ['ar'],
      ExpoLocalization_forcesRTL: true,
      NSSupportsLiveActivities: true,
      NSLocationDefaultAccuracyReduced: true,
      LSApplicationQueriesSchemes: ['instagram-stories'],
    });
    expect(info().CFBundleURLTypes[0].CFBundleURLSchemes).toContain('teacompanion');
  });

  test('has exactly the entitlements that we use, and shares a group with the widgets', () => {
    const group = { 'com.apple.security.application-groups': ['group.ae.example.tea'] };
    expect(readPlist(/ExpoWidgetsTarget\.entitlements$/)).toEqual(group);
    expect(readPlist(/^ios\/(?!ExpoWidgets).*\.entitlements$/)).toEqual({
      ...group,
      'com.apple.developer.applesignin': ['Default'],
      'com.apple.developer.associated-domains': ['applinks:tea.example.com'],
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  test('bundles the sounds, the icons, the widgets and the Live Activity', () => {
    const xcodeProject = readFile(/project\.pbxproj$/);
    for (const sound of SOUNDS) expect(xcodeProject).toContain(`${sound} in Resources`);
    expect(xcodeProject.replace(/\s/g, '')).toContain(`ALTERNATE_APPICON_NAMES=(${ICONS.join()},)`);
    for (const icon of ICONS)
      expect(readFile(new RegExp(`/${icon}.appiconset/Contents`))).toContain('1024x1024');
    expect(xcodeProject).toContain('"ae.example.tea.widgets"');
    for (const name of [...WIDGETS, 'WidgetLiveActivity'])
      expect(readFile(/ExpoWidgetsTarget\/index\.swift$/)).toContain(`${name}()`);
  });
});
