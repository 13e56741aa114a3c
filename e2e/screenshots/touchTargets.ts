import type { Page } from "@playwright/test";

import { sizes } from "@/theme/dimensions";

const CONTROL_ROLES = ["button", "checkbox", "link", "radio", "slider", "switch", "tab"];
const CONTROL_SELECTOR = ["input", ...CONTROL_ROLES.map((role) => `[role=${role}]`)].join();

/** Returns the name and size of each visible control with a side under `sizes.touchTarget`. */
export function findUndersizedTouchTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map(
            ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
              `${ariaLabel ?? textContent}: ${offsetWidth}×${offsetHeight}`,
          ),
      sizes.touchTarget,
    );
}
