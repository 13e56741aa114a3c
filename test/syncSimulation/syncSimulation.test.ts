import { setUpSuiteServer } from "../suiteServer";
import { runSchedule } from "./schedule";
import { deviceClockContext } from "./simulatedDevice";

const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 1);
const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 10);
const SEEDS = Array.from({ length: SCHEDULE_COUNT }, (_, index) => FIRST_SEED + index);

const getSystemTimeMs = Date.now;
const server = setUpSuiteServer();

beforeAll(() => {
  Date.now = () => (deviceClockContext.getStore() ?? getSystemTimeMs)();
});

afterAll(() => {
  Date.now = getSystemTimeMs;
});

test.concurrent.each(SEEDS)(
  "seed %i converges with no record lost, duplicated, resurrected or given to another account",
  (seed) => runSchedule(server.url, seed),
);
