import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { ServerConfig } from '../config';
import { openApiDatabase } from '../database/openDatabase';
import { hasMosques } from '../mosques/readMosque';
import {
  createValidationError,
  HttpError,
  sendError,
  throwUnavailableError,
} from './errors';
import { createLoggerOptions, type LogStream } from './logging';
import { registerMosqueRoutes } from './mosqueRoutes';

const REQUEST_TIMEOUT_MS = 30_000;
const RATE_LIMIT_ADDRESS_COUNT = 200_000;

export interface ServerOptions {
  getNow?: () => number;
  logStream?: LogStream;
}

/** Closing ends idle connections only, so one that is busy would stay open after its response. */
function disableKeepAliveOnClose(server: FastifyInstance): void {
  let isClosing = false;
  server.addHook('preClose', async () => {
    isClosing = true;
  });
  server.addHook('onSend', async (_request, reply) => {
    if (isClosing) {
      reply.header('connection', 'close');
    }
  });
}

/** Builds the API without listening. Closing it also closes its database connections. */
export async function createServer(
  config: ServerConfig,
  { getNow = Date.now, logStream = process.stdout }: ServerOptions = {},
): Promise<FastifyInstance> {
  const database = openApiDatabase(config.databaseUrl);
  const server = Fastify({
    logger: createLoggerOptions(logStream),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    requestTimeout: REQUEST_TIMEOUT_MS,
    schemaErrorFormatter: createValidationError,
    frameworkErrors: sendError,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setErrorHandler(sendError);
  server.setNotFoundHandler(() => {
    throw new HttpError(404, 'Unknown route.');
  });
  // The phone's HTTP cache would keep a mosque's data after it is unlinked.
  server.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  server.addHook('onClose', () => database.destroy());
  disableKeepAliveOnClose(server);

  await server.register(rateLimit, {
    max: config.rateLimitPerMinute,
    timeWindow: '1 minute',
    cache: RATE_LIMIT_ADDRESS_COUNT,
  });
  // Passes a gzip body through, and inflates it for a client that does not accept gzip.
  await server.register(compress, {
    encodings: ['gzip'],
    inflateIfDeflated: true,
    threshold: 0,
    globalDecompression: false,
  });

  server.get('/health', { config: { rateLimit: false } }, async () => {
    // Reads a table, so that a database without migrations is unhealthy too.
    await hasMosques(database).catch(throwUnavailableError);
    return { status: 'ok' };
  });
  registerMosqueRoutes(server, database, getNow);
  return server;
}
