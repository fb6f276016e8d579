import type { LockScreen } from './types';

/** Null in a browser. */
export const lockScreen: LockScreen | null;
