import { inDigits } from './digits';
import { i18n, localeOf, type Interpolation } from './i18n';
import type { Message, Values } from './message';
import type { Voice } from './voice';

export type Translator = {
  <Name extends string = never>(
    message: Message<Name>,
    ...values: [Name] extends [never] ? [] : [NoInfer<Values<Name>>]
  ): string;
  voice: Voice;
  number(value: number): string;
  /** Seconds as m:ss. */
  clock(seconds: number): string;
};

export function createTranslator(voice: Voice): Translator {
  const { digits } = voice;
  const locale = localeOf(voice.language, voice.address);
  const translate = (message: Message<string>, values: Interpolation['values'] = {}) =>
    i18n.t(message.key, { locale, count: values.count as number | undefined, values, digits });

  return Object.assign(translate, {
    voice,
    number: (value: number) => inDigits(String(value), digits),
    clock: (seconds: number) =>
      inDigits(`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`, digits),
  }) as Translator;
}
