import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { readFile } from 'node:fs/promises';
import { join, relative } from 'node:path';

import { apiErrorText } from '@tea/core/text/messages/apiErrors';
import { Refusal } from '../http/Refusal';

const HASHED_FILE = /^(_expo[\\/]static|assets)[\\/]/;
const NOT_A_PAGE = /^\/(api|_expo|assets|\.well-known)(\/|$)|\.\w+$/;
const PREVIEW_IMAGE = /(?<=property="og:image"\s+content=")(?=\/)/;

/** Serves the web build. The app does its own routing, so every page is index.html. */
export async function webApp(app: FastifyInstance, { root }: { root: string }) {
  async function sendPage(_request: FastifyRequest, reply: FastifyReply) {
    const page = await readFile(join(root, 'index.html'), 'utf8').catch(() => {
      throw new Refusal(404, apiErrorText.notFound);
    });
    // Messengers fetch a link's preview image only from an absolute address.
    return reply
      .type('text/html; charset=utf-8')
      .header('cache-control', 'no-cache')
      .send(page.replace(PREVIEW_IMAGE, app.settings.PUBLIC_URL ?? ''));
  }

  await app.register(fastifyStatic, {
    root,
    index: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, file) {
      const isHashed = HASHED_FILE.test(relative(root, file));
      response.setHeader('vary', 'accept-encoding');
      response.setHeader(
        'cache-control',
        isHashed ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });

  for (const path of ['/', '/index.html']) app.get(path, { schema: { hide: true } }, sendPage);

  app.setNotFoundHandler(async (request, reply) => {
    const isRead = request.method === 'GET' || request.method === 'HEAD';
    if (isRead && !NOT_A_PAGE.test(request.url.replace(/\?.*/, ''))) {
      return sendPage(request, reply);
    }
    throw new Refusal(404, apiErrorText.notFound);
  });
}
