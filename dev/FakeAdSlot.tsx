import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { AD_BANNER_SIZE, type AdEvent, type AdSlot } from "@/services/AdSlot";
import type { Unsubscribe } from "@/services/subscription";
import { colours } from "@/theme";
import { Emitter } from "~/test/fakes/Emitter";
import { ObservableState } from "~/test/fakes/ObservableState";

const RESPONSE_DELAY_MS = 300;

function PlaceholderBanner() {
  return (
    <View style={styles.banner}>
      <AppText variant="caption" colour={colours.textMuted}>
        Ad 320 × 50
      </AppText>
    </View>
  );
}

export class FakeAdSlot implements AdSlot {
  /** `response` follows each `load`. With null, the request never completes. */
  readonly state = new ObservableState({ response: "loaded" as AdEvent | null, isPrivacyOptionsRequired: false });
  readonly Banner = PlaceholderBanner;
  readonly privacyOptionRequests = new Emitter();
  private readonly events = new Emitter<AdEvent>();

  async load(): Promise<boolean> {
    const { response } = this.state.get();
    if (response) setTimeout(() => this.events.emit(response), RESPONSE_DELAY_MS);
    return true;
  }

  subscribe(listener: (event: AdEvent) => void): Unsubscribe {
    return this.events.subscribe(listener);
  }

  async isPrivacyOptionsRequired(): Promise<boolean> {
    return this.state.get().isPrivacyOptionsRequired;
  }

  async showPrivacyOptions(): Promise<void> {
    this.privacyOptionRequests.emit();
  }

  /** Emits `event` now, and after each later `load`. */
  emitEvent(event: AdEvent): void {
    this.state.update({ response: event });
    this.events.emit(event);
  }
}

const styles = StyleSheet.create({
  banner: { ...AD_BANNER_SIZE, alignItems: "center", justifyContent: "center", backgroundColor: colours.surface },
});
