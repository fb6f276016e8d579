/// <reference lib="webworker" />
declare const self: ServiceWorkerGlobalScope;

/** A click on an alert brings the app's tab forward, and tells it. */
export async function openAlert(notification: Notification) {
  notification.close();
  const [tab] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (!tab) return self.clients.openWindow('/timer');
  tab.postMessage({ openedAlert: notification.tag });
  return tab.focus();
}
