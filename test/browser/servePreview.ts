import { startPreview } from '../../scripts/preview/startPreview';

/** Playwright's global setup. Its workers read the address from the environment. */
export default async function servePreview() {
  const preview = await startPreview();
  process.env.PREVIEW_URL = preview.url;
  return preview.stop;
}
