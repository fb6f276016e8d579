import { alertId, type AlertKind, type AlertWords } from '@tea/core/alerts/alert';
import { loadSound, playSound } from '../ringer/browserSounds';
import { createAlertEvents } from './createAlertEvents';
import type { NotificationService } from './types';

const PERMISSIONS = { granted: 'granted', default: 'unasked', denied: 'noNotifications' } as const;

const events = createAlertEvents();
const alerts = new Map<string, { timer: number; shown?: Notification }>();

/** Safari on an iPhone has no notifications until the app is on the home screen. */
const permission = () => ('Notification' in window ? Notification.permission : 'denied');

/** Phone browsers show notifications only through a service worker. */
async function show(id: string, kind: AlertKind, { title, body }: AlertWords) {
  const options = {
    body,
    tag: id,
    lang: 'ar',
    dir: 'rtl',
    requireInteraction: kind === 'end',
  } as const;
  const worker = await navigator.serviceWorker?.getRegistration();
  if (worker?.active) {
    await worker.showNotification(title, options);
    return (await worker.getNotifications({ tag: id }))[0];
  }
  const notification = new Notification(title, options);
  notification.onclick = () => {
    window.focus();
    events.emit({ id, type: 'opened' });
  };
  return notification;
}

// From web/openAlert.ts, which runs in the service worker.
navigator.serviceWorker?.addEventListener('message', ({ data }) => {
  if (data?.openedAlert) events.emit({ id: data.openedAlert, type: 'opened' });
});

async function fire(id: string, kind: AlertKind, words: AlertWords) {
  events.emit({ id, type: 'fired' });
  if (kind !== 'end') playSound(kind).catch(console.error);
  if (permission() !== 'granted') return;
  const shown = await show(id, kind, words);
  const alert = alerts.get(id);
  if (alert) alert.shown = shown;
  else shown?.close();
}

export const notifications: NotificationService = {
  async schedule(at, kind, words) {
    const id = alertId(at, kind);
    window.clearTimeout(alerts.get(id)?.timer);
    // One long timer each: a hidden tab runs repeating timers as seldom as once a minute.
    const timer = window.setTimeout(
      () => fire(id, kind, words).catch(console.error),
      at - Date.now(),
    );
    alerts.set(id, { timer });
    loadSound(kind).catch(console.error);
    return id;
  },

  async cancel(id) {
    window.clearTimeout(alerts.get(id)?.timer);
    alerts.get(id)?.shown?.close();
    alerts.delete(id);
  },

  list: async () => [...alerts.keys()],

  getPermission: async () => PERMISSIONS[permission()],

  async requestPermission() {
    await Notification.requestPermission();
  },

  subscribe: events.subscribe,
};
