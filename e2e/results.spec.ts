import type { Page } from "@playwright/test";

import { getButton, launchAsGuest, openTab } from "./support/app";
import { expect, test } from "./support/fixtures";
import { connectKit } from "./support/kit";
import { closeIntroduction, openPlayer, playOnKit, playOnPads, setTempo } from "./support/player";

async function openFirstLesson(page: Page) {
  await launchAsGuest(page);
  await openTab(page, "Courses");
  await expect(getButton(page, /^Lesson 2, .*, locked/)).toBeVisible();
  await getButton(page, /^Lesson 1, .*, unlocked/).click();
  await closeIntroduction(page);
}

test("acceptance 4: 80% at full tempo earns one star and unlocks the next lesson", async ({
  page,
}) => {
  await openFirstLesson(page);

  await playOnPads(page, { omittedRatio: 0.2 });

  await expect(page.getByRole("heading", { name: "Accuracy 80%" })).toBeVisible();
  await expect(getButton(page, "Next lesson")).toBeEnabled();
  await getButton(page, "Back").click();
  await expect(getButton(page, /^Lesson 1, .*, passed, 1 of 3 stars/)).toBeVisible();
  await expect(getButton(page, /^Lesson 2, .*, unlocked/)).toBeVisible();
});

test("acceptance 5: 80% at 60% tempo does not pass the lesson", async ({ page }) => {
  await openFirstLesson(page);
  await setTempo(page, 60);

  await playOnPads(page, { omittedRatio: 0.2 });

  await expect(page.getByRole("heading", { name: "Accuracy 80%" })).toBeVisible();
  await expect(page.getByText("You played at 60% tempo")).toBeVisible();
  await expect(getButton(page, "Next lesson")).toBeDisabled();
  await getButton(page, "Back").click();
  await expect(getButton(page, /^Lesson 1, .*, unlocked/)).toBeVisible();
  await expect(getButton(page, /^Lesson 2, .*, locked/)).toBeVisible();
});

test("one tap on Fix next starts a slower loop of the rushed bar", async ({ page }) => {
  await launchAsGuest(page);
  await connectKit(page);
  await openPlayer(page, "pulse-04", { profile: "standard" });
  await playOnKit(page, { offsetMsByBar: { 6: -50 } });

  await getButton(page, "Drill bar 6 at 70%").click();

  await expect(getButton(page, "Pause")).toBeVisible();
  await expect(page.getByText(/Bar 6.*56 BPM/)).toBeVisible();
});
