import type { Page } from "@playwright/test";

import { getButton } from "./app";

/** Buys Pro on the open Paywall, and returns to the screen that opened it. */
export async function buyYearlyPlan(page: Page) {
  await getButton(page, /^Buy yearly/).click();
  await getButton(page, "Continue").click();
}

/** Ends the subscription in the device's fake store and on the server. */
export async function expirePro(page: Page) {
  await page.evaluate(() => window.stickwiseDev.billing.expireSubscription());
}
