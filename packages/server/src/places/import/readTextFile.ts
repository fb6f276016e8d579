import { readFile, stat } from 'node:fs/promises';

import { OperatorError } from '../../OperatorError';

const MAX_FILE_MIB = 50;

/** The text of a UTF-8 file, with every line ending as `\n`. */
export async function readTextFile(path: string): Promise<string> {
  const unreadable = ({ code, message }: NodeJS.ErrnoException): never => {
    throw new OperatorError(code === 'ENOENT' ? `There is no file ${path}.` : message);
  };
  const file = await stat(path).catch(unreadable);
  if (!file.isFile()) throw new OperatorError(`${path} is not a file.`);
  if (file.size > MAX_FILE_MIB * 2 ** 20) {
    throw new OperatorError(`${path} is over the limit of ${MAX_FILE_MIB} MiB.`);
  }
  const bytes = await readFile(path).catch(unreadable);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).replace(/\r\n?/g, '\n');
  } catch {
    throw new OperatorError(
      `${path} is not UTF-8 text. Unzip an archive, and save a spreadsheet as "CSV UTF-8".`,
    );
  }
}
