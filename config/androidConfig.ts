import type { ExpoConfig } from 'expo/config';

import { APP_SCHEME } from '@tea/core/link/appLink';
import { LINK_PATH } from '@tea/core/link/linkFormat';
import { BLOCKED_PERMISSIONS } from './blockedPermissions';
import type { BuildSettings } from './buildSettings';
import { DEFAULT_ADAPTIVE_ICON } from './icons';

const OPENS_LINKS = { action: 'VIEW', category: ['BROWSABLE', 'DEFAULT'] };

export const androidConfig = ({
  androidPackage,
  appLinkHost: host,
}: BuildSettings): ExpoConfig['android'] => ({
  package: androidPackage,
  adaptiveIcon: DEFAULT_ADAPTIVE_ICON,
  // A guest's data stays on the phone.
  allowBackup: false,
  // Granted at install to timer apps. Since Android 14, SCHEDULE_EXACT_ALARM starts out refused.
  permissions: ['android.permission.USE_EXACT_ALARM'],
  blockedPermissions: BLOCKED_PERMISSIONS,
  intentFilters: [
    // Repeated here, because the alternative icons' aliases get only these filters.
    { ...OPENS_LINKS, data: { scheme: APP_SCHEME } },
    ...(host
      ? [{ ...OPENS_LINKS, autoVerify: true, data: { scheme: 'https', host, path: LINK_PATH } }]
      : []),
  ],
});
