import type { FastifyPluginAsync } from 'fastify';

export const appLinks: FastifyPluginAsync = async () => undefined;
