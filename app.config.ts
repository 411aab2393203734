import type { ExpoConfig } from "expo/config";

const BACKGROUND_COLOUR = "#070B1E";
const PRIMARY_COLOUR = "#4659B8";
const DIALOG_COLOURS = { accent: "#93A6FF", background: "#141B3D", panel: "#1D2650" };

/** Google's published sample ids, which serve test ads only. */
const TEST_AD_IDS = {
  androidApp: "ca-app-pub-3940256099942544~3347511713",
  iosApp: "ca-app-pub-3940256099942544~1458002511",
  bannerUnit: "ca-app-pub-3940256099942544/6300978111",
};

/** On Android the font family name is the file name without its extension. */
const FONT_PATHS = ["400Regular", "500Medium", "600SemiBold", "700Bold"].map(
  (weight) => `./node_modules/@expo-google-fonts/geist/${weight}/Geist_${weight}.ttf`,
);

/** Permissions that the project template or a dependency declares and the app does not use. */
const BLOCKED_PERMISSIONS = [
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  // NetInfo uses it only for Wi-Fi details.
  "android.permission.ACCESS_WIFI_STATE",
  // Dependencies of expo-notifications: push, the install referrer and launcher badges.
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

/** The rules for WorkManager ship with modules/stickler. */
const R8_RULES = [
  // The consent form of the ad SDK requires it.
  "-keep class com.google.android.gms.internal.consent_sdk.** { *; }",
  // Expo derives an error code such as ERR_PICKER_CANCELLED from the class name of the exception.
  "-keepnames class * extends expo.modules.kotlin.exception.CodedException",
].join("\n");

// `version` defaults to the one in package.json.
const config: ExpoConfig = {
  name: "Stickler",
  slug: "stickler",
  scheme: "stickler",
  platforms: ["android"],
  icon: "./assets/icon.png",
  userInterfaceStyle: "dark",
  backgroundColor: BACKGROUND_COLOUR,
  primaryColor: PRIMARY_COLOUR,
  android: {
    package: "app.stickler.notes",
    versionCode: 1,
    // Android's automatic backup would upload the notes to Google Drive.
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: "./assets/icon-foreground.png",
      backgroundImage: "./assets/icon-background.png",
      monochromeImage: "./assets/icon-monochrome.png",
    },
  },
  extra: { adBannerUnitId: process.env.ADMOB_BANNER_UNIT_ID || TEST_AD_IDS.bannerUnit },
  plugins: [
    ["expo-audio", { enableBackgroundPlayback: false }],
    [
      "expo-build-properties",
      { android: { minSdkVersion: 26, enableMinifyInReleaseBuilds: true, extraProguardRules: R8_RULES } },
    ],
    ["expo-dev-client", { addGeneratedScheme: false }],
    ["expo-font", { fonts: FONT_PATHS }],
    "expo-localization",
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: PRIMARY_COLOUR }],
    ["expo-router", { sitemap: false }],
    ["expo-splash-screen", { image: "./assets/splash-icon.png", imageWidth: 180, backgroundColor: BACKGROUND_COLOUR }],
    [
      "react-native-google-mobile-ads",
      {
        androidAppId: process.env.ADMOB_APP_ID || TEST_AD_IDS.androidApp,
        // Without it the plugin warns on every Expo command, although there is no iOS app.
        iosAppId: TEST_AD_IDS.iosApp,
        delayAppMeasurementInit: true,
      },
    ],
    ["./plugins/withDialogTheme.ts", DIALOG_COLOURS],
    "./plugins/withGradleMemory.ts",
    "./plugins/withLauncherShortcuts.ts",
    "./plugins/withoutPushReceiver.ts",
  ],
};

export default config;
