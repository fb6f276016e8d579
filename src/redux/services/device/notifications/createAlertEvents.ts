import type { AlertEvent } from './types';

export function createAlertEvents() {
  const listeners = new Set<(event: AlertEvent) => void>();
  return {
    emit: (event: AlertEvent) => listeners.forEach((listener) => listener(event)),
    subscribe(listener: (event: AlertEvent) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
