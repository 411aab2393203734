import fs from "node:fs";
import path from "node:path";

import type { PrebuildProject } from "./PrebuildProject";

const COMPONENT_TYPES = ["activity", "activity-alias", "service", "receiver", "provider"];

const getName = (element) => element.$["android:name"];
const isRemovalMarker = (element) => element.$["tools:node"] === "remove";
const getUniqueNames = (elements) => [...new Set(elements.map(getName))].sort();

function applyRemovalMarkers(elements) {
  const removedNames = elements.filter(isRemovalMarker).map(getName);
  return elements.filter((element) => !removedNames.includes(getName(element)));
}

/** Returns the actions, categories and data values of an intent filter as one list. */
function flattenIntentFilter({ action = [], category = [], data = [] }) {
  return [...action, ...category, ...data].flatMap((element) => Object.values(element.$));
}

/**
 * Combines the app's manifest with the main manifest of every autolinked library, as a release build does.
 * The manifests of Maven dependencies are not in node_modules, so they are not included.
 */
export async function readReleaseManifest(project: PrebuildProject) {
  const manifestPaths = [project.resolvePath("android/app"), ...project.listLibraryDirectories()]
    .map((directory) => path.join(directory, "src/main/AndroidManifest.xml"))
    .filter((manifestPath) => fs.existsSync(manifestPath));
  const manifests = await Promise.all(
    manifestPaths.map(async (manifestPath) => (await project.readXml(manifestPath)).manifest),
  );
  const permissions = manifests.flatMap((manifest) => manifest["uses-permission"] ?? []);
  const applications = manifests.flatMap((manifest) => manifest.application ?? []);
  const components = applications.flatMap((application) => COMPONENT_TYPES.flatMap((type) => application[type] ?? []));

  return {
    application: applications[0],
    permissions: getUniqueNames(applyRemovalMarkers(permissions)),
    blockedPermissions: getUniqueNames(permissions.filter(isRemovalMarker)),
    components: applyRemovalMarkers(components).map((component) => ({
      className: getName(component).split(".").at(-1),
      attributes: component.$,
      intentFilters: (component["intent-filter"] ?? []).map(flattenIntentFilter),
    })),
  };
}
