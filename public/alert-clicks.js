// Runs in the service worker: a click on an alert brings the app's tab forward, and tells it.
self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(
    self.clients.matchAll({ type: 'window', includeUncontrolled: true }).then(([tab]) => {
      if (!tab) return self.clients.openWindow('/timer');
      tab.postMessage({ openedAlert: event.notification.tag });
      return tab.focus();
    }),
  );
});
