import type { StoreBehavior } from "@dev/billing/fakeBilling";
import { expect, type Page } from "@playwright/test";

import type { StackParams, TabParams } from "@/routes";

const LAUNCH_TIMEOUT_MS = 90_000;

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

/** Presses a row, and then the button of the same name in its confirmation. */
export async function confirmAction(page: Page, name: string) {
  await getButton(page, name).click();
  await page.getByRole("dialog").getByRole("button", { name }).click();
}

/** Opens a fresh install, up to Welcome. */
export async function launchApp(page: Page) {
  await page.goto("/");
  await expect(getButton(page, "Continue without account")).toBeVisible({
    timeout: LAUNCH_TIMEOUT_MS,
  });
}

/** Opens a fresh install, up to Home. */
export async function launchAsGuest(page: Page) {
  await launchApp(page);
  await getButton(page, "Continue without account").click();
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible();
}

export async function restartApp(page: Page) {
  await page.reload();
  await expect(page.getByRole("tab", { name: "Home" })).toBeVisible({ timeout: LAUNCH_TIMEOUT_MS });
}

export async function openTab(page: Page, name: keyof TabParams) {
  await page.getByRole("tab", { name }).click();
}

/** Opens a screen directly, for set-up that is not the subject of the test. */
export async function openScreen<Name extends keyof StackParams>(
  page: Page,
  name: Name,
  params?: StackParams[Name],
) {
  const route: { name: string; params?: object } = { name, params };
  await page.evaluate(
    (target) => window.stickwiseDev.openScreen(target.name, target.params),
    route,
  );
}

/** Gives the device's fake store account a subscription. */
export async function grantPro(page: Page) {
  await page.evaluate(() => window.stickwiseDev.billing.grantSubscription());
}

export async function setStoreBehavior(page: Page, behavior: StoreBehavior) {
  await page.evaluate((value) => window.stickwiseDev.billing.setBehavior(value), behavior);
}
