import { launchSignedIn, signIn } from "./support/account";
import {
  confirmAction,
  getButton,
  launchAsGuest,
  openScreen,
  openTab,
  restartApp,
} from "./support/app";
import { buyYearlyPlan, expirePro } from "./support/billing";
import { expect, test } from "./support/fixtures";
import { closeIntroduction } from "./support/player";

const ACTIVE_PLAN = "Stickwise Pro · Yearly";

test("acceptance 10: a Pro purchase unlocks Expert and course 2 without a restart", async ({
  page,
}) => {
  await launchSignedIn(page);
  await openTab(page, "Courses");
  await getButton(page, /^Course 2/).click();
  await getButton(page, /^Lesson 1, Four on the Floor.*needs Pro/).click();
  const verification = page.waitForResponse("**/v1/purchases");

  await buyYearlyPlan(page);

  expect(await (await verification).json()).toMatchObject({ pro: true });
  await closeIntroduction(page);
  await expect(page.getByRole("heading", { name: "Four on the Floor" })).toBeVisible();
  await page.getByRole("radio", { name: "Expert" }).click();
  await expect(page.getByRole("radio", { name: "Expert" })).toBeChecked();
});

test("a lapse reaches the account's other device", async ({ page, secondPage }) => {
  const email = await launchSignedIn(page);
  await openScreen(page, "Paywall");
  await buyYearlyPlan(page);
  await launchSignedIn(secondPage, email);
  await openScreen(secondPage, "Settings");
  await expect(secondPage.getByText(ACTIVE_PLAN)).toBeVisible();

  await expirePro(page);

  await expect(secondPage.getByText("Renew Stickwise Pro")).toBeVisible();
});

test("a recreated account gets the deleted account's purchase", async ({ page, secondPage }) => {
  const email = await launchSignedIn(page);
  await openScreen(page, "Paywall");
  await Promise.all([page.waitForResponse("**/v1/purchases"), buyYearlyPlan(page)]);
  await openScreen(page, "Settings");
  await confirmAction(page, "Delete account");

  await getButton(page, "Sign in").click();
  await signIn(page, email);

  await launchSignedIn(secondPage, email);
  await openScreen(secondPage, "Settings");
  await expect(secondPage.getByText(ACTIVE_PLAN)).toBeVisible();
});

test("a guest keeps Pro after a restart", async ({ page }) => {
  await launchAsGuest(page);
  await openScreen(page, "Paywall");
  await buyYearlyPlan(page);

  await restartApp(page);

  await openScreen(page, "Settings");
  await expect(page.getByText(ACTIVE_PLAN)).toBeVisible();
});
