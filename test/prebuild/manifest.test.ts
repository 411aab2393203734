import { PrebuildProject } from "./PrebuildProject";
import { readReleaseManifest } from "./releaseManifest";

let project;
let manifest;

beforeAll(async () => {
  project = new PrebuildProject();
  project.runPrebuild();
  manifest = await readReleaseManifest(project);
});

afterAll(() => project.deleteDirectory());

const findComponent = (className) => manifest.components.find((component) => component.className === className);

function listClassNames(isIncluded) {
  const components = manifest.components.filter(({ attributes }) => isIncluded(attributes));
  return components.map(({ className }) => className).sort();
}

describe("permissions", () => {
  it("requests only the permissions that the app uses", () => {
    expect(manifest.permissions).toEqual([
      "android.permission.ACCESS_NETWORK_STATE",
      "android.permission.FOREGROUND_SERVICE",
      "android.permission.FOREGROUND_SERVICE_SYSTEM_EXEMPTED",
      "android.permission.INTERNET",
      "android.permission.MODIFY_AUDIO_SETTINGS",
      "android.permission.POST_NOTIFICATIONS",
      "android.permission.RECEIVE_BOOT_COMPLETED",
      "android.permission.RECORD_AUDIO",
      "android.permission.SCHEDULE_EXACT_ALARM",
      "android.permission.VIBRATE",
      "android.permission.WAKE_LOCK",
    ]);
  });

  it.each([
    "com.google.android.c2dm.permission.RECEIVE",
    "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
    "android.permission.READ_APP_BADGE",
    "com.sec.android.provider.badge.permission.WRITE",
  ])("blocks %s, which a Maven dependency declares", (permission) => {
    expect(manifest.blockedPermissions).toContain(permission);
  });
});

describe("components", () => {
  it("exports only the main activity, the tiles, and the share and widget-configure entries", () => {
    expect(listClassNames((attributes) => attributes["android:exported"] !== "false")).toEqual([
      "MainActivity",
      "NewNoteTileService",
      "ShareActivity",
      "VoiceNoteTileService",
      "WidgetConfigureActivity",
    ]);
  });

  it("declares every other component as not exported", () => {
    expect(listClassNames((attributes) => attributes["android:exported"] === "false")).toEqual([
      "AlarmPlaybackService",
      "AlarmReceiver",
      "ExpoFirebaseMessagingService",
      "FileSystemFileProvider",
      "InternalLaunchActivity",
      "NoteWidgetProvider",
      "NotificationForwarderActivity",
      "NotificationsService",
      "ReminderActionReceiver",
      "SystemEventReceiver",
      "WidgetActionReceiver",
    ]);
  });

  it("runs only the reminder components before the first unlock", () => {
    expect(listClassNames((attributes) => attributes["android:directBootAware"] === "true")).toEqual([
      "AlarmPlaybackService",
      "AlarmReceiver",
      "ReminderActionReceiver",
      "SystemEventReceiver",
    ]);
  });

  it.each([
    ["MainActivity", "android:launchMode", "singleTask"],
    ["AlarmPlaybackService", "android:foregroundServiceType", "systemExempted"],
    ["NewNoteTileService", "android:permission", "android.permission.BIND_QUICK_SETTINGS_TILE"],
    ["VoiceNoteTileService", "android:permission", "android.permission.BIND_QUICK_SETTINGS_TILE"],
  ])("declares %s with %s=%s", (className, attributeName, expectedValue) => {
    expect(findComponent(className).attributes[attributeName]).toBe(expectedValue);
  });

  it.each(
    Object.entries({
      MainActivity: [
        ["android.intent.action.MAIN", "android.intent.category.LAUNCHER"],
        ["android.intent.action.VIEW", "android.intent.category.DEFAULT", "android.intent.category.BROWSABLE", "stickler"],
      ],
      ShareActivity: [
        ["android.intent.action.SEND", "android.intent.category.DEFAULT", "text/plain"],
        ["android.intent.action.PROCESS_TEXT", "android.intent.category.DEFAULT", "text/plain"],
      ],
      InternalLaunchActivity: [],
      WidgetConfigureActivity: [["android.appwidget.action.APPWIDGET_CONFIGURE"]],
      NoteWidgetProvider: [["android.appwidget.action.APPWIDGET_UPDATE"]],
      NewNoteTileService: [["android.service.quicksettings.action.QS_TILE"]],
      VoiceNoteTileService: [["android.service.quicksettings.action.QS_TILE"]],
      SystemEventReceiver: [
        [
          "android.intent.action.LOCKED_BOOT_COMPLETED",
          "android.intent.action.BOOT_COMPLETED",
          "android.intent.action.MY_PACKAGE_REPLACED",
          "android.intent.action.TIME_SET",
          "android.intent.action.TIMEZONE_CHANGED",
          "android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED",
        ],
      ],
    }),
  )("declares the intent filters of %s", (className, expectedFilters) => {
    expect(findComponent(className).intentFilters).toEqual(expectedFilters);
  });
});

describe("application", () => {
  it("disables Android's automatic backup", () => {
    expect(manifest.application.$["android:allowBackup"]).toBe("false");
  });

  it.each([
    ["com.google.android.gms.ads.APPLICATION_ID", "ca-app-pub-3940256099942544~3347511713"],
    ["com.google.android.gms.ads.DELAY_APP_MEASUREMENT_INIT", "true"],
  ])("sets the meta-data %s to %s", (name, expectedValue) => {
    const entry = manifest.application["meta-data"].find((metaData) => metaData.$["android:name"] === name);

    expect(entry.$["android:value"]).toBe(expectedValue);
  });
});
