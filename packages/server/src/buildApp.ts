import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import fastify, { type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';

import { API_BASE } from '@tea/core/api/contract';
import { createAuthenticator, type Authenticator, type User } from './accounts/createAuthenticator';
import { PROVIDER_ADDRESSES, type ProviderAddresses } from './accounts/providerAddresses';
import type { Database, Db } from './database/database';
import { api } from './http/api';
import { logSerializers } from './http/logSerializers';
import { replyWithError } from './http/replyWithError';
import { securityHeaders } from './http/securityHeaders';
import { appLinks } from './media/appLinks';
import { packageFiles } from './packageFiles';
import type { Settings } from './settings';
import { webApp } from './web/webApp';

declare module 'fastify' {
  interface FastifyInstance {
    settings: Settings;
    db: Db;
    authenticate: Authenticator;
  }
  interface FastifyRequest {
    user: User | null;
  }
}

const MAX_REQUEST_BYTES = 1024 * 1024;
const MAX_SOCKET_MESSAGE_BYTES = 1024;
const REQUEST_TIMEOUT_MS = 30_000;

export type AppOptions = {
  settings: Settings;
  database: Database;
  webRoot?: string;
  providers?: ProviderAddresses;
  logStream?: { write(line: string): void };
};

/** The whole server, not yet listening. Whoever opened the database closes it. */
export async function buildApp(options: AppOptions): Promise<FastifyInstance> {
  const { settings, database, logStream } = options;
  const { webRoot = packageFiles.web, providers = PROVIDER_ADDRESSES } = options;
  const app = fastify({
    logger: { level: settings.LOG_LEVEL, serializers: logSerializers, stream: logStream },
    bodyLimit: MAX_REQUEST_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.TRUSTED_PROXIES ?? false,
    frameworkErrors: replyWithError,
  });

  app.decorate('settings', settings);
  app.decorate('db', database.db);
  app.decorate('authenticate', createAuthenticator(database.db));
  app.decorateRequest('user', null);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyWithError);

  await app.register(helmet, securityHeaders(settings));
  if (settings.CORS_ORIGIN)
    await app.register(cors, { origin: settings.CORS_ORIGIN, methods: '*' });
  await app.register(websocket, { options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES } });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Tea Brewing Companion', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  await app.register(api, { prefix: API_BASE, listen: database.listen, providers });
  await app.register(appLinks);
  await app.register(webApp, { root: webRoot });
  return app;
}
