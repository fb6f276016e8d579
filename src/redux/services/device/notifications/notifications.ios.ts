import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { alertId, soundOf } from '@tea/core/alerts/alert';
import { systemAlarm } from './systemAlarm';
import type { NotificationService } from './types';

// Without a handler, iOS shows nothing while the app is open. The app rings the end by itself.
Notifications.setNotificationHandler({
  handleNotification: async ({ request }) => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: request.content.data?.kind !== 'end',
    shouldSetBadge: false,
  }),
});

/** expo-notifications drops the milliseconds, which would ring early or land in the past. */
const nextWholeSecond = (at: number) => Math.ceil(Math.max(at, Date.now() + 1000) / 1000) * 1000;

export const notifications: NotificationService = {
  async schedule(at, kind, words) {
    const identifier = alertId(at, kind);
    if (kind === 'end' && (await systemAlarm.trySchedule(at, words))) {
      // It may have stood in for the alarm until that was allowed.
      await Notifications.cancelScheduledNotificationAsync(identifier);
    } else if ((await Notifications.getPermissionsAsync()).granted) {
      await Notifications.scheduleNotificationAsync({
        identifier,
        content: {
          title: words.title,
          body: words.body,
          data: { kind },
          sound: `${soundOf(kind)}.wav`,
          interruptionLevel: 'timeSensitive',
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: nextWholeSecond(at),
        },
      });
    }
    return identifier;
  },

  async cancel(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
    await systemAlarm.cancel(id);
  },

  async list() {
    const waiting = await Notifications.getAllScheduledNotificationsAsync();
    const shown = await Notifications.getPresentedNotificationsAsync();
    const requests = [...waiting, ...shown.map(({ request }) => request)];
    return [...requests.map(({ identifier }) => identifier), ...(await systemAlarm.list())];
  },

  async getPermission() {
    const alarm = systemAlarm.getPermission();
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted || alarm === 'unasked') return alarm;
    return canAskAgain ? 'unasked' : 'noNotifications';
  },

  async requestPermission() {
    // The alarm's prompt goes first, as only it can show our reason.
    await systemAlarm.requestPermission();
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  subscribe(listener) {
    const subscriptions = [
      systemAlarm.onStop((id) => listener({ id, type: 'stopped' })),
      Notifications.addNotificationResponseReceivedListener(({ notification }) =>
        listener({ id: notification.request.identifier, type: 'opened' }),
      ),
    ];
    return () => subscriptions.forEach((subscription) => subscription?.remove());
  },

  openSettings: () => Linking.openSettings(),
};
