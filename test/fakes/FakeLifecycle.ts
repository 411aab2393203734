import type { AppLifecycle } from "@/services/AppLifecycle";
import type { Unsubscribe } from "@/services/subscription";

import { Emitter } from "./Emitter";

export class FakeLifecycle implements AppLifecycle {
  isTimeZoneChanged = false;
  reloadCount = 0;
  private readonly activeChanges = new Emitter<boolean>();

  subscribe(listener: (isActive: boolean) => void): Unsubscribe {
    return this.activeChanges.subscribe(listener);
  }

  hasTimeZoneChanged(): boolean {
    return this.isTimeZoneChanged;
  }

  async reloadRuntime(): Promise<void> {
    this.reloadCount += 1;
    this.isTimeZoneChanged = false;
  }

  setActive(isActive: boolean): void {
    this.activeChanges.emit(isActive);
  }
}
