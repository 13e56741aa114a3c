import { createResponseError } from "@/api/apiError";

import { getBackoffDelayMs } from "../backoff";
import { createSyncScheduler } from "../scheduler";

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  jest.spyOn(Math, "random").mockReturnValue(0);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** Requests one pass. Each pass rejects with the next of `failures`, while there is one. */
function startScheduler(failures: Error[] = []) {
  const passTimesMs: number[] = [];
  const scheduler = createSyncScheduler(async () => {
    passTimesMs.push(Date.now());
    const failure = failures.shift();
    if (failure) throw failure;
  });
  scheduler.requestPass();
  return { scheduler, passTimesMs };
}

test("requests during a pass cause one more pass", async () => {
  const { scheduler, passTimesMs } = startScheduler();

  scheduler.requestPass();
  scheduler.requestPass();
  await jest.runAllTimersAsync();

  expect(passTimesMs).toHaveLength(2);
});

test("the retry delay doubles until a pass succeeds", async () => {
  const { passTimesMs } = startScheduler([new Error(), new Error(), new Error()]);

  await jest.runAllTimersAsync();

  expect(passTimesMs).toEqual([0, 2_000, 6_000, 14_000]);
});

test("a success resets the retry delay", async () => {
  const failures = [new Error(), new Error()];
  const { scheduler, passTimesMs } = startScheduler(failures);
  await jest.runAllTimersAsync();

  failures.push(new Error());
  scheduler.requestPass();
  await jest.runAllTimersAsync();

  expect(passTimesMs.slice(-2)).toEqual([6_000, 8_000]);
});

test("a retry waits for the server's retryAfterSec", async () => {
  const failure = createResponseError(429, {
    code: "rate_limited",
    message: "",
    retryAfterSec: 45,
  });
  const { passTimesMs } = startScheduler([failure]);

  await jest.runAllTimersAsync();

  expect(passTimesMs).toEqual([0, 45_000]);
});

test("a stopped scheduler does not retry", async () => {
  const { scheduler, passTimesMs } = startScheduler([new Error()]);

  scheduler.stop();
  await jest.runAllTimersAsync();

  expect(passTimesMs).toEqual([0]);
});

test("the retry delay is at most two minutes", () => {
  expect(getBackoffDelayMs(2_000)).toBe(120_000);
});

test("jitter shortens the retry delay by up to half", () => {
  jest.spyOn(Math, "random").mockReturnValue(1);

  expect(getBackoffDelayMs(1)).toBe(1_000);
});
