import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'رفيق الشاي',
  slug: 'tea-brewing-companion',
  version: '1.0.0',
  scheme: 'teacompanion',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  web: { output: 'single', lang: 'ar' },
  plugins: [
    ['expo-router', { asyncRoutes: { web: true } }],
    ['expo-localization', { supportsRTL: true, forcesRTL: true, supportedLocales: ['ar'] }],
    'expo-sqlite',
  ],
};

export default config;
