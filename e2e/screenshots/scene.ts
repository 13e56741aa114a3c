import { join } from "node:path";

import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import { CONTEXT_OPTIONS } from "../support/browser";
import { expect, test } from "../support/fixtures";
import { findUndersizedTouchTargets } from "./touchTargets";

const OUTPUT_DIRECTORY = join(__dirname, "../../screenshots");

const VIEWPORTS = {
  phone: CONTEXT_OPTIONS.viewport,
  "small-phone": { width: 320, height: 568 },
  "large-text": CONTEXT_OPTIONS.viewport,
  landscape: { width: 844, height: 390 },
  tablet: { width: 1180, height: 820 },
  "portrait-tablet": { width: 820, height: 1180 },
};

/** Approximates a system text size of 135%, which icons do not follow. */
const LARGE_TEXT_CSS = "[dir=auto]:not([aria-hidden], [role=tab] *) { zoom: 1.35 }";

const COLOR_SCHEMES = ["dark", "light"] as const;

/** Time for measured layouts to follow a change of size or color scheme. */
const RELAYOUT_MS = 300;

async function applyColorScheme(page: Page, colorScheme: "light" | "dark") {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(RELAYOUT_MS);
}

async function resizeWindow(page: Page, sizeName: keyof typeof VIEWPORTS) {
  await page.setViewportSize(VIEWPORTS[sizeName]);
  await page.waitForTimeout(RELAYOUT_MS);
}

/** `SCREENSHOT_VARIANTS`, a regular expression over names such as `phone-dark`, selects a subset. */
async function saveScreenshots(page: Page, stateName: string) {
  const variantPattern = new RegExp(process.env.SCREENSHOT_VARIANTS ?? "");
  for (const [sizeName, viewport] of Object.entries(VIEWPORTS)) {
    const schemes = COLOR_SCHEMES.filter((scheme) => variantPattern.test(`${sizeName}-${scheme}`));
    if (schemes.length === 0) continue;
    await page.setViewportSize(viewport);
    const style =
      sizeName === "large-text" ? await page.addStyleTag({ content: LARGE_TEXT_CSS }) : null;
    for (const scheme of schemes) {
      await applyColorScheme(page, scheme);
      await page.screenshot({
        path: join(OUTPUT_DIRECTORY, stateName, `${sizeName}-${scheme}.png`),
      });
    }
    await style?.evaluate((element: HTMLElement) => element.remove());
  }
  await page.setViewportSize(VIEWPORTS.phone);
  await applyColorScheme(page, "light");
}

async function checkAccessibility(page: Page, stateName: string) {
  for (const scheme of COLOR_SCHEMES) {
    await applyColorScheme(page, scheme);
    const { violations } = await new AxeBuilder({ page })
      .withTags(["wcag2a", "wcag2aa", "wcag22aa"])
      .setLegacyMode()
      .analyze();
    const failures = violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
    );
    expect.soft(failures, `${stateName} in ${scheme} mode`).toEqual([]);
  }
  await resizeWindow(page, "small-phone");
  expect.soft(await findUndersizedTouchTargets(page), `touch targets of ${stateName}`).toEqual([]);
  await resizeWindow(page, "phone");
}

/**
 * A scene brings a screen into its states and calls `capture` in each. The `screenshots` project
 * saves pictures of the state, and the `accessibility` project checks it with axe and measures its
 * touch targets on the smallest phone.
 */
export const scene = test.extend<{ capture: (stateName: string) => Promise<void> }>({
  async capture({ page }, provideFixture, { project }) {
    const captureState = project.name === "screenshots" ? saveScreenshots : checkAccessibility;
    await provideFixture((stateName) => captureState(page, stateName));
  },
});
