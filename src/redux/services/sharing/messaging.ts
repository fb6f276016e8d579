import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';

import { SERVER_URL } from '../network/serverUrl';
import type { Messaging } from './types';

export const messaging: Messaging = {
  // With no server there is no web app to fall back on, so the link names the app itself.
  origin: SERVER_URL ?? 'teacompanion:/',
  channels: [{ id: 'sheet', send: (message) => Share.share({ message }) }],
  copy: async (text) => Clipboard.setString(text),
};
