import { AndroidConfig } from "expo/config-plugins";

import { PrebuildProject } from "./PrebuildProject";

const { Colors, Manifest, Styles } = AndroidConfig;
const APP_DIRECTORY = "android/app/src/main";
const MODULE_DIRECTORY = "modules/stickler/android/src/main";

let project;
let manifest;

beforeAll(async () => {
  project = new PrebuildProject();
  project.runPrebuild();
  // The second run applies the plugins to their own output, which must not duplicate an entry.
  project.runPrebuild("--no-clean");
  manifest = await project.readXml(`${APP_DIRECTORY}/AndroidManifest.xml`);
});

afterAll(() => project.deleteDirectory());

describe("withLauncherShortcuts", () => {
  it("references the shortcuts from the main activity once", () => {
    expect(Manifest.getMainActivityOrThrow(manifest)["meta-data"]).toEqual([
      { $: { "android:name": "android.app.shortcuts", "android:resource": "@xml/shortcuts" } },
    ]);
  });

  describe.each([
    { index: 0, id: "new_note", action: "app.stickler.action.NEW_NOTE" },
    { index: 1, id: "voice_note", action: "app.stickler.action.VOICE_NOTE" },
  ])("shortcut $id", ({ index, id, action }) => {
    it("sends its action to the internal launch activity", async () => {
      const { shortcuts } = await project.readXml(`${APP_DIRECTORY}/res/xml/shortcuts.xml`);

      expect(shortcuts.shortcut[index]).toEqual({
        $: {
          "android:shortcutId": id,
          "android:icon": `@drawable/stickler_shortcut_${id}`,
          "android:shortcutShortLabel": `@string/stickler_${id}`,
        },
        intent: [
          {
            $: {
              "android:action": action,
              "android:targetPackage": "app.stickler.notes",
              "android:targetClass": "app.stickler.device.launch.InternalLaunchActivity",
            },
          },
        ],
      });
    });

    it("uses an icon, a label and an action that the local module defines", () => {
      const valuesDirectory = `${MODULE_DIRECTORY}/res/values`;
      const values = project.listFiles(valuesDirectory).map((fileName) => project.readText(`${valuesDirectory}/${fileName}`));
      const launchActions = project.readText(`${MODULE_DIRECTORY}/java/app/stickler/device/domain/launch/LaunchActions.kt`);

      expect(project.listFiles(`${MODULE_DIRECTORY}/res/drawable-anydpi-v26`)).toContain(`stickler_shortcut_${id}.xml`);
      expect(values.join("\n")).toContain(`<string name="stickler_${id}">`);
      expect(launchActions).toContain(`"${action}"`);
    });
  });
});

describe("withDialogTheme", () => {
  it("defines the dialog colours", async () => {
    const colours = Colors.getColorsAsObject(await project.readXml(`${APP_DIRECTORY}/res/values/colors.xml`));

    expect(colours).toMatchObject({ dialog_accent: "#93A6FF", dialog_background: "#141B3D", dialog_panel: "#1D2650" });
  });

  it.each([
    ["AppTheme", "colorAccent", "@color/dialog_accent"],
    ["AppTheme", "android:colorBackgroundFloating", "@color/dialog_background"],
    ["AppTheme", "android:datePickerStyle", "@style/AppDatePicker"],
    ["AppTheme", "android:timePickerStyle", "@style/AppTimePicker"],
    ["AppDatePicker", "android:headerBackground", "@color/dialog_panel"],
    ["AppTimePicker", "android:headerBackground", "@color/dialog_panel"],
    ["AppTimePicker", "android:numbersBackgroundColor", "@color/dialog_panel"],
  ])("sets %s %s to %s", async (styleName, itemName, expectedValue) => {
    const styles = await project.readXml(`${APP_DIRECTORY}/res/values/styles.xml`);

    expect(Styles.getStylesGroupAsObject(styles, { name: styleName })[itemName]).toBe(expectedValue);
  });
});

describe("withGradleMemory", () => {
  it("replaces the template's JVM arguments", () => {
    expect(project.readText("android/gradle.properties").match(/^org\.gradle\.jvmargs=.*/gm)).toEqual([
      "org.gradle.jvmargs=-Xmx4096m -XX:MaxMetaspaceSize=1536m",
    ]);
  });
});

describe("withoutPushReceiver", () => {
  it("marks Firebase's exported receiver for removal once", () => {
    expect(Manifest.getMainApplicationOrThrow(manifest).receiver).toEqual([
      { $: { "android:name": "com.google.firebase.iid.FirebaseInstanceIdReceiver", "tools:node": "remove" } },
    ]);
  });
});
