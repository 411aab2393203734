import { MINUTE_MS } from "@/domain/time/durations";
import type { AppLifecycle } from "@/services/AppLifecycle";
import type { Clock } from "@/services/Clock";

export function createAndroidClock(lifecycle: AppLifecycle): Clock {
  return {
    getNow: () => new Date(),

    subscribe(listener) {
      const startTimer = () => setTimeout(notifyListener, MINUTE_MS - (Date.now() % MINUTE_MS));
      let timer = startTimer();

      function notifyListener(): void {
        clearTimeout(timer);
        timer = startTimer();
        listener();
      }

      // Timers stop in the background, and the user can set the clock there.
      const unsubscribeFromLifecycle = lifecycle.subscribe((isActive) => {
        if (isActive) notifyListener();
      });

      return () => {
        clearTimeout(timer);
        unsubscribeFromLifecycle();
      };
    },
  };
}
