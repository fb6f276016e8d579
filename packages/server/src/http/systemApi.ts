import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import { systemRoutes } from '@tea/core/api/system';
import { routesOf } from './routesOf';

export async function systemApi(app: FastifyInstance) {
  const { db, settings } = app;
  const route = routesOf(app, systemRoutes);

  route('GET /health', async () => {
    await db.execute(sql`select 1`);
    return { status: 'ok' as const };
  });

  route('GET /config', async () => {
    const { GOOGLE_CLIENT_ID: google, APPLE_SERVICES_ID: appleInBrowser, MAP_TILE_URL } = settings;
    return {
      providers: {
        google: { web: google, ios: google, android: google },
        apple: { web: appleInBrowser, ios: settings.APPLE_BUNDLE_ID, android: appleInBrowser },
      },
      tiles: MAP_TILE_URL
        ? { url: MAP_TILE_URL, attribution: settings.MAP_TILE_ATTRIBUTION }
        : null,
      contactEmail: settings.CONTACT_EMAIL ?? null,
    };
  });

  app.get('/openapi.json', { schema: { summary: 'This document' } }, async () => app.swagger());
}
