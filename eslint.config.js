const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

const TEST_FILES = ["**/*.test.{ts,tsx}"];

const PARENT_IMPORTS = { group: ["../*"], message: "Import through the @/ (src) or ~/ (root) alias." };
const BARREL_IMPORTS = {
  regex: "^(react-native-heroicons/(outline|solid|mini|micro)|@expo-google-fonts/geist|chrono-node)$",
  message: "Import the single module by its own path: the barrel module evaluates every export at start-up.",
};
const NON_PRODUCTION_IMPORTS = {
  regex: "^~/(dev|test|e2e|benchmarks)/",
  message: "Production code imports nothing from development or test code.",
};
const ANDROID_IMPORTS = { regex: "^(@/services/android|~/modules)/", message: "Only index.ts selects the Android services." };
const UI_LIBRARY_IMPORTS = {
  regex: "^(react|expo|@react-native|@expo)",
  message: "This layer has no React or Expo dependency.",
};
const REDUX_IMPORTS = { regex: "^@reduxjs/", message: "This layer has no Redux dependency." };

/** Returns a configuration that forbids `files` to import from `higherLayers` or to match `extraPatterns`. */
function restrictLayer(files, higherLayers, extraPatterns = []) {
  const layerPatterns = higherLayers.map((layer) => ({
    regex: `^@/${layer}(/|$)`,
    message: "Imports point one way: screens, store, storage and services, domain.",
  }));
  const patterns = [PARENT_IMPORTS, BARREL_IMPORTS, NON_PRODUCTION_IMPORTS, ...layerPatterns, ...extraPatterns];
  return { files, ignores: TEST_FILES, rules: { "no-restricted-imports": ["error", { patterns }] } };
}

const UI_LAYERS = ["screens", "components", "hooks", "navigation", "theme"];

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "android/", "test-results/", "playwright-report/"] },
  expoConfig,
  {
    rules: {
      "no-restricted-imports": ["error", { patterns: [PARENT_IMPORTS, BARREL_IMPORTS] }],
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: "Hermes does not define Array.prototype.toSorted." },
        { object: "Array", property: "fromAsync", message: "Hermes does not define Array.fromAsync." },
        { object: "RegExp", property: "escape", message: "Hermes does not define RegExp.escape." },
      ],
      "no-nested-ternary": "error",
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", "sibling"],
          pathGroups: [{ pattern: "{@,~}/**", group: "internal" }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: "asc", caseInsensitive: true },
          "newlines-between": "always",
        },
      ],
      // tsc checks these, and the rules parse every imported package.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/no-explicit-any": "error", "@typescript-eslint/consistent-type-imports": "error" },
  },
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  restrictLayer(["index.ts"], []),
  restrictLayer(["app/**", "src/**"], [], [ANDROID_IMPORTS]),
  restrictLayer(["src/{components,hooks,navigation,theme,i18n}/**"], ["screens"], [ANDROID_IMPORTS]),
  restrictLayer(["src/store/**"], UI_LAYERS, [ANDROID_IMPORTS, UI_LIBRARY_IMPORTS]),
  restrictLayer(["src/storage/**"], [...UI_LAYERS, "store"], [ANDROID_IMPORTS, UI_LIBRARY_IMPORTS, REDUX_IMPORTS]),
  restrictLayer(["src/services/*"], [...UI_LAYERS, "store", "storage"], [ANDROID_IMPORTS]),
  restrictLayer(["src/services/android/**"], [...UI_LAYERS, "store", "storage"]),
  restrictLayer(
    ["src/domain/**"],
    [...UI_LAYERS, "i18n", "store", "storage", "services"],
    [ANDROID_IMPORTS, UI_LIBRARY_IMPORTS, REDUX_IMPORTS],
  ),
]);
