import { getButton, launchAsGuest } from "../support/app";
import { scene } from "./scene";

scene("Settings and Licences", async ({ page, capture }) => {
  await launchAsGuest(page);
  await getButton(page, "Settings").click();
  await capture("settings");
  await page.getByRole("radio", { name: "Cowbell" }).scrollIntoViewIfNeeded();
  await capture("settings-practice");
  await page.getByText("Version").scrollIntoViewIfNeeded();
  await capture("settings-about");
  await getButton(page, "Licences").click();
  await capture("licences");
  await getButton(page, /^MuseScore/).click();
  await capture("licences-notice");
});
