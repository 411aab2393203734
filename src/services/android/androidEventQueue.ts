import type { NativeEvent } from "@/domain/events/nativeEvent";
import type { NativeEventQueue } from "@/services/NativeEventQueue";
import { eventsModule } from "~/modules/stickler/src/EventsModule";

export const androidEventQueue: NativeEventQueue = {
  readEvents: async () => JSON.parse(await eventsModule.readEvents()) as NativeEvent[],
  acknowledgeEvents: (eventIds) => eventsModule.acknowledgeEvents(eventIds),
  subscribe(listener) {
    const subscription = eventsModule.addListener("onEventsAppended", listener);
    return () => subscription.remove();
  },
};
