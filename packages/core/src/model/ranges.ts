export type Range = { min: number; max: number };

export const RANGES = {
  teaGPerL: { min: 2, max: 60 },
  sugarGPerL: { min: 0, max: 200 },
  steepSec: { min: 60, max: 3600 },
  milkMlPerL: { min: 0, max: 2000 },
  milkLeadSec: { min: 0, max: 3600 },
  waterMl: { min: 50, max: 5000 },
  measureG: { min: 0.5, max: 50 },
} as const satisfies Record<string, Range>;

export const MAX_CHARS = {
  name: 60,
  label: 40,
  displayName: 40,
  note: 500,
  reason: 500,
  link: 2048,
  search: 80,
} as const;

export const isWithin = (value: number, { min, max }: Range) => value >= min && value <= max;

export const clamp = (value: number, { min, max }: Range) => Math.min(max, Math.max(min, value));
