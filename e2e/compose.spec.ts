import type { Page } from "@playwright/test";

import { launchSignedIn, signIn } from "./support/account";
import { getButton, launchAsGuest, openTab, restartApp } from "./support/app";
import {
  addGroove,
  getCell,
  getGrooveCard,
  longPressCell,
  saveNewGroove,
  setGrooveTempo,
} from "./support/compose";
import { expect, test } from "./support/fixtures";
import { playOnPads } from "./support/player";

const KICK = "Kick, bar 1, count 1";
const SNARE = "Snare, bar 1, count 2";

/** Drags a finger across the whole width of a phone's grid. */
async function swipeLeft(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  for (const [index, x] of [360, 300, 240, 180, 120, 60, 10].entries()) {
    const type = index === 0 ? "touchStart" : "touchMove";
    await devTools.send("Input.dispatchTouchEvent", { type, touchPoints: [{ x, y: 480 }] });
  }
  await devTools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
}

async function reconnectDevice(page: Page, grooveName: string) {
  await page.context().setOffline(false);
  await expect(getGrooveCard(page, grooveName)).toContainText("Synced");
}

test("acceptance 7: a guest who taps Compose signs in, and Compose then opens", async ({
  page,
}) => {
  await launchAsGuest(page);

  await openTab(page, "Compose");
  await expect(page.getByRole("textbox", { name: "Email address" })).toBeVisible();
  await signIn(page);

  await expect(page.getByRole("group", { name: "Step grid" })).toBeVisible();
});

test("acceptance 8: a free user's fourth composition opens the Paywall, and nothing is saved", async ({
  page,
  secondPage,
}) => {
  const email = await launchSignedIn(page);
  await openTab(page, "Compose");
  for (const name of ["First", "Second", "Third"]) {
    await getCell(page, KICK).click();
    await saveNewGroove(page, name);
    await expect(page.getByText("Saved to your account")).toBeVisible();
    await getButton(page, "New groove").click();
    await getButton(page, "Empty grid").click();
  }

  await getCell(page, KICK).click();
  await saveNewGroove(page, "Fourth");

  await expect(getButton(page, /^Buy yearly/)).toBeVisible();
  await getButton(page, "Close").click();
  await expect(getCell(page, KICK)).toHaveAccessibleName(/: on$/);
  await launchSignedIn(secondPage, email);
  for (const device of [page, secondPage]) {
    await getButton(device, /^My Grooves/).click();
    await expect(device.getByText("3 of 3 free grooves used")).toBeVisible();
    await expect(getGrooveCard(device, "Fourth")).toBeHidden();
  }
});

for (const firstOnline of ["older", "newer"] as const) {
  test(`the newer of two offline edits wins when the ${firstOnline} reconnects first, and the other can be kept`, async ({
    page: older,
    secondPage: newer,
  }) => {
    const email = await launchSignedIn(older);
    await addGroove(older, { name: "Shared" });
    await launchSignedIn(newer, email);
    for (const device of [newer, older]) {
      await getButton(device, /^My Grooves/).click();
      await getButton(device, "Open Shared").click();
      await expect(device.getByText("Saved to your account")).toBeVisible();
      await device.context().setOffline(true);
    }
    for (const device of [older, newer]) {
      await setGrooveTempo(device, device === older ? 100 : 120);
      await getButton(device, "Save").click();
      await getButton(device, "My Grooves").click();
      await expect(getGrooveCard(device, "Shared")).toContainText("Pending");
    }

    const [first, second] = firstOnline === "older" ? [older, newer] : [newer, older];
    await reconnectDevice(first, "Shared");
    await reconnectDevice(second, "Shared");
    await getButton(second, "Keep as a copy").click();

    for (const device of [older, newer]) {
      await expect(getGrooveCard(device, "Shared")).toContainText("120 BPM");
      await expect(getGrooveCard(device, "Shared copy")).toContainText("100 BPM");
    }
  });
}

test("a groove is practised for a score, which counts in My Grooves and Progress", async ({
  page,
}) => {
  await launchSignedIn(page);
  await openTab(page, "Compose");
  await getCell(page, KICK).click();
  await getCell(page, SNARE).click();
  await saveNewGroove(page, "Sunday groove");

  await getButton(page, "Practise").click();
  await playOnPads(page);
  await getButton(page, "Back").click();

  await getButton(page, "My Grooves").click();
  await expect(getGrooveCard(page, "Sunday groove")).toContainText("Best 100%");
  await getButton(page, "Back").click();
  await openTab(page, "Progress");
  await getButton(page, /^\w+day \d+ \w+, \d+ sec$/).click();
  await expect(page.getByRole("dialog")).toContainText("Sunday groove");
});

test("a note picked with a long press survives a restart unsaved", async ({ page }) => {
  await launchSignedIn(page);
  await openTab(page, "Compose");
  await longPressCell(page, SNARE);
  await page.getByRole("radio", { name: "Rimshot" }).click();
  await openTab(page, "Home");

  await restartApp(page);
  await openTab(page, "Compose");

  await expect(getCell(page, SNARE)).toHaveAccessibleName(/: Rimshot$/);
});

test("a swipe scrolls the cells into the next bar under pinned labels, and writes no note", async ({
  page,
}) => {
  await launchSignedIn(page);
  await addGroove(page, { resolution: "eighth", bars: 2 });
  await getButton(page, /^My Grooves/).click();
  await getButton(page, "Open Groove").click();
  await getCell(page, KICK).waitFor();

  await swipeLeft(page);

  await expect(page.getByRole("radio", { name: "Bar 2" })).toBeChecked();
  await expect(page.getByText("Floor tom")).toBeInViewport();
  await expect(getButton(page, "Undo")).toBeDisabled();
});

test("the playhead steps along the grid until playback stops", async ({ page }) => {
  await launchSignedIn(page);
  await openTab(page, "Compose");
  await getCell(page, KICK).tap();
  const playhead = page.getByTestId("grid-playhead");
  const restingBox = await playhead.boundingBox();

  await getButton(page, "Play").click();
  await expect(playhead).toHaveCSS("opacity", "1");
  await expect.poll(() => playhead.boundingBox()).not.toEqual(restingBox);

  await getButton(page, "Stop").click();
  await expect(playhead).toHaveCSS("opacity", "0");
});

test("a tempo typed out of range leaves the tempo as it was", async ({ page }) => {
  await launchSignedIn(page);
  await openTab(page, "Compose");
  await getButton(page, "Tempo: 90 BPM").click();
  const field = page.getByRole("textbox", { name: "Beats per minute" });

  await field.clear();
  await field.pressSequentially("500", { delay: 100 });
  await getButton(page, "Close").click();

  await expect(getButton(page, "Tempo: 90 BPM")).toBeVisible();
});

for (const viewport of [
  { width: 1024, height: 768 },
  { width: 768, height: 1024 },
]) {
  test(`a tablet ${viewport.width} points wide shows a whole page of 32 steps`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await launchSignedIn(page);
    await openTab(page, "Compose");
    await getButton(page, "Add a bar").click();

    await getButton(page, /^Page size/).click();
    await page.getByRole("radio", { name: "32 steps" }).click();
    await getButton(page, "Done").click();

    await expect(getCell(page, "Crash, bar 1, count 1")).toBeInViewport({ ratio: 0.99 });
    await expect(getCell(page, "Hi-hat pedal, bar 2, count 4 a")).toBeInViewport({ ratio: 0.99 });
  });
}
