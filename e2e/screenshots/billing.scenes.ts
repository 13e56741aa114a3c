import { getButton, launchAsGuest, openScreen, setStoreBehavior } from "../support/app";
import { scene } from "./scene";

scene("Paywall", async ({ page, capture }) => {
  await launchAsGuest(page);
  await openScreen(page, "Paywall");
  await getButton(page, /^Buy yearly/).waitFor();
  await capture("paywall");

  await getButton(page, "Restore").click();
  await capture("paywall-nothing-to-restore");

  for (const behavior of ["cancel", "pending", "fail", "succeed"] as const) {
    await setStoreBehavior(page, behavior);
    await getButton(page, /\$59\.99$/).click();
    await capture(`paywall-${behavior}`);
  }
});

scene("Paywall without an answer from the store", async ({ page, capture }) => {
  await launchAsGuest(page);
  await setStoreBehavior(page, "fail");
  await openScreen(page, "Paywall", { reason: "compositions" });
  await page.getByText("We couldn’t load the plans").waitFor();
  await capture("paywall-error");

  await setStoreBehavior(page, "hang");
  // Capturing outlasts the 10-second timeout, so timers that long are dropped.
  await page.evaluate(() => {
    const { setTimeout: startTimer } = window;
    Object.assign(window, {
      setTimeout: (callback: () => void, delayMs = 0) =>
        delayMs < 10_000 ? startTimer(callback, delayMs) : 0,
    });
  });
  await getButton(page, "Try again").click();
  await capture("paywall-loading");
});

scene("legal documents", async ({ page, capture }) => {
  await launchAsGuest(page);
  await openScreen(page, "Terms");
  await capture("terms");
  await openScreen(page, "Privacy");
  await capture("privacy");
});
