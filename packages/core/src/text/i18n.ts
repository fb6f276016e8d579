import { I18n } from 'i18n-js';
// The module and version that i18n-js loads, or a launch would load every language's rules twice.
import { ar } from 'make-plural';

import { inDigits, type DigitSet } from './digits';
import { isolate } from './direction';
import { ADDRESSES, LANGUAGES, type Address, type Language } from './voice';

export type Interpolation = { values: Record<string, string | number>; digits: DigitSet };

export const localeOf = (language: Language, address: Address) => `${language}_${address}`;

/** Holds the catalogues. Callers pass their locale each time, so no voice is global. */
export const i18n = new I18n();

for (const language of LANGUAGES) {
  for (const address of ADDRESSES) {
    const locale = localeOf(language, address);
    const chain = [language, 'msa' as const].flatMap((each) => [
      localeOf(each, address),
      localeOf(each, 'neutral'),
    ]);
    i18n.locales.register(locale, [...new Set(chain)]);
    // Hermes has no Intl.PluralRules, and the library's default rule is English.
    i18n.pluralization.register(locale, (_, count) => [ar(count)]);
  }
}

// One pass: the library's own would go on to expand "{name}" typed inside a user's text.
i18n.interpolate = (_, template, options) => {
  const { values, digits } = options as Interpolation;
  return inDigits(template, digits).replace(/\{(\w+)\}/g, (placeholder, name: string) => {
    const value = values[name] ?? placeholder;
    return typeof value === 'number' ? inDigits(String(value), digits) : isolate(value);
  });
};
