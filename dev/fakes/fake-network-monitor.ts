import type { NetworkMonitor } from "@/platform/network-monitor";
import type { Controls } from "./controls";

/** Online while the control, and `realMonitor` if there is one, say so. */
export function createFakeNetworkMonitor(controls: Controls, realMonitor?: NetworkMonitor): NetworkMonitor {
  async function isOnline(): Promise<boolean> {
    return controls.getState().isOnline && (realMonitor?.isOnline() ?? true);
  }

  return {
    isOnline,
    subscribe(listener) {
      const notifyListener = (): void => void isOnline().then(listener);
      const unsubscribeFromMonitor = realMonitor?.subscribe(notifyListener);
      const unsubscribeFromControls = controls.subscribe((state, previousState) => {
        if (state.isOnline !== previousState.isOnline) {
          notifyListener();
        }
      });
      return () => {
        unsubscribeFromMonitor?.();
        unsubscribeFromControls();
      };
    },
  };
}
