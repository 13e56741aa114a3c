// Exports the production bundles, and fails if either holds development code.
import { execFileSync } from "node:child_process";
import { globSync, readFileSync } from "node:fs";

const PLATFORMS = ["ios", "android"];

/** Source maps list the project's files by their path from its root. */
const DEVELOPMENT_SOURCE = /^\/?(dev|test|e2e|bench|scripts)\//;

function listBundleSources(platform: string): string[] {
  return globSync(`dist/_expo/static/js/${platform}/*.map`).flatMap(
    (path) => JSON.parse(readFileSync(path, "utf8")).sources,
  );
}

execFileSync(
  "npx",
  ["expo", "export", "--source-maps", ...PLATFORMS.flatMap((platform) => ["--platform", platform])],
  {
    stdio: "inherit",
    env: { ...process.env, EXPO_PUBLIC_API_URL: "https://api.example.com" },
  },
);

for (const platform of PLATFORMS) {
  const sources = listBundleSources(platform);
  if (!sources.some((source) => /^\/?src\//.test(source))) {
    throw new Error(`The ${platform} source map lists no file under src/`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle holds development code: ${developmentSources.join(", ")}`,
    );
  }
  console.log(`${platform}: ${sources.length} source files, none from development code`);
}
