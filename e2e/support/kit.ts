import type { Page } from "@playwright/test";

import type { DrumVoice } from "@/domain/lesson/voices";
import type { KitIdentity } from "@/domain/midi/types";
import type { Performance } from "@dev/midi/performance";
import type { ClickResponse } from "@dev/midi/scriptedDrummer";

/** A calibration lasts 20 clicks at 80 BPM. */
export const CALIBRATION_TIMEOUT_MS = 60_000;

/** Lists the scripted kit, by default a TD-17 on USB, without connecting to it. */
export async function plugInKit(page: Page, identity: Partial<KitIdentity> = {}) {
  await page.evaluate((kit) => window.stickwiseDev.scriptedKit.plugIn(kit), identity);
}

/** Connects the scripted kit without going through Kit Connect. */
export async function connectKit(page: Page, identity: Partial<KitIdentity> = {}) {
  await page.evaluate((kit) => window.stickwiseDev.scriptedKit.connect(kit), identity);
}

export async function unplugKit(page: Page) {
  await page.evaluate(() => window.stickwiseDev.scriptedKit.unplug());
}

/** The connected kit plays every run from now on as `performance` says. Null stops it. */
export async function setKitPerformance(page: Page, performance: Performance | null) {
  await page.evaluate(
    (value) => window.stickwiseDev.scriptedKit.setPerformance(value),
    performance,
  );
}

export async function hitDrum(page: Page, voice: DrumVoice) {
  await page.evaluate((value) => window.stickwiseDev.scriptedKit.hitDrum(value), voice);
}

export async function sendNote(page: Page, note: number) {
  await page.evaluate((value) => window.stickwiseDev.scriptedKit.sendNote(value), note);
}

/** The connected kit hits its snare after every click from now on. */
export async function followClick(page: Page, response: ClickResponse | null) {
  await page.evaluate((value) => window.stickwiseDev.scriptedKit.setClickResponse(value), response);
}
