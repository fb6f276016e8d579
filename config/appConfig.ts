import type { ExpoConfig } from 'expo/config';

import { APP_SCHEME } from '@tea/core/link/appLink';
import { inStandardArabic } from '@tea/core/text/inStandardArabic';
import { commonText } from '@tea/core/text/messages/common';
import { version } from '../package.json';
import { androidConfig } from './androidConfig';
import type { BuildSettings } from './buildSettings';
import { iconFile } from './icons';
import { iosConfig } from './iosConfig';
import { plugins } from './plugins';

export const appConfig = (settings: BuildSettings): ExpoConfig => ({
  name: inStandardArabic(commonText.appName),
  slug: 'tea-brewing-companion',
  version,
  scheme: APP_SCHEME,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: iconFile('default'),
  ios: iosConfig(settings),
  android: androidConfig(settings),
  web: { output: 'single', lang: 'ar', favicon: iconFile('favicon') },
  plugins: plugins(settings),
  experiments: { reactCompiler: true },
  extra: {
    hasAndroidMapsKey: settings.androidMapsKey !== undefined,
    metaAppId: settings.metaAppId,
    eas: { projectId: settings.easProjectId },
  },
});
