import { execFile } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { join } from "node:path";
import { promisify } from "node:util";

import sirv from "sirv";

const ROOT_DIRECTORY = join(__dirname, "../..");

/** Exports the browser preview as an optimized bundle, and serves it on a free port. */
export async function startPreview() {
  await promisify(execFile)("npx", ["expo", "export", "--platform", "web", "dev"], {
    cwd: ROOT_DIRECTORY,
  });
  const server = createServer(sirv(join(ROOT_DIRECTORY, "dev/dist"), { dotfiles: true }));
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
