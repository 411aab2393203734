import path from "node:path";

import { AndroidConfig, type ConfigPlugin, withAndroidManifest, withDangerousMod, withPlugins, XML } from "expo/config-plugins";

const META_DATA_NAME = "android.app.shortcuts";
// A static shortcut clears the task of its target, so the target is a forwarding activity with a task of its own.
const TARGET_CLASS = "app.stickler.device.launch.InternalLaunchActivity";

/** The actions and resources are defined in modules/stickler. */
const SHORTCUTS = [
  {
    id: "new_note",
    action: "app.stickler.action.NEW_NOTE",
    label: "@string/stickler_new_note",
    icon: "@drawable/stickler_shortcut_new_note",
  },
  {
    id: "voice_note",
    action: "app.stickler.action.VOICE_NOTE",
    label: "@string/stickler_voice_note",
    icon: "@drawable/stickler_shortcut_voice_note",
  },
];

type ActivityWithMetaData = AndroidConfig.Manifest.ManifestActivity & {
  "meta-data"?: AndroidConfig.Manifest.ManifestMetaData[];
};

/** Resource files have no `${applicationId}` placeholder, so `packageName` is written literally. */
function createShortcutsXml(packageName: string): XML.XMLObject {
  return {
    shortcuts: {
      $: { "xmlns:android": "http://schemas.android.com/apk/res/android" },
      shortcut: SHORTCUTS.map(({ id, action, label, icon }) => ({
        $: { "android:shortcutId": id, "android:icon": icon, "android:shortcutShortLabel": label },
        intent: [
          { $: { "android:action": action, "android:targetPackage": packageName, "android:targetClass": TARGET_CLASS } },
        ],
      })),
    },
  };
}

const withShortcutsResource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const packageName = modConfig.android?.package;
      if (!packageName) throw new Error("withLauncherShortcuts requires android.package in the app config");
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(modConfig.modRequest.projectRoot);
      await XML.writeXMLAsync({
        path: path.join(resourceDirectory, "xml/shortcuts.xml"),
        xml: createShortcutsXml(packageName),
      });
      return modConfig;
    },
  ]);

const withShortcutsMetaData: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const mainActivity: ActivityWithMetaData = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const otherEntries = mainActivity["meta-data"]?.filter((entry) => entry.$["android:name"] !== META_DATA_NAME) ?? [];
    mainActivity["meta-data"] = [
      ...otherEntries,
      { $: { "android:name": META_DATA_NAME, "android:resource": "@xml/shortcuts" } },
    ];
    return modConfig;
  });

/** Adds the "New note" and "Voice note" shortcuts to the launcher icon. */
const withLauncherShortcuts: ConfigPlugin = (config) => withPlugins(config, [withShortcutsResource, withShortcutsMetaData]);

export default withLauncherShortcuts;
