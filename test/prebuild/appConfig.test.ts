import { version } from "~/package.json";

import { PrebuildProject } from "./PrebuildProject";

let project;

beforeAll(() => {
  project = new PrebuildProject();
  project.runPrebuild();
});

afterAll(() => project.deleteDirectory());

describe("Gradle project", () => {
  it("sets the application id", () => {
    expect(project.readText("android/app/build.gradle")).toContain("applicationId 'app.stickler.notes'");
  });

  it.each(["android.minSdkVersion=26", "android.enableMinifyInReleaseBuilds=true"])("sets %s", (property) => {
    expect(project.readText("android/gradle.properties").split("\n")).toContain(property);
  });

  it.each([
    ["the consent classes of the ad SDK", "-keep class com.google.android.gms.internal.consent_sdk.** { *; }"],
    ["the error codes of Expo modules", "-keepnames class * extends expo.modules.kotlin.exception.CodedException"],
  ])("keeps %s in a minified build", (_description, expectedRule) => {
    expect(project.readText("android/app/proguard-rules.pro").split("\n")).toContain(expectedRule);
  });

  it("loads native libraries from the APK, so that the app starts before the first unlock", () => {
    expect(project.readText("android/gradle.properties").split("\n")).toContain("expo.useLegacyPackaging=false");
  });

  it("has no Firebase configuration, so that the Firebase SDK in expo-notifications never initialises", () => {
    expect(project.listFiles("android/app")).not.toContain("google-services.json");
    expect(project.readText("android/app/build.gradle")).not.toContain("google-services");
  });

  it("autolinks the local module", () => {
    expect(project.listLibraryDirectories()).toContain(project.resolvePath("modules/stickler/android"));
  });
});

describe("resources", () => {
  it("embeds each Geist weight under its font family name", () => {
    expect(project.listFiles("android/app/src/main/assets/fonts")).toEqual([
      "Geist_400Regular.ttf",
      "Geist_500Medium.ttf",
      "Geist_600SemiBold.ttf",
      "Geist_700Bold.ttf",
    ]);
  });

  it.each(["background", "foreground", "monochrome"])("gives the adaptive icon a %s layer", (layer) => {
    expect(project.readText("android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml")).toContain(
      `<${layer} android:drawable="@mipmap/ic_launcher_${layer}"/>`,
    );
  });

  it("generates the notification and splash icons", () => {
    expect(project.listFiles("android/app/src/main/res/drawable-xxxhdpi")).toEqual([
      "notification_icon.png",
      "splashscreen_logo.png",
    ]);
  });

  it.each([
    ["string", "app_name", "Stickler"],
    ["string", "expo_system_ui_user_interface_style", "dark"],
    ["color", "activityBackground", "#070B1E"],
    ["color", "splashscreen_background", "#070B1E"],
  ])("sets @%s/%s to %s", async (type, name, expectedValue) => {
    const { resources } = await project.readXml(`android/app/src/main/res/values/${type}s.xml`);

    expect(resources[type].find((resource) => resource.$.name === name)._).toBe(expectedValue);
  });
});

describe("app config", () => {
  it("embeds the version, the package name and Google's test banner unit id by default", () => {
    expect(project.readAppConfig()).toMatchObject({
      version,
      android: { package: "app.stickler.notes" },
      extra: { adBannerUnitId: "ca-app-pub-3940256099942544/6300978111" },
    });
  });

  it("reads the banner unit id from ADMOB_BANNER_UNIT_ID", () => {
    const appConfig = project.readAppConfig({ ADMOB_BANNER_UNIT_ID: "ca-app-pub-1/2" });

    expect(appConfig.extra.adBannerUnitId).toBe("ca-app-pub-1/2");
  });

  it("passes ADMOB_APP_ID to the ad SDK's plugin", () => {
    const appConfig = project.readAppConfig({ ADMOB_APP_ID: "ca-app-pub-1~3" });

    expect(appConfig.plugins).toContainEqual([
      "react-native-google-mobile-ads",
      expect.objectContaining({ androidAppId: "ca-app-pub-1~3" }),
    ]);
  });
});
