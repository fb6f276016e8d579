import { onTestFinished, vi } from 'vitest';

/** Moves `Date` on until the test ends. Timers stay real. */
export function passTime(ms: number) {
  vi.setSystemTime(Date.now() + ms);
  onTestFinished(() => void vi.useRealTimers());
}
