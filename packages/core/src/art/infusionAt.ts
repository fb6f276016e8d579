import { clamp } from '../model/ranges';
import type { Milk, Recipe } from '../model/recipe';
import { milkOffset } from '../steep/milkOffset';
import type { DoneSteep } from '../steep/steep';
import { KARAK, tea } from './liquid';
import { strengthAt } from './tint';

const MILK_MIXES_SEC = 10;

/** How far `value` is on the way from `from` to `to`, from 0 to 1. */
export const ramp = (value: number, from: number, to: number) =>
  clamp((value - from) / (to - from), { min: 0, max: 1 });

/**
 * The pot after so many seconds: how strong its tea is, and how far any milk has mixed in.
 * It goes by the dose's own time, so an added minute never makes the tea paler.
 */
export function infusionAt(recipe: Recipe & Milk, steepedSec: number) {
  const strength = strengthAt(steepedSec / recipe.steepSec);
  const milkAt = milkOffset(recipe);
  if (milkAt === null) return { strength, milk: 0 };
  return { strength, milk: strength === 1 ? 1 : ramp(steepedSec, milkAt, milkAt + MILK_MIXES_SEC) };
}

export type Infusion = ReturnType<typeof infusionAt>;

export function servedDrink({ pot, totalSec }: DoneSteep) {
  const { strength, milk } = infusionAt(pot, totalSec);
  return milk > 0 ? KARAK : tea(strength);
}
