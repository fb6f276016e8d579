import { Linking } from 'react-native';

import type { Channel, Messaging } from './types';

const whatsApp: Channel = {
  id: 'whatsApp',
  send: (text) => Linking.openURL(`https://wa.me/?text=${encodeURIComponent(text)}`),
};

const sheet: Channel = {
  id: 'sheet',
  send: (text) =>
    navigator.share({ text }).catch((error: Error) => {
      const closedByUser = error.name === 'AbortError';
      if (!closedByUser) throw error;
    }),
};

export const messaging: Messaging = {
  origin: location.origin,
  channels: 'share' in navigator ? [whatsApp, sheet] : [whatsApp],
  // The clipboard library's web version does not report a refusal.
  copy: (text) => navigator.clipboard.writeText(text),
};
