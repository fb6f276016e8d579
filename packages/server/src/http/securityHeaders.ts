import type { FastifyHelmetOptions } from '@fastify/helmet';

import type { Settings } from '../settings';

const tileOrigin = (template: string) => template.replace('{s}', '*').split('/', 3).join('/');

export function securityHeaders({ MAP_TILE_URL, PUBLIC_URL }: Settings): FastifyHelmetOptions {
  const tiles = MAP_TILE_URL ? [tileOrigin(MAP_TILE_URL)] : [];
  return {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // SQLite runs as WebAssembly, and React Native writes its styles inline.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:', ...tiles],
        fontSrc: ["'self'", 'data:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    // Tile servers ask to know which site is calling.
    referrerPolicy: { policy: 'strict-origin' },
    strictTransportSecurity: PUBLIC_URL?.startsWith('https:') ?? false,
  };
}
