import type { ExpoConfig } from 'expo/config';

import { soundOf } from '@tea/core/alerts/alert';
import { inStandardArabic } from '@tea/core/text/inStandardArabic';
import { systemText } from '@tea/core/text/messages/system';
import { palettes } from '../src/components/ui/palette';
import type { BuildSettings } from './buildSettings';
import { ALTERNATIVE_ICONS, iconFile } from './icons';
import { ANDROID_WIDGETS, IOS_WIDGETS } from './widgets';

export const plugins = ({
  appleBundleId,
  androidMapsKey,
}: BuildSettings): ExpoConfig['plugins'] => [
  // The first plugin's changes are made last.
  './config/withoutPush',
  'expo-router',
  ['expo-localization', { supportsRTL: true, forcesRTL: true, supportedLocales: ['ar'] }],
  'expo-sqlite',
  'expo-dev-client',
  'expo-apple-authentication',
  ['expo-secure-store', { faceIDPermission: false }],
  [
    'expo-splash-screen',
    {
      image: iconFile('splash'),
      imageWidth: 180,
      backgroundColor: palettes.light.ground,
      dark: { image: iconFile('splash'), backgroundColor: palettes.dark.ground },
    },
  ],
  ['expo-alternate-app-icons', ALTERNATIVE_ICONS],
  [
    'expo-notifications',
    {
      icon: iconFile('notification'),
      sounds: [soundOf('end'), soundOf('reminder')].map((name) => `./assets/sounds/${name}.wav`),
    },
  ],
  [
    'expo-audio',
    { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
  ],
  [
    'expo-widgets',
    {
      bundleIdentifier: `${appleBundleId}.widgets`,
      groupIdentifier: `group.${appleBundleId}`,
      widgets: IOS_WIDGETS,
    },
  ],
  ['react-native-android-widget', { widgets: ANDROID_WIDGETS }],
  [
    'expo-location',
    {
      locationWhenInUsePermission: inStandardArabic(systemText.locationReason),
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    },
  ],
  ['react-native-maps', { androidGoogleMapsApiKey: androidMapsKey }],
  ['react-native-share', { ios: ['instagram-stories'], android: ['com.instagram.android'] }],
];
