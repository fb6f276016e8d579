const FIRST_MS = 1000;
const LONGEST_MS = 60_000;

/** Doubles with each failure. The jitter keeps devices from all coming back at once. */
export const backoffMs = (failures: number) =>
  Math.min(LONGEST_MS, FIRST_MS * 2 ** failures) * (0.5 + Math.random() / 2);
