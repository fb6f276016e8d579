import { clamp } from '../model/ranges';

/** How far `value` is on the way from `from` to `to`, from 0 to 1. */
export const ramp = (value: number, from: number, to: number) =>
  clamp((value - from) / (to - from), { min: 0, max: 1 });
