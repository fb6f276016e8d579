import { alertId } from '@tea/core/alerts/alert';
import { createAlertEvents } from '../device/notifications/createAlertEvents';

/** A NotificationService that rings nothing and records what is scheduled. */
export function createRecordingNotifications() {
  const scheduled = new Map();
  let permission = 'unasked';
  return {
    scheduled,
    ...createAlertEvents(),
    async schedule(at, kind, words) {
      scheduled.set(alertId(at, kind), { at, kind, ...words });
      return alertId(at, kind);
    },
    cancel: async (id) => void scheduled.delete(id),
    list: async () => [...scheduled.keys()],
    getPermission: async () => permission,
    async requestPermission() {
      permission = 'granted';
    },
  };
}
