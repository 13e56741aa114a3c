import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";
import { promisify } from "node:util";

/** Starts the Go server's dev entry on a free port and a temporary database. */
export async function startDevServer() {
  // `go run` would not forward the signal on which the server drops its database.
  const buildDirectory = await mkdtemp(join(tmpdir(), "stickwise-server-"));
  const binaryPath = join(buildDirectory, "server");
  await promisify(execFile)("go", ["build", "-o", binaryPath, "./dev"], {
    cwd: join(__dirname, "../server"),
  });

  const server = spawn(binaryPath, ["-temporary-database"], { env: { ...process.env, PORT: "0" } });
  const errorOutput = text(server.stderr);
  const exit = once(server, "exit");

  async function stop() {
    server.kill();
    await exit;
    await rm(buildDirectory, { recursive: true });
  }

  for await (const line of createInterface({ input: server.stdout })) {
    const port = /listening on port (\d+)/.exec(line)?.[1];
    if (port) return { url: `http://127.0.0.1:${port}`, stop };
  }
  throw new Error(`The server exited before listening:\n${await errorOutput}`);
}
