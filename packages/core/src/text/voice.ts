import type { DigitSet } from './digits';

/** Our own ids. Never hand them to Intl, where `ae` is Avestan and `msa` is Malay. */
export const LANGUAGES = ['ae', 'msa', 'gulf'] as const;
export type Language = (typeof LANGUAGES)[number];

export const ADDRESSES = ['neutral', 'woman', 'man'] as const;
export type Address = (typeof ADDRESSES)[number];

export type Voice = { language: Language; address: Address; digits: DigitSet };

export const DEFAULT_VOICE: Voice = { language: 'ae', address: 'neutral', digits: 'latin' };
