import type { Page } from "@playwright/test";

import type { ScanFailure } from "@/services/midi/midiInput";

import { getButton, launchAsGuest, openScreen } from "../support/app";
import {
  CALIBRATION_TIMEOUT_MS,
  connectKit,
  followClick,
  hitDrum,
  plugInKit,
  sendNote,
  setKitPerformance,
  unplugKit,
} from "../support/kit";
import { openPlayer, startRun } from "../support/player";
import { scene } from "./scene";

const LONG_NAME = "Alesis Nitro Max Drum Module Bluetooth MIDI (Practice Room 2)";

async function setScanFailure(page: Page, failure: ScanFailure | null) {
  await page.evaluate((value) => window.stickwiseDev.scriptedKit.setScanFailure(value), failure);
}

scene("Picking a kit", async ({ page, capture }) => {
  await launchAsGuest(page);
  await openScreen(page, "KitConnect");
  await capture("kit-none-found");
  await setScanFailure(page, "permissionDenied");
  await getButton(page, "Scan").click();
  await capture("kit-permission-denied");
  await setScanFailure(page, "bluetoothOff");
  await capture("kit-bluetooth-off");
  await setScanFailure(page, null);
  await capture("kit-scanning");

  await getButton(page, "Back").click();
  await openScreen(page, "KitConnect");
  await plugInKit(page);
  await plugInKit(page, { name: LONG_NAME, transport: "bluetooth" });
  await page.evaluate(() => window.stickwiseDev.scriptedKit.setConnectionFailing(true));
  await getButton(page, "Scan").click();
  await getButton(page, /^Alesis/).click();
  await capture("kit-connection-failed");
});

scene("Checking drums", async ({ page, capture }) => {
  await launchAsGuest(page);
  await connectKit(page, { name: "USB MIDI Interface" });
  await openScreen(page, "KitConnect", { step: "drums" });
  await capture("kit-brand");

  await getButton(page, "Back").click();
  await connectKit(page, { transport: "bluetooth" });
  await openScreen(page, "KitConnect");
  await capture("kit-connected");
  await getButton(page, "Check drums").click();
  for (const voice of ["kick", "snare", "hhClosed", "tom1"] as const) await hitDrum(page, voice);
  await capture("kit-check-drums");
  await hitDrum(page, "floorTom");
  await capture("kit-note-conflict");
  await getButton(page, "I don’t have it").click();
  await capture("kit-substitute");
});

scene("Calibration", async ({ page, capture }) => {
  await launchAsGuest(page);
  await openScreen(page, "Calibration");
  await getButton(page, "Calibrate").click();
  await page.getByLabel("Snare pad").waitFor();
  await capture("calibration-pads");

  await connectKit(page);
  await capture("calibration-ready");
  await getButton(page, "Calibrate").click();
  await capture("calibration-listening");
  await followClick(page, { offsetMs: 200, jitterMs: 150 });
  await getButton(page, "Try again").waitFor({ timeout: CALIBRATION_TIMEOUT_MS });
  await capture("calibration-scattered");
  await followClick(page, { offsetMs: 42, jitterMs: 8 });
  await getButton(page, "Try again").click();
  await getButton(page, "Save").waitFor({ timeout: CALIBRATION_TIMEOUT_MS });
  await capture("calibration-measured");
});

scene("Saved kits", async ({ page, capture }) => {
  await launchAsGuest(page);
  await openScreen(page, "SavedKits");
  await capture("saved-kits-empty");
  await connectKit(page, { name: LONG_NAME, transport: "bluetooth" });
  await connectKit(page);
  await capture("saved-kits");
  await getButton(page, "Edit TD-17").click();
  await capture("kit-editor");
  await getButton(page, /^Floor tom/).click();
  await capture("kit-editor-voice");
});

scene("Kit notices in the Player", async ({ page, capture }) => {
  await launchAsGuest(page);
  await connectKit(page);
  await openPlayer(page, "pulse-01");
  await sendNote(page, 60);
  await capture("kit-stray-notice");
  await getButton(page, /stray hit/).click();
  await capture("kit-stray-assignment");
  await page.getByRole("dialog").getByRole("button", { name: "Crash" }).click();

  await setKitPerformance(page, { jitterMs: 20 });
  await startRun(page);
  await page.getByText(/^Bar [2-4] of/).waitFor();
  await unplugKit(page);
  await capture("kit-disconnected");
});
