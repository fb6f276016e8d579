import type { FastifyPluginAsync } from 'fastify';

export const communityApi: FastifyPluginAsync = async () => undefined;
