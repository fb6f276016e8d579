import type { FastifyPluginAsync } from 'fastify';

export const mediaApi: FastifyPluginAsync = async () => undefined;
