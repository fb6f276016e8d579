import type { FastifyPluginAsync } from 'fastify';

export const moderationApi: FastifyPluginAsync = async () => undefined;
