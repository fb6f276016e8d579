import type { AlertKind, AlertWords } from '@tea/core/alerts/alert';

/** Only `granted` promises every alert. The two alarm faults still give a normal notification. */
export type AlertPermission =
  'granted' | 'unasked' | 'noNotifications' | 'noAlarm' | 'alarmUnavailable';

export type AlertEvent = { id: string; type: 'fired' | 'opened' | 'stopped' };

export type NotificationService = {
  /** Gives the alert's id. Scheduling the same time and kind again replaces its words. */
  schedule(at: number, kind: AlertKind, words: AlertWords): Promise<string>;
  /** Withdraws an alert, whether it is waiting, on show or ringing. */
  cancel(id: string): Promise<void>;
  /** The alerts that are waiting, on show or ringing, from earlier launches too. */
  list(): Promise<string[]>;
  getPermission(): Promise<AlertPermission>;
  requestPermission(): Promise<void>;
  /** The result unsubscribes. */
  subscribe(listener: (event: AlertEvent) => void): () => void;
  /** Opens the page where a refusal can be undone. A browser has none that we can open. */
  openSettings?(): Promise<void>;
};
