import type { BrowserContext, BrowserContextOptions, LaunchOptions } from "@playwright/test";
import which from "which";

export const LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"),
  args: ["--autoplay-policy=no-user-gesture-required", "--disable-gpu"],
};

export const CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
} satisfies BrowserContextOptions;

/** Points the preview in `context` at `apiUrl`, and hides its dev menu. */
export async function configurePreview(context: BrowserContext, apiUrl: string | undefined) {
  await context.addInitScript((options) => Object.assign(window, { stickwiseOptions: options }), {
    apiUrl,
    isMenuHidden: true,
  });
  // Under Metro, a source edit would otherwise reload the page in the middle of a test.
  if (process.env.PREVIEW_URL) await context.routeWebSocket(/\/(hot|message)$/, () => {});
}
