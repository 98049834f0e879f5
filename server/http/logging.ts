// A log line must hold no IP address, query or coordinates, so each serializer lists
// the fields that it keeps.
import type { FastifyError, FastifyRequest } from 'fastify';

export interface LogStream {
  write(line: string): void;
}

function serializeRequest(request: FastifyRequest) {
  return { method: request.method, route: request.routeOptions.url };
}

/** Omits the message: PostgreSQL's can quote a parameter, and a socket's has an address. */
function serializeError({ name, code, message, stack = '' }: FastifyError) {
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter(line => line.startsWith('    at '));
  return { type: name, code, message: '[redacted]', stack: frames.join('\n') };
}

export function createLoggerOptions(stream: LogStream) {
  return {
    stream,
    base: null,
    serializers: { req: serializeRequest, err: serializeError },
  };
}
