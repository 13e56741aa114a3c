import { expect, type Page } from "@playwright/test";

import type { CompositionContent } from "@/domain/composition/types";
import { createTestDraft } from "@test/records";

import { getButton } from "./app";

const LONG_PRESS_MS = 900;

/** `position` is a drum and a step, such as "Snare, bar 1, count 2 &". */
export function getCell(page: Page, position: string) {
  return page.locator(`[aria-label^="${position}:"]`);
}

export async function longPressCell(page: Page, position: string) {
  await getCell(page, position).click({ delay: LONG_PRESS_MS });
}

export function getGrooveCard(page: Page, name: string) {
  return page.getByRole("group", { name, exact: true });
}

/** Stores a composition without the editor, and returns its id. */
export async function addGroove(page: Page, content: Partial<CompositionContent>): Promise<string> {
  const draft = createTestDraft(content);
  const outcome = await page.evaluate((value) => window.stickwiseDev.saveComposition(value), draft);
  expect(outcome).toBe("saved");
  return draft.id;
}

/** Saves the editor's new groove. */
export async function saveNewGroove(page: Page, name: string) {
  await getButton(page, "Save").click();
  await page.getByRole("textbox", { name: "Groove name" }).fill(name);
  await getButton(page, "Save groove").click();
}

export async function setGrooveTempo(page: Page, bpm: number) {
  await getButton(page, /^Tempo:/).click();
  await page.getByRole("textbox", { name: "Beats per minute" }).fill(String(bpm));
  await getButton(page, "Done").click();
}
