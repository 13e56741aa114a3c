const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

/** Directories of src/, highest first. Each may import only those after it. */
const LAYERS = [
  "app",
  "navigation",
  "features",
  "routes.ts",
  "components/pads",
  "components/audio",
  "components/timing",
  "components/staff",
  "components/ui",
  "theme",
  "store",
  "sync",
  "api",
  "database",
  "services",
  "content",
  "domain",
];

const FEATURES = [
  "auth",
  "billing",
  "compose",
  "courses",
  "home",
  "kit",
  "player",
  "progress",
  "results",
  "settings",
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
  message: `src/${layer} may import only lower layers; see docs/architecture.md.`,
}));

const featureZones = FEATURES.map((feature) => ({
  target: [
    "./src/app",
    "./src/navigation",
    ...FEATURES.filter((other) => other !== feature).map((other) => `./src/features/${other}`),
  ],
  from: `./src/features/${feature}`,
  except: ["./index.ts"],
  message: `Import the ${feature} feature through its index.ts.`,
}));

const productionZone = {
  target: ["./src", "./modules", "./index.ts"],
  from: ["./dev", "./test", "./e2e", "./bench", "./scripts"],
  message: "Production code must not import development code.",
};

module.exports = defineConfig([
  globalIgnores([
    "ios",
    "android",
    "**/dist",
    "**/.expo",
    "**/*.generated.ts",
    "playwright-report",
    "test-results",
  ]),
  expoConfig,
  {
    linterOptions: { noInlineConfig: true },
    settings: { "import/resolver": { typescript: true } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/ban-ts-comment": "error",
      // TypeScript reports these, and each rule parses every imported package.
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly", jest: "readonly" } },
  },
  {
    files: ["src/**", "modules/**", "index.ts"],
    ignores: ["**/__tests__/**"],
    rules: {
      "import/no-restricted-paths": [
        "error",
        { zones: [...layerZones, ...featureZones, productionZone] },
      ],
    },
  },
  {
    files: ["src/domain/**", "src/content/**"],
    ignores: ["**/__tests__/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^@?(react|expo|redux|axios|node:)",
              message: "Domain code has no React, Expo or I/O.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["src/**"],
    ignores: ["src/theme/**", "**/__tests__/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "Literal[value=/^(#[\\da-f]{3,8}$|rgba?\\()/i]",
          message: "Use a color token from @/theme.",
        },
        {
          selector: "Property[key.name='fontSize'] > Literal",
          message: "Use a text variant from @/theme.",
        },
      ],
    },
  },
]);
