import { startDevServer } from "../devServer";
import { runSchedule } from "./schedule";
import { deviceClockContext } from "./simulatedDevice";

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 10);
const SEEDS = Array.from({ length: SCHEDULE_COUNT }, (_, index) => index + 1);

/** Includes compiling the server without a build cache. */
const SERVER_START_TIMEOUT_MS = 600_000;

const getSystemTimeMs = Date.now;
let server: Awaited<ReturnType<typeof startDevServer>>;

beforeAll(async () => {
  server = await startDevServer();
  Date.now = () => (deviceClockContext.getStore() ?? getSystemTimeMs)();
}, SERVER_START_TIMEOUT_MS);

afterAll(async () => {
  Date.now = getSystemTimeMs;
  await server.stop();
});

test.concurrent.each(SEEDS)(
  "seed %i converges with no record lost, duplicated, resurrected or given to another account",
  (seed) => runSchedule(server.url, seed),
);
