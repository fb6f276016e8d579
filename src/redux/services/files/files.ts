import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from './types';

export const files: Files = {
  async pick() {
    // Any type is offered, since messengers and drives often relabel a JSON file.
    const asset = (await getDocumentAsync()).assets?.[0];
    return asset && new File(asset.uri);
  },
  async save({ name, mimeType, text }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
