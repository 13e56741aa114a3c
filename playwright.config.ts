import { defineConfig } from "@playwright/test";

import { CONTEXT_OPTIONS, LAUNCH_OPTIONS } from "./e2e/support/browser";

export default defineConfig({
  globalSetup: require.resolve("./e2e/support/globalSetup"),
  outputDir: `${__dirname}/test-results`,
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: "list",
  // Lessons play in real time.
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: {
    ...CONTEXT_OPTIONS,
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "flows", testDir: "e2e", testMatch: "*.spec.ts" },
    { name: "accessibility", testDir: "e2e/screenshots", testMatch: "*.scenes.ts" },
  ],
});
