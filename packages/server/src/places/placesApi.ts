import type { FastifyPluginAsync } from 'fastify';

export const placesApi: FastifyPluginAsync = async () => undefined;
