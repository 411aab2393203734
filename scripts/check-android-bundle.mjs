// Fails when the export of `npm run build:android` contains development or test code.
import fs from "node:fs";
import path from "node:path";

const BUNDLE_DIRECTORY = "dist/_expo/static/js/android";
const REQUIRED_SOURCE = "/src/services/android/createAndroidServices.ts";
const NON_PRODUCTION_SOURCE = /^\/(dev|test|e2e|benchmarks)\/|\.test\.tsx?$/;

const sources = fs
  .readdirSync(BUNDLE_DIRECTORY)
  .filter((fileName) => fileName.endsWith(".map"))
  .flatMap((fileName) => JSON.parse(fs.readFileSync(path.join(BUNDLE_DIRECTORY, fileName), "utf8")).sources);

// This also proves that the source paths have the form that NON_PRODUCTION_SOURCE expects.
if (!sources.includes(REQUIRED_SOURCE)) {
  throw new Error(`No source map in ${BUNDLE_DIRECTORY} lists ${REQUIRED_SOURCE}`);
}

const nonProductionSources = sources.filter((source) => NON_PRODUCTION_SOURCE.test(source));
if (nonProductionSources.length > 0) {
  throw new Error(`The Android bundle contains development or test code:\n${nonProductionSources.join("\n")}`);
}

console.log(`None of the ${sources.length} sources of the Android bundle is development or test code.`);
