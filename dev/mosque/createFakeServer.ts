import Fastify, {
  type FastifyInstance,
  type RouteHandlerMethod,
} from 'fastify';
import {
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { FakeMosqueApi } from './fakeMosqueApi';

const FORWARDED_HEADERS = ['cache-control', 'content-type', 'etag'];

const switchesSchema = z
  .strictObject({
    slow: z.boolean(),
    offline: z.boolean(),
    refusing: z.boolean(),
  })
  .partial();

/** Serves `api` over HTTP, with its switches at `/dev/switches`. */
export function createFakeServer(api: FakeMosqueApi): FastifyInstance {
  const forwardRequest: RouteHandlerMethod = async (request, reply) => {
    const response = await api
      .fetch(request.url, {
        headers: { 'if-none-match': request.headers['if-none-match'] ?? '' },
        signal: new AbortController().signal,
      })
      .catch(error => (api.switches.offline ? null : Promise.reject(error)));
    if (!response) {
      request.socket.destroy();
      return reply.hijack();
    }
    for (const name of FORWARDED_HEADERS) {
      const value = response.headers.get(name);
      if (value !== null) {
        reply.header(name, value);
      }
    }
    return reply.code(response.status).send(await response.text());
  };

  const server = Fastify();
  server.setValidatorCompiler(validatorCompiler);
  server.get('/health', async () => ({ status: 'ok' }));
  server.get('/dev/switches', async () => api.switches);
  server
    .withTypeProvider<ZodTypeProvider>()
    .put('/dev/switches', { schema: { body: switchesSchema } }, async request =>
      Object.assign(api.switches, request.body),
    );
  server.get('/*', forwardRequest);
  return server;
}
