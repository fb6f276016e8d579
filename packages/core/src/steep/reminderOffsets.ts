const REMINDER_EVERY_SEC = 300;

/** The 5-minute marks strictly before the end, in seconds from the start. */
export function reminderOffsets(steepSec: number): number[] {
  const length = Math.max(0, Math.ceil(steepSec / REMINDER_EVERY_SEC) - 1);
  return Array.from({ length }, (_, index) => (index + 1) * REMINDER_EVERY_SEC);
}
