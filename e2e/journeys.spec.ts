import { createEmail, launchSignedIn, signIn } from "./support/account";
import {
  confirmAction,
  getButton,
  launchAsGuest,
  openTab,
  restartApp,
  setStoreBehavior,
} from "./support/app";
import { buyYearlyPlan, expirePro } from "./support/billing";
import { getCell, getGrooveCard, saveNewGroove } from "./support/compose";
import { expect, test } from "./support/fixtures";
import {
  CALIBRATION_TIMEOUT_MS,
  followClick,
  hitDrum,
  plugInKit,
  setKitPerformance,
  unplugKit,
} from "./support/kit";
import { closeIntroduction, playOnPads, startRun, waitForResults } from "./support/player";

test("a learner with a kit connects it, reconnects it mid-run, and drills the rushed bar", async ({
  page,
}) => {
  await launchAsGuest(page);
  await getButton(page, "Play lesson").click();
  await closeIntroduction(page);
  await getButton(page, "Pads. Connect a kit").click();
  await plugInKit(page);
  await getButton(page, /^TD-17 USB/).click();
  await expect(page.getByText("Play your kick")).toBeVisible();
  await hitDrum(page, "kick");
  await getButton(page, "Skip ahead").click();
  await getButton(page, "Not now").click();
  await getButton(page, /^Calibrate your kit/).click();
  await followClick(page, { offsetMs: 40 });
  await getButton(page, "Calibrate").click();
  await getButton(page, "Save").click({ timeout: CALIBRATION_TIMEOUT_MS });
  await followClick(page, null);

  await setKitPerformance(page, { offsetMsByBar: { 6: -70 } });
  await startRun(page);
  await page.getByText(/^Bar [2-4] of 8 ·/).waitFor();
  await getButton(page, "Pause").click();
  await unplugKit(page);
  await page.setViewportSize({ width: 844, height: 390 });
  await getButton(page, "Reconnect").click();
  await plugInKit(page);
  await waitForResults(page);
  await expect(page.getByRole("heading", { name: "Bar 6 is 70 ms early" })).toBeVisible();

  await setKitPerformance(page, {});
  await getButton(page, "Drill bar 6 at 70%").click();
  await page.getByRole("img", { name: "Pass 1: 100%" }).waitFor();
  await setKitPerformance(page, null);
  await getButton(page, "Stop and see results").click();
  await expect(page.getByRole("heading", { name: "Accuracy 100%" })).toBeVisible();

  await getButton(page, "Next lesson").click();
  await closeIntroduction(page);
  await getButton(page, "Close lesson").click();
  await expect(page.getByRole("heading", { name: "Add Your Foot" })).toBeVisible();
});

test("a learner without a kit calibrates the pads, passes, and keeps the pass in a new account", async ({
  page,
}) => {
  await launchAsGuest(page);
  await getButton(page, "Play lesson").click();
  await closeIntroduction(page);
  await playOnPads(page, { offsetMs: 200 });

  await getButton(page, "Calibrate now").click();
  await followClick(page, { offsetMs: 200 });
  await getButton(page, "Calibrate").click();
  await getButton(page, "Save").click({ timeout: CALIBRATION_TIMEOUT_MS });
  await followClick(page, null);
  // The scripted drummer follows the cursor, which the calibration now delays.
  await setKitPerformance(page, {});
  await getButton(page, "Play it again").click();
  await getButton(page, "Pause").waitFor();
  await waitForResults(page);
  await expect(page.getByText("Passed on Easy · new best")).toBeVisible();

  await getButton(page, "Back").click();
  await getButton(page, "Settings").click();
  await getButton(page, "Sign in").click();
  await signIn(page);
  await expect(page.getByText("All synced")).toBeVisible();
  await restartApp(page);
  await expect(page.getByRole("heading", { name: "Add Your Foot" })).toBeVisible();
  await expect(getButton(page, /^Pads/)).toBeVisible();
});

test("a composer signs in, writes and practises a groove, and finds it only in that account", async ({
  page,
}) => {
  const email = createEmail();
  await launchAsGuest(page);
  await openTab(page, "Compose");
  await signIn(page, ` ${email.toUpperCase()} `);
  await getCell(page, "Kick, bar 1, count 1").click();
  await getCell(page, "Snare, bar 1, count 2").click();
  await getButton(page, "Play").click();
  await getButton(page, "Practise").click();
  await playOnPads(page);
  await getButton(page, "Done").click();
  await saveNewGroove(page, "  my   FIRST beat ");

  async function openGroovesAs(address: string) {
    await openTab(page, "Home");
    await getButton(page, "Settings").click();
    await confirmAction(page, "Sign out");
    await getButton(page, "Back").click();
    await getButton(page, /^My Grooves/).click();
    await signIn(page, address);
  }

  await openGroovesAs(createEmail());
  await expect(page.getByText("No grooves yet")).toBeVisible();
  await getButton(page, "Back").click();

  await openGroovesAs(email);
  await expect(getGrooveCard(page, "my FIRST beat")).toContainText(/Best 100%.*Synced/);
});

test("a subscriber buys Pro, plays a Pro lesson on Expert, and keeps its stars after a lapse", async ({
  page,
}) => {
  await launchSignedIn(page);
  await openTab(page, "Courses");
  await getButton(page, /^Course 2/).click();
  await getButton(page, /^Lesson 1, Four on the Floor/).click();
  await setStoreBehavior(page, "cancel");
  await getButton(page, /^Buy yearly/).click();
  await expect(page.getByText("Purchase cancelled")).toBeVisible();
  await setStoreBehavior(page, "succeed");
  await buyYearlyPlan(page);

  await closeIntroduction(page);
  await page.getByRole("radio", { name: "Expert" }).click();
  await playOnPads(page);
  await expect(page.getByText("Passed on Expert · new best")).toBeVisible();

  await getButton(page, "Back").click();
  await openTab(page, "Home");
  await getButton(page, "Settings").click();
  await getButton(page, /^Manage subscription/).click();
  await expirePro(page);
  await expect(page.getByText("Pro has ended")).toBeVisible();

  await restartApp(page);
  await openTab(page, "Courses");
  await getButton(page, /^Course 2/).click();
  await getButton(page, /Four on the Floor, passed, 3 of 3 stars, needs Pro/).click();
  await buyYearlyPlan(page);
  await expect(getButton(page, "Start")).toBeVisible();
});
