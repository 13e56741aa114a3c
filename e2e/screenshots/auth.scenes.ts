import type { Page } from "@playwright/test";

import { createTestRun } from "@test/records";

import { createEmail, getCodeField, launchSignedIn, submitEmail } from "../support/account";
import { getButton, launchApp, launchAsGuest, openTab } from "../support/app";
import { expect } from "../support/fixtures";
import { saveRun } from "../support/history";
import { scene } from "./scene";

function failRequests(page: Page, status: number, body: object) {
  return page.route("**/v1/**", (route) =>
    route.fulfill({ status, json: { message: "", ...body } }),
  );
}

scene("sign-in", async ({ page, capture }) => {
  await launchApp(page);
  await capture("welcome");
  await getButton(page, "Sign in with email").click();
  await capture("sign-in");
  await page.getByRole("textbox").fill("drummer@example");
  await getButton(page, "Send code").click();
  await capture("sign-in-invalid");

  const code = await submitEmail(page, createEmail());
  await getCodeField(page).fill("481");
  await capture("sign-in-code");
  await getCodeField(page).fill(code === "000000" ? "111111" : "000000");
  await expect(page.getByRole("alert")).toBeVisible();
  await capture("sign-in-code-wrong");
});

scene("sign-in failures", async ({ page, capture }) => {
  await launchAsGuest(page);
  await openTab(page, "Compose");
  await page.context().setOffline(true);
  await capture("sign-in-offline");

  await page.context().setOffline(false);
  await failRequests(page, 429, { code: "rate_limited", retryAfterSec: 1500 });
  await page.getByRole("textbox").fill("drummer@example.com");
  await getButton(page, "Send code").click();
  await expect(page.getByRole("alert")).toBeVisible();
  await capture("sign-in-rate-limited");
});

scene("account section", async ({ page, capture }) => {
  await launchSignedIn(page, `an-unusually-long-address-for-a-${createEmail()}`);
  await getButton(page, "Settings").click();
  await expect(page.getByText("All synced")).toBeVisible();
  await capture("account");

  await getButton(page, /^Add your name/).click();
  await page.getByRole("textbox").fill("The Drummer With A Forty-Character Name!");
  await capture("account-name");
  await page.context().setOffline(true);
  await getButton(page, "Save").click();
  await capture("account-offline");

  await getButton(page, "Sign out").click();
  await capture("account-sign-out");
  await getButton(page, "Cancel").click();
  await getButton(page, "Delete account").click();
  await capture("account-delete");
});

scene("sync failures", async ({ page, capture }) => {
  await launchSignedIn(page);
  await getButton(page, "Settings").click();
  await failRequests(page, 500, { code: "internal" });
  await saveRun(page, createTestRun());
  await getButton(page, /^Download my data/).click();
  await expect(getButton(page, "Retry sync")).toBeVisible();
  await capture("account-server-error");

  await failRequests(page, 401, { code: "unauthorized" });
  await saveRun(page, createTestRun());
  await expect(page.getByRole("heading", { name: "Sign in again" })).toBeVisible();
  await capture("sign-in-expired");
  await getButton(page, "Back").click();
  await capture("account-expired");
});
