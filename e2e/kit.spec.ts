import type { Page } from "@playwright/test";

import { getLesson } from "@/content/catalog";

import { getButton, launchAsGuest, restartApp } from "./support/app";
import { expect, test } from "./support/fixtures";
import {
  CALIBRATION_TIMEOUT_MS,
  connectKit,
  followClick,
  hitDrum,
  plugInKit,
  sendNote,
  setKitPerformance,
  unplugKit,
} from "./support/kit";
import { openPlayer, setPadPerformance, startRun, waitForResults } from "./support/player";

const LESSON_ID = "pulse-01";
const BAR_MS = 3000;

async function unplugMidLesson(page: Page) {
  await launchAsGuest(page);
  await connectKit(page);
  await openPlayer(page, LESSON_ID);
  await setKitPerformance(page, {});
  await startRun(page);
  await page.getByText(/^Bar [2-4] of/).waitFor();
  await unplugKit(page);
}

async function expectEveryNotePerfect(page: Page) {
  await waitForResults(page);
  const noteCount = getLesson(LESSON_ID).notes.length;
  await expect(
    page.getByRole("group", { name: `Perfect: ${noteCount}`, exact: true }),
  ).toBeVisible();
  await expect(page.getByRole("heading", { name: "Accuracy 100%" })).toBeVisible();
}

test("acceptance 11: unplugging the kit mid-lesson pauses playback and shows the banner", async ({
  page,
}) => {
  await unplugMidLesson(page);

  await expect(page.getByText("TD-17 disconnected")).toBeVisible();
  await expect(getButton(page, "Reconnect")).toBeVisible();
  await expect(getButton(page, "Use pads")).toBeVisible();
  const position = page.getByText(/^Bar \d of/);
  const pausedPosition = await position.innerText();
  await page.waitForTimeout(BAR_MS);
  await expect(position).toHaveText(pausedPosition);
});

test("acceptance 11: after Reconnect, the run finishes on the kit with its earlier bars kept", async ({
  page,
}) => {
  await unplugMidLesson(page);

  await getButton(page, "Reconnect").click();
  await expect(page.getByText("Looking for TD-17…")).toBeVisible();
  await plugInKit(page);

  await expectEveryNotePerfect(page);
});

test("acceptance 11: after Use pads, the run finishes on the pads with its earlier bars kept", async ({
  page,
}) => {
  await unplugMidLesson(page);

  await setPadPerformance(page, {});
  await getButton(page, "Use pads").click();

  await expectEveryNotePerfect(page);
});

test("a kit is picked, checked and calibrated, and reconnects calibrated after a restart", async ({
  page,
}) => {
  await launchAsGuest(page);
  await getButton(page, /No kit · Connect/).click();
  await plugInKit(page);
  await getButton(page, /^TD-17/).click();
  await expect(page.getByText("Play your kick")).toBeVisible();
  await hitDrum(page, "kick");
  await expect(page.getByText("Heard note 36 · matches")).toBeVisible();
  await getButton(page, "Skip ahead").click();
  await followClick(page, { offsetMs: 120 });
  await getButton(page, "Calibrate").click();
  await getButton(page, "Save").click({ timeout: CALIBRATION_TIMEOUT_MS });
  await expect(getButton(page, "Connected · TD-17")).toBeVisible();

  await restartApp(page);
  await plugInKit(page);

  await getButton(page, "Connected · TD-17").click();
  await getButton(page, "Check drums").click();
  await getButton(page, "Skip ahead").click();
  await expect(page.getByText("Calibrated: 120 ms")).toBeVisible();
});

test("a stray pad is assigned from the Player in one step", async ({ page }) => {
  await launchAsGuest(page);
  await connectKit(page);
  await openPlayer(page, LESSON_ID);
  await sendNote(page, 60);

  await getButton(page, /1 stray hit/).click();
  await page.getByRole("dialog").getByRole("button", { name: "Snare" }).click();
  await sendNote(page, 60);

  await expect(page.getByText(/stray hit/)).toBeHidden();
});
