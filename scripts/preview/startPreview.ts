import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createFakeServer } from '../../dev/mosque/createFakeServer';
import { createFakeMosqueApi } from '../../dev/mosque/fakeMosqueApi';
import { registerSampleAudio } from '../../dev/mosque/sampleAudio';
import { createSampleMosques } from '../../dev/mosque/sampleMosques';

/** Builds the preview, and serves it with the fake mosque API on free loopback ports. */
export async function startPreview() {
  const api = createFakeServer(
    createFakeMosqueApi({
      getMosques: () => createSampleMosques(Date.now(), '/api/dev/audio'),
    }),
  );
  registerSampleAudio(api);
  const apiUrl = await api.listen({ host: '127.0.0.1', port: 0 });

  const { build, preview } = await import('vite');
  const outputDirectory = await mkdtemp(join(tmpdir(), 'manazil-preview-'));
  const config = {
    configFile: 'dev/vite.config.mts',
    logLevel: 'error' as const,
    build: { outDir: outputDirectory, reportCompressedSize: false },
    server: { proxy: { '/api': { target: apiUrl } } },
    preview: { port: 0 },
  };
  await build(config);
  const server = await preview(config);

  return {
    url: server.resolvedUrls?.local[0] ?? '',
    async stop() {
      await server.close();
      api.server.closeAllConnections();
      await api.close();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
