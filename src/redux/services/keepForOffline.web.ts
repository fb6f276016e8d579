/** Has the service worker store this build. It never reloads the page, so no steep is disturbed. */
export async function keepForOffline(): Promise<void> {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const registration = await navigator.serviceWorker.register('/sw.js');
  const nameThisBuild = () =>
    registration.waiting?.postMessage(
      [...document.querySelectorAll<HTMLScriptElement>('script[src^="/"]')].map(({ src }) => src),
    );
  const watchInstall = () =>
    registration.installing?.addEventListener('statechange', nameThisBuild);

  nameThisBuild();
  watchInstall();
  registration.addEventListener('updatefound', watchInstall);
}
