import { i18n, localeOf } from './i18n';
import {
  isAddressed,
  type Checked,
  type Entry,
  type Message,
  type Placeholders,
  type Wording,
} from './message';
import { ADDRESSES, LANGUAGES, type Address, type Language } from './voice';

type Messages<Entries extends Record<string, Entry>> = {
  [Name in keyof Entries]: Message<Placeholders<Entries[Name]['en']>>;
};

function wordingsFor(entries: Record<string, Entry>, language: Language, address: Address) {
  const wordings: Record<string, Wording> = {};
  for (const [name, { [language]: line }] of Object.entries(entries)) {
    if (line === undefined) continue;
    if (isAddressed(line)) wordings[name] = line[address];
    else if (address === 'neutral') wordings[name] = line;
  }
  return wordings;
}

/** Adds an area's messages to the three catalogues. An area loads with the screens that use it. */
export function defineMessages<const Entries extends Record<string, Entry>>(
  area: string,
  entries: Entries & { [Name in keyof Entries]: Checked<Entries[Name]> },
): Messages<Entries> {
  for (const language of LANGUAGES) {
    for (const address of ADDRESSES) {
      const catalogue = (i18n.translations[localeOf(language, address)] ??= {});
      catalogue[area] = wordingsFor(entries, language, address);
    }
  }
  const messages = Object.entries<Entry>(entries).map(([name, entry]) => [
    name,
    { key: `${area}.${name}`, entry },
  ]);
  return Object.fromEntries(messages) as Messages<Entries>;
}
