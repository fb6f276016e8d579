import { remainingMs, type PausedSteep, type RunningSteep } from '../steep/steep';
import { joinNames } from '../text/direction';
import { timerText } from '../text/messages/timer';
import type { Translator } from '../text/translator';

/** What the lock screen shows. The system counts from `startsAt` to `endsAt` by itself. */
export type Countdown = {
  title: string;
  readyTitle: string;
  teaName: string;
  startsAt: number;
  endsAt: number;
  /** The time left as m:ss, only while paused. */
  pausedClock?: string;
  /** The locale whose digits the system should count in. */
  locale: string;
};

const LOCALES = { latin: 'ar@numbers=latn', arabic: 'ar@numbers=arab' };

export function countdownOf(
  t: Translator,
  steep: RunningSteep | PausedSteep,
  now: number,
): Countdown {
  const leftMs = remainingMs(steep, now);
  return {
    title: t(timerText[steep.phase]),
    readyTitle: t(timerText.done),
    teaName: joinNames(steep.pot.brandName, steep.pot.typeName),
    startsAt: now + leftMs - steep.totalSec * 1000,
    endsAt: now + leftMs,
    ...(steep.phase === 'paused' && { pausedClock: t.clock(Math.ceil(leftMs / 1000)) }),
    locale: LOCALES[t.voice.digits],
  };
}
