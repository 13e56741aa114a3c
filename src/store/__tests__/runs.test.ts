import { createTestRun } from "@test/records";
import { launchDevice, launchGuestDevice } from "@test/testDevice";

import { selectProgressByLesson } from "../lessonProgressSlice";
import { saveRun, saveRunCheckpoint } from "../runs";

test("a saved run survives a restart", async () => {
  const device = await launchGuestDevice();
  const run = createTestRun();
  await device.dispatch(saveRun(run));

  const restarted = await launchDevice(device.services);

  expect(await restarted.listSessions()).toEqual([run.session]);
});

test.each([
  [{ accuracy: 70 }, { state: "passed", bestAccuracy: 70, bestStars: 1 }],
  [{ accuracy: 69.9 }, { state: "unlocked", bestAccuracy: 69.9, bestStars: 0 }],
  [
    { accuracy: 100, tempoPct: 95 },
    { state: "unlocked", bestAccuracy: 0, bestStars: 0 },
  ],
])("a run with %j gives the progress %j", async (overrides, expectedProgress) => {
  const device = await launchGuestDevice();

  await device.dispatch(saveRun(createTestRun(overrides)));

  expect(device.select(selectProgressByLesson)["pulse-01"]).toMatchObject(expectedProgress);
});

test("a worse run adds an attempt and keeps the best result", async () => {
  const device = await launchGuestDevice();
  await device.dispatch(saveRun(createTestRun({ accuracy: 96 })));

  await device.dispatch(saveRun(createTestRun({ accuracy: 40 })));

  expect(device.select(selectProgressByLesson)["pulse-01"]).toMatchObject({
    state: "passed",
    bestAccuracy: 96,
    bestStars: 3,
    attempts: 2,
  });
});

test("saving one run twice counts one attempt", async () => {
  const device = await launchGuestDevice();
  const run = createTestRun();

  await Promise.all([device.dispatch(saveRun(run)), device.dispatch(saveRun(run))]);

  expect(device.select(selectProgressByLesson)["pulse-01"]?.attempts).toBe(1);
});

test("the last checkpoint of a killed run becomes a session at the next launch", async () => {
  const device = await launchGuestDevice();
  const first = createTestRun({ durationSec: 6 });
  const last = createTestRun({ id: first.session.id, durationSec: 12 });
  await device.dispatch(saveRunCheckpoint(first));
  await device.dispatch(saveRunCheckpoint(last));

  const restarted = await launchDevice(device.services);

  expect(await restarted.listSessions()).toEqual([last.session]);
});

test("a finished run replaces its checkpoint", async () => {
  const device = await launchGuestDevice();
  const finished = createTestRun({ durationSec: 24 });
  await device.dispatch(
    saveRunCheckpoint(createTestRun({ id: finished.session.id, durationSec: 6 })),
  );
  await device.dispatch(saveRun(finished));

  const restarted = await launchDevice(device.services);

  expect(await restarted.listSessions()).toEqual([finished.session]);
});
