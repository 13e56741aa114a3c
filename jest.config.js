const ES_MODULE_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "standard-navigation",
  "expo",
  "@expo",
  "@reduxjs/toolkit",
  "immer",
  "react-redux",
  "@shopify/flash-list",
  "gifted-charts-core",
  "fast-check",
  "pure-rand",
];

const shared = {
  roots: ["<rootDir>/src", "<rootDir>/dev", "<rootDir>/test"],
  moduleNameMapper: {
    "^@/(.*)$": "<rootDir>/src/$1",
    "^@(assets|modules|dev|test)/(.*)$": "<rootDir>/$1/$2",
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${ES_MODULE_PACKAGES.join("|")})`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
};

function createPlatformProject(platform) {
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-reanimated/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/test/setupPlatform.js"],
    testMatch: ["**/*.test.tsx", "<rootDir>/src/services/**/*.test.ts"],
  };
}

module.exports = {
  testTimeout: 120_000,
  // Each screen test loads the whole app, so a worker's heap grows until it is restarted.
  workerIdleMemoryLimit: "1GB",
  projects: [
    {
      ...shared,
      displayName: "node",
      transform: { "\\.m?[jt]sx?$": ["babel-jest", { presets: ["babel-preset-expo"] }] },
      testMatch: ["**/*.test.ts"],
      testPathIgnorePatterns: ["<rootDir>/src/services/"],
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
