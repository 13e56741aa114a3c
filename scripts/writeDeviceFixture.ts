// Writes a small device database through the app's thunks, for later releases' upgrade tests.
// Usage: npm run generate:device-fixture -- test/fixtures/device-<version>.db
import { updateDisplayName } from "@/store/accountManagement";
import { purchasePlan } from "@/store/billing";
import {
  deleteComposition,
  renameComposition,
  saveComposition,
  writeCompositionDraft,
} from "@/store/compositionEdits";
import { recordConnection, saveCalibration } from "@/store/kitSlice";
import { markIntroductionSeen } from "@/store/onboardingSlice";
import { saveRun, saveRunCheckpoint } from "@/store/runs";
import { updateSettings } from "@/store/settingsSlice";
import { createTestDraft, createTestRun } from "@test/records";
import { launchSignedInDevice, syncDevices, type TestDevice } from "@test/testDevice";

function createRunOnDate(localDate: string, lessonId: string) {
  return createTestRun({
    lessonId,
    localDate,
    startedAt: `${localDate}T18:00:00.000Z`,
    durationSec: 360,
  });
}

async function writeSyncedRecords(device: TestDevice) {
  const deleted = createTestDraft({ name: "Deleted" });
  await device.dispatch(saveRun(createRunOnDate("2027-01-04", "pulse-01")));
  await device.dispatch(updateDisplayName("Night owl"));
  await device.dispatch(purchasePlan("stickwise_pro_yearly"));
  await device.dispatch(saveComposition(deleted));
  await device.dispatch(deleteComposition(deleted.id));
  await syncDevices(device);
}

async function writeConflict(device: TestDevice) {
  const draft = createTestDraft();
  await device.dispatch(saveComposition(draft));
  await syncDevices(device);
  await device.dispatch(renameComposition(draft.id, "Loser"));
  const otherDevice = await launchSignedInDevice(device);
  await otherDevice.dispatch(renameComposition(draft.id, "Winner"));
  await syncDevices(otherDevice, device);
}

async function writeLocalRecords({ dispatch }: TestDevice) {
  await dispatch(saveRun(createRunOnDate("2027-01-05", "pulse-02")));
  await dispatch(saveRunCheckpoint(createRunOnDate("2027-01-06", "pulse-02")));
  await dispatch(saveComposition(createTestDraft({ name: "Pending" })));
  await dispatch(writeCompositionDraft(createTestDraft({ name: "Draft" })));
  await dispatch(updateSettings({ appearance: "dark", latencyOffsetMs: -12 }));
  await dispatch(markIntroductionSeen("pulse-01"));
  await dispatch(recordConnection({ id: "1", name: "TD-17", transport: "usb", input: "system" }));
  await dispatch(saveCalibration({ inputId: "pads", routeId: "speaker", offsetMs: 42 }));
}

async function writeFixture(outputPath: string | undefined) {
  if (outputPath === undefined) throw new Error("Expected the output path as the only argument");
  const device = await launchSignedInDevice();
  await writeSyncedRecords(device);
  await writeConflict(device);
  await writeLocalRecords(device);
  await device.services.sqlDriver.run("VACUUM INTO ?", [outputPath]);
}

void writeFixture(process.argv[2]);
