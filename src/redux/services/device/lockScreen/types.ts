import type { Countdown } from '@tea/core/alerts/countdownOf';

export type LockScreen = {
  /** Starts or updates the one countdown. False when the system will not show it. */
  show(countdown: Countdown): Promise<boolean>;
  hide(): Promise<void>;
};
