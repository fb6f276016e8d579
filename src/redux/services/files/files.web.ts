import { getDocumentAsync } from 'expo-document-picker';

import { download } from './download';
import type { Files } from './types';

// Read as a stream, a file that ends in mid-letter is a cut-off file and not a wrong encoding.
const readUtf8 = async (file: Blob) =>
  new TextDecoder('utf-8', { fatal: true }).decode(await file.arrayBuffer(), { stream: true });

export const files: Files = {
  async pick() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file && { size: file.size, text: () => readUtf8(file) };
  },
  save: async ({ name, mimeType, text }) => download(name, new Blob([text], { type: mimeType })),
};
