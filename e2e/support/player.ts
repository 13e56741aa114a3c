import { expect, type Page } from "@playwright/test";

import { getLesson } from "@/content/catalog";
import { type DrumVoice, VOICE_LABELS } from "@/domain/lesson/voices";
import type { Drill } from "@/domain/run/drill";
import type { Performance } from "@dev/midi/performance";

import { getButton, openScreen } from "./app";
import { setKitPerformance } from "./kit";

const RUN_TIMEOUT_MS = 120_000;

declare global {
  interface Window {
    tapPad(voice: DrumVoice, timestampMs: number): void;
  }
}

/** Closes the introduction that the first opening of a lesson shows. */
export async function closeIntroduction(page: Page) {
  await getButton(page, "Got it").click();
}

/** Opens a lesson for the first time, whether or not it is locked, up to its Start button. */
export async function openPlayer(page: Page, lessonId: string, drill?: Drill) {
  await openScreen(page, "Player", { lesson: getLesson(lessonId), drill });
  await closeIntroduction(page);
}

/** Defines `window.tapPad`, whose touch carries its own timestamp, as a touch screen's does. */
async function installTapPad(page: Page) {
  await page.evaluate((voiceLabels) => {
    window.tapPad = (voice, timestampMs) => {
      const target = document.querySelector(`[aria-label="${voiceLabels[voice]} pad"]`);
      if (!target) return;
      const { x, y, width, height } = target.getBoundingClientRect();
      const identifier = Object.keys(voiceLabels).indexOf(voice);
      const touch = new Touch({ identifier, target, pageX: x + width / 2, pageY: y + height / 2 });
      for (const [type, touches] of Object.entries({ touchstart: [touch], touchend: [] })) {
        const event = new TouchEvent(type, { bubbles: true, touches, changedTouches: [touch] });
        target.dispatchEvent(Object.defineProperty(event, "timeStamp", { value: timestampMs }));
      }
    };
  }, VOICE_LABELS);
}

/** Taps the pads in every run from now on. Exact timestamps keep grades stable on a busy machine. */
export async function setPadPerformance(page: Page, performance: Performance) {
  await installTapPad(page);
  await page.evaluate(() =>
    window.stickwiseDev.scriptedKit.setStrokeOutput(({ voice, timeMs }) =>
      window.tapPad(voice, timeMs),
    ),
  );
  await setKitPerformance(page, performance);
}

export async function startRun(page: Page) {
  await getButton(page, "Start").click();
}

export async function waitForResults(page: Page) {
  await expect(getButton(page, "Retry")).toBeVisible({ timeout: RUN_TIMEOUT_MS });
}

/** Plays the open lesson on the pads, from Start to Results. */
export async function playOnPads(page: Page, performance: Performance = {}) {
  await setPadPerformance(page, performance);
  await startRun(page);
  await waitForResults(page);
}

/** Plays the open lesson on the connected kit, from Start to Results. */
export async function playOnKit(page: Page, performance: Performance = {}) {
  await page.evaluate(() => window.stickwiseDev.scriptedKit.setStrokeOutput(null));
  await setKitPerformance(page, performance);
  await startRun(page);
  await waitForResults(page);
}

/** Taps the tempo slider at `tempoPct`, which is the starting tempo when Speed Builder is on. */
export async function setTempo(page: Page, tempoPct: number) {
  const slider = page.getByRole("slider", { name: "tempo" });
  const position = await slider.evaluate((element, value) => {
    const min = Number(element.ariaValueMin);
    const max = Number(element.ariaValueMax);
    return { x: (element.clientWidth * (value - min)) / (max - min), y: element.clientHeight / 2 };
  }, tempoPct);
  await slider.click({ position });
  await expect(slider).toHaveAttribute("aria-valuenow", String(tempoPct));
}
