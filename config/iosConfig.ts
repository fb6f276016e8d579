import type { ExpoConfig } from 'expo/config';

import { inStandardArabic } from '@tea/core/text/inStandardArabic';
import { systemText } from '@tea/core/text/messages/system';
import type { BuildSettings } from './buildSettings';

export const iosConfig = (settings: BuildSettings): ExpoConfig['ios'] => ({
  bundleIdentifier: settings.appleBundleId,
  appleTeamId: settings.appleTeamId,
  usesAppleSignIn: true,
  associatedDomains: settings.appLinkHost ? [`applinks:${settings.appLinkHost}`] : undefined,
  entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  config: { usesNonExemptEncryption: false },
  infoPlist: {
    CFBundleDevelopmentRegion: 'ar',
    NSAlarmKitUsageDescription: inStandardArabic(systemText.alarmReason),
    NSLocationDefaultAccuracyReduced: true,
    // The share sheet's "Save Image" needs it.
    NSPhotoLibraryAddUsageDescription: inStandardArabic(systemText.photosReason),
  },
});
