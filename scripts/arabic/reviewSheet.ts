import Papa from 'papaparse';

import { isAddressed, PLURAL_CATEGORIES, type Line, type Message } from '@tea/core/text/message';
import { ADDRESSES, LANGUAGES, type Address, type Language } from '@tea/core/text/voice';

const wordingOf = (line: Line | undefined, address: Address) =>
  line && isAddressed(line) ? line[address] : line;

/** A row for each form of address and plural category in which any voice varies. */
function rowsOf({ key, entry }: Message<string>) {
  const lines = LANGUAGES.map((language) => entry[language]);
  const addressed = lines.some((line) => line && isAddressed(line));
  return (addressed ? ADDRESSES : (['neutral'] as const)).flatMap((address) => {
    const wordings = lines.map((line) => wordingOf(line, address));
    const counted = wordings.some((wording) => typeof wording === 'object');
    return (counted ? PLURAL_CATEGORIES : (['other'] as const)).map((category) => [
      key,
      [addressed && address, counted && category, entry.formal && 'Standard only']
        .filter(Boolean)
        .join(', '),
      entry.en,
      ...wordings.map((wording) => (typeof wording === 'object' ? wording[category] : wording)),
      '',
    ]);
  });
}

/** CSV with a byte order mark, without which spreadsheets garble Arabic. */
export function reviewSheet(messages: Message<string>[]): string {
  const fields = ['key', 'form', 'English meaning', ...LANGUAGES, 'correction'];
  return (
    Papa.BYTE_ORDER_MARK +
    Papa.unparse({ fields, data: messages.flatMap(rowsOf) }, { escapeFormulae: true })
  );
}

export function coverage(messages: Message<string>[], language: Language) {
  const expected = messages.filter(({ entry }) => language === 'msa' || !entry.formal);
  return { own: expected.filter(({ entry }) => entry[language]).length, total: expected.length };
}
