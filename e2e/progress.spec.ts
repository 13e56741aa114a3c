import type { Page } from "@playwright/test";

import { FIRST_LESSON } from "@/content/catalog";

import { launchSignedIn } from "./support/account";
import { getButton, launchAsGuest, openTab, restartApp } from "./support/app";
import { expect, test } from "./support/fixtures";
import { addSampleHistory } from "./support/history";
import { closeIntroduction, playOnPads } from "./support/player";

async function startFirstLesson(page: Page) {
  await openTab(page, "Progress");
  await expect(page.getByRole("heading", { name: "Your progress starts here" })).toBeVisible();
  await getButton(page, "Start lesson 1").click();
}

for (const [owner, launch] of Object.entries({
  "a guest": launchAsGuest,
  "a new account": launchSignedIn,
})) {
  test(`acceptance 12: Progress shows ${owner} the empty state with Start lesson 1`, async ({
    page,
  }) => {
    await launch(page);
    await startFirstLesson(page);
    await expect(page.getByRole("dialog")).toContainText(FIRST_LESSON.introduction.idea);
  });
}

test("a finished run appears in Progress, with its session", async ({ page }) => {
  await launchAsGuest(page);
  await startFirstLesson(page);
  await closeIntroduction(page);
  await playOnPads(page, { omittedRatio: 0.2 });
  await getButton(page, "Back").click();

  await getButton(page, /^\w+day \d+ \w+, \d+ sec$/).click();
  const sheet = page.getByRole("dialog");
  await expect(sheet).toContainText(FIRST_LESSON.title);
  await expect(sheet).toContainText("80 BPM · Easy");
  await expect(sheet).toContainText("80%");
});

test("streaks survive a restart", async ({ page }) => {
  await launchAsGuest(page);
  await addSampleHistory(page, { dailyMinutes: [6, 6, 6, 0, 6, 6] });
  await restartApp(page);
  await openTab(page, "Progress");
  await expect(page.getByLabel("Current streak: 2 days")).toBeVisible();
  await expect(page.getByLabel("Longest: 3 days")).toBeVisible();
});
