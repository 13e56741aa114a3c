import type { Page } from "@playwright/test";

import { getButton, launchAsGuest, restartApp } from "./support/app";
import { expect, test } from "./support/fixtures";

/** A setting shows before its write commits. An empty transaction runs after every earlier one. */
function waitForPendingWrites(page: Page) {
  return page.evaluate(() =>
    window.stickwiseDev.store.dispatch((_dispatch, _getState, { database }) =>
      database.runTransaction(async () => {}),
    ),
  );
}

test("a guest's settings survive a restart", async ({ page }) => {
  const radios = ["Standard", "Cowbell", "Dark"].map((name) => page.getByRole("radio", { name }));
  const switches = ["Haptics", "Hands-free control"].map((name) =>
    page.getByRole("switch", { name }),
  );
  await launchAsGuest(page);
  await getButton(page, "Settings").click();
  await getButton(page, "Increase latency offset").click();
  for (const control of [...radios, ...switches]) await control.click();
  await waitForPendingWrites(page);

  await restartApp(page);
  await getButton(page, "Settings").click();

  await expect(page.getByText("+1 ms")).toBeVisible();
  for (const radio of radios) await expect(radio).toBeChecked();
  for (const control of switches) await expect(control).not.toBeChecked();
});
