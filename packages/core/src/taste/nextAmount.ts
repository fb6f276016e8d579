import { clamp } from '../model/ranges';
import { reachOf, type Cup } from './cups';
import { estimateIdeal } from './estimateIdeal';
import { roundAmount } from './roundAmount';

/** The tea or sugar to try after a complaint. */
export function nextAmount(cups: Cup[], last: Cup, hasSaidVery: boolean) {
  // No ratio leads anywhere from zero.
  if (last.value === 0) return 0;
  const reach = { min: last.value / reachOf(last), max: last.value * reachOf(last) };
  return roundAmount(clamp(estimateIdeal(cups, last, hasSaidVery), reach));
}
