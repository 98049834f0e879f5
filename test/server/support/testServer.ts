import { readConfig } from '../../../server/config';
import { createServer } from '../../../server/http/createServer';

interface TestServerOptions {
  getNow?: () => number;
  environment?: Record<string, string>;
}

/** Starts the real server on a free port, and collects its log. */
export async function startTestServer(
  databaseUrl: string,
  { getNow, environment }: TestServerOptions = {},
) {
  const logLines: string[] = [];
  const server = await createServer(
    readConfig({ DATABASE_URL: databaseUrl, ...environment }),
    {
      getNow,
      logStream: { write: line => logLines.push(line) },
    },
  );
  const url = await server.listen({
    host: '127.0.0.1',
    port: 0,
    listenTextResolver: () => 'Listening.',
  });
  return {
    url,
    logLines,
    get: (path: string, headers: Record<string, string> = {}) =>
      fetch(url + path, { headers }),
    close: () => server.close(),
  };
}
