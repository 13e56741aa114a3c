import type { Locator, Page } from "@playwright/test";

import { getButton, launchAsGuest } from "./support/app";
import { expect, test } from "./support/fixtures";
import { connectKit, setKitPerformance } from "./support/kit";
import {
  closeIntroduction,
  openPlayer,
  setPadPerformance,
  setTempo,
  startRun,
  waitForResults,
} from "./support/player";

const SPEED_BUILDER_TIMEOUT_MS = 60_000;

/** A started sound is identified by the duration of its sample; see assets/samples/README.md. */
const SAMPLES_BY_DURATION_MS: Record<number, string> = { 280: "kick", 400: "snare", 3000: "crash" };

type StartedSound = { sample: string | undefined; startSec: number };

/** Returns a list that receives every sound that the page's audio graph starts from now on. */
async function recordSounds(page: Page): Promise<StartedSound[]> {
  const sounds: StartedSound[] = [];
  await page.exposeFunction("reportSound", (durationSec: number, startSec: number) => {
    sounds.push({ sample: SAMPLES_BY_DURATION_MS[Math.round(durationSec * 1000)], startSec });
  });
  await page.evaluate(() => {
    const { start } = AudioBufferSourceNode.prototype;
    AudioBufferSourceNode.prototype.start = function (startSec) {
      Reflect.get(window, "reportSound")(this.buffer?.duration, startSec);
      start.call(this, startSec);
    };
  });
  return sounds;
}

async function getCenter(locator: Locator) {
  await locator.hover();
  return locator.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
}

function getLoopBar(page: Page, bar: number) {
  return page.getByRole("checkbox", { name: `Loop bar ${bar}`, exact: true });
}

test.beforeEach(({ page }) => launchAsGuest(page));

test("acceptance 1: a guest without a kit gets pads, graded taps and counts on Results", async ({
  page,
}) => {
  await getButton(page, "Play lesson").click();
  await closeIntroduction(page);
  await expect(getButton(page, "Snare pad")).toBeVisible();

  await setPadPerformance(page, { offsetMsByBar: { 2: 90 }, omittedBars: [4] });
  await startRun(page);
  await expect(page.getByLabel(/^Bar \d: Snare perfect/).first()).toBeVisible();

  await waitForResults(page);
  for (const count of ["Perfect: 23", "Early: 0", "Late: 4", "Missed: 3", "Extra: 0"]) {
    await expect(page.getByRole("group", { name: count, exact: true })).toBeVisible();
  }
});

test("acceptance 2: on Standard, a snare 20 ms after its note is perfect and 60 ms after is late", async ({
  page,
}) => {
  await connectKit(page);
  await openPlayer(page, "pulse-01");
  await page.getByRole("radio", { name: "Standard" }).click();
  await getLoopBar(page, 1).click();

  await setKitPerformance(page, { offsetMs: 20 });
  await startRun(page);
  await expect(page.getByLabel(/^Bar 1: Snare perfect/).first()).toBeVisible();

  await setKitPerformance(page, { offsetMs: 60 });
  await expect(page.getByLabel(/^Bar 1: Snare late/).first()).toBeVisible();
  await expect(page.getByText("Late 60 ms")).toBeVisible();
});

test("acceptance 3: kick and crash on one tick are both perfect, and guide drums sound both", async ({
  page,
}) => {
  await connectKit(page);
  await openPlayer(page, "pulse-11");
  await page.getByRole("switch", { name: "Guide drums" }).click();
  await getLoopBar(page, 1).click();
  const sounds = await recordSounds(page);

  await setKitPerformance(page, {});
  await startRun(page);

  await expect(page.getByLabel(/^Bar 1: Kick perfect, Crash perfect/).first()).toBeVisible();
  await expect(() => {
    const crash = sounds.findLast((sound) => sound.sample === "crash");
    expect(sounds).toContainEqual({ sample: "kick", startSec: crash?.startSec });
  }).toPass();
});

test("acceptance 6: Speed Builder goes from 60% to 65% after two good passes", async ({ page }) => {
  await openPlayer(page, "pulse-01");
  await getLoopBar(page, 1).click();
  await page.getByRole("switch", { name: "Speed Builder" }).click();
  await setTempo(page, 60);

  await setPadPerformance(page, {});
  await startRun(page);

  await expect(page.getByText(/^60% · \d of 2 passes/)).toBeVisible();
  await expect(page.getByText(/^65% · \d of 2 passes/)).toBeVisible({
    timeout: SPEED_BUILDER_TIMEOUT_MS,
  });
  await expect(page.getByLabel("Pass 2: 100%")).toBeVisible();
  await expect(page.getByText("52 BPM")).toBeVisible();
});

test("dragging across the bar strip selects a loop", async ({ page }) => {
  await openPlayer(page, "pulse-01");
  await getLoopBar(page, 5).dragTo(getLoopBar(page, 3), { steps: 20 });
  await expect(page.getByText("Repeats bars 3–5")).toBeVisible();
});

test("a mouse plays a pad", async ({ page }) => {
  await openPlayer(page, "pulse-01");
  const sounds = await recordSounds(page);
  await startRun(page);
  await expect(getButton(page, "Pause")).toBeVisible();

  await getButton(page, "Snare pad").click();

  await expect.poll(() => sounds.flatMap(({ sample }) => sample ?? [])).toEqual(["snare"]);
});

test("two fingers play two pads at once", async ({ page }) => {
  await openPlayer(page, "pulse-02");
  const sounds = await recordSounds(page);
  await startRun(page);
  await expect(getButton(page, "Pause")).toBeVisible();

  const touchPoints = [
    await getCenter(getButton(page, "Snare pad")),
    await getCenter(getButton(page, "Kick pad")),
  ];
  const devTools = await page.context().newCDPSession(page);
  await devTools.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints });

  await expect
    .poll(() => sounds.flatMap(({ sample }) => sample ?? []).sort())
    .toEqual(["kick", "snare"]);
});
