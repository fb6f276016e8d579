import type { FastifyInstance } from 'fastify';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';

import { apiErrorText } from '@tea/core/text/messages/apiErrors';
import { Refusal } from '../http/Refusal';
import { packageFiles } from '../packageFiles';

const ONE_DAY_SEC = 86_400;

export async function mediaApi(app: FastifyInstance) {
  // Only a name on this list ever reaches the file system.
  const files = new Set(await readdir(packageFiles.media));
  const schema = {
    summary: 'A PNG: a sticker’s art (sticker-tray), or the preview of a link (link-preview)',
    params: z.object({ id: z.string() }),
  };

  app.get<{ Params: { id: string } }>('/media/:id', { schema }, async ({ params }, reply) => {
    const file = `${params.id}.png`;
    if (!files.has(file)) throw new Refusal(404, apiErrorText.notFound);
    const png = await readFile(join(packageFiles.media, file));
    return reply
      .type('image/png')
      .header('cache-control', `public, max-age=${ONE_DAY_SEC}`)
      .header('cross-origin-resource-policy', 'cross-origin')
      .send(png);
  });
}
