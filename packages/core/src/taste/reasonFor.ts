import { streakOf, type Cup } from './cups';

/** Why a suggestion differs from Save on one axis. The app puts it into words. */
export type Why =
  | { kind: 'stray' }
  | { kind: 'between'; other: number }
  | { kind: 'close' }
  | { kind: 'repeated'; times: number }
  | { kind: 'very' }
  | { kind: 'noticeable' };

export function reasonFor(cups: Cup[], last: Cup, suggested: number, saved: number): Why {
  if (suggested === last.value) return { kind: 'stray' };
  const times = streakOf(cups, last.ask);
  const before = cups.at(-times - 1);
  if (before?.ask === -last.ask && (before.value - suggested) * last.ask > 0) {
    return { kind: 'between', other: before.value };
  }
  if ((saved - suggested) * last.ask > 0) return { kind: 'close' };
  if (times > 1) return { kind: 'repeated', times };
  return { kind: last.very ? 'very' : 'noticeable' };
}
