import type { Milk, Recipe } from '../model/recipe';

/**
 * When the milk goes in, in seconds from the start; null without milk.
 * It counts back from the dose's own end, so an added minute never asks for the milk twice.
 */
export function milkOffset({ steepSec, milkMlPerL, milkLeadSec }: Recipe & Milk): number | null {
  return milkMlPerL > 0 ? Math.max(0, steepSec - milkLeadSec) : null;
}
