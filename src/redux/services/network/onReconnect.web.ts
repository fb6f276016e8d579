export function onReconnect(listener: () => void) {
  addEventListener('online', listener);
  return () => removeEventListener('online', listener);
}
