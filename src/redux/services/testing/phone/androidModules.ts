import { firedAlerts, hold, phone, prompt, waitingAlerts } from './phone';

const USAGE_ALARM = 4;
const SET_ALARM_CLOCK = 4;

const getNotificationSettings = async () => ({
  authorizationStatus: { granted: 1, denied: 0, unasked: -1 }[phone.notifications],
  android: { alarm: phone.alarms === 'denied' ? 0 : 1 },
});

export const NotifeeApiModule = {
  addListener: () => undefined,
  removeListeners: () => undefined,
  getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
  getNotificationSettings,
  requestPermission: () => prompt('notifications').then(getNotificationSettings),
  createChannel: async (channel) => phone.channels.set(channel.id, channel),
  isChannelBlocked: async (id) => id === 'countdown' && !phone.allowsCountdown,
  async createTriggerNotification({ id, title, body, android }, { timestamp, alarmManager }) {
    const { sound, audioAttributes } = phone.channels.get(android.channelId);
    hold(id, {
      at: timestamp,
      title,
      body,
      sound,
      exact: alarmManager.type === SET_ALARM_CLOCK && phone.alarms !== 'denied',
      repeats: android.loopSound,
      soundsOnSilent: audioAttributes.usage === USAGE_ALARM,
    });
  },
  async displayNotification({ title, android }) {
    const paused = !android.showChronometer;
    phone.countdown = { endsAt: android.timestamp, paused, title, android };
  },
  async cancelAllNotificationsWithIds([id]) {
    if (id === 'countdown') phone.countdown = null;
    phone.alerts.delete(id);
  },
  getTriggerNotificationIds: async () => waitingAlerts().map(({ id }) => id),
  getDisplayedNotifications: async () => [
    ...(phone.notifications === 'granted' ? firedAlerts() : []),
    ...(phone.countdown ? [{ id: 'countdown' }] : []),
  ],
  openAlarmPermissionSettings: async () => phone.openedSettings.push('alarms'),
  openNotificationSettings: async () => phone.openedSettings.push('notifications'),
};

export const AndroidWidget = {
  getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1 }],
  drawWidgetById(trees, widgetName) {
    phone.widgets[widgetName] = trees;
  },
};

export const headlessTasks = new Map();

/** Runs a task as Android does while the app has no screen. */
export const runHeadlessTask = (name: string, data: object) => headlessTasks.get(name)()(data);
