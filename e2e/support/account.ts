import { randomUUID } from "node:crypto";

import { expect, type Page } from "@playwright/test";

import { receiveCode } from "@test/mailbox";

import { getButton, launchApp } from "./app";

/** Tests share one server, so each needs its own account. */
export function createEmail(): string {
  return `drummer-${randomUUID().slice(0, 8)}@example.com`;
}

export function getCodeField(page: Page) {
  return page.getByRole("textbox", { name: "Sign-in code" });
}

/** Submits the open email screen, and returns the code that arrives by SMTP. */
export async function submitEmail(page: Page, email: string): Promise<string> {
  await page.getByRole("textbox", { name: "Email address" }).fill(email);
  return receiveCode(String(process.env.API_URL), email, () =>
    getButton(page, "Send code").click(),
  );
}

/** Completes sign-in from the open email screen, and returns the address. */
export async function signIn(page: Page, email = createEmail()): Promise<string> {
  await getCodeField(page).fill(await submitEmail(page, email));
  await expect(getCodeField(page)).toBeHidden();
  return email;
}

/** Opens a fresh install and signs in from Welcome, up to Home. Returns the address. */
export async function launchSignedIn(page: Page, email?: string): Promise<string> {
  await launchApp(page);
  await getButton(page, "Sign in with email").click();
  return signIn(page, email);
}
