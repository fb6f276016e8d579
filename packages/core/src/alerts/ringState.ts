import { alertId, type Alert } from './alert';

/** An end noticed this soon was seen as it came, and rings whether or not the system showed it. */
const WITNESSED_MS = 5000;
const STALE_MS = 90_000;

/**
 * Where an end alert stands, given the ids that the system still holds.
 * The app starts its own ring only when it is `due`. A `stale` one may go on, but never starts.
 */
export function ringState({ at, kind }: Alert, held: string[], now: number) {
  const lateMs = now - at;
  if (lateMs < 0) return 'waiting';
  if (lateMs > WITNESSED_MS && !held.includes(alertId(at, kind))) return 'stopped';
  return lateMs > STALE_MS ? 'stale' : 'due';
}
