import { json } from "node:stream/consumers";

import type { Page } from "@playwright/test";

import { FIRST_LESSON } from "@/content/catalog";
import { createTestRun } from "@test/records";

import { createEmail, getCodeField, launchSignedIn, signIn, submitEmail } from "./support/account";
import {
  confirmAction,
  getButton,
  launchApp,
  launchAsGuest,
  openTab,
  restartApp,
} from "./support/app";
import { expect, test } from "./support/fixtures";
import { saveRun } from "./support/history";
import { closeIntroduction, playOnPads } from "./support/player";

/** Opens the only practice day in the Progress calendar, and returns its sheet. */
async function openPracticeDay(page: Page) {
  await getButton(page, /^\w+day \d+ \w+, \d+ sec$/).click();
  return page.getByRole("dialog");
}

test("acceptance 9: a session played offline shows at once, and then as synced on a second device", async ({
  page,
  secondPage,
}) => {
  const email = await launchSignedIn(page);
  await launchSignedIn(secondPage, email);
  await openTab(secondPage, "Progress");
  await openTab(page, "Progress");
  await getButton(page, "Start lesson 1").click();
  await closeIntroduction(page);
  // The preview downloads the drum samples, which a phone has in its bundle.
  await expect(getButton(page, "Start")).toBeEnabled();

  await page.context().setOffline(true);
  await playOnPads(page, { omittedRatio: 0.2 });
  await getButton(page, "Back").click();
  const day = await openPracticeDay(page);
  await expect(day).toContainText("80%");
  await expect(day).toContainText("Pending");
  await expect(getButton(secondPage, "Start lesson 1")).toBeVisible();

  await page.context().setOffline(false);
  await expect(day).toContainText("Synced");
  const secondDay = await openPracticeDay(secondPage);
  await expect(secondDay).toContainText(FIRST_LESSON.title);
  await expect(secondDay).toContainText("80%");
  await expect(secondDay).toContainText("Synced");
});

test("a wrong code can be corrected", async ({ page }) => {
  await launchApp(page);
  await getButton(page, "Sign in with email").click();
  const code = await submitEmail(page, ` ${createEmail().toUpperCase()} `);

  await getCodeField(page).fill(code === "000000" ? "111111" : "000000");
  await expect(page.getByRole("alert")).toContainText("That code isn’t right");
  await getCodeField(page).pressSequentially(code);

  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
});

test("a sign-in survives a restart", async ({ page }) => {
  const email = await launchSignedIn(page);

  await restartApp(page);
  await getButton(page, "Settings").click();

  await expect(page.getByText(email)).toBeVisible();
  await expect(page.getByText("All synced")).toBeVisible();
});

test("the downloaded data holds a session played as a guest", async ({ page }) => {
  const run = createTestRun();
  await launchAsGuest(page);
  await saveRun(page, run);
  await getButton(page, "Settings").click();
  await getButton(page, "Sign in").click();
  const email = await signIn(page);
  await expect(page.getByText("All synced")).toBeVisible();

  const download = page.waitForEvent("download");
  await getButton(page, /^Download my data/).click();

  expect(await json(await (await download).createReadStream())).toMatchObject({
    user: { email },
    sessions: [run.session],
  });
});

test("deleting the account sends its other device to sign-in", async ({ page, secondPage }) => {
  const email = await launchSignedIn(page);
  await launchSignedIn(secondPage, email);

  await getButton(page, "Settings").click();
  await confirmAction(page, "Delete account");

  await expect(page.getByText("Playing as a guest")).toBeVisible();
  await expect(secondPage.getByRole("heading", { name: "Sign in again" })).toBeVisible();
});
