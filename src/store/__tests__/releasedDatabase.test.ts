import { copyFileSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { createTestDraft } from "@test/records";
import { launchDeviceFromFile, launchGuestDevice, type TestDevice } from "@test/testDevice";

import { selectUser } from "../accountSlice";
import { readCompositionDraft } from "../compositionEdits";
import { selectCompositions, selectLosingVersions } from "../compositionsSlice";
import { selectSubscription } from "../entitlementSlice";
import { selectHistory } from "../historySlice";
import { selectCalibrationMs, selectKitProfiles } from "../kitSlice";
import { selectProgressByLesson } from "../lessonProgressSlice";
import { selectHasSeenIntroduction } from "../onboardingSlice";
import { selectSettings } from "../settingsSlice";
import { selectSyncState } from "../syncSlice";

const FIXTURE_PATH = join(__dirname, "../../../test/fixtures/device-1.0.db");

function readSchema({ services }: TestDevice) {
  return services.sqlDriver.query("SELECT name, sql FROM sqlite_schema ORDER BY name", []);
}

describe("a database written by release 1.0", () => {
  const directory = mkdtempSync(join(tmpdir(), "stickwise-fixture-"));
  let device: TestDevice;

  beforeAll(async () => {
    const path = join(directory, "device.db");
    copyFileSync(FIXTURE_PATH, path);
    device = await launchDeviceFromFile(path);
  });

  afterAll(() => rmSync(directory, { recursive: true }));

  test("migrates to the schema of a fresh install", async () => {
    expect(await readSchema(device)).toEqual(await readSchema(await launchGuestDevice()));
  });

  test("keeps the account and its subscription", () => {
    expect(device.select(selectUser)).toMatchObject({
      email: "drummer@example.com",
      displayName: "Night owl",
    });
    expect(device.select(selectSubscription).entitlement).toMatchObject({
      pro: true,
      source: "apple",
    });
  });

  test("keeps the sessions and their summaries, with the checkpointed run", async () => {
    expect(await device.listSessions()).toHaveLength(3);
    expect(device.select(selectHistory)).toMatchObject({
      firstDate: "2027-01-04",
      longestStreakDayCount: 3,
    });
    expect(device.select(selectProgressByLesson)).toMatchObject({
      "pulse-01": { state: "passed", attempts: 1 },
      "pulse-02": { state: "passed", attempts: 2 },
    });
  });

  test("keeps the compositions, the losing version and the draft", async () => {
    const { content } = createTestDraft();

    expect(device.select(selectCompositions)).toMatchObject([
      { ...content, name: "Pending", syncState: "pending" },
      { ...content, name: "Winner", syncState: "synced" },
    ]);
    expect(device.select(selectLosingVersions)).toMatchObject([{ ...content, name: "Loser" }]);
    expect(await device.dispatch(readCompositionDraft())).toMatchObject({
      content: { ...content, name: "Draft" },
    });
  });

  test("keeps the queue: two sessions, their lesson's progress, a composition and a setting", () => {
    expect(device.select(selectSyncState).pendingCount).toBe(5);
  });

  test("keeps the settings and the seen introductions", () => {
    expect(device.select(selectSettings)).toMatchObject({
      appearance: "dark",
      latencyOffsetMs: -12,
    });
    expect(device.select((state) => selectHasSeenIntroduction(state, "pulse-01"))).toBe(true);
  });

  test("keeps the kit and the calibration", () => {
    expect(device.select(selectKitProfiles)).toMatchObject([
      { name: "TD-17", noteMap: { 38: "snare" } },
    ]);
    expect(device.select((state) => selectCalibrationMs(state, "pads", "speaker"))).toBe(42);
  });
});
