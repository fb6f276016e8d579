export const GULF_COUNTRIES = ['AE', 'SA', 'KW', 'QA', 'BH', 'OM'] as const;

export type Country = (typeof GULF_COUNTRIES)[number];

export const LIVE_COUNTRY = 'AE' satisfies Country;

/** A box around the UAE and its islands. */
export const COUNTRY_BOUNDS = {
  lat: { min: 22.5, max: 26.5 },
  lon: { min: 51, max: 56.6 },
} as const;
