import notifee, {
  AndroidVisibility,
  AuthorizationStatus,
  type NotificationAndroid,
} from 'react-native-notify-kit';

import { systemColors } from './systemColors';

/** What all our notifications share. expo-notifications' config plugin makes the icon. */
export const ANDROID_NOTIFICATION: NotificationAndroid = {
  smallIcon: 'notification_icon',
  color: systemColors.light.teaInk,
  visibility: AndroidVisibility.PUBLIC,
  pressAction: { id: 'default', launchActivity: 'default' },
};

/** Android drops a notification that it may not show, and reports no error. */
export async function canNotify(channelId: string) {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus !== AuthorizationStatus.AUTHORIZED) return false;
  return !(await notifee.isChannelBlocked(channelId));
}

/** notify-kit reads a notification's text as HTML, and a tea's name is not. */
export const asPlainText = (text: string) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
