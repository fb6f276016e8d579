import {
  AndroidAudioContentType,
  AndroidAudioUsage,
  AndroidImportance,
  setNotificationChannelAsync,
} from 'expo-notifications';
import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
} from 'react-native-notify-kit';

import { alertId, isAlertId, soundOf, type AlertKind } from '@tea/core/alerts/alert';
import { inStandardArabic } from '@tea/core/text/inStandardArabic';
import { systemText } from '@tea/core/text/messages/system';
import { ANDROID_NOTIFICATION, asPlainText, canNotify } from '../androidNotification';
import { createAlertEvents } from './createAlertEvents';
import type { AlertEvent, NotificationService } from './types';

const END_CHANNEL = { id: 'end', name: systemText.endChannel, pattern: [0, 600, 300, 600, 900] };
const REMINDER_CHANNEL = { id: 'reminder', name: systemText.reminderChannel, pattern: [0, 250] };

/** notify-kit refuses a time that has passed, even by a millisecond. */
const SOONEST_MS = 50;

const EVENT_TYPES: Partial<Record<EventType, AlertEvent['type']>> = {
  [EventType.PRESS]: 'opened',
  [EventType.ACTION_PRESS]: 'stopped',
  [EventType.DISMISSED]: 'stopped',
};

const events = createAlertEvents();

function alertEventsOf({ type, detail }: Event): AlertEvent[] {
  const [id, ours] = [detail.notification?.id, EVENT_TYPES[type]];
  return id && ours ? [{ id, type: ours }] : [];
}

/** Stop must work with the app closed, where there is no store to tell. */
notifee.onBackgroundEvent(async (event) => {
  for (const alertEvent of alertEventsOf(event)) {
    if (alertEvent.type === 'stopped') await notifee.cancelDisplayedNotification(alertEvent.id);
    events.emit(alertEvent);
  }
});

/** Alarm usage is what sounds on silent. Of our two libraries, only Expo's can set it. */
async function channelFor(kind: AlertKind) {
  const { id, name, pattern } = kind === 'end' ? END_CHANNEL : REMINDER_CHANNEL;
  await setNotificationChannelAsync(id, {
    name: inStandardArabic(name),
    importance: AndroidImportance.HIGH,
    sound: `${soundOf(kind)}.wav`,
    audioAttributes: {
      usage: AndroidAudioUsage.ALARM,
      contentType: AndroidAudioContentType.SONIFICATION,
    },
    enableVibrate: true,
    vibrationPattern: pattern,
  });
  return id;
}

export const notifications: NotificationService = {
  async schedule(at, kind, { title, body, stop }) {
    const android = {
      ...ANDROID_NOTIFICATION,
      channelId: await channelFor(kind),
      category: AndroidCategory.ALARM,
      // Android 7 has no channels to take the sound from.
      sound: soundOf(kind),
      ...(kind === 'end' && {
        loopSound: true,
        lightUpScreen: true,
        actions: [{ title: stop, pressAction: { id: 'stop' } }],
      }),
    };
    // Without the exact-alarm permission, notify-kit falls back to an inexact alarm by itself.
    return notifee.createTriggerNotification(
      { id: alertId(at, kind), title, body: asPlainText(body), android },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.max(at, Date.now() + SOONEST_MS),
        alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
      },
    );
  },

  cancel: (id) => notifee.cancelNotification(id),

  async list() {
    const waiting = await notifee.getTriggerNotificationIds();
    const shown = await notifee.getDisplayedNotifications();
    return [...waiting, ...shown.flatMap(({ id }) => id ?? [])].filter(isAlertId);
  },

  async getPermission() {
    const { authorizationStatus, android } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'unasked';
    if (!(await canNotify(END_CHANNEL.id))) return 'noNotifications';
    return android.alarm === AndroidNotificationSetting.DISABLED ? 'noAlarm' : 'granted';
  },

  async requestPermission() {
    await notifee.requestPermission();
  },

  subscribe(listener) {
    const subscriptions = [
      events.subscribe(listener),
      notifee.onForegroundEvent((event) => alertEventsOf(event).forEach(listener)),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  },

  async openSettings() {
    if (await canNotify(END_CHANNEL.id)) await notifee.openAlarmPermissionSettings();
    else await notifee.openNotificationSettings();
  },
};
