import type { Page } from "@playwright/test";

import { getLesson } from "@/content/catalog";
import type { Lesson } from "@/domain/lesson/types";
import type { RunResult } from "@/domain/run/result";
import { playPattern, playPerformance } from "@test/simulatedRun";

import { getButton, grantPro, launchAsGuest, openScreen } from "../support/app";
import { addSampleHistory } from "../support/history";
import { connectKit } from "../support/kit";
import { openPlayer, playOnKit } from "../support/player";
import { scene } from "./scene";

/** The duration of the stars' entrance. */
const ENTRANCE_MS = 1200;

async function openResults(page: Page, lesson: Lesson, result: RunResult) {
  await openScreen(page, "Results", { lesson, result });
  await page.waitForTimeout(ENTRANCE_MS);
}

scene("a passed run", async ({ page, capture }) => {
  await launchAsGuest(page);
  await connectKit(page);
  await openPlayer(page, "pulse-05", { profile: "standard" });
  await playOnKit(page, {
    jitterMs: 12,
    offsetMsByVoice: { kick: -34, snare: 12 },
    omittedRatio: 0.03,
  });
  await page.waitForTimeout(ENTRANCE_MS);
  await capture("results-passed");

  await getButton(page, "Hear my take").scrollIntoViewIfNeeded();
  await capture("results-review");
});

scene("a finished course", async ({ page, capture }) => {
  await launchAsGuest(page);
  await grantPro(page);
  await addSampleHistory(page, { passedLessonCount: 12 });
  const lesson = getLesson("pulse-12");
  await openResults(page, lesson, playPerformance(lesson, { jitterMs: 14 }));
  await capture("results-course-finished");
});

scene("runs that did not pass", async ({ page, capture }) => {
  await launchAsGuest(page);

  const ghostLesson = getLesson("kick-11");
  const loopResult = playPerformance(
    ghostLesson,
    { jitterMs: 21 },
    {
      options: { loop: { firstBar: 3, lastBar: 4 }, isSpeedBuilderOn: true, tempoPct: 70 },
      durationMs: 100_000,
    },
  );
  await openResults(page, ghostLesson, { ...loopResult, strayCount: 3, falseTriggerCount: 5 });
  await capture("results-speed-builder");
  await page.getByRole("radiogroup").scrollIntoViewIfNeeded();
  await capture("results-repetitions");
  await getButton(page, "Back").click();

  const piece = { ...getLesson("fills-12"), title: "A very long name for a sixteen-bar piece" };
  await openResults(page, piece, playPerformance(piece, { jitterMs: 14, offsetMs: 200 }));
  await capture("results-latency");
  await getButton(page, "Back").click();

  const firstLesson = getLesson("pulse-01");
  await openResults(page, firstLesson, playPattern(firstLesson, { hits: [] }));
  await capture("results-no-input");
});
