import { startPreviewServer } from '../../../scripts/browser/previewServer';

export default async function setUpPreviewServer() {
  const server = await startPreviewServer();
  process.env.PREVIEW_URL = server.url;
  return server.close;
}
