import { STARTER_GROOVES } from "@/content/starterGrooves";
import { getCompositionLessonId } from "@/domain/composition/conversion";
import { createTestRun } from "@test/records";

import { launchSignedIn } from "../support/account";
import { getButton, grantPro, launchAsGuest, openScreen, openTab } from "../support/app";
import {
  addGroove,
  getCell,
  getGrooveCard,
  longPressCell,
  saveNewGroove,
  setGrooveTempo,
} from "../support/compose";
import { saveRun } from "../support/history";
import { scene } from "./scene";

const LONG_NAME = "Wednesday warm-up with the wonky hi-hats";

scene("Compose editor", async ({ page, capture }) => {
  await launchSignedIn(page);
  await openTab(page, "Compose");
  await capture("compose-blank");

  await getButton(page, "Starter grooves").click();
  await getButton(page, /^Straight rock/).click();
  await longPressCell(page, "Snare, bar 1, count 2");
  await page.getByRole("radio", { name: "Rimshot" }).click();
  await saveNewGroove(page, "Sunday groove");
  await getButton(page, "Play").click();
  await capture("compose-playing");

  await getButton(page, "Stop").click();
  for (let barCount = 2; barCount < 8; barCount++) {
    await getButton(page, /^Copy or clear/).click();
    await getButton(page, "Copy to a new bar").click();
  }
  await getButton(page, /^Page size/).click();
  await page.getByRole("radio", { name: "32 steps" }).click();
  await getButton(page, "Done").click();
  await longPressCell(page, "Ride, bar 8, count 1 &");
  await page.getByRole("radio", { name: "Ride bell" }).click();
  await getCell(page, "Snare, bar 8, count 2").click();
  await capture("compose-32-steps");
});

scene("Compose sheets", async ({ page, capture }) => {
  await launchSignedIn(page);
  await openTab(page, "Compose");
  await getButton(page, "Practise").click();
  await capture("compose-nothing-to-practise");

  await getButton(page, "Got it").click();
  await getButton(page, "New groove").click();
  await capture("compose-starters");

  await getButton(page, /^Blues shuffle/).click();
  await longPressCell(page, "Snare, bar 1, count 2");
  await capture("compose-sounds");

  await getButton(page, "Close").click();
  await setGrooveTempo(page, 300);
  await capture("compose-tempo-error");

  await getButton(page, "Close").click();
  await getButton(page, /^Time signature/).click();
  await page.getByRole("radio", { name: "6/8" }).click();
  await capture("compose-remove-notes");

  await getButton(page, /^Remove \d+ notes/).click();
  await getButton(page, "One bar more").click();
  await capture("compose-grid-options");

  await getButton(page, "Done").click();
  await getButton(page, /^Copy or clear/).click();
  await capture("compose-bar");

  await getButton(page, "Close").click();
  await getButton(page, "New groove").click();
  await getButton(page, "Empty grid").click();
  await capture("compose-discard-changes");

  await getButton(page, "Keep them").click();
  await getButton(page, "Close").click();
  await saveNewGroove(page, `${LONG_NAME}, part two`);
  await capture("compose-name-error");

  await page.getByRole("textbox", { name: "Groove name" }).fill(LONG_NAME);
  await getButton(page, "Save groove").click();
  await getCell(page, "Crash, bar 1, count 1").click();
  await capture("compose-long-name");

  await getButton(page, "My Grooves").click();
  await capture("grooves-unsaved-changes");
});

scene("Compose signed out", async ({ page, capture }) => {
  await launchAsGuest(page);
  await openScreen(page, "Tabs", { screen: "Compose" });
  await capture("compose-signed-out");
});

scene("My Grooves list", async ({ page, capture }) => {
  await launchSignedIn(page);
  await getButton(page, /^My Grooves/).click();
  await capture("grooves-empty");

  await addGroove(page, { ...STARTER_GROOVES[2], name: LONG_NAME });
  const id = await addGroove(page, { ...STARTER_GROOVES[0], name: "Sunday groove" });
  await saveRun(page, createTestRun({ lessonId: getCompositionLessonId(id), accuracy: 91 }));
  await capture("grooves");

  await getButton(page, `More for ${LONG_NAME}`).click();
  await capture("grooves-actions");
  await getButton(page, "Delete").click();
  await capture("grooves-delete");
  await getButton(page, "Cancel").click();

  await grantPro(page);
  await getButton(page, "Get Pro").waitFor({ state: "hidden" });
  for (const starter of STARTER_GROOVES.slice(3)) await addGroove(page, starter);
  await getGrooveCard(page, "Slow ballad").getByText("Synced", { exact: true }).waitFor();
  await page.evaluate(() => window.stickwiseDev.billing.expireSubscription());
  await getButton(page, "Renew").waitFor();
  await capture("grooves-lapsed");
});

scene("My Grooves sync problems", async ({ page, secondPage, capture }) => {
  const email = await launchSignedIn(page);
  await addGroove(page, { ...STARTER_GROOVES[0], name: "Sunday groove" });
  await launchSignedIn(secondPage, email);
  for (const device of [page, secondPage]) {
    await getButton(device, /^My Grooves/).click();
    await getButton(device, "Open Sunday groove").click();
  }

  await page.context().setOffline(true);
  await setGrooveTempo(page, 100);
  await getButton(page, "Save").click();
  await addGroove(page, { ...STARTER_GROOVES[2], name: "Tour bus funk" });
  await getButton(page, "My Grooves").click();
  await capture("grooves-pending");

  await setGrooveTempo(secondPage, 110);
  await getButton(secondPage, "Save").click();
  for (const starter of STARTER_GROOVES.slice(4)) await addGroove(secondPage, starter);
  await getButton(secondPage, "My Grooves").click();
  await getGrooveCard(secondPage, "Slow ballad").getByText("Synced", { exact: true }).waitFor();
  await page.context().setOffline(false);
  await getButton(page, "Keep as a copy").waitFor();
  await capture("grooves-conflict");

  await getButton(page, "Discard").click();
  await getButton(page, "Discard version").click();
  await getGrooveCard(page, "Tour bus funk").scrollIntoViewIfNeeded();
  await capture("grooves-refused");
});
