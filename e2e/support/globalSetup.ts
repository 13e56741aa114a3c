import { startDevServer } from "@test/devServer";

import { startPreview } from "./preview";

/** `PREVIEW_URL` selects a running preview, such as Metro's, in place of a fresh export. */
export default async function startServers() {
  const preview = process.env.PREVIEW_URL ? null : await startPreview();
  const server = await startDevServer();
  process.env.APP_URL = preview?.url ?? process.env.PREVIEW_URL;
  process.env.API_URL = server.url;
  return async () => {
    preview?.stop();
    await server.stop();
  };
}
