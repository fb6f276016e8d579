import notifee, { AndroidImportance } from 'react-native-notify-kit';

import { inStandardArabic } from '@tea/core/text/inStandardArabic';
import { systemText } from '@tea/core/text/messages/system';
import { ANDROID_NOTIFICATION, asPlainText, canNotify } from '../androidNotification';
import type { LockScreen } from './types';

const ID = 'countdown';

const hide = () => notifee.cancelDisplayedNotification(ID);

/** The timeout takes it away at the end, when the app may not be running. */
const countingTo = (endsAt: number) =>
  ({
    showChronometer: true,
    chronometerDirection: 'down',
    timestamp: endsAt,
    timeoutAfter: Math.max(1, endsAt - Date.now()),
  }) as const;

export const lockScreen: LockScreen = {
  async show({ title, teaName, endsAt, pausedClock }) {
    // It has no sound. With a lower importance, many phones would keep it off the lock screen.
    const channelId = await notifee.createChannel({
      id: ID,
      name: inStandardArabic(systemText.countdownChannel),
      importance: AndroidImportance.DEFAULT,
      vibration: false,
    });
    if (!(await canNotify(channelId))) return false;
    // An update alone would leave the running countdown's timeout in force.
    if (pausedClock) await hide();
    await notifee.displayNotification({
      id: ID,
      title: pausedClock ? `${title} · ${pausedClock}` : title,
      body: asPlainText(teaName),
      android: {
        ...ANDROID_NOTIFICATION,
        channelId,
        ongoing: true,
        autoCancel: false,
        onlyAlertOnce: true,
        ...(!pausedClock && countingTo(endsAt)),
      },
    });
    return true;
  },

  hide,
};
