import { type BrowserContext, expect, type Page, test as baseTest } from "@playwright/test";

import { configurePreview } from "./browser";

export { expect };

/** Prepares `context`, and returns the list to which its uncaught errors are added. */
async function prepareDevice(context: BrowserContext): Promise<Error[]> {
  const uncaughtErrors: Error[] = [];
  context.on("weberror", (webError) => uncaughtErrors.push(webError.error()));
  await configurePreview(context, process.env.API_URL);
  return uncaughtErrors;
}

/** `page` and `secondPage` are two devices, each with a fresh install. */
export const test = baseTest.extend<{ secondPage: Page }>({
  baseURL: process.env.APP_URL,
  async context({ context }, provideFixture) {
    const uncaughtErrors = await prepareDevice(context);
    await provideFixture(context);
    expect(uncaughtErrors).toEqual([]);
  },
  async secondPage({ browser }, provideFixture) {
    const context = await browser.newContext();
    const uncaughtErrors = await prepareDevice(context);
    await provideFixture(await context.newPage());
    await context.close();
    expect(uncaughtErrors).toEqual([]);
  },
});
