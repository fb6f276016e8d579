import { createTranslator } from './translator';
import { DEFAULT_VOICE } from './voice';

/** For text that the system shows among its own, whatever voice the app speaks in. */
export const inStandardArabic = createTranslator({ ...DEFAULT_VOICE, language: 'msa' });
