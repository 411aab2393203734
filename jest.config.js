// Workers inherit the zone, so local date literals in tests mean the same instant on every machine.
process.env.TZ = "Europe/London";

const moduleNameMapper = { "^@/(.*)$": "<rootDir>/src/$1", "^~/(.*)$": "<rootDir>/$1" };

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: "node",
      testMatch: ["<rootDir>/**/*.test.ts"],
      testEnvironment: "<rootDir>/test/setup/TimeZoneEnvironment.js",
      moduleNameMapper,
    },
  ],
};
