import { cpSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { signInTestUser } from "@test/account";
import { createTestRun } from "@test/records";
import {
  launchDevice,
  launchDeviceFromFile,
  launchGuestDevice,
  launchSignedInDevice,
  syncDevices,
  type TestDevice,
} from "@test/testDevice";

import { selectProgressByLesson } from "../lessonProgressSlice";
import { saveRun, saveRunCheckpoint } from "../runs";
import { selectSyncState } from "../syncSlice";

const WITHOUT_RUN = { sessionCount: 0, bestAccuracy: undefined, pendingCount: 0 };
const WITH_RUN = { sessionCount: 1, bestAccuracy: 80, pendingCount: 2 };

const directory = mkdtempSync(join(tmpdir(), "stickwise-database-"));

afterAll(() => rmSync(directory, { recursive: true }));

function launchFromFile(fileName: string) {
  return launchDeviceFromFile(join(directory, fileName));
}

async function summarizeStorage(device: TestDevice) {
  return {
    sessionCount: (await device.listSessions()).length,
    bestAccuracy: device.select(selectProgressByLesson)["pulse-01"]?.bestAccuracy,
    pendingCount: device.select(selectSyncState).pendingCount,
  };
}

test("an app killed at any statement of a save restarts with the whole run or none of it", async () => {
  const device = await launchFromFile("live.db");
  await signInTestUser(device);
  // A copy of the open files is what a killed process leaves on disk.
  const snapshotNames: string[] = [];
  device.services.sqlDriver.subscribeToStatements(() => {
    const name = `snapshot-${snapshotNames.length}.db`;
    for (const suffix of ["", "-wal"])
      cpSync(join(directory, `live.db${suffix}`), join(directory, name + suffix));
    snapshotNames.push(name);
  });

  await device.dispatch(saveRun(createTestRun()));

  const summaries = await Promise.all(
    snapshotNames.map((name) => launchFromFile(name).then(summarizeStorage)),
  );
  for (const summary of summaries) expect([WITHOUT_RUN, WITH_RUN]).toContainEqual(summary);
  expect([summaries.at(0), summaries.at(-1)]).toEqual([WITHOUT_RUN, WITH_RUN]);
});

describe.each([/INTO lesson_progress/, /INTO sync_queue/, /COMMIT/])(
  "a save that fails at %s",
  (statement) => {
    const run = createTestRun();

    async function failSave() {
      const device = await launchSignedInDevice();
      device.services.sqlDriver.failStatements(statement);
      await expect(device.dispatch(saveRun(run))).rejects.toThrow("disk is full");
      device.services.sqlDriver.failStatements(null);
      return device;
    }

    test("stores nothing", async () => {
      const device = await failSave();

      expect(await summarizeStorage(await launchDevice(device.services))).toEqual(WITHOUT_RUN);
    });

    test("succeeds when it is repeated", async () => {
      const device = await failSave();

      await device.dispatch(saveRun(run));

      expect(await summarizeStorage(device)).toEqual(WITH_RUN);
    });
  },
);

test("a pulled page that cannot be stored is pulled again", async () => {
  const phone = await launchSignedInDevice();
  const tablet = await launchSignedInDevice(phone);
  await phone.dispatch(saveRun(createTestRun()));
  tablet.services.sqlDriver.failStatements(/INTO lesson_progress/);
  await expect(syncDevices(phone, tablet)).rejects.toThrow("disk is full");
  tablet.services.sqlDriver.failStatements(null);

  await syncDevices(tablet);

  expect(await summarizeStorage(tablet)).toEqual({ ...WITH_RUN, pendingCount: 0 });
});

test("a checkpoint that cannot be recovered waits for a later launch", async () => {
  const { services, dispatch } = await launchGuestDevice();
  await dispatch(saveRunCheckpoint(createTestRun()));
  services.sqlDriver.failStatements(/INSERT/);
  await launchDevice(services);
  services.sqlDriver.failStatements(null);

  const restarted = await launchDevice(services);

  expect(await restarted.listSessions()).toHaveLength(1);
});
