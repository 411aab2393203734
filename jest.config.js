// Workers inherit the zone, so local date literals in tests mean the same instant on every machine.
process.env.TZ = "Europe/London";

const moduleNameMapper = { "^@/(.*)$": "<rootDir>/src/$1", "^~/(.*)$": "<rootDir>/$1" };
const ANDROID_ADAPTER_DIRECTORY = "<rootDir>/src/services/android/";

/** Name prefixes of the packages that ship ES modules or uncompiled source. */
const TRANSFORMED_PACKAGES = [
  "@?react-native",
  "@?expo",
  "standard-navigation",
  "immer",
  "react-redux",
  "@reduxjs",
  "@shopify/flash-list",
];

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: "node",
      testMatch: ["<rootDir>/**/*.test.ts"],
      testPathIgnorePatterns: ["/node_modules/", ANDROID_ADAPTER_DIRECTORY],
      testEnvironment: "<rootDir>/test/setup/TimeZoneEnvironment.js",
      moduleNameMapper,
    },
    {
      displayName: "android",
      preset: "jest-expo/android",
      testMatch: ["<rootDir>/**/*.test.tsx", `${ANDROID_ADAPTER_DIRECTORY}**/*.test.ts`],
      resolver: "react-native-reanimated/jest/resolver",
      transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
      setupFilesAfterEnv: ["<rootDir>/test/setup/setUpAndroidTests.js"],
      moduleNameMapper,
    },
  ],
};
