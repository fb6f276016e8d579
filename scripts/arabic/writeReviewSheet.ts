import { writeFileSync } from 'node:fs';

import { LANGUAGES } from '@tea/core/text/voice';
import { allMessages } from './allMessages';
import { coverage, reviewSheet } from './reviewSheet';

const [file = 'arabic-review.csv'] = process.argv.slice(2);
const messages = await allMessages();

writeFileSync(file, reviewSheet(messages));
console.log(`Wrote ${file}. Dialects are counted without the messages that stay Standard.`);
for (const language of LANGUAGES) {
  const { own, total } = coverage(messages, language);
  console.log(`${language}: ${own} of ${total} messages (${Math.floor((100 * own) / total)}%)`);
}
