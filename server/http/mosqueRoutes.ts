import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { LRUCache } from 'lru-cache';
import moment from 'moment-timezone';
import {
  mosqueIdSchema,
  mosqueSearchSchema,
} from '../../contract/mosqueRequests';
import type { Database } from '../database/openDatabase';
import { findMosqueDetails, findMosqueRevision } from '../mosques/readMosque';
import { searchMosques } from '../mosques/searchMosques';
import { HttpError, throwUnavailableError } from './errors';

const BODY_CACHE_SIZE_BYTES = 64 * 1024 * 1024;

const compressBody = promisify(gzip);

function throwUnknownMosqueError(): never {
  throw new HttpError(404, 'Unknown mosque id.');
}

/** The ETag changes with each import, and when the local date moves the iqamah window. */
async function readVersion(database: Database, id: string, now: number) {
  const mosque = mosqueIdSchema.safeParse(id).success
    ? await findMosqueRevision(database, id).catch(throwUnavailableError)
    : undefined;
  const { revision, timezone } = mosque ?? throwUnknownMosqueError();
  const localDate = moment.tz(now, timezone).format('YYYY-MM-DD');
  return { localDate, entityTag: `"${revision}.${localDate}"` };
}

async function readCompressedBody(
  database: Database,
  id: string,
  localDate: string,
): Promise<Buffer> {
  const details = await findMosqueDetails(database, id, localDate).catch(
    throwUnavailableError,
  );
  const body = await compressBody(
    JSON.stringify(details ?? throwUnknownMosqueError()),
  );
  // zlib returns a view of a larger buffer, which the cache would retain.
  return Buffer.alloc(body.length, body);
}

export function registerMosqueRoutes(
  server: FastifyInstance,
  database: Database,
  getNow: () => number,
): void {
  // Keyed by ETag. After local midnight, every clock of a mosque needs the same new body.
  const compressedBodies = new LRUCache<string, Buffer>({
    maxSize: BODY_CACHE_SIZE_BYTES,
    sizeCalculation: body => body.length,
  });

  server
    .withTypeProvider<ZodTypeProvider>()
    .get('/mosques', { schema: { querystring: mosqueSearchSchema } }, request =>
      searchMosques(database, request.query).catch(throwUnavailableError),
    );

  server.get<{ Params: { id: string } }>(
    '/mosques/:id',
    async (request, reply) => {
      const { id } = request.params;
      const { localDate, entityTag } = await readVersion(
        database,
        id,
        getNow(),
      );
      // Weak, because the gzip and identity encodings share it.
      const etag = `W/${entityTag}`;
      if (request.headers['if-none-match']?.includes(entityTag)) {
        return reply.code(304).headers({ etag }).send();
      }
      const body =
        compressedBodies.get(etag) ??
        (await readCompressedBody(database, id, localDate));
      compressedBodies.set(etag, body);
      return reply
        .headers({ etag })
        .type('application/json; charset=utf-8')
        .send(body);
    },
  );
}
