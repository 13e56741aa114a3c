import { startDevServer } from "./devServer";

/** Includes compiling the server without a build cache. */
const START_TIMEOUT_MS = 600_000;

/** Runs the Go server for the tests of the calling file. `url` is set before the first test. */
export function setUpSuiteServer(): { url: string } {
  const server = { url: "", stop: async () => {} };
  beforeAll(async () => Object.assign(server, await startDevServer()), START_TIMEOUT_MS);
  afterAll(() => server.stop());
  return server;
}
