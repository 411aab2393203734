import type { FakeAdSlot } from "~/dev/FakeAdSlot";
import type { FakePermissionService, SettingsPage } from "~/test/fakes/FakePermissionService";

import { showSystemDialog } from "./showSystemDialog";

const SETTINGS_PAGES = {
  exactAlarms: { label: "Allow setting alarms and reminders", grantedState: { exactGranted: true } },
  notifications: { label: "Allow notifications", grantedState: { notifications: "granted" } },
  app: { label: "Allow the microphone", grantedState: { microphone: "granted" } },
} as const;

async function showSettingsPage(permissions: FakePermissionService, page: SettingsPage): Promise<void> {
  const { label, grantedState } = SETTINGS_PAGES[page];
  const formData = await showSystemDialog(
    "Android settings",
    <label>
      <input type="checkbox" name="isGranted" /> {label}
    </label>,
  );
  permissions.state.update({ openSettingsPage: null, ...(formData?.has("isGranted") && grantedState) });
  permissions.returnFromSettings();
}

/** Shows a dialog for each page that Android or the ad SDK would open over the app. */
export function connectSystemPages(permissions: FakePermissionService, adSlot: FakeAdSlot): void {
  permissions.state.update({ openSettingsPage: null });
  permissions.state.subscribe(() => {
    const { openSettingsPage } = permissions.state.get();
    if (openSettingsPage && !document.querySelector("dialog")) void showSettingsPage(permissions, openSettingsPage);
  });
  adSlot.privacyOptionRequests.subscribe(() =>
    showSystemDialog("Privacy options", <p>On a phone, Google’s consent form opens here.</p>),
  );
}
