import type { Milk, Recipe } from '../model/recipe';
import { milkOffset } from '../steep/milkOffset';
import type { DoneSteep } from '../steep/steep';
import { KARAK, tea } from './liquid';
import { ramp } from './ramp';
import { strengthAt } from './tint';

const MILK_MIXES_SEC = 10;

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

export function servedDrink({ pot, totalSec }: DoneSteep) {
  const { strength, milk } = infusionAt(pot, totalSec);
  return milk > 0 ? KARAK : tea(strength);
}
