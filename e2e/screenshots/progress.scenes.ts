import type { Page } from "@playwright/test";

import { shiftDate } from "@/domain/progress/dates";
import { createTestRun } from "@test/records";

import { launchSignedIn } from "../support/account";
import { getButton, launchAsGuest, openTab } from "../support/app";
import { expect } from "../support/fixtures";
import { addSampleHistory, saveRun } from "../support/history";
import { scene } from "./scene";

/** Returns `dailyMinutes` with one practice day in each week. */
function spreadOverWeeks(weeklyMinutes: number[]): number[] {
  return weeklyMinutes.flatMap((minutes) => [0, 0, 0, 0, 0, 0, minutes]);
}

function readLocalDate(page: Page) {
  return page.evaluate(() => new Date().toLocaleDateString("en-CA"));
}

async function saveRunToday(page: Page, overrides: Parameters<typeof createTestRun>[0] = {}) {
  const localDate = await readLocalDate(page);
  await saveRun(
    page,
    createTestRun({ localDate, startedAt: new Date().toISOString(), ...overrides }),
  );
}

async function openLastDay(page: Page) {
  await getButton(page, /^\w+day \d+ \w+, /)
    .last()
    .click();
}

scene("first use of Progress", async ({ page, capture }) => {
  await launchAsGuest(page);
  await openTab(page, "Progress");
  await capture("progress-empty");
  await saveRunToday(page);
  await capture("progress-one-session");
  const localDate = shiftDate(await readLocalDate(page), { weeks: -1 });
  await saveRun(page, createTestRun({ localDate, accuracy: 0 }));
  await capture("progress-two-sessions");
});

scene("Progress after ten weeks", async ({ page, capture }) => {
  await launchAsGuest(page);
  await addSampleHistory(page, { passedLessonCount: 11 });
  await page.getByText("Tighten your kick").scrollIntoViewIfNeeded();
  await capture("home-streak");
  await openTab(page, "Progress");
  await capture("progress-filled");
  await page.getByRole("radio", { name: "Easy" }).click();
  await capture("progress-filtered");
  await page.getByRole("img", { name: /^Week of .* min$/ }).scrollIntoViewIfNeeded();
  await capture("progress-calendar");
});

scene("Progress with weeks of no practice", async ({ page, capture }) => {
  await launchAsGuest(page);
  await openTab(page, "Progress");
  await addSampleHistory(page, { dailyMinutes: spreadOverWeeks([20, ...Array(14).fill(0)]) });
  await capture("progress-long-break");
  await addSampleHistory(page, {
    dailyMinutes: spreadOverWeeks([12, 20, 16, 0, 0, 9, 0, 25, 31, 0]),
  });
  await capture("progress-gaps");
});

scene("a day's sessions in each sync state", async ({ page, context, capture }) => {
  await launchSignedIn(page);
  await addSampleHistory(page, { dailyMinutes: [6], passedLessonCount: 0 });
  await saveRunToday(page, { bpm: 9000 });
  await openTab(page, "Progress");
  await openLastDay(page);
  await expect(page.getByText("Not synced")).toBeVisible();
  await context.setOffline(true);
  await saveRunToday(page, {
    lessonTitle: "Half-time shuffle with ghosts and a ride",
    accuracy: 96,
  });
  await capture("progress-day");
});
