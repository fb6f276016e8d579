import type { Pot } from '../dosing/pot';
import { clamp, RANGES } from '../model/ranges';

type SteepBase = {
  brewId: string;
  pot: Pot;
  /** The dose's time plus any extension; once done, the time really steeped. */
  totalSec: number;
  /** Whether the lock-screen timer was asked for, and whether it then really started. */
  lockScreen: 'off' | 'wanted' | 'started';
};

export type RunningSteep = SteepBase & { phase: 'running'; endsAt: number };
export type PausedSteep = SteepBase & { phase: 'paused'; remainingMs: number };
export type DoneSteep = SteepBase & { phase: 'done'; endedAt: number; ringing: boolean };

/** The one stored steep. It holds a deadline, so nothing has to tick for it to stay right. */
export type Steep = RunningSteep | PausedSteep | DoneSteep;

const EXTENSION_SEC = 60;

const baseOf = ({ brewId, pot, totalSec, lockScreen }: Steep): SteepBase => ({
  brewId,
  pot,
  totalSec,
  lockScreen,
});

export function remainingMs(steep: Steep, now: number): number {
  if (steep.phase === 'done') return 0;
  if (steep.phase === 'paused') return steep.remainingMs;
  return clamp(steep.endsAt - now, { min: 0, max: steep.totalSec * 1000 });
}

export const isDue = (steep: Steep, now: number) =>
  steep.phase === 'running' && now >= steep.endsAt;

export const canExtend = (steep: Steep) =>
  steep.phase !== 'done' && steep.totalSec + EXTENSION_SEC <= RANGES.steepSec.max;

export function started(start: Omit<SteepBase, 'totalSec'>, now: number): RunningSteep {
  const totalSec = start.pot.steepSec;
  return { ...start, totalSec, phase: 'running', endsAt: now + totalSec * 1000 };
}

// Each step returns the same steep when it does not apply, so a repeated tap changes nothing.

export function paused(steep: Steep, now: number): Steep {
  if (steep.phase !== 'running' || isDue(steep, now)) return steep;
  return { ...baseOf(steep), phase: 'paused', remainingMs: remainingMs(steep, now) };
}

export function resumed(steep: Steep, now: number): Steep {
  if (steep.phase !== 'paused') return steep;
  return { ...baseOf(steep), phase: 'running', endsAt: now + steep.remainingMs };
}

export function extended(steep: Steep, now: number): Steep {
  if (steep.phase === 'done' || !canExtend(steep)) return steep;
  const totalSec = steep.totalSec + EXTENSION_SEC;
  const left = remainingMs(steep, now) + EXTENSION_SEC * 1000;
  return steep.phase === 'paused'
    ? { ...steep, totalSec, remainingMs: left }
    : { ...steep, totalSec, endsAt: now + left };
}

/** Ends the steep, on time or early. Only one that ran out rings. */
export function finished(steep: Steep, now: number): DoneSteep {
  if (steep.phase === 'done') return steep;
  const left = remainingMs(steep, now);
  return {
    ...baseOf(steep),
    phase: 'done',
    totalSec: steep.totalSec - Math.round(left / 1000),
    endedAt: steep.phase === 'running' ? Math.min(now, steep.endsAt) : now,
    ringing: left === 0,
  };
}

/** Brings the steep up to the clock: ends it when due, and pulls it in if the clock went back. */
export function caughtUp(steep: Steep, now: number): Steep {
  if (steep.phase !== 'running') return steep;
  if (isDue(steep, now)) return finished(steep, now);
  const latestEnd = now + steep.totalSec * 1000;
  return steep.endsAt > latestEnd ? { ...steep, endsAt: latestEnd } : steep;
}

export const silenced = (steep: Steep): Steep =>
  steep.phase === 'done' && steep.ringing ? { ...steep, ringing: false } : steep;
