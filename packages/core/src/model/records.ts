import { z } from 'zod';

import { amount, line, paragraph, requiredLine, wholeAmount } from '../input/fields';
import { MAX_CHARS, RANGES } from './ranges';
import { RATINGS } from './recipe';

// zod is too heavy for the app's launch: code on that path imports only types from here.

const LAST_VALID_DATE_MS = 8.64e15;

export const id = z.uuid().toLowerCase();
export const instant = z.int().min(0).max(LAST_VALID_DATE_MS);
export const name = requiredLine(MAX_CHARS.name);
export const label = line(MAX_CHARS.label);

export const recipeFields = {
  teaGPerL: amount(RANGES.teaGPerL),
  sugarGPerL: amount(RANGES.sugarGPerL),
  steepSec: wholeAmount(RANGES.steepSec),
  milkMlPerL: wholeAmount(RANGES.milkMlPerL),
  milkLeadSec: wholeAmount(RANGES.milkLeadSec),
};

const synced = { id, updatedAt: instant, deleted: z.boolean() };

export const brandSchema = z.object({
  ...synced,
  name,
  country: line(2),
  createdAt: instant,
});

export const teaTypeSchema = z.object({
  ...synced,
  brandId: id,
  name,
  /** The community type that this one was saved from or submitted as. */
  communityTypeId: id.nullable(),
  createdAt: instant,
});

export const doseSchema = z.object({
  ...synced,
  ...recipeFields,
  typeId: id,
  label,
  note: paragraph(MAX_CHARS.note),
  sourceDoseId: id.nullable(),
  createdAt: instant,
});

const ratings = z.array(z.enum(RATINGS)).max(RATINGS.length);
const inLargestPot = (perLitre: { max: number }) => ({
  min: 0,
  max: (perLitre.max * RANGES.waterMl.max) / 1000,
});

/** A brew keeps its own names and quantities, so it outlives edits to its dose. */
export const brewSchema = z.object({
  ...synced,
  /** Null for a shared dose that was brewed once without being saved. */
  doseId: id.nullable(),
  typeId: id.nullable(),
  brandName: name,
  typeName: name,
  doseLabel: label,
  waterMl: wholeAmount(RANGES.waterMl),
  teaG: amount(inLargestPot(RANGES.teaGPerL)),
  sugarG: amount(inLargestPot(RANGES.sugarGPerL)),
  milkMl: wholeAmount(inLargestPot(RANGES.milkMlPerL)),
  teaGPerL: recipeFields.teaGPerL,
  sugarGPerL: recipeFields.sugarGPerL,
  /** The dose's steep time; `steepSec` is the time really steeped. */
  plannedSteepSec: recipeFields.steepSec,
  steepSec: wholeAmount({ min: 0, max: RANGES.steepSec.max }),
  ratings,
  very: ratings,
  forGuests: z.boolean(),
  /** True until the brew is rated or its "how was it?" card is dismissed. */
  awaitsRating: z.boolean(),
  brewedAt: instant,
});

export const vesselSchema = z.object({
  ...synced,
  /** Empty on a preset vessel that keeps its name in the chosen dialect. */
  name: label,
  ml: wholeAmount(RANGES.waterMl),
});

export const recordSchemas = {
  brands: brandSchema,
  types: teaTypeSchema,
  doses: doseSchema,
  brews: brewSchema,
  vessels: vesselSchema,
};

export type Brand = z.infer<typeof brandSchema>;
export type TeaType = z.infer<typeof teaTypeSchema>;
export type Dose = z.infer<typeof doseSchema>;
export type Brew = z.infer<typeof brewSchema>;
export type Vessel = z.infer<typeof vesselSchema>;
