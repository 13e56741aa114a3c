import { createTestRun } from "@test/records";

import { getButton, grantPro, launchAsGuest, openTab, restartApp } from "./support/app";
import { expect, test } from "./support/fixtures";
import { saveRun } from "./support/history";
import { closeIntroduction, playOnPads } from "./support/player";

test.beforeEach(({ page }) => launchAsGuest(page));

test("a guest who passes a lesson offline still has the next one open after a restart", async ({
  page,
  context,
}) => {
  await getButton(page, "Play lesson").click();
  await getButton(page, "Listen to the lesson").click();
  // The preview fetches the drum samples that a phone has in its bundle.
  await expect(getButton(page, "Stop listening")).toBeVisible();
  await context.setOffline(true);
  await closeIntroduction(page);
  await playOnPads(page);
  await expect(getButton(page, "Next lesson")).toBeEnabled();

  await context.setOffline(false);
  await restartApp(page);

  await expect(page.getByRole("heading", { name: "Add Your Foot" })).toBeVisible();
  await openTab(page, "Courses");
  await expect(getButton(page, "Lesson 2, Add Your Foot, unlocked")).toBeVisible();
});

test("a locked lesson says what opens it, shows its staff and can be heard", async ({ page }) => {
  await openTab(page, "Courses");

  await getButton(page, "Lesson 3, Hands Together, locked").click();
  await getButton(page, "Listen to the lesson").click();

  await expect(page.getByText("Score 70% at full tempo on “Add Your Foot”.")).toBeVisible();
  await expect(page.getByRole("img", { name: /^Bar \d/ })).toHaveCount(8);
  await expect(getButton(page, "Stop listening")).toBeVisible();
});

test("the introduction follows the music bar by bar", async ({ page }) => {
  await getButton(page, "Play lesson").click();

  await getButton(page, "Listen to the lesson").click();

  await expect(page.getByRole("dialog").getByText("Bar 2", { exact: true })).toBeVisible();
});

test("Courses opens at the course in progress", async ({ page }) => {
  await grantPro(page);
  await saveRun(page, createTestRun({ lessonId: "bossa-01" }));

  await openTab(page, "Courses");

  await expect(getButton(page, "Lesson 2, Add the Hi-Hat, unlocked")).toBeInViewport();
});

test("expanding a course at the bottom of the screen brings its lessons into view", async ({
  page,
}) => {
  await openTab(page, "Courses");
  await page.getByRole("button", { expanded: true }).click();

  await getButton(page, /^Course 8,/).click();

  await expect(getButton(page, "Lesson 4, Around the Kit, needs Pro")).toBeInViewport();
});

test("a lesson preview scrolls to the bar being heard", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openTab(page, "Courses");
  await getButton(page, /^Lesson 5, /).click();
  const laterBar = page.getByRole("img", { name: /^Bar 5/ });
  await expect(laterBar).not.toBeInViewport();

  await getButton(page, "Listen to the lesson").click();

  await expect(laterBar).toBeInViewport({ ratio: 0.9 });
});
