import { z } from 'zod';

import type { Routes } from './contract';

const clientId = z.string().optional();

const config = z.object({
  /** A provider is off on a platform for which it has no client id. Email is always on. */
  providers: z.object({
    google: z.object({ web: clientId, ios: clientId, android: clientId }),
    apple: z.object({ web: clientId, ios: clientId, android: clientId }),
  }),
  tiles: z.object({ url: z.string(), attribution: z.string() }).nullable(),
  contactEmail: z.string().nullable(),
});

export const systemRoutes = {
  'GET /health': {
    summary: 'Answers 200 while the server can reach its database',
    access: 'none',
    reply: z.object({ status: z.literal('ok') }),
  },
  'GET /config': {
    summary: 'The public settings that the app needs',
    access: 'none',
    reply: config,
  },
} satisfies Routes;
