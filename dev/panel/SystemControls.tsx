import type { PreviewServices } from "~/dev/createPreviewServices";

import { ButtonRow, PanelSection, Switch } from "./controls";
import { useFakeState } from "./useFakeState";

export function SystemControls({ adSlot, network, permissions, reminderScheduler, widgets }: PreviewServices) {
  const permissionState = useFakeState(permissions);

  function changePermissions(changedFields: Partial<typeof permissionState>): void {
    permissions.state.update(changedFields);
    permissions.returnFromSettings();
  }

  return (
    <PanelSection title="System">
      <Switch
        label="Exact alarms allowed"
        isOn={permissionState.exactGranted}
        onChange={(exactGranted) => changePermissions({ exactGranted })}
      />
      <Switch
        label="Notifications allowed"
        isOn={permissionState.notifications !== "blocked"}
        onChange={(isOn) => changePermissions({ notifications: isOn ? "granted" : "blocked" })}
      />
      <Switch
        label="Microphone allowed"
        isOn={permissionState.microphone !== "blocked"}
        onChange={(isOn) => changePermissions({ microphone: isOn ? "granted" : "blocked" })}
      />
      <Switch
        label="Launcher can pin"
        isOn={useFakeState(widgets).canPin}
        onChange={(canPin) => widgets.state.update({ canPin })}
      />
      <Switch
        label="Scheduling fails"
        isOn={useFakeState(reminderScheduler).isScheduleFailing}
        onChange={(isScheduleFailing) => reminderScheduler.state.update({ isScheduleFailing })}
      />
      <Switch
        label="Airplane mode"
        isOn={!useFakeState(network).isOnline}
        onChange={(isOn) => network.state.update({ isOnline: !isOn })}
      />
      <Switch
        label="Ad consent applies"
        isOn={useFakeState(adSlot).isPrivacyOptionsRequired}
        onChange={(isPrivacyOptionsRequired) => adSlot.state.update({ isPrivacyOptionsRequired })}
      />
      <ButtonRow actions={{ "Ad loaded": () => adSlot.emitEvent("loaded"), "Ad failed": () => adSlot.emitEvent("failed") }} />
    </PanelSection>
  );
}
