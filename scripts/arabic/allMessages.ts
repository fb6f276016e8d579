import { pathToFileURL } from 'node:url';

import type { Message } from '@tea/core/text/message';
import { filesUnder } from '../support/filesUnder';

type Area = Record<string, Message<string>>;

const isMessage = (value: unknown) =>
  typeof value === 'object' && value !== null && 'entry' in value;

/** Every message of every area. */
export async function allMessages(): Promise<Message<string>[]> {
  const files = filesUnder('packages/core/src/text/messages');
  const modules = await Promise.all(
    files.map((file) => import(pathToFileURL(file).href) as Promise<Record<string, Area>>),
  );
  return modules
    .flatMap((areas) => Object.values(areas))
    .flatMap((area) => Object.values(area))
    .filter(isMessage);
}
