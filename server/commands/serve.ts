import closeWithGrace from 'close-with-grace';
import { readConfig } from '../config';
import { createServer } from '../http/createServer';
import { runCommand } from './runCommand';

const SHUTDOWN_TIMEOUT_MS = 10_000;

runCommand(async () => {
  const config = readConfig();
  const server = await createServer(config);

  // Its own logger would print an error's message, which can hold request data.
  closeWithGrace(
    { delay: SHUTDOWN_TIMEOUT_MS, logger: false },
    async ({ err, signal }) => {
      if (err) {
        server.log.fatal({ err }, 'Shutting down after an uncaught error.');
      } else {
        server.log.info({ signal }, 'Shutting down.');
      }
      await server.close();
    },
  );

  await server.listen({
    host: config.host,
    port: config.port,
    listenTextResolver: address =>
      `Listening on port ${address.split(':').at(-1)}.`,
  });
});
