import { defineConfig } from "@playwright/test";

import baseConfig from "../../playwright.config";

export default defineConfig({
  ...baseConfig,
  timeout: 900_000,
  projects: [{ name: "screenshots", testMatch: "*.scenes.ts", use: { deviceScaleFactor: 1.5 } }],
});
