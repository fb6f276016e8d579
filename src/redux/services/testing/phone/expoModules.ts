import { firedAlerts, hold, phone, prompt, waitingAlerts } from './phone';

const listeners = new Set();

/** Sends an event from the native side. */
export function emitNative(name: string, payload: object) {
  for (const entry of listeners) if (entry.name === name) entry.listener(payload);
}

const emitter = (moduleName: string) => ({
  __expo_module_name__: moduleName,
  addListener(name, listener) {
    const entry = { name, listener };
    listeners.add(entry);
    return { remove: () => listeners.delete(entry) };
  },
});

/** The layouts, as the text that the widget extension runs. */
export const layoutSources = {};

const getPermissionsAsync = async () => ({
  granted: phone.notifications === 'granted',
  canAskAgain: phone.notifications !== 'denied',
});

const requestsOf = (alerts) =>
  alerts
    .filter(({ alarmKit }) => !alarmKit)
    .map(({ id, title }) => ({ identifier: id, content: { title } }));

function showActivity(json, staleDate) {
  const props = JSON.parse(json);
  const paused = 'pausedClock' in props;
  phone.countdown = { endsAt: paused ? undefined : props.endsAt, paused, props, staleDate };
}

const activity = {
  update: async (json, staleDate) => showActivity(json, staleDate),
  async end() {
    phone.countdown = null;
  },
};

export const expoModules = {
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync,
    requestPermissionsAsync: () => prompt('notifications').then(getPermissionsAsync),
  },
  ExpoNotificationScheduler: {
    async scheduleNotificationAsync(id, content, { timestamp }) {
      const at = Math.floor(timestamp / 1000) * 1000;
      if (at <= Date.now()) throw new Error('The time interval must be greater than 0');
      hold(id, { ...content, at, exact: true, repeats: false, soundsOnSilent: false });
    },
    cancelScheduledNotificationAsync: async (id) =>
      phone.alerts.get(id)?.at > Date.now() && phone.alerts.delete(id),
    getAllScheduledNotificationsAsync: async () => requestsOf(waitingAlerts()),
  },
  ExpoNotificationPresenter: {
    dismissNotificationAsync: async (id) =>
      phone.alerts.get(id)?.at <= Date.now() && phone.alerts.delete(id),
    getPresentedNotificationsAsync: async () =>
      requestsOf(firedAlerts()).map((request) => ({ request })),
  },
  ExpoNotificationChannelManager: {
    setNotificationChannelAsync: async (id, channel) => phone.channels.set(id, channel),
  },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationsEmitter: emitter('ExpoNotificationsEmitter'),
  TeaAlarm: {
    ...emitter('TeaAlarm'),
    getAuthorization: () =>
      ({ granted: 'authorized', unasked: 'notDetermined' })[phone.alarms] ?? phone.alarms,
    requestAuthorization: () => prompt('alarms'),
    async schedule({ id, ...alarm }) {
      if (!/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/.test(id)) throw new Error('Not a UUID');
      const traits = { alarmKit: true, exact: true, repeats: true, soundsOnSilent: true };
      // Swift writes UUIDs in capitals.
      hold(id.toUpperCase(), { ...alarm, ...traits });
    },
    cancel: async (id) => phone.alerts.delete(id.toUpperCase()),
    list: async () =>
      [...phone.alerts.values()].filter(({ alarmKit }) => alarmKit).map(({ id }) => id),
  },
  ExpoWidgets: {
    Widget: class {
      constructor(name, layout) {
        this.name = name;
        layoutSources[name] = layout;
      }
      updateTimeline(entries) {
        phone.widgets[this.name] = entries;
      }
    },
    LiveActivityFactory: class {
      constructor(name, layout) {
        layoutSources[name] = layout;
      }
      start(json, _url, staleDate) {
        if (!phone.allowsCountdown) throw new Error('Live Activities are not enabled');
        showActivity(json, staleDate);
        return activity;
      }
      getInstances() {
        return phone.countdown ? [activity] : [];
      }
    },
  },
  ExpoHaptics: { notificationAsync: async () => (phone.buzzes += 1) },
  ExpoAudio: {
    async setAudioModeAsync({ playsInSilentMode }) {
      Object.assign(phone.speaker, { playsInSilentMode });
    },
    AudioPlayer: class {
      play() {
        Object.assign(phone.speaker, { playing: true, loop: this.loop });
      }
      pause() {
        phone.speaker.playing = false;
      }
      remove() {
        this.removed = true;
      }
    },
    AudioRecorder: jest.fn(),
  },
};
