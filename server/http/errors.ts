import type {
  FastifyReply,
  FastifyRequest,
  FastifySchemaValidationError,
} from 'fastify';
import type { ErrorResponse } from '../../contract/mosqueRequests';

export class HttpError extends Error {
  override name = 'HttpError';

  constructor(
    readonly statusCode: number,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** The rejection handler of every query. */
export function throwUnavailableError(cause: unknown): never {
  throw new HttpError(503, 'The database is unavailable.', { cause });
}

export function createValidationError(
  issues: FastifySchemaValidationError[],
): HttpError {
  const messages = issues.map(
    ({ instancePath, message }) => `${instancePath.slice(1)}: ${message}`,
  );
  return new HttpError(400, messages.join('; '));
}

export function sendError(
  error: Error & { statusCode?: number },
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const response: ErrorResponse =
    error.statusCode === undefined
      ? { statusCode: 500, message: 'Internal server error.' }
      : { statusCode: error.statusCode, message: error.message };
  if (response.statusCode >= 500) {
    request.log.error(
      { req: request, err: error.cause ?? error },
      `Request failed with status ${response.statusCode}.`,
    );
  }
  reply.code(response.statusCode).send(response);
}
