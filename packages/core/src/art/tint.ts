import { clamp } from '../model/ranges';

const EXTRACTION_RATE = 3;

/**
 * Red, green and blue, chosen to look like black tea and not measured. A `lag` above 1 holds a
 * channel's absorption back, so that weak tea is gold before it is red.
 */
const CHANNELS = [
  { absorbance: 1.5, lag: 1.5 },
  { absorbance: 4.7, lag: 1.25 },
  { absorbance: 11, lag: 0.9 },
];

/** How much of the tea is out of the leaves, from 0 to 1. First order: quick at first, then slow. */
export const strengthAt = (progress: number) =>
  (1 - Math.exp(-EXTRACTION_RATE * clamp(progress, { min: 0, max: 1 }))) /
  (1 - Math.exp(-EXTRACTION_RATE));

const toSrgb = (linear: number) =>
  linear <= 0.0031308 ? 12.92 * linear : 1.055 * linear ** (1 / 2.4) - 0.055;

/** White light after tea of this strength, by the Beer-Lambert law. */
export function teaColor(strength: number): string {
  const bytes = CHANNELS.map(({ absorbance, lag }) =>
    Math.round(255 * toSrgb(Math.exp(-absorbance * strength ** lag))),
  );
  return `#${bytes.map((byte) => byte.toString(16).padStart(2, '0')).join('')}`;
}
