import { quantitiesOf } from '../dosing/pot';
import { milkOffset } from '../steep/milkOffset';
import { reminderOffsets } from '../steep/reminderOffsets';
import type { Steep } from '../steep/steep';
import { joinNames } from '../text/direction';
import { timerText } from '../text/messages/timer';
import { sayDuration } from '../text/sayDuration';
import type { Translator } from '../text/translator';
import type { Alert, AlertKind } from './alert';

/** Every alert that belongs to the steep as it stands, past ones too. The end comes first. */
export function planAlerts(t: Translator, steep: Steep | null): Alert[] {
  if (!steep || steep.phase === 'paused') return [];
  const { pot, totalSec } = steep;
  const endsAt = steep.phase === 'done' ? steep.endedAt : steep.endsAt;
  const alert = (kind: AlertKind, offsetSec: number, title: string): Alert => ({
    at: endsAt - (totalSec - offsetSec) * 1000,
    kind,
    words: { title, body: joinNames(pot.brandName, pot.typeName), stop: t(timerText.silence) },
  });

  const end = alert('end', totalSec, t(timerText.done));
  if (steep.phase === 'done') return steep.ringing ? [end] : [];

  const reminders = reminderOffsets(totalSec).map((offset) =>
    alert('reminder', offset, t(timerText.left, { duration: sayDuration(t, totalSec - offset) })),
  );
  // Milk that goes in at the very start or end needs no alert of its own.
  const milkAt = milkOffset(pot);
  if (!milkAt || milkAt >= totalSec) return [end, ...reminders];
  const amount = quantitiesOf(pot, pot.waterMl).milkMl;
  return [end, ...reminders, alert('milk', milkAt, t(timerText.addMilk, { amount }))];
}
